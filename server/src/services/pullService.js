import { runInSnapshot } from '../database.js';
import { listFarmsOfUser } from '../repositories/farmRepository.js';
import { listMembersByFarm } from '../repositories/memberRepository.js';
import { getServerState } from '../repositories/serverStateRepository.js';
import { listChangedRows } from '../repositories/syncedRowRepository.js';
import { SYNCED_TABLES } from '../sync/tables.js';
import { getFarmAsMember } from './farmAccess.js';

const VERSIONS_PER_PAGE = 2500;

function describeFarm({ isMember, ...farm }, membersByFarm) {
  if (!isMember) return { id: farm.id, accessStatus: 'not_member' };
  if (farm.deleted) return { id: farm.id, accessStatus: 'farm_deleted' };
  return { ...farm, accessStatus: 'active', members: membersByFarm.get(farm.id) };
}

export function pullFarmList({ pool }, userId) {
  return runInSnapshot(pool, async (client) => {
    const farms = await listFarmsOfUser(client, userId);
    const activeFarmIds = farms
      .filter((farm) => farm.isMember && !farm.deleted)
      .map(({ id }) => id);
    const membersByFarm = await listMembersByFarm(client, activeFarmIds);
    return {
      ...(await getServerState(client)),
      farms: farms.map((farm) => describeFarm(farm, membersByFarm)),
    };
  });
}

/** Reads one page from one snapshot. All rows of a push share a version, so a page never splits one. */
export function pullRows({ pool }, userId, { farmId, tableNames, since }) {
  return runInSnapshot(pool, async (client) => {
    const { farm } = await getFarmAsMember(client, userId, farmId);
    const { epoch } = await getServerState(client);
    const cursor = Math.min(since + VERSIONS_PER_PAGE, farm.syncVersion);
    const tables = {};
    for (const table of SYNCED_TABLES.filter(({ name }) => tableNames.includes(name))) {
      tables[table.name] = await listChangedRows(client, table, { farmId, since, until: cursor });
    }
    return { epoch, tables, cursor, hasMore: cursor < farm.syncVersion };
  });
}
