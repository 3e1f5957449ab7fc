import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deactivateMember } from '../src/repositories/memberRepository.js';
import { assertError } from './support/apiClient.js';
import {
  buildFarm,
  buildPhoto,
  buildPig,
  buildScoredPigs,
  buildSession,
  createJpeg,
  editRow,
  PASSWORD,
} from './support/factories.js';
import { lockRow, waitForBlockedQueries } from './support/locks.js';
import {
  addMember,
  createFarmWithPig,
  createOwnedFarm,
  pullPage,
  pullTables,
  pushRows,
  sendInvite,
  sendPush,
} from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

/** Queues `requests` on the farm's lock in the given order, then lets them run. */
async function runInOrderOnFarmLock(farm, requests) {
  const lock = await lockRow(server.pool, 'farms', farm.id);
  const responses = [];
  for (const request of requests) {
    responses.push(Promise.resolve(request));
    await waitForBlockedQueries(server.pool, responses.length);
  }
  await lock.release();
  return Promise.all(responses);
}

test('a pull during an open push and a later one misses neither', async () => {
  const { owner, farm, session, pig, cursor } = await createFarmWithPig(server);
  const [editedPig, newPig] = [editRow(pig, { pigNo: 5 }), buildPig(session)];
  const lock = await lockRow(server.pool, 'pig_records', pig.id);
  const openPush = pushRows(owner, farm, { PigRecord: [editedPig] });
  await waitForBlockedQueries(server.pool, 1);
  const laterPush = pushRows(owner, farm, { PigRecord: [newPig] });
  await waitForBlockedQueries(server.pool, 2);

  const page = await pullPage(owner, farm, cursor);
  await lock.release();
  await Promise.all([openPush, laterPush]);

  assert.deepEqual((await pullTables(owner, farm, page.cursor)).PigRecord, [newPig, editedPig]);
});

test('a phone that pulls during concurrent pushes receives every row once', async () => {
  const { owner, farm, session, cursor } = await createFarmWithPig(server);
  const pigs = Array.from({ length: 24 }, () => buildPig(session));
  let isPushing = true;
  const pushes = Promise.all(pigs.map((pig) => pushRows(owner, farm, { PigRecord: [pig] })));
  const completion = pushes.finally(() => (isPushing = false));

  const pulledIds = [];
  let since = cursor;
  async function pullNextPage() {
    const page = await pullPage(owner, farm, since);
    pulledIds.push(...page.tables.PigRecord.map(({ id }) => id));
    since = page.cursor;
  }
  while (isPushing) await pullNextPage();
  await completion;
  await pullNextPage();
  assert.deepEqual(pulledIds.toSorted(), pigs.map(({ id }) => id).toSorted());
});

test('a push that arrives twice at once is stored once', async () => {
  const owner = await server.registerUser();
  const farm = buildFarm(owner);
  const session = buildSession(farm, owner);
  const tables = { Farm: [farm], Session: [session], ...buildScoredPigs(session, 3) };
  await Promise.all([pushRows(owner, farm, tables), pushRows(owner, farm, tables)]);
  const page = await pullPage(owner, farm, 0);
  assert.deepEqual([page.tables.PigRecord.length, page.cursor], [3, 17]);
});

test('a push that waited while its user was removed is refused', async () => {
  const { owner, farm, session } = await createFarmWithPig(server);
  const member = await addMember(server, owner, farm);
  const lock = await lockRow(server.pool, 'farms', farm.id);
  const response = Promise.resolve(sendPush(member, farm, { PigRecord: [buildPig(session)] }));
  await waitForBlockedQueries(server.pool, 1);
  await deactivateMember(lock.client, farm.id, member.id);
  await lock.release();
  assertError(await response, 403, 'not_member');
});

test('a farm is not deleted when a session was pushed just before', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const [, deletion] = await runInOrderOnFarmLock(farm, [
    sendPush(owner, farm, { Session: [buildSession(farm, owner)] }),
    owner.delete(`/farms/${farm.id}`),
  ]);
  assertError(deletion, 409, 'farm_has_sessions');
});

test('an invitation code that two users enter at once admits one', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const users = [await server.registerUser(), await server.registerUser()];
  const { code } = await sendInvite(server, owner, farm, users[0].email);
  const requests = users.map((user) => user.post('/invites/accept', { code }));
  const responses = await runInOrderOnFarmLock(farm, requests);
  assert.deepEqual(responses.map(({ status }) => status).toSorted(), [200, 422]);
});

test('an upload that waited while its photo was deleted is refused', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const photo = buildPhoto(pig);
  await pushRows(owner, farm, { Photo: [photo] });
  const [, upload] = await runInOrderOnFarmLock(farm, [
    sendPush(owner, farm, { Photo: [editRow(photo, { deleted: true })] }),
    owner.put(`/photos/${photo.id}`, await createJpeg()),
  ]);
  assertError(upload, 404, 'photo_not_found');
});

test("account deletion also removes a session that the user's other phone pushed just before", async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const member = await addMember(server, owner, farm);
  const [, deletion] = await runInOrderOnFarmLock(farm, [
    sendPush(member, farm, { Session: [buildSession(farm, member)] }),
    member.delete('/account', { password: PASSWORD, anonymizeSharedSessions: false }),
  ]);
  assert.equal(deletion.status, 204);
  assert.equal((await pullTables(owner, farm)).Session[0].deleted, true);
});

test('a push that loses its database connection stores nothing', async () => {
  const { owner, farm, session, pig, cursor } = await createFarmWithPig(server);
  const tables = { Session: [editRow(session, { batchId: 'B-2' })], PigRecord: [editRow(pig, {})] };
  const lock = await lockRow(server.pool, 'pig_records', pig.id);
  const response = Promise.resolve(sendPush(owner, farm, tables));
  await waitForBlockedQueries(server.pool, 1);
  await server.pool.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  assertError(await response, 500, 'internal_error');
  await lock.release();

  const page = await pullPage(owner, farm, 0);
  assert.deepEqual([page.tables.Session, page.cursor], [[session], cursor]);
});
