import { exportText, parseCsv } from '../../test/support/exports';
import { createFarm, createSession } from '../../test/support/factories';
import { openTestWorkspace } from '../../test/support/openTestWorkspace';
import { createRandomBatch } from '../../test/support/randomBatches';
import { createMemberStatement } from '../database/farmRepository';
import { loadReport } from './loadReport';

let workspace;
let farmId;

beforeEach(async () => {
  workspace = await openTestWorkspace();
  farmId = await createFarm(workspace);
});

async function createColleagueSession(colleague) {
  const sessionId = await createSession(workspace, { farmId });
  await workspace.database.executeBatch([
    createMemberStatement(farmId, { userId: 'colleague', ...colleague }),
    ["UPDATE Session SET authorId = 'colleague'", []],
  ]);
  return sessionId;
}

test('returns null for a deleted session', async () => {
  const sessionId = await createSession(workspace, { farmId });
  await workspace.sessionRepository.deleteSession(sessionId);

  expect(await loadReport(workspace, sessionId)).toBeNull();
});

test('names the author as the assessor when a colleague creates the report', async () => {
  const colleague = { name: 'Colleague', organisation: 'Other Practice', email: 'c@other.example' };
  const sessionId = await createColleagueSession({ ...colleague, role: 'member' });

  expect((await loadReport(workspace, sessionId)).assessor).toMatchObject(colleague);
});

test('names a former member without contact details', async () => {
  const sessionId = await createColleagueSession({ name: 'Former Vet', role: 'former' });

  const { assessor } = await loadReport(workspace, sessionId);

  expect(assessor).toEqual({ name: 'Former Vet', organisation: null, email: null });
});

test('plots the 12 months up to the session', async () => {
  const createDatedBatch = (date) => createRandomBatch(workspace, { farmId, date, pigCount: 1 });
  await Promise.all(['2025-03-01', '2025-03-02', '2026-03-03'].map(createDatedBatch));
  const { sessionId } = await createDatedBatch('2026-03-02');

  const [{ trend }] = (await loadReport(workspace, sessionId)).sections;

  expect(trend.points.map(({ session }) => session.date)).toEqual(['2025-03-02', '2026-03-02']);
});

test('leaves another lung method out of every organ’s trend, as the dashboard does', async () => {
  const percentBatch = { lungMethod: 'LOBE_PERCENT', date: '2026-01-12' };
  await createRandomBatch(workspace, { farmId, pigCount: 1, ...percentBatch });
  const { sessionId } = await createRandomBatch(workspace, { farmId, pigCount: 1 });

  const { sections } = await loadReport(workspace, sessionId);

  expect(sections.map(({ trend }) => trend.exclusions)).toEqual(
    Array(4).fill([{ reason: 'differentMethod', count: 1 }]),
  );
});

test('has the figures of the session summary', async () => {
  await createRandomBatch(workspace, { farmId, date: '2026-01-12', pigCount: 50, seed: 7 });
  const { sessionId } = await createRandomBatch(workspace, { farmId, pigCount: 60 });
  const session = await workspace.sessionRepository.getSession(sessionId);

  expect(await loadReport(workspace, sessionId)).toMatchObject(
    await workspace.statisticsRepository.getSessionResults(session),
  );
});

test('has key figures that can be recomputed from the export', async () => {
  const { sessionId } = await createRandomBatch(workspace, { farmId, pigCount: 120, seed: 11 });
  const rows = parseCsv(await exportText(workspace, { format: 'wideCsv' }));
  const expectMean = (getValue) =>
    expect.closeTo(rows.reduce((sum, row) => sum + Number(getValue(row)), 0) / rows.length, 10);

  const { sections } = await loadReport(workspace, sessionId);

  const keyFigures = sections.flatMap((section) => section.keyFigures);
  expect(Object.fromEntries(keyFigures.map(({ metricId, value }) => [metricId, value]))).toEqual({
    pneumonia: expectMean((row) => row.lung_total > 0),
    meanLungTotal: expectMean((row) => row.lung_total),
    pleurisy: expectMean((row) => row.lung_pleurisy > 0),
    appIndex: expectMean((row) => (row.lung_pleurisy >= 2 ? row.lung_pleurisy : 0)),
    ileitis: expectMean((row) => row.intestine_ileitisGrade > 0),
    heartFinding: expectMean((row) => row.heart_severity > 0),
    liverFinding: expectMean(
      (row) =>
        row.liver_milkSpotBand !== 'none' || row.liver_discoloration > 0 || row.liver_abscess > 0,
    ),
  });
});
