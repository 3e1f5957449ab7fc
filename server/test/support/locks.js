import { queryRow } from '../../src/database.js';
import { waitUntil } from './waitUntil.js';

/** Locks a row in an open transaction, which pauses every request that writes the row. */
export async function lockRow(pool, sqlName, id) {
  const client = await pool.connect();
  await client.query('BEGIN');
  await client.query(`SELECT FROM ${sqlName} WHERE id = $1 FOR UPDATE`, [id]);
  return {
    client,
    async release() {
      await client.query('COMMIT');
      client.release();
    },
  };
}

export function waitForBlockedQueries(pool, expectedCount) {
  return waitUntil(async () => {
    const { count } = await queryRow(
      pool,
      `SELECT count(*) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return count === expectedCount;
  });
}
