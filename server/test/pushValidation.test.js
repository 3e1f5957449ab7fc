import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { assertError } from './support/apiClient.js';
import {
  buildConclusion,
  buildHeartScore,
  buildLobes,
  buildLungScore,
  buildPig,
  buildScoredPigs,
  buildSession,
  editRow,
} from './support/factories.js';
import { createFarmWithPig, pullTables, pushRows, sendPush } from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const { owner, farm, session, pig } = await createFarmWithPig(server);
const otherFarm = await createFarmWithPig(server);

async function pushOneRow(tableName, row) {
  return (await pushRows(owner, farm, { [tableName]: [row] })).results[tableName];
}

function sendGzippedPush(tables) {
  return owner
    .post('/sync/push', gzipSync(JSON.stringify({ farmId: farm.id, tables })))
    .type('json')
    .set('Content-Encoding', 'gzip');
}

function createTimestampAhead(seconds) {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

const TOO_LONG_TEXT = 'x'.repeat(4001);

const INVALID_ROWS = [
  ['null', 'PigRecord', null],
  ['an array', 'PigRecord', []],
  ['a number', 'PigRecord', 7],
  ['an id that is no UUID', 'PigRecord', buildPig(session, { id: "1' OR 1=1" })],
  ['pig number 0', 'PigRecord', buildPig(session, { pigNo: 0 })],
  ['pig number 10,000', 'PigRecord', buildPig(session, { pigNo: 10_000 })],
  ['a fractional pig number', 'PigRecord', buildPig(session, { pigNo: 1.5 })],
  ['1 in place of true', 'PigRecord', buildPig(session, { deleted: 1 })],
  ['notes of 4,001 characters', 'PigRecord', buildPig(session, { notes: TOO_LONG_TEXT })],
  ['year 0', 'PigRecord', buildPig(session, { updatedAt: '0000-01-01T00:00:00.000Z' })],
  ['a leap second', 'PigRecord', buildPig(session, { updatedAt: '2016-12-31T23:59:60.500Z' })],
  ['February 30', 'Session', buildSession(farm, owner, { date: '2025-02-30' })],
  ['lungs without a method', 'Session', buildSession(farm, owner, { lungMethod: null })],
  ['no organ', 'Session', buildSession(farm, owner, { organs: [] })],
  ['a batch id of only NUL', 'Session', buildSession(farm, owner, { batchId: '\0' })],
  ['a long conclusion', 'SessionConclusion', buildConclusion(session, { text: TOO_LONG_TEXT })],
  ['a long heart note', 'HeartScore', buildHeartScore(pig, { otherNote: TOO_LONG_TEXT })],
  ['grade 5 of 4', 'LungScore', buildLungScore(pig, { lobes: buildLobes({ accessory: 5 }) })],
  ['an unknown lobe', 'LungScore', buildLungScore(pig, { lobes: buildLobes({ '\0': 1 }) })],
  ['a farm tombstone', 'Farm', editRow(farm, { deleted: true })],
];

for (const [description, tableName, row] of INVALID_ROWS) {
  test(`a row is rejected as invalid: ${description}`, async () => {
    const { rejected } = await pushOneRow(tableName, row);
    assert.deepEqual(
      rejected.map(({ code }) => code),
      ['invalid_row'],
    );
  });
}

const VALID_LUNG_SCORES = [
  ['lobes that are not assessable', { lobes: null, total: null, percentAffected: null }],
  ['grade 5 of 5', { method: 'LOBE7_0_5', lobes: buildLobes({ accessory: 5 }) }],
  ['100 percent', { method: 'LOBE_PERCENT', lobes: buildLobes({ accessory: 100 }) }],
  ['an unrounded value', { percentAffected: 0.1 + 0.2 }],
  ['the smallest number', { percentAffected: Number.MIN_VALUE }],
];

for (const [description, fields] of VALID_LUNG_SCORES) {
  test(`a lung score is stored exactly: ${description}`, async () => {
    const newPig = buildPig(session);
    const score = buildLungScore(newPig, fields);
    const response = await pushRows(owner, farm, { PigRecord: [newPig], LungScore: [score] });
    const { LungScore } = await pullTables(owner, farm, response.previousSyncVersion);
    assert.deepEqual(LungScore, [score]);
  });
}

test('an invalid row does not block the other rows', async () => {
  const [invalidPig, validPig] = [buildPig(session, { pigNo: 0 }), buildPig(session)];
  const { results } = await pushRows(owner, farm, { PigRecord: [invalidPig, validPig] });
  assert.deepEqual(results.PigRecord, {
    accepted: [validPig.id],
    superseded: [],
    rejected: [{ id: invalidPig.id, code: 'invalid_row' }],
  });
});

test('a number that overflows to infinity is rejected', async () => {
  const row = buildPig(session, { pigNo: 'OVERFLOW' });
  const json = JSON.stringify({ farmId: farm.id, tables: { PigRecord: [row] } });
  const { body } = await owner.post('/sync/push', json.replace('"OVERFLOW"', '1e999')).type('json');
  assert.deepEqual(body.results.PigRecord.rejected, [{ id: row.id, code: 'invalid_row' }]);
});

test('notes of 4,000 characters are accepted', async () => {
  const row = buildPig(session, { notes: '🐖'.repeat(4000) });
  assert.deepEqual((await pushOneRow('PigRecord', row)).accepted, [row.id]);
});

test('NUL and half an emoji are removed from a note', async () => {
  const row = buildPig(session, { notes: 'a\0b\ud83d c🐖' });
  const response = await pushRows(owner, farm, { PigRecord: [row] });
  const { PigRecord } = await pullTables(owner, farm, response.previousSyncVersion);
  assert.equal(PigRecord[0].notes, 'ab c🐖');
  assert.equal(response.hasServerChanges, true);
});

test('unknown fields are ignored, whatever they hold', async () => {
  const row = buildPig(session, { localUri: { path: '\0' }, farmId: otherFarm.farm.id });
  assert.deepEqual((await pushOneRow('PigRecord', row)).accepted, [row.id]);
});

test('a timestamp less than 60 s ahead is accepted', async () => {
  const row = buildPig(session, { updatedAt: createTimestampAhead(59) });
  assert.deepEqual((await pushOneRow('PigRecord', row)).accepted, [row.id]);
});

test('a timestamp more than 60 s ahead is rejected', async () => {
  const row = buildPig(session, { updatedAt: createTimestampAhead(120) });
  const { rejected } = await pushOneRow('PigRecord', row);
  assert.deepEqual(rejected, [{ id: row.id, code: 'timestamp_in_future' }]);
});

test('a live row whose parent is not on the server is rejected', async () => {
  const score = buildLungScore({ id: randomUUID() });
  const { rejected } = await pushOneRow('LungScore', score);
  assert.deepEqual(rejected, [{ id: score.pigId, code: 'parent_missing' }]);
});

const FOREIGN_ROWS = [
  ['the row of another farm', 'Farm', editRow(otherFarm.farm, { name: 'Taken' })],
  ['a session that names another farm', 'Session', buildSession(otherFarm.farm, owner)],
  ['a session id of another farm', 'Session', editRow(otherFarm.session, { farmId: farm.id })],
  ['a pig id of another farm', 'PigRecord', editRow(otherFarm.pig, { sessionId: session.id })],
  ['a tombstone for a pig of another farm', 'PigRecord', editRow(otherFarm.pig, { deleted: true })],
  ['a pig in a session of another farm', 'PigRecord', buildPig(otherFarm.session)],
  ['a score for a pig of another farm', 'LungScore', buildLungScore(otherFarm.pig)],
];

for (const [description, tableName, row] of FOREIGN_ROWS) {
  test(`a push rejects ${description} and reveals nothing`, async () => {
    assert.deepEqual(await pushOneRow(tableName, row), {
      accepted: [],
      superseded: [],
      rejected: [{ id: row.id ?? row.pigId, code: 'wrong_farm' }],
    });
  });
}

test('a gzipped push of 2,500 rows is accepted', async () => {
  const { body } = await sendGzippedPush(buildScoredPigs(session, 500)).expect(200);
  assert.equal(Object.values(body.results).flatMap(({ accepted }) => accepted).length, 2500);
});

test('a push of 2,501 rows is refused', async () => {
  const tables = { Session: [session], ...buildScoredPigs(session, 500) };
  assertError(await sendPush(owner, farm, tables), 413, 'too_many_rows');
});

test('a push that exceeds 5 MB after decompression is refused', async () => {
  const row = buildPig(session, { notes: 'x'.repeat(5 * 1024 * 1024) });
  assertError(await sendGzippedPush({ PigRecord: [row] }), 413, 'payload_too_large');
});
