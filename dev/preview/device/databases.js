import { commitEntry, getJournalRange } from './deviceStorage';

function startWorker(track) {
  const worker = new Worker(new URL('./sqliteWorker.js', import.meta.url), { type: 'module' });
  // The worker answers in the order of the calls.
  const pendingCalls = [];
  worker.onmessage = ({ data: { result, error } }) => {
    const { resolve, reject } = pendingCalls.shift();
    if (error) reject(error);
    else resolve(result);
  };

  function call(method, ...parameters) {
    worker.postMessage({ method, parameters });
    return track(new Promise((resolve, reject) => pendingCalls.push({ resolve, reject })));
  }

  return { call, terminate: () => worker.terminate() };
}

/**
 * Stand-in for `platform.databases`. SQLite runs in a worker, off the main thread as on a phone.
 * A write appends its statements to a journal in IndexedDB, which the next `open` replays.
 */
export function createDatabases({ deviceId, storage, track }) {
  async function open(name) {
    const worker = startWorker(track);
    await worker.call('open', deviceId, name);
    let sequenceNumber = 0;
    let isOpen = true;

    function assertOpen() {
      if (!isOpen) throw new Error(`Database ${name} is not open`);
    }

    return {
      async queryRows(sql, parameters) {
        assertOpen();
        return JSON.parse(await worker.call('queryRows', sql, parameters));
      },
      async executeBatch(statements) {
        assertOpen();
        const batchJson = JSON.stringify(statements);
        await Promise.all([
          commitEntry(storage, 'journal', [name, sequenceNumber++], batchJson),
          worker.call('executeBatch', batchJson),
        ]);
      },
      async close() {
        assertOpen();
        isOpen = false;
        await worker.call('close');
        worker.terminate();
      },
    };
  }

  async function remove(name) {
    await storage.delete('journal', getJournalRange(name));
    await storage.delete('snapshots', name);
  }

  return { open, remove };
}
