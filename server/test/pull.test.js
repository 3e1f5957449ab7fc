import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertError } from './support/apiClient.js';
import { buildPig, buildScoredPigs, createTimestamp } from './support/factories.js';
import {
  addMember,
  createFarmWithPig,
  createOwnedFarm,
  createSession,
  pullFarm,
  pullFarmList,
  pullPage,
  pullTables,
  pushRows,
  sendPull,
} from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

function describeMember({ user }, role) {
  const { id, name, email, organisation } = user;
  return { userId: id, name, email, organisation, role };
}

/** Three pushes of 1,500 rows follow one of 1 row and one of 2. */
async function createFarmWithHistory() {
  const scenario = await createFarmWithPig(server);
  const { owner, farm, session } = scenario;
  for (let index = 0; index < 3; index += 1) {
    await pushRows(owner, farm, buildScoredPigs(session, 300));
  }
  return scenario;
}

test("the farm list holds a farm's fields, version and members", async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const member = await addMember(server, owner, farm);
  assert.deepEqual((await pullFarmList(member)).farms, [
    {
      ...farm,
      accessStatus: 'active',
      syncVersion: 1,
      members: [describeMember(owner, 'owner'), describeMember(member, 'member')],
    },
  ]);
});

test("the farm list leaves out other users' farms", async () => {
  await createOwnedFarm(server);
  assert.deepEqual((await pullFarmList(await server.registerUser())).farms, []);
});

test('a former member who authored a session is listed by name alone', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const author = await addMember(server, owner, farm);
  await createSession(author, farm);
  await owner.delete(`/farms/${farm.id}/members/${author.id}`).expect(204);
  assert.deepEqual((await pullFarm(owner, farm)).members, [
    describeMember(owner, 'owner'),
    { ...describeMember(author, 'former'), email: null, organisation: null },
  ]);
});

test('a pull at the current version is empty', async () => {
  const { owner, farm, cursor } = await createFarmWithPig(server);
  const page = await pullPage(owner, farm, cursor);
  assert.deepEqual(Object.values(page.tables).flat(), []);
  assert.deepEqual([page.cursor, page.hasMore], [cursor, false]);
});

test('a row with an old timestamp reaches a phone that pulled before it was pushed', async () => {
  const { owner, farm, session, cursor } = await createFarmWithPig(server);
  const oldPig = buildPig(session, { updatedAt: createTimestamp(-365 * 24 * 60) });
  await pushRows(owner, farm, { PigRecord: [oldPig] });
  assert.deepEqual((await pullTables(owner, farm, cursor)).PigRecord, [oldPig]);
});

test('a pull returns only the requested tables', async () => {
  const { owner, farm, session } = await createFarmWithPig(server);
  const { body } = await owner.get(`/sync/pull?table=Session%2CPhoto&farmId=${farm.id}`);
  assert.deepEqual(body.tables, { Session: [session], Photo: [] });
});

test('a page spans 2,500 versions and holds only whole pushes', async () => {
  const { owner, farm } = await createFarmWithHistory();
  const { tables, cursor, hasMore } = await pullPage(owner, farm, 0);
  assert.deepEqual({ cursor, hasMore }, { cursor: 2500, hasMore: true });
  assert.deepEqual([tables.PigRecord.length, tables.LiverScore.length], [301, 300]);
});

test("a new member receives the farm's whole history once", async () => {
  const { owner, farm } = await createFarmWithHistory();
  const { PigRecord } = await pullTables(await addMember(server, owner, farm), farm);
  assert.equal(PigRecord.length, 901);
  assert.equal(new Set(PigRecord.map(({ id }) => id)).size, 901);
});

test('a full page takes at most 150 bytes per four-organ pig on the wire', async () => {
  const { owner, farm, session, cursor } = await createFarmWithPig(server);
  const tables = buildScoredPigs(session, 500);
  for (const rows of Object.values(tables)) {
    rows.forEach((row, index) => (row.updatedAt = createTimestamp(index / 7)));
  }
  await pushRows(owner, farm, tables);
  const request = sendPull(owner, farm, cursor).set('Accept-Encoding', 'gzip');
  await request.expect('Content-Encoding', 'gzip');
  const bytesPerPig = request.req.socket.bytesRead / 500;
  assert.ok(bytesPerPig > 16 && bytesPerPig <= 150, `${bytesPerPig} bytes per pig`);
});

test('a pull of rows needs a farmId', async () => {
  const user = await server.registerUser();
  assertError(await user.get('/sync/pull?table=Session'), 422, 'validation_failed');
});
