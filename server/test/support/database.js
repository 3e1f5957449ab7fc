import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const ADMIN_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

export async function runAdminQuery(sql, parameters) {
  const client = new pg.Client(ADMIN_URL);
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export function runMigrations(databaseUrl, direction = 'up') {
  return runner({
    databaseUrl,
    direction,
    count: Infinity,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    migrationsTable: 'pgmigrations',
    log: () => {},
  });
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `pluckscore_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(`CREATE DATABASE ${name}`);
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return { name, url: url.href, drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`) };
}
