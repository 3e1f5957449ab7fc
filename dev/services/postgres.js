import pg from 'pg';
import { DevError } from './DevError';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/postgres';
const EXAMPLE_URL = 'postgres://user:password@host:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

function getServerUrl() {
  const url = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(url)) throw new DevError(`DATABASE_URL must have the form ${EXAMPLE_URL}`);
  return url;
}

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
        `create databases: ${EXAMPLE_URL}`,
    );
  }
  return client.query(sql, parameters).finally(() => client.end());
}

export function getDatabaseUrl(name) {
  return Object.assign(new URL(getServerUrl()), { pathname: name }).href;
}

export async function hasDatabase(name) {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount > 0;
}

export async function createDatabase(name) {
  await queryServer(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

export async function dropDatabase(name) {
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
