/** react-native-sqlite-storage's native module, on sql.js. Callbacks are asynchronous, as on a phone. */
import { NativeModules } from 'react-native';
import initializeSqlJs from 'sql.js';

const databaseFiles = new Map();
let sqlJs;

function executeStatement(database, { sql, params }) {
  try {
    const [{ columns, values } = { values: [] }] = database.exec(sql, params);
    const rows = values.map((row) =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
    return { type: 'success', result: rows.length > 0 ? { rows } : {} };
  } catch (error) {
    return { type: 'error', result: { message: error.message, code: 0 } };
  }
}

NativeModules.SQLite = {
  open({ name }, onSuccess) {
    if (!databaseFiles.has(name)) databaseFiles.set(name, new sqlJs.Database());
    setImmediate(onSuccess);
  },
  close: (_options, onSuccess) => setImmediate(onSuccess),
  delete: ({ path }, onSuccess, onError) =>
    setImmediate(
      databaseFiles.delete(path) ? onSuccess : () => onError("couldn't delete database"),
    ),
  backgroundExecuteSqlBatch({ dbargs, executes }, onSuccess) {
    const database = databaseFiles.get(dbargs.dbname);
    setImmediate(() =>
      onSuccess(executes.map((statement) => executeStatement(database, statement))),
    );
  },
};

beforeAll(async () => {
  sqlJs = await initializeSqlJs();
});
