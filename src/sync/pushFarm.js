import { createCursorStatement, createPushStartStatement } from '../database/farmSyncStatements';
import { SYNC_ORIGIN } from '../database/openUserDatabase';
import { readPendingRows } from '../database/pushQueries';
import { createPushResultStatements } from '../database/serverRowStatements';
import { TABLES } from '../database/syncedTables';

const PAYLOAD_TOO_LARGE = 413;

/** A batch ends with the unit that reaches `targetRowCount`, so a unit is never split. */
function findBatchEnd(units, startIndex, targetRowCount) {
  let endIndex = startIndex;
  for (let rowCount = 0; rowCount < targetRowCount && endIndex < units.length; endIndex += 1) {
    rowCount += units[endIndex].rowCount;
  }
  return endIndex;
}

async function sendRows({ api, batchSize, signal }, farmId, tables) {
  try {
    return await api.pushChanges({ farmId, tables }, { signal });
  } catch (error) {
    if (error.kind === 'timeout' || error.status === PAYLOAD_TOO_LARGE) {
      batchSize.halve(Object.values(tables).flat().length);
    }
    throw error;
  }
}

async function pushBatch(context, farm, units) {
  if (units.some((unit) => unit.type === 'farm')) {
    await context.database.executeBatch([createPushStartStatement(farm.id)], SYNC_ORIGIN);
  }
  const tables = await readPendingRows(context.database, units);
  if (Object.keys(tables).length === 0) return farm;

  const response = await sendRows(context, farm.id, tables);
  const { results, previousSyncVersion, syncVersion, hasServerChanges } = response;
  // If this push is all that changed the farm, a pull would return only the phone's own rows.
  const isUpToDate = farm.cursor === previousSyncVersion && !hasServerChanges;
  const cursor = isUpToDate ? syncVersion : farm.cursor;

  const statements = Object.entries(tables).flatMap(([name, rows]) =>
    createPushResultStatements(TABLES[name], rows, results[name]),
  );
  await context.database.executeBatch(
    [...statements, createCursorStatement(farm.id, cursor)],
    SYNC_ORIGIN,
  );
  return { ...farm, cursor, syncVersion };
}

/** Pushes `units` in order, and returns `farm` with its new cursor and syncVersion. */
export async function pushFarm(context, farm, units) {
  let pushedFarm = farm;
  let startIndex = 0;
  while (startIndex < units.length) {
    const targetRowCount = context.batchSize.getRowCount(context.isScoring());
    const endIndex = findBatchEnd(units, startIndex, targetRowCount);
    pushedFarm = await pushBatch(context, pushedFarm, units.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return pushedFarm;
}
