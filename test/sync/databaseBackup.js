import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

async function runWithClient(connectionString, run) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

// Tables are created after those they refer to, so the order of their oids satisfies the foreign keys.
const SELECT_TABLE_NAMES = `
  SELECT relname FROM pg_class
  WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace ORDER BY oid`;

/** Copies every table of the server's database, and returns a function that restores the copy. */
export async function backUpDatabase(databaseUrl) {
  const schema = `backup_${randomBytes(4).toString('hex')}`;
  const tableNames = await runWithClient(databaseUrl, async (client) => {
    const names = (await client.query(SELECT_TABLE_NAMES)).rows.map(({ relname }) => relname);
    const copies = names.map((name) => `CREATE TABLE ${schema}.${name} AS TABLE ${name};`);
    await client.query(`CREATE SCHEMA ${schema}; ${copies.join('')}`);
    return names;
  });

  const inserts = tableNames.map((name) => `INSERT INTO ${name} TABLE ${schema}.${name};`);
  return () =>
    runWithClient(databaseUrl, (client) =>
      client.query(`TRUNCATE ${tableNames}; ${inserts.join('')}`),
    );
}
