import { setImmediate } from 'node:timers/promises';
import { queryRow } from '../../src/database.js';

const TIMEOUT_MS = 30_000;

export async function waitUntil(predicate) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) throw new Error(`Condition not met within ${TIMEOUT_MS} ms`);
    await setImmediate();
  }
}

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
