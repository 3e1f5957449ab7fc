import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertError, createApiClient } from './support/apiClient.js';
import { createTestDatabase } from './support/database.js';
import { buildPig, createEmail, editRow } from './support/factories.js';
import { lockRow, waitForBlockedQueries } from './support/locks.js';
import {
  createFarmWithPig,
  createSession,
  createUploadedPhoto,
  pullTables,
  pushRows,
  sendPush,
} from './support/scenarios.js';
import { runScript, startServerProcess } from './support/serverProcess.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const environment = { ...server.environment, RATE_LIMIT_MAX: '5' };
const [eastProcess, westProcess] = await Promise.all([
  startServerProcess({
    ...environment,
    TZ: 'Pacific/Kiritimati',
    PGOPTIONS: '-c timezone=Etc/GMT-14',
  }),
  startServerProcess({
    ...environment,
    TZ: 'Pacific/Pago_Pago',
    PGOPTIONS: '-c timezone=Etc/GMT+11',
  }),
]);
after(async () => {
  await Promise.all([eastProcess.stop(), westProcess.stop()]);
  await server.stop();
});

function connectToBothProcesses(user) {
  return [eastProcess, westProcess].map(({ url }) => createApiClient(url, user));
}

/** Starts a push to a new process, and resolves while that push waits inside its transaction. */
async function startBlockedPush() {
  const serverProcess = await startServerProcess(environment);
  const { owner, farm, pig } = await createFarmWithPig(server);
  const lock = await lockRow(server.pool, 'pig_records', pig.id);
  const tables = { PigRecord: [editRow(pig, { pigNo: 2 })] };
  const response = Promise.resolve(
    sendPush(createApiClient(serverProcess.url, owner), farm, tables),
  );
  await waitForBlockedQueries(server.pool, 1);
  return { serverProcess, owner, farm, tables, lock, response };
}

test("a session's date and times are the same at UTC+14 and UTC-11", async () => {
  const { owner, farm, cursor } = await createFarmWithPig(server);
  const [east, west] = connectToBothProcesses(owner);
  const { session } = await createSession(east, farm);
  for (const client of [east, west]) {
    assert.deepEqual((await pullTables(client, farm, cursor)).Session, [session]);
  }
});

test('concurrent pushes through two processes get distinct versions', async () => {
  const { owner, farm, session } = await createFarmWithPig(server);
  const clients = connectToBothProcesses(owner);
  const responses = await Promise.all(
    Array.from({ length: 16 }, (_, index) =>
      pushRows(clients[index % 2], farm, { PigRecord: [buildPig(session)] }),
    ),
  );
  assert.equal(new Set(responses.map(({ syncVersion }) => syncVersion)).size, 16);
});

test('a photo uploaded to one process is served by the other', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const [east, west] = connectToBothProcesses(owner);
  const photo = await createUploadedPhoto(east, farm, pig);
  assert.equal((await west.get(`/photos/${photo.id}`)).status, 200);
});

test('signing out on one process revokes the token on the other', async () => {
  const [east, west] = connectToBothProcesses(await server.registerUser());
  await west.get('/account').expect(200);
  await east.post('/auth/logout').expect(204);
  assertError(await west.get('/account'), 401, 'unauthenticated');
});

test('the processes share their rate limits', async () => {
  const [east, west] = connectToBothProcesses();
  const credentials = { email: createEmail(), password: 'wrong password' };
  await east.post('/auth/login', credentials).expect(401);
  assertError(await west.post('/auth/login', credentials), 429, 'rate_limited');
});

test('SIGTERM lets a push in progress finish, then exits with code 0', async () => {
  const { serverProcess, lock, response } = await startBlockedPush();
  const stopping = serverProcess.waitForLogEntry('Server stopping');
  const exitCode = serverProcess.stop();
  await stopping;
  await lock.release();
  assert.deepEqual([(await response).status, await exitCode], [200, 0]);
});

test('a push whose process is killed succeeds on another process', async () => {
  const { serverProcess, owner, farm, tables, lock, response } = await startBlockedPush();
  await Promise.all([assert.rejects(response), serverProcess.stop('SIGKILL')]);
  await lock.release();
  const { results } = await pushRows(owner, farm, tables);
  assert.equal(results.PigRecord.accepted.length, 1);
});

test('a start with invalid configuration fails and names the variable', async () => {
  const { exitCode, stderr } = await runScript('src/server.js', { ...environment, PORT: 'http' });
  assert.equal(exitCode, 1);
  assert.match(stderr, /PORT: expected an integer/);
});

test('a start on a database without the schema says how to migrate it', async (context) => {
  const database = await createTestDatabase();
  context.after(database.drop);
  const result = await runScript('src/server.js', { ...environment, DATABASE_URL: database.url });
  assert.equal(result.exitCode, 1);
  assert.match(result.stderr, /npm run migrate/);
});
