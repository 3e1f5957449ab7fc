import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { queryRow } from '../src/database.js';
import { assertError } from './support/apiClient.js';
import {
  buildConclusion,
  buildLungScore,
  buildPig,
  buildSession,
  createTimestamp,
  deleteRow,
  editRow,
} from './support/factories.js';
import {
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

function buildPigTombstone({ id, sessionId }, minutes = 1) {
  return { id, sessionId, updatedAt: createTimestamp(minutes), deleted: true };
}

test('a deleted pig is pulled as a tombstone', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { PigRecord: [deleteRow(pig)] });
  assert.deepEqual((await pullTables(owner, farm)).PigRecord, [buildPigTombstone(pig)]);
});

test('the database keeps no content of a deleted pig or its scores', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { LungScore: [buildLungScore(pig)] });
  await pushRows(owner, farm, { PigRecord: [deleteRow({ ...pig, notes: 'Private' })] });
  const sql = 'SELECT pig_no, notes, lobes FROM pig_records JOIN lung_scores ON pig_id = id';
  const content = await queryRow(server.pool, `${sql} WHERE id = $1`, [pig.id]);
  assert.deepEqual(content, { pig_no: null, notes: null, lobes: null });
});

test('a newer edit does not revive a deleted pig', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { PigRecord: [deleteRow(pig)] });
  const { results } = await pushRows(owner, farm, { PigRecord: [editRow(pig, { pigNo: 2 }, 5)] });
  assert.deepEqual(results.PigRecord.superseded, [buildPigTombstone(pig)]);
});

test("a pig's deletion wins over a newer edit that arrived first", async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { PigRecord: [editRow(pig, { pigNo: 2 }, 5)] });
  const { results } = await pushRows(owner, farm, { PigRecord: [deleteRow(pig)] });
  assert.deepEqual(results.PigRecord.accepted, [pig.id]);
});

test('a tombstone that overtakes its row and session keeps the pig deleted', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  const session = buildSession(farm, owner);
  const pig = buildPig(session);
  await pushRows(owner, farm, { PigRecord: [buildPigTombstone(pig)] });
  await pushRows(owner, farm, { Session: [session], PigRecord: [pig] });
  assert.deepEqual((await pullTables(owner, farm)).PigRecord, [buildPigTombstone(pig)]);
});

test('deleting a pig gives phones tombstones for its scores', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const { syncVersion } = await pushRows(owner, farm, { LungScore: [buildLungScore(pig)] });
  const { hasServerChanges } = await pushRows(owner, farm, { PigRecord: [deleteRow(pig)] });
  const [score] = (await pullTables(owner, farm, syncVersion)).LungScore;
  assert.equal(score.deleted, true);
  assert.equal(hasServerChanges, true);
});

test('a score for a deleted pig is superseded by a tombstone', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { PigRecord: [deleteRow(pig)] });
  const { results } = await pushRows(owner, farm, { LungScore: [buildLungScore(pig)] });
  assert.deepEqual(results.LungScore.accepted, []);
  assert.equal(results.LungScore.superseded[0].deleted, true);
});

test('a cleared score can be set again', async () => {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const newScore = editRow(buildLungScore(pig), { pleurisy: 4 }, 2);
  await pushRows(owner, farm, { LungScore: [deleteRow(buildLungScore(pig))] });
  await pushRows(owner, farm, { LungScore: [newScore] });
  assert.deepEqual((await pullTables(owner, farm)).LungScore, [newScore]);
});

test('a session deleted with all its pigs stays deleted and keeps its fields', async () => {
  const { owner, farm, session, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { Session: [deleteRow(session)], PigRecord: [deleteRow(pig)] });
  assert.deepEqual((await pullTables(owner, farm)).Session, [deleteRow(session)]);
});

test('deleting a session that still has a live pig returns it as a draft', async () => {
  const { owner, farm, session } = await createFarmWithPig(server);
  const tombstone = deleteRow({ ...session, status: 'completed' });
  const { results } = await pushRows(owner, farm, { Session: [tombstone] });
  assert.deepEqual(results.Session.superseded, [
    { ...session, status: 'draft', updatedAt: '2025-03-01T08:01:00.001Z' },
  ]);
});

test('a pig that arrives after the deletion of its session restores the session', async () => {
  const { owner, farm, session, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { Session: [deleteRow(session)], PigRecord: [deleteRow(pig)] });
  const response = await pushRows(owner, farm, { PigRecord: [buildPig(session)] });
  const { Session } = await pullTables(owner, farm, response.previousSyncVersion);
  assert.equal(Session[0].deleted, false);
  assert.equal(response.hasServerChanges, true);
});

test('deleting a session deletes its conclusion', async () => {
  const { owner, farm, session, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { SessionConclusion: [buildConclusion(session)] });
  await pushRows(owner, farm, { Session: [deleteRow(session)], PigRecord: [deleteRow(pig)] });
  assert.equal((await pullTables(owner, farm)).SessionConclusion[0].deleted, true);
});

test('a conclusion survives when the pig that restores its session follows in a later push', async () => {
  const { owner, farm, session, pig } = await createFarmWithPig(server);
  await pushRows(owner, farm, { Session: [deleteRow(session)], PigRecord: [deleteRow(pig)] });
  await pushRows(owner, farm, { SessionConclusion: [buildConclusion(session)] });
  await pushRows(owner, farm, { PigRecord: [buildPig(session)] });
  assert.deepEqual((await pullTables(owner, farm)).SessionConclusion, [buildConclusion(session)]);
});

test('a push does not revive a deleted farm', async () => {
  const { owner, farm } = await createOwnedFarm(server);
  await owner.delete(`/farms/${farm.id}`).expect(204);
  assertError(await sendPush(owner, farm, { Farm: [editRow(farm, {})] }), 409, 'farm_deleted');
  assert.equal((await pullFarm(owner, farm)).accessStatus, 'farm_deleted');
});
