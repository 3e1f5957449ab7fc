import { randomUUID } from 'node:crypto';

export const EARLIER = '2026-03-02T08:00:00.000Z';
const CREATED = '2026-03-02T09:00:00.000Z';
export const LATER = '2026-03-02T10:00:00.000Z';

const TABLES = ['Session', 'SessionConclusion', 'PigRecord', 'LiverScore', 'Photo'];

function buildRows(ownerId) {
  const [farmId, sessionId, pigId] = [randomUUID(), randomUUID(), randomUUID()];
  const common = { updatedAt: CREATED, deleted: false };
  return {
    farm: { id: farmId, ownerId, name: 'Oak Hill', location: null, notes: null, ...common },
    session: {
      id: sessionId,
      farmId,
      authorId: ownerId,
      batchId: 'B-2417',
      context: 'slaughter',
      date: '2026-03-02',
      organs: ['liver'],
      lungMethod: null,
      status: 'completed',
      ...common,
    },
    pig: { id: pigId, sessionId, pigNo: 1, notes: null, ...common },
    score: { pigId, milkSpotBand: 'low', discoloration: false, abscess: true, ...common },
    photo: {
      id: randomUUID(),
      pigId,
      organ: 'liver',
      takenAt: CREATED,
      remoteKey: null,
      ...common,
    },
  };
}

/** Returns the rows of a farm with one scored pig, none pushed yet, and shorthands for that farm. */
export function buildFarm(owner) {
  const rows = buildRows(owner.user.id);
  const farmId = rows.farm.id;
  return {
    ...rows,
    farmId,
    tables: {
      Farm: [rows.farm],
      Session: [rows.session],
      PigRecord: [rows.pig],
      LiverScore: [rows.score],
      Photo: [rows.photo],
    },
    push: (tables, client = owner) => client.api.pushChanges({ farmId, tables }),
    pull: (since = 0, client = owner) => client.api.pullChanges({ farmId, since, tables: TABLES }),
  };
}

export async function pushFarm(owner) {
  const farm = buildFarm(owner);
  const { syncVersion } = await farm.push(farm.tables);
  return { ...farm, owner, syncVersion };
}

export const toTombstone = (row, updatedAt = LATER) => ({ ...row, updatedAt, deleted: true });
