import { createCursorStatement } from '../database/farmSyncStatements';
import { SYNC_ORIGIN } from '../database/openUserDatabase';
import { createPulledRowStatements } from '../database/serverRowStatements';
import { splitIntoChunks } from '../database/sql';
import { PULLED_TABLES } from '../database/syncedTables';

const TABLE_NAMES = PULLED_TABLES.map((table) => table.name);
const ROWS_PER_CHUNK = 100;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

function writeWholePage(database, page, cursorStatement) {
  const statements = PULLED_TABLES.flatMap((table) =>
    createPulledRowStatements(table, page.tables[table.name]),
  );
  return database.executeBatch([...statements, cursorStatement], SYNC_ORIGIN);
}

// A tap and its save wait for one chunk at most. The cursor comes last, so a page that is
// interrupted is pulled again.
async function writePageInChunks(database, page, cursorStatement) {
  for (const table of PULLED_TABLES) {
    for (const rows of splitIntoChunks(page.tables[table.name], ROWS_PER_CHUNK)) {
      await yieldToEventLoop();
      await database.executeBatch(createPulledRowStatements(table, rows), SYNC_ORIGIN);
    }
  }
  await database.executeBatch([cursorStatement], SYNC_ORIGIN);
}

/** Pulls the farm's rows after its cursor. The next page downloads while one is written. */
export async function pullFarm({ api, database, isScoring, signal }, farm) {
  function requestPage(since) {
    const request = api.pullChanges({ farmId: farm.id, since, tables: TABLE_NAMES }, { signal });
    // A failure is thrown where the page is awaited, after the write before it.
    request.catch(() => {});
    return request;
  }

  let nextPage = farm.cursor < farm.syncVersion ? requestPage(farm.cursor) : null;
  while (nextPage) {
    const page = await nextPage;
    if (page.epoch !== farm.epoch) {
      throw new Error(`Epoch changed from ${farm.epoch} to ${page.epoch} during a pull`);
    }
    nextPage = page.hasMore ? requestPage(page.cursor) : null;
    // The request must leave before the write occupies the thread.
    if (nextPage) await yieldToEventLoop();
    const writePage = isScoring() ? writePageInChunks : writeWholePage;
    await writePage(database, page, createCursorStatement(farm.id, page.cursor));
  }
}
