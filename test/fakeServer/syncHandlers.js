import { applyPush } from './applyPush';
import { HttpError } from './HttpError';

const MAX_ROW_COUNT = 2500;

function describeFarm(state, farm, user) {
  const { row, syncVersion } = farm;
  if (!farm.memberIds.has(user.id)) return { id: row.id, accessStatus: 'not_member' };
  if (farm.isDeleted) return { id: row.id, accessStatus: 'farm_deleted' };
  return { ...row, accessStatus: 'active', syncVersion, members: state.listMembers(farm) };
}

export const syncHandlers = {
  listFarms: ({ state, user }) => ({
    epoch: state.epoch,
    serverTime: state.getTime(),
    farms: [...state.farms.values()]
      .filter((farm) => farm.memberIds.has(user.id) || farm.formerMemberIds.has(user.id))
      .map((farm) => describeFarm(state, farm, user)),
  }),

  pullChanges({ state, user, query }) {
    const farm = state.getMemberFarm(query.farmId, user);
    const since = Number(query.since ?? 0);
    const cursor = Math.min(since + MAX_ROW_COUNT, farm.syncVersion);
    const listChangedRows = (table) =>
      [...state.records[table].values()]
        .filter((record) => record.farmId === query.farmId)
        .filter(({ syncVersion }) => since < syncVersion && syncVersion <= cursor)
        .map((record) => record.row);
    const tables = query.table.split(',').map((table) => [table, listChangedRows(table)]);
    return {
      epoch: state.epoch,
      tables: Object.fromEntries(tables),
      cursor,
      hasMore: cursor < farm.syncVersion,
    };
  },

  pushChanges({ state, user, body: { farmId, tables } }) {
    if (Object.values(tables).flat().length > MAX_ROW_COUNT) {
      throw new HttpError(413, 'too_many_rows');
    }
    const farmRow = tables.Farm?.find((row) => row.id === farmId && row.ownerId === user.id);
    if (farmRow && !state.farms.has(farmId)) state.createFarm(farmRow);
    return applyPush(state, state.getMemberFarm(farmId, user), tables);
  },
};
