import { createPig, createPigs, createSession } from '../../test/support/factories';
import { openTestWorkspace } from '../../test/support/openTestWorkspace';
import { setPigScore } from '../domain/pigs';

let workspace;
let sessionId;

beforeEach(async () => {
  workspace = await openTestWorkspace();
  sessionId = await createSession(workspace);
});

async function listPages(onPage = async () => {}) {
  const pages = [];
  await workspace.exportRepository.forEachPigPage(sessionId, async (pigs) => {
    pages.push(pigs);
    await onPage(pages.length);
  });
  return pages;
}

const savePig = (before, after) =>
  workspace.pigRepository.savePigs({ changes: [{ before, after }] });

test('reads a pig with the scores that were saved', async () => {
  const { id, pigNo, notes, scores } = await createPig(workspace, {
    sessionId,
    notes: 'Tail bitten',
    scores: { lung: { lobes: [2, 1, 0, 3, 0, 0, 1], scar: true }, heart: { other: true } },
  });

  expect(await listPages()).toEqual([[{ id, pigNo, notes, scores }]]);
});

test('orders pigs by number', async () => {
  await createPigs(workspace, sessionId, [{ pigNo: 10 }, { pigNo: 2 }, { pigNo: 9 }]);

  const [pigs] = await listPages();

  expect(pigs.map((pig) => pig.pigNo)).toEqual([2, 9, 10]);
});

test('omits a deleted pig', async () => {
  const [deletedPig, keptPig] = await createPigs(workspace, sessionId, [{}, {}]);
  await workspace.pigRepository.deletePig(deletedPig.id);

  const [pigs] = await listPages();

  expect(pigs.map((pig) => pig.id)).toEqual([keptPig.id]);
});

test('reads a cleared score as null', async () => {
  const pig = await createPig(workspace, { sessionId, scores: { lung: {}, liver: {} } });
  await savePig(pig, setPigScore(pig, 'liver', null));

  const [[{ scores }]] = await listPages();

  expect(scores.liver).toBeNull();
});

test('splits a large session into pages', async () => {
  await createPigs(workspace, sessionId, Array(1001).fill({}));

  expect((await listPages()).map((pigs) => pigs.length)).toEqual([500, 500, 1]);
});

test('reads a pig once when it is renumbered between two pages', async () => {
  const pigs = await createPigs(workspace, sessionId, Array(501).fill({}));

  const pages = await listPages(() => savePig(pigs[0], { ...pigs[0], pigNo: 9000 }));

  expect(pages.flat().map((pig) => pig.id)).toEqual(pigs.map((pig) => pig.id));
});

test('scans no table', async () => {
  await createPigs(workspace, sessionId, [{}, {}]);
  const queryRows = jest.spyOn(workspace.database, 'queryRows');
  await listPages();

  const plans = await Promise.all(
    queryRows.mock.calls.map(([sql, values]) => queryRows(`EXPLAIN QUERY PLAN ${sql}`, values)),
  );

  expect(plans).toHaveLength(2);
  expect(plans.flat().filter(({ detail }) => detail.startsWith('SCAN'))).toEqual([]);
});
