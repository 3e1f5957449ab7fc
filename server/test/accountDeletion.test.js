import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { queryColumn } from '../src/database.js';
import { assertError } from './support/apiClient.js';
import { buildConclusion, buildScoredPigs, editRow, PASSWORD } from './support/factories.js';
import {
  addMember,
  createFarm,
  createFarmWithPig,
  createSession,
  createUploadedPhoto,
  joinFarm,
  pullFarm,
  pullTables,
  pushRows,
  sendInvite,
} from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

function sendDeletion(user, options) {
  return user.delete('/account', { password: PASSWORD, ...options });
}

/** A member has authored a session with scores, a conclusion and a photo on the owner's farm. */
async function createSharedSession() {
  const { owner, farm, session: ownerSession } = await createFarmWithPig(server);
  const author = await addMember(server, owner, farm);
  const { session, pig } = await createSession(author, farm);
  const tables = { SessionConclusion: [buildConclusion(session)], ...buildScoredPigs(session, 2) };
  await pushRows(author, farm, tables);
  const photo = await createUploadedPhoto(author, farm, pig);
  const { syncVersion } = await pullFarm(owner, farm);
  return { owner, farm, ownerSession, author, session, photo, cursor: syncVersion };
}

async function listTablesContaining(text) {
  const sql = `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`;
  const matchingTables = [];
  for (const tableName of await queryColumn(server.pool, sql)) {
    const search = `SELECT FROM ${tableName} AS record WHERE strpos(record::text, $1) > 0`;
    if ((await server.pool.query(search, [text])).rowCount > 0) matchingTables.push(tableName);
  }
  return matchingTables;
}

test('the preview counts what would be removed and names who would lose a farm', async () => {
  const { owner, farm, author } = await createSharedSession();
  await createFarm(owner);
  const { body } = await owner.get('/account/deletion-preview').expect(200);
  const { id: userId, name, email, organisation } = author.user;
  const members = [{ userId, name, email, organisation, role: 'member' }];
  assert.deepEqual(body, {
    farmCount: 2,
    sessionCount: 2,
    photoCount: 1,
    sharedSessionCount: 0,
    sharedFarms: [{ id: farm.id, name: farm.name, members }],
  });
});

test("the preview counts the user's sessions on other owners' farms", async () => {
  const { author } = await createSharedSession();
  const { body } = await author.get('/account/deletion-preview').expect(200);
  assert.deepEqual([body.farmCount, body.sessionCount, body.sharedSessionCount], [0, 0, 1]);
});

test('deletion needs the password', async () => {
  const user = await server.registerUser();
  assertError(await sendDeletion(user, { password: 'wrong password' }), 403, 'wrong_password');
});

test('no table refers to a deleted user', async () => {
  const { owner, author } = await createSharedSession();
  const farm = await createFarm(author);
  await joinFarm(server, author, farm, owner);
  await sendDeletion(author, { anonymizeSharedSessions: false }).expect(204);
  assert.deepEqual(await listTablesContaining(author.id), []);
});

test("no table holds a deleted user's address, even as an invitation", async () => {
  const { owner, farm } = await createFarmWithPig(server);
  const user = await server.registerUser();
  await sendInvite(server, owner, farm, user.email);
  await sendDeletion(user).expect(204);
  assert.deepEqual(await listTablesContaining(user.email), []);
});

test("only the id and the memberships of a deleted user's farm remain", async () => {
  const { owner, farm } = await createSharedSession();
  await pushRows(owner, farm, { Farm: [editRow(farm, { name: 'Erased Farm' })] });
  await sendDeletion(owner).expect(204);
  assert.deepEqual(await listTablesContaining(farm.id), ['farm_members', 'farms']);
  assert.deepEqual(await listTablesContaining('Erased Farm'), []);
});

test("members learn that a deleted user's farm is gone", async () => {
  const { owner, farm, author } = await createSharedSession();
  await sendDeletion(owner).expect(204);
  assert.deepEqual(await pullFarm(author, farm), { id: farm.id, accessStatus: 'farm_deleted' });
});

test("the photo files of a deleted user's farm are removed", async () => {
  const { owner, photo } = await createSharedSession();
  await sendDeletion(owner).expect(204);
  assert.equal(await server.storage.hasFile(photo.remoteKey), false);
});

test('a farm survives its former owner after a transfer', async () => {
  const { owner, farm, author } = await createSharedSession();
  await owner.put(`/farms/${farm.id}/owner`, { userId: author.id }).expect(204);
  await sendDeletion(owner, { anonymizeSharedSessions: true }).expect(204);
  assert.equal((await pullTables(author, farm)).Session.length, 2);
});

test("a user with sessions on another owner's farm must choose what happens to them", async () => {
  const { author } = await createSharedSession();
  assertError(await sendDeletion(author), 422, 'shared_sessions_choice_required');
});

test('an anonymized session reaches other phones without its author and otherwise unchanged', async () => {
  const { owner, farm, author, session, cursor } = await createSharedSession();
  await sendDeletion(author, { anonymizeSharedSessions: true }).expect(204);
  const changedRows = Object.values(await pullTables(owner, farm, cursor)).flat();
  assert.deepEqual(changedRows, [{ ...session, authorId: null }]);
});

test('a deleted shared session reaches other phones as a tombstone for each of its rows', async () => {
  const { owner, farm, author, cursor } = await createSharedSession();
  await sendDeletion(author, { anonymizeSharedSessions: false }).expect(204);
  const changedRows = Object.values(await pullTables(owner, farm, cursor)).flat();
  // 1 session, 1 conclusion, 3 pigs, 8 scores and 1 photo.
  assert.deepEqual(
    changedRows.map((row) => row.deleted),
    Array(14).fill(true),
  );
});

test("deleting shared sessions keeps the owner's own", async () => {
  const { owner, farm, author, ownerSession } = await createSharedSession();
  await sendDeletion(author, { anonymizeSharedSessions: false }).expect(204);
  const liveSessions = (await pullTables(owner, farm)).Session.filter((row) => !row.deleted);
  assert.deepEqual(liveSessions, [ownerSession]);
});

test('deleting shared sessions removes their photo files, also on a farm that the user left', async () => {
  const { farm, author, photo } = await createSharedSession();
  await author.delete(`/farms/${farm.id}/members/${author.id}`).expect(204);
  await sendDeletion(author, { anonymizeSharedSessions: false }).expect(204);
  assert.equal(await server.storage.hasFile(photo.remoteKey), false);
});
