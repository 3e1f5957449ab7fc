import SQLite from 'react-native-sqlite-storage';

// On iOS the 'default' location is excluded from backup.
const getOptions = (name) => ({ name, location: 'default' });

/** Runs a function that takes success and error callbacks. The library's errors are not all `Error`s. */
function callSqlite(operation) {
  return new Promise((resolve, reject) => {
    operation(resolve, (error) =>
      reject(new Error(error?.message ?? error ?? 'SQLite call failed')),
    );
  });
}

async function openDatabase(name) {
  const database = await callSqlite((...callbacks) =>
    SQLite.openDatabase(getOptions(name), ...callbacks),
  );
  let isClosed = false;

  // The library would hold a statement issued after close() and run it when the file is next opened.
  async function callOpenDatabase(operation) {
    if (isClosed) {
      throw new Error(`Database ${name} is closed`);
    }
    return callSqlite(operation);
  }

  async function queryRows(sql, parameters = []) {
    const result = await callOpenDatabase((...callbacks) =>
      database.executeSql(sql, parameters, ...callbacks),
    );
    return result.rows.raw();
  }

  async function executeBatch(statements) {
    await callOpenDatabase((...callbacks) => database.sqlBatch(statements, ...callbacks));
  }

  async function close() {
    // The library refuses to close during a statement. Its queue is FIFO, so this query drains it.
    const lastQuery = queryRows('SELECT 1');
    isClosed = true;
    await lastQuery;
    await callSqlite((...callbacks) => database.close(...callbacks));
  }

  return { queryRows, executeBatch, close };
}

async function removeDatabase(name) {
  // Deleting a missing file is an error, and iOS does not close an open one, so open and close first.
  const database = await openDatabase(name);
  await database.close();
  await callSqlite((...callbacks) => SQLite.deleteDatabase(getOptions(name), ...callbacks));
}

export const databases = { open: openDatabase, remove: removeDatabase };
