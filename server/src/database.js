import pg from 'pg';

const types = new pg.TypeOverrides();
// By default pg returns a bigint as a string, and a date as midnight in the process's time zone.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(databaseUrl, { size, logger } = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    types,
    connectionTimeoutMillis: 15_000,
    // A process that hangs inside a transaction must not hold a farm's lock forever.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Without these listeners a dropped connection ends the process. The pool discards the
  // connection, and a query in progress rejects.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger?.warn({ err: error }, 'Database connection lost')),
  );
  pool.on('error', () => {});
  return pool;
}

/** Commits if `callback(client)` resolves and rolls back if it rejects. */
export async function runInTransaction(pool, callback, mode = '') {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query(`BEGIN ${mode}`);
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    client.release(rollbackError);
  }
}

/** Every query of `callback(client)` reads the same committed state. */
export function runInSnapshot(pool, callback) {
  return runInTransaction(pool, callback, 'ISOLATION LEVEL REPEATABLE READ READ ONLY');
}

export async function queryRows(database, sql, parameters) {
  return (await database.query(sql, parameters)).rows;
}

/** Resolves to the first row, or undefined. */
export async function queryRow(database, sql, parameters) {
  return (await queryRows(database, sql, parameters))[0];
}

/** Resolves to the first column of every row. */
export async function queryColumn(database, sql, parameters) {
  const { rows } = await database.query({ text: sql, values: parameters, rowMode: 'array' });
  return rows.map(([value]) => value);
}
