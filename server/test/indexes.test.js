import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pg from 'pg';
import { runInTransaction } from '../src/database.js';
import { SYNCED_TABLES } from '../src/sync/tables.js';
import { buildConclusion, buildScoredPigs, deleteRow, PASSWORD } from './support/factories.js';
import {
  addMember,
  createFarmWithPig,
  createSession,
  createUploadedPhoto,
  pullFarmList,
  pullTables,
  pushRows,
} from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const LARGE_TABLES = [
  ...SYNCED_TABLES.map(({ sqlName }) => sqlName),
  'farms',
  'farm_members',
  'users',
  'tokens',
];

async function runFarmLifeCycle() {
  const { owner, farm, session, pig } = await createFarmWithPig(server);
  const member = await addMember(server, owner, farm);
  await createSession(member, farm);
  const tables = { SessionConclusion: [buildConclusion(session)], ...buildScoredPigs(session, 2) };
  await pushRows(owner, farm, tables);
  await pushRows(owner, farm, tables);
  await createUploadedPhoto(owner, farm, pig);
  await pushRows(owner, farm, { Session: [deleteRow(session)], PigRecord: [deleteRow(pig)] });
  await pullFarmList(owner);
  await pullTables(owner, farm);
  await owner.get('/account/deletion-preview').expect(200);
  for (const user of [member, owner]) {
    await user
      .delete('/account', { password: PASSWORD, anonymizeSharedSessions: false })
      .expect(204);
  }
}

function listFullScans(plan) {
  const isFullScan =
    plan['Node Type'].endsWith('Scan') &&
    LARGE_TABLES.includes(plan['Relation Name']) &&
    !(plan['Index Cond'] ?? plan['Recheck Cond']);
  return [
    ...(isFullScan ? [plan['Relation Name']] : []),
    ...(plan.Plans ?? []).flatMap(listFullScans),
  ];
}

// The tables are tiny here, so the planner is told to use an index wherever one applies.
function explainQuery({ text, values }) {
  return runInTransaction(server.pool, async (client) => {
    await client.query(`SET LOCAL enable_seqscan = off; SET LOCAL enable_hashjoin = off;
      SET LOCAL enable_mergejoin = off`);
    const { rows } = await client.query(`EXPLAIN (FORMAT JSON) ${text}`, values);
    return rows[0]['QUERY PLAN'][0].Plan;
  });
}

test("every query of a farm's life cycle finds the rows of large tables by an index", async (context) => {
  const spy = context.mock.method(pg.Client.prototype, 'query');
  await runFarmLifeCycle();
  const queries = spy.mock.calls
    .map(({ arguments: [text, values] }) => (typeof text === 'string' ? { text, values } : text))
    .filter(({ values }) => values);
  spy.mock.restore();

  const distinctQueries = new Map(queries.map((query) => [query.text, query]));
  assert.ok(distinctQueries.size > 50);
  for (const query of distinctQueries.values()) {
    assert.deepEqual(listFullScans(await explainQuery(query)), [], query.text);
  }
});
