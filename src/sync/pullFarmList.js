import {
  createFarmStatements,
  createResendStatements,
  createServerStateStatement,
  createTimestampLimitStatements,
  getEpoch,
  listFarmCursors,
} from '../database/farmSyncStatements';
import { SYNC_ORIGIN } from '../database/openUserDatabase';

const MAXIMUM_CLOCK_LEAD_MS = 60_000;

/**
 * Stores the farm list and the clock offset, and prepares the pending rows for a push. Returns
 * `{ id, epoch, cursor, syncVersion, isMissing }` for each farm that the user can access. A local
 * farm that is not in the list has a `syncVersion` of 0, and `isMissing` if it had synced before.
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
    SYNC_ORIGIN,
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
