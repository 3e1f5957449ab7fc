import initializeSqlJs from 'sql.js';
import { executeBatch, queryRows } from '../../dev/standIns/sqlite';

/** Jest's `legacy-sqlite` project sets SQLITE_ENGINE to run on SQLite 3.11, older than Android 8's. */
async function loadEngine() {
  return globalThis.SQLITE_ENGINE === 'legacy'
    ? require('sql.js-legacy/js/sql-memory-growth')
    : initializeSqlJs();
}

/** Stand-in for `platform.databases`. `databasesByName` is the storage that outlives a process. */
export function createTestDatabases(databasesByName) {
  async function open(name) {
    const { Database } = await loadEngine();
    if (!databasesByName.has(name)) databasesByName.set(name, new Database());
    let isOpen = true;

    function getDatabase() {
      if (!isOpen || !databasesByName.has(name)) throw new Error(`Database ${name} is not open`);
      return databasesByName.get(name);
    }

    return {
      queryRows: async (sql, parameters) => queryRows(getDatabase(), sql, parameters),
      executeBatch: async (statements) => executeBatch(getDatabase(), statements),
      close: async () => void (isOpen = false),
    };
  }

  async function remove(name) {
    databasesByName.get(name)?.close();
    databasesByName.delete(name);
  }

  return { open, remove };
}
