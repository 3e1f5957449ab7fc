import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { queryColumn } from '../src/database.js';
import { deleteExpiredData } from '../src/services/maintenanceService.js';
import { assertError } from './support/apiClient.js';
import { createTestDatabase, runAdminQuery, runMigrations } from './support/database.js';
import { buildRegistration, createEmail, PASSWORD } from './support/factories.js';
import { createFarm, createOwnedFarm, sendInvite } from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';
import { waitUntil } from './support/waitUntil.js';

const server = await startTestServer();
after(() => server.stop());

async function waitForLogEntry(text) {
  await waitUntil(() => server.logLines.some((line) => line.includes(text)));
  return JSON.parse(server.logLines.find((line) => line.includes(text)));
}

/** Resolves to a function that ends the outage. */
async function startDatabaseOutage() {
  const { name } = server.database;
  await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runAdminQuery(
    'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1',
    [name],
  );
  return () => runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
}

test('a request is logged with its route, status and app version', async () => {
  const user = await server.registerUser();
  await user.get('/sync/pull?table=Farm').set('X-App-Version', '9.8.7');
  const { res } = await waitForLogEntry('9.8.7');
  assert.deepEqual(res, { route: '/sync/pull', status: 200 });
});

test('the log holds no personal data or secret', async () => {
  const owner = await server.registerUser({ name: 'Private Name' });
  const farm = await createFarm(owner, { name: 'Private Farm' });
  const { code } = await sendInvite(server, owner, farm, createEmail());
  await owner.get(`/unknown/${owner.email}`).set('X-Device-Id', 'private-device');
  await waitForLogEntry('not_found');
  const log = server.logLines.join('');
  for (const text of [
    'Private',
    '@practice',
    'private-device',
    '127.0.0.1',
    PASSWORD,
    code,
    owner.token,
  ]) {
    assert.equal(log.includes(text), false, `The log holds "${text}"`);
  }
});

test('a database error is logged by its code, without the values that it quotes', async (context) => {
  await server.pool.query(
    `ALTER TABLE users ADD CONSTRAINT failing CHECK (name::int > 0) NOT VALID`,
  );
  context.after(() => server.pool.query('ALTER TABLE users DROP CONSTRAINT failing'));
  await server.anonymous.post('/auth/register', buildRegistration({ name: 'Quoted' })).expect(500);
  const entry = await waitForLogEntry('22P02');
  assert.equal(JSON.stringify(entry).includes('Quoted'), false);
});

test('the health check fails during a database outage and recovers after it', async () => {
  const endOutage = await startDatabaseOutage();
  const response = await server.anonymous.get('/health');
  await endOutage();
  assertError(response, 503, 'database_unavailable');
  assert.equal((await server.anonymous.get('/health')).status, 200);
});

test('a database outage does not look like a revoked token', async () => {
  const user = await server.registerUser();
  const endOutage = await startDatabaseOutage();
  const response = await user.get('/account');
  await endOutage();
  assertError(response, 500, 'internal_error');
});

test('maintenance deletes expired invitations and keeps the others', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const expiredInvite = await sendInvite(server, owner, farm, createEmail());
  const pendingInvite = await sendInvite(server, owner, farm, createEmail());
  await server.pool.query('UPDATE invites SET expires_at = now() WHERE id = $1', [
    expiredInvite.id,
  ]);
  await deleteExpiredData(server);
  const ids = await queryColumn(server.pool, 'SELECT id FROM invites WHERE farm_id = $1', [
    farm.id,
  ]);
  assert.deepEqual(ids, [pendingInvite.id]);
});

test('maintenance keeps a token that is in use', async () => {
  const user = await server.registerUser();
  await deleteExpiredData(server);
  assert.equal((await user.get('/account')).status, 200);
});

test('the migrations can be reverted and applied again', async (context) => {
  const { url, drop } = await createTestDatabase();
  context.after(drop);
  const appliedMigrations = await runMigrations(url);
  await runMigrations(url, 'down');
  assert.deepEqual(await runMigrations(url), appliedMigrations);
});
