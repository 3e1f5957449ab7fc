import pg from 'pg';
import { DevError } from './DevError';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

const getServerUrl = () => process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** Runs `sql` in the database that DATABASE_URL names, which only serves to manage others. */
async function queryServer(sql, parameters) {
  const client = new pg.Client({
    connectionString: getServerUrl(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new DevError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} ` +
        `(${error.message || error.code}).\nStart it, or set DATABASE_URL to a role that may ` +
        'create databases: postgres://user:password@host:5432/postgres',
    );
  }
  return client.query(sql, parameters).finally(() => client.end());
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name) {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await queryServer(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  return Object.assign(new URL(getServerUrl()), { pathname: name }).href;
}

export async function dropDatabase(name) {
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
