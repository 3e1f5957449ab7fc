import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const PASSWORD = 'correct horse battery';

const BASE_TIME = Date.parse('2025-03-01T08:00:00.000Z');

/** A timestamp `minutes` after the `updatedAt` that rows have by default. */
export function createTimestamp(minutes = 0) {
  return new Date(BASE_TIME + minutes * 60_000).toISOString();
}

export function createEmail() {
  return `vet-${randomUUID()}@practice.example`;
}

export function buildRegistration(overrides) {
  return {
    name: 'Test Vet',
    email: createEmail(),
    password: PASSWORD,
    organisation: 'Test Practice',
    ...overrides,
  };
}

function buildRow(fields, overrides) {
  return { ...fields, updatedAt: createTimestamp(), deleted: false, ...overrides };
}

export function buildFarm(owner, overrides) {
  const fields = { id: randomUUID(), ownerId: owner.id, name: 'North Farm' };
  return buildRow({ ...fields, location: null, notes: null }, overrides);
}

export function buildSession(farm, author, overrides) {
  return buildRow(
    {
      id: randomUUID(),
      farmId: farm.id,
      authorId: author.id,
      batchId: 'B-1',
      context: 'slaughter',
      date: '2025-03-01',
      organs: ['lung', 'intestine', 'heart', 'liver'],
      lungMethod: 'LOBE7_0_4',
      status: 'draft',
    },
    overrides,
  );
}

export function buildConclusion(session, overrides) {
  return buildRow({ sessionId: session.id, text: 'Review ventilation.' }, overrides);
}

export function buildPig(session, overrides) {
  return buildRow({ id: randomUUID(), sessionId: session.id, pigNo: 1, notes: null }, overrides);
}

export function buildLobes(overrides) {
  return {
    cranialLeft: 2,
    cranialRight: 1,
    middleLeft: 0,
    middleRight: 3,
    caudalLeft: 0,
    caudalRight: 0,
    accessory: 1,
    ...overrides,
  };
}

export function buildLungScore(pig, overrides) {
  const fields = { pigId: pig.id, method: 'LOBE7_0_4', lobes: buildLobes(), pleurisy: 2 };
  return buildRow({ ...fields, scar: false, total: 7, percentAffected: 12.5 }, overrides);
}

function buildIntestineScore(pig, overrides) {
  return buildRow({ pigId: pig.id, ileitisGrade: 1, segment: 'ileum' }, overrides);
}

export function buildHeartScore(pig, overrides) {
  const findings = { pericarditis: true, myocarditis: false, other: false, otherNote: null };
  return buildRow({ pigId: pig.id, ...findings, severity: 1 }, overrides);
}

export function buildLiverScore(pig, overrides) {
  const findings = { milkSpotBand: 'low', discoloration: false, abscess: false };
  return buildRow({ pigId: pig.id, ...findings }, overrides);
}

export function buildPhoto(pig, overrides) {
  const fields = { id: randomUUID(), pigId: pig.id, organ: 'lung', takenAt: createTimestamp() };
  return buildRow({ ...fields, remoteKey: null }, overrides);
}

/** The tables of a push that holds `pigCount` pigs with all four organs scored. */
export function buildScoredPigs(session, pigCount) {
  const pigs = Array.from({ length: pigCount }, (_, index) =>
    buildPig(session, { pigNo: index + 1 }),
  );
  return {
    PigRecord: pigs,
    LungScore: pigs.map((pig) => buildLungScore(pig)),
    IntestineScore: pigs.map((pig) => buildIntestineScore(pig)),
    HeartScore: pigs.map((pig) => buildHeartScore(pig)),
    LiverScore: pigs.map((pig) => buildLiverScore(pig)),
  };
}

export function editRow(row, changes, minutes = 1) {
  return { ...row, ...changes, updatedAt: createTimestamp(minutes) };
}

export function deleteRow(row, minutes = 1) {
  return editRow(row, { deleted: true }, minutes);
}

export function createImage({ width = 64, height = 48, background = '#D4778F' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createJpeg(options) {
  return createImage(options).jpeg().toBuffer();
}
