const TYPED_STATEMENT = /^\s*(insert|update|delete)\s/i;

/**
 * Converts `parameters` as react-native-sqlite-storage does on Android, where only INSERT, UPDATE
 * and DELETE keep their types. Other statements bind every value as text and null as ''.
 */
function convertParameters(sql, parameters) {
  const values = parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));
  return TYPED_STATEMENT.test(sql)
    ? values.map((value) => value ?? null)
    : values.map((value) => String(value ?? ''));
}

/** Runs one statement on a sql.js database and returns its rows as objects. */
export function queryRows(database, sql, parameters = []) {
  const statement = database.prepare(sql);
  try {
    statement.bind(convertParameters(sql, parameters));
    const rows = [];
    let columnNames;
    while (statement.step()) {
      // The legacy build knows the column names only after the first step.
      columnNames ??= statement.getColumnNames();
      const values = statement.get();
      const row = {};
      columnNames.forEach((name, index) => (row[name] = values[index]));
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Runs `[sql, parameters]` pairs on a sql.js database in one transaction. */
export function executeBatch(database, statements) {
  database.run('BEGIN');
  try {
    statements.forEach(([sql, parameters]) => queryRows(database, sql, parameters));
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}
