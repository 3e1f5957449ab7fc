import { createFarm, createPig, createPigs, createSession } from '../../test/support/factories';
import { openTestWorkspace } from '../../test/support/openTestWorkspace';
import { setPigScore } from '../domain/pigs';

let workspace;
let farmId;

beforeEach(async () => {
  workspace = await openTestWorkspace();
  farmId = await createFarm(workspace);
});

const getSession = (sessionId) => workspace.sessionRepository.getSession(sessionId);

async function getResults(sessionId) {
  return workspace.statisticsRepository.getSessionResults(await getSession(sessionId));
}

async function createBatch({ scoresByPig = [{ lung: {} }], ...fields } = {}) {
  const sessionId = await createSession(workspace, { farmId, status: 'completed', ...fields });
  await createPigs(
    workspace,
    sessionId,
    scoresByPig.map((scores) => ({ scores })),
  );
  return sessionId;
}

const TWO_METHODS = [{ lung: { lobes: [4] } }, { lung: { method: 'LOBE7_0_5', lobes: [5] } }];

describe('summary', () => {
  test('a deleted pig is not counted', async () => {
    const sessionId = await createBatch();
    const pig = await createPig(workspace, { sessionId });
    await workspace.pigRepository.deletePig(pig.id);
    expect((await getResults(sessionId)).sections[0].scoredCount).toBe(1);
  });

  test('a cleared score is not counted', async () => {
    const sessionId = await createBatch();
    const before = await createPig(workspace, { sessionId, scores: { lung: {}, heart: {} } });
    const after = setPigScore(before, 'lung', null);
    await workspace.pigRepository.savePigs({ changes: [{ before, after }] });
    expect((await getResults(sessionId)).sections[0].scoredCount).toBe(1);
  });

  test('two lung methods are summarised separately', async () => {
    const { sections } = await getResults(
      await createBatch({ organs: ['lung'], scoresByPig: TWO_METHODS }),
    );
    expect(
      sections.map(({ lungMethod, metrics }) => [lungMethod, metrics.meanLungTotal.value]),
    ).toEqual([
      ['LOBE7_0_4', 4],
      ['LOBE7_0_5', 5],
    ]);
  });

  test('the method of the scores outranks that of the session', async () => {
    const sessionId = await createBatch({ scoresByPig: [{ lung: { method: 'LOBE_PERCENT' } }] });
    expect((await getResults(sessionId)).lungMethods).toEqual(['LOBE_PERCENT']);
  });

  test('scores of an organ that is no longer selected are still shown', async () => {
    const sessionId = await createBatch({ organs: ['liver'], scoresByPig: [{ heart: {} }] });
    expect((await getResults(sessionId)).sections.map(({ organ }) => organ)).toEqual([
      'heart',
      'liver',
    ]);
  });
});

describe('previous batch', () => {
  let expectedId;
  let sessionId;

  beforeEach(async () => {
    await createBatch({ date: '2026-01-01' });
    expectedId = await createBatch({ date: '2026-02-01' });
    sessionId = await createBatch({ date: '2026-03-01' });
  });

  test.each([
    ['a later session', { date: '2026-03-02' }],
    ['a session of the same day', { date: '2026-03-01' }],
    ['a draft', { status: 'draft' }],
    ['another context', { context: 'postmortem' }],
    ['another lung method', { lungMethod: 'LOBE7_0_5' }],
    ['two lung methods', { scoresByPig: TWO_METHODS }],
    ['a session without lung scores', { scoresByPig: [{ heart: {} }] }],
  ])('skips %s', async (_, fields) => {
    await createBatch({ date: '2026-02-15', ...fields });
    expect((await getResults(sessionId)).previousSession.id).toBe(expectedId);
  });

  test('skips another farm', async () => {
    await createBatch({ date: '2026-02-15', farmId: await createFarm(workspace) });
    expect((await getResults(sessionId)).previousSession.id).toBe(expectedId);
  });

  test('skips a deleted session', async () => {
    await workspace.sessionRepository.deleteSession(await createBatch({ date: '2026-02-15' }));
    expect((await getResults(sessionId)).previousSession.id).toBe(expectedId);
  });

  test('of a session without lungs can have any lung method', async () => {
    const heartId = await createBatch({
      date: '2026-02-15',
      organs: ['heart'],
      scoresByPig: [{ heart: {} }],
    });
    expect((await getResults(heartId)).previousSession.id).toBe(expectedId);
  });

  test('does not exist for a session with two lung methods', async () => {
    const mixedId = await createBatch({ date: '2026-04-01', scoresByPig: TWO_METHODS });
    expect((await getResults(mixedId)).previousSession).toBeNull();
  });
});

describe('headline', () => {
  async function getHeadline(scoresByPig) {
    const session = await getSession(await createBatch({ scoresByPig }));
    return (await workspace.statisticsRepository.listHeadlines([session]))[session.id];
  }

  test('is that of the first organ with scores', async () => {
    expect(await getHeadline([{ liver: { abscess: true } }, { liver: {} }])).toMatchObject({
      organ: 'liver',
      prevalence: { affectedCount: 1, scoredCount: 2 },
    });
  });

  test('is null without scores', async () => {
    expect(await getHeadline([])).toBeNull();
  });
});

test('reads more sessions at once than SQLite allows variables', async () => {
  const session = await getSession(await createBatch());
  const emptySessions = Array.from({ length: 1200 }, (_, index) => ({
    ...session,
    id: `${index}`,
  }));
  const entries = await workspace.statisticsRepository.listMetricEntries(
    [...emptySessions, session],
    'pneumonia',
  );
  expect(entries.at(-1).result.scoredCount).toBe(1);
});
