import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertError } from './support/apiClient.js';
import {
  buildConclusion,
  buildFarm,
  buildLiverScore,
  buildLungScore,
  buildPhoto,
  buildPig,
  buildScoredPigs,
  buildSession,
  editRow,
} from './support/factories.js';
import {
  addMember,
  createFarmWithPig,
  createOwnedFarm,
  pullFarm,
  pullTables,
  pushRows,
  sendPush,
} from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

test('every table returns from a pull exactly as it was pushed', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const session = buildSession(farm, owner, { batchId: `Søren "Ø", a/b'); --` });
  const pigTables = buildScoredPigs(session, 1);
  const tables = {
    Session: [session],
    SessionConclusion: [buildConclusion(session, { text: 'Line 1\nLine 2 🐖 \\u0000' })],
    ...pigTables,
    Photo: [buildPhoto(pigTables.PigRecord[0])],
  };
  await pushRows(owner, farm, tables);
  assert.deepEqual(await pullTables(owner, farm), tables);
});

test('one push creates a farm together with its rows', async () => {
  const owner = await server.registerUser();
  const farm = buildFarm(owner);
  const session = buildSession(farm, owner);
  const { results } = await pushRows(owner, farm, { Farm: [farm], Session: [session] });
  assert.deepEqual(results, {
    Farm: { accepted: [farm.id], superseded: [], rejected: [] },
    Session: { accepted: [session.id], superseded: [], rejected: [] },
  });
});

test('an unknown farm is not created for another owner', async () => {
  const [caller, otherUser] = [await server.registerUser(), await server.registerUser()];
  const farm = buildFarm(otherUser);
  assertError(await sendPush(caller, farm, { Farm: [farm] }), 404, 'farm_not_found');
});

test('a rejected new farm reports its reason, and its rows report a missing parent', async () => {
  const owner = await server.registerUser();
  const farm = buildFarm(owner, { name: ' ' });
  const session = buildSession(farm, owner);
  const { results } = await pushRows(owner, farm, { Farm: [farm], Session: [session] });
  assert.deepEqual(results.Farm.rejected, [{ id: farm.id, code: 'invalid_row' }]);
  assert.deepEqual(results.Session.rejected, [{ id: session.id, code: 'parent_missing' }]);
});

test('a newer farm row replaces the stored one', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  await pushRows(owner, farm, { Farm: [editRow(farm, { name: 'South Farm' })] });
  assert.equal((await pullFarm(owner, farm)).name, 'South Farm');
});

test('an older farm row is superseded by the stored one', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const { results } = await pushRows(owner, farm, { Farm: [editRow(farm, { name: 'Old' }, -1)] });
  assert.deepEqual(results.Farm.superseded, [farm]);
});

test('a newer row replaces the stored one', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const editedPig = editRow(pig, { pigNo: 7 });
  await pushRows(owner, farm, { PigRecord: [editedPig] });
  assert.deepEqual((await pullTables(owner, farm)).PigRecord, [editedPig]);
});

for (const [age, minutes] of [
  ['an older', -1],
  ['an equally old', 0],
]) {
  test(`${age} row is superseded by the stored one`, async () => {
    const { owner, farm, pig } = await createFarmWithPig(server);
    const tables = { PigRecord: [editRow(pig, { pigNo: 7 }, minutes)] };
    const { results } = await pushRows(owner, farm, tables);
    assert.deepEqual(results.PigRecord, { accepted: [], superseded: [pig], rejected: [] });
  });
}

test('of two rows with one id in a push, the newer is kept', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const newerPig = editRow(pig, { pigNo: 3 }, 2);
  await pushRows(owner, farm, { PigRecord: [newerPig, editRow(pig, { pigNo: 2 }, 1)] });
  assert.deepEqual((await pullTables(owner, farm)).PigRecord, [newerPig]);
});

test('a push advances the sync version by its row count', async () => {
  const { owner, farm, session, cursor } = await createFarmWithPig(server);
  const response = await pushRows(owner, farm, buildScoredPigs(session, 2));
  assert.equal(response.previousSyncVersion, cursor);
  assert.equal(response.syncVersion, cursor + 10);
  assert.equal(response.hasServerChanges, false);
});

test('a retry after a lost response does not advance the sync version', async () => {
  const { owner, farm, session, pig, cursor } = await createFarmWithPig(server);
  await pushRows(owner, farm, { Farm: [farm], Session: [session], PigRecord: [pig] });
  assert.equal((await pullFarm(owner, farm)).syncVersion, cursor);
});

test('two members who score different organs of one pig both keep their work', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const member = await addMember(server, owner, farm);
  await pushRows(owner, farm, { LungScore: [buildLungScore(pig)] });
  await pushRows(member, farm, { LiverScore: [buildLiverScore(pig)] });
  const { LungScore, LiverScore } = await pullTables(owner, farm);
  assert.deepEqual([LungScore, LiverScore], [[buildLungScore(pig)], [buildLiverScore(pig)]]);
});

test('two pigs with one number both survive', async () => {
  const { owner, farm, session, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { PigRecord: [buildPig(session, { pigNo: pig.pigNo })] });
  assert.equal((await pullTables(owner, farm)).PigRecord.length, 2);
});

test('a completed session accepts late work in another lung method', async () => {
  const { owner, farm, session, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { Session: [editRow(session, { status: 'completed' })] });
  const score = buildLungScore(pig, { method: 'LOBE7_0_5' });
  const { results } = await pushRows(owner, farm, { LungScore: [score] });
  assert.deepEqual(results.LungScore.accepted, [pig.id]);
});

test('a push cannot change the owner of a farm', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const member = await addMember(server, owner, farm);
  await pushRows(member, farm, { Farm: [editRow(farm, { ownerId: member.id })] });
  assert.equal((await pullFarm(owner, farm)).ownerId, owner.id);
});

test('a push cannot change the author of a session', async () => {
  const { owner, farm, session } = await createFarmWithPig(server);
  const member = await addMember(server, owner, farm);
  const tables = { Session: [editRow(session, { authorId: member.id })] };
  const { hasServerChanges } = await pushRows(member, farm, tables);
  assert.equal((await pullTables(owner, farm)).Session[0].authorId, owner.id);
  assert.equal(hasServerChanges, true);
});

test('a session that names a non-member as author is stored without an author', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const stranger = await server.registerUser();
  await pushRows(owner, farm, { Session: [buildSession(farm, stranger)] });
  assert.equal((await pullTables(owner, farm)).Session[0].authorId, null);
});

test('a push cannot set the remoteKey of a photo', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const tables = { Photo: [buildPhoto(pig, { remoteKey: 'photos/other.jpg' })] };
  const { hasServerChanges } = await pushRows(owner, farm, tables);
  assert.equal((await pullTables(owner, farm)).Photo[0].remoteKey, null);
  assert.equal(hasServerChanges, true);
});
