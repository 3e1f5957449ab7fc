import initializeSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { executeBatch, queryRows } from '../../standIns/sqlite';
import { getJournalRange, openDeviceStorage } from './deviceStorage';

let database;

function replayBatch(batchJson) {
  try {
    executeBatch(database, JSON.parse(batchJson));
  } catch {
    // The journal is written first, so it also holds the batches that failed and were rolled back.
  }
}

/** Loads the last snapshot, replays the journal onto it, and replaces both with a new snapshot. */
async function open(deviceId, name) {
  const { Database } = await initializeSqlJs({ locateFile: () => wasmUrl });
  const storage = await openDeviceStorage(deviceId);
  const transaction = storage.transaction(['snapshots', 'journal'], 'readwrite');
  const snapshots = transaction.objectStore('snapshots');
  const journal = transaction.objectStore('journal');

  database = new Database(await snapshots.get(name));
  const batches = await journal.getAll(getJournalRange(name));
  if (batches.length > 0) {
    batches.forEach(replayBatch);
    snapshots.put(database.export(), name);
    journal.delete(getJournalRange(name));
  }
  await transaction.done;
  storage.close();
}

const METHODS = {
  open,
  queryRows: (sql, parameters) => JSON.stringify(queryRows(database, sql, parameters)),
  executeBatch: (batchJson) => executeBatch(database, JSON.parse(batchJson)),
  close: () => database.close(),
};

self.onmessage = async ({ data: { method, parameters } }) => {
  try {
    self.postMessage({ result: await METHODS[method](...parameters) });
  } catch (error) {
    self.postMessage({ error });
  }
};
