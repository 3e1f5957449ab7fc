import {
  createFarmStatements,
  createResendStatements,
  createServerStateStatement,
  createTimestampLimitStatements,
  getEpoch,
  listFarmCursors,
} from '../database/farmSyncStatements';

const MAXIMUM_CLOCK_LEAD_MS = 60_000;

/**
 * Stores the farm list and the clock offset, and prepares the pending rows for a push. Returns
 * `{ id, epoch, cursor, syncVersion, isMissing }` for each farm that the user can access. A farm
 * that the list does not name is kept, with a syncVersion of 0. `isMissing` if it once was named.
 */
export async function pullFarmList({ api, database, getTime, signal }) {
  const { epoch, serverTime, farms } = await api.listFarms({ signal });
  const serverTimeMs = Date.parse(serverTime);
  const clockOffset = serverTimeMs - getTime();
  const previousEpoch = await getEpoch(database);
  const isServerRestored = previousEpoch !== null && previousEpoch !== epoch;

  await database.executeBatch(
    [
      ...(isServerRestored ? createResendStatements() : []),
      createServerStateStatement({ epoch, clockOffset }),
      ...createTimestampLimitStatements(serverTimeMs + MAXIMUM_CLOCK_LEAD_MS),
      ...farms.flatMap(createFarmStatements),
    ],
    { origin: 'sync' },
  );

  const syncVersions = new Map(farms.map((farm) => [farm.id, farm.syncVersion]));
  return (await listFarmCursors(database)).map(({ id, pullCursor, isSynced }) => ({
    id,
    epoch,
    cursor: pullCursor,
    syncVersion: syncVersions.get(id) ?? 0,
    isMissing: isSynced === 1 && !syncVersions.has(id),
  }));
}
