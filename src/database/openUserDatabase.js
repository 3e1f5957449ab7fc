import { MIGRATIONS } from './migrations';

/** The `executeBatch` options for a write that is not the user's edit, and so starts no sync. */
export const SYNC_ORIGIN = { origin: 'sync' };

const getDatabaseName = (userId) => `pluckscore-${userId}.db`;

async function migrateSchema(connection) {
  const [{ user_version: version }] = await connection.queryRows('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) {
    throw new Error(`Schema version ${version} is newer than this app's ${MIGRATIONS.length}`);
  }
  if (version < MIGRATIONS.length) {
    const statements = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await connection.executeBatch(statements.map((sql) => [sql, []]));
  }
}

/**
 * Opens and migrates the user's database. Batches are atomic and run in call order, and a query
 * sees every batch called before it. After each batch, subscribers receive its `{ origin }`:
 * 'user' for an edit, or 'sync'.
 */
export async function openUserDatabase(platform, userId) {
  const connection = await platform.databases.open(getDatabaseName(userId));
  try {
    await migrateSchema(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const listeners = new Set();
  let lastWrite = Promise.resolve();

  async function executeBatch(statements, { origin = 'user' } = {}) {
    if (statements.length === 0) return;
    const write = lastWrite.then(() => connection.executeBatch(statements));
    // The caller receives the failure; it must not fail the batches queued behind it.
    lastWrite = write.catch(() => {});
    await write;
    listeners.forEach((listener) => listener({ origin }));
  }

  return {
    executeBatch,
    queryRows: (sql, parameters = []) =>
      lastWrite.then(() => connection.queryRows(sql, parameters)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => lastWrite.then(() => connection.close()),
  };
}

export function removeUserDatabase(platform, userId) {
  return platform.databases.remove(getDatabaseName(userId));
}
