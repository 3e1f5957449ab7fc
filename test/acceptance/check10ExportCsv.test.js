import { waitFor } from '@testing-library/react-native';
import { parseCsv } from '../support/exports';
import { createPig, createSession } from '../support/factories';
import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function seedTwoSessions(workspace) {
  const firstId = await createSession(workspace, { batchId: 'B-1', date: '2026-03-09' });
  const secondId = await createSession(workspace, { batchId: 'B-2', date: '2026-03-02' });
  await createPig(workspace, { sessionId: firstId, scores: { intestine: { ileitisGrade: 2 } } });
  await createPig(workspace, {
    sessionId: secondId,
    pigNo: 7,
    scores: { liver: { abscess: true } },
  });
  return { firstId, secondId };
}

test('Acceptance check 10: the CSV of two sessions has one row per pig, organ and field', async () => {
  const { platform, seeded } = await renderApp({ seed: seedTwoSessions, isAirplaneMode: true });

  await press('Settings', 'tab');
  await press(/^Export sessions/);
  await press(/^Select all/, 'checkbox');
  await press('Export 2 sessions');

  await waitFor(() => expect(platform.records.shares).toHaveLength(1));
  const rows = parseCsv(platform.records.shares[0].text);
  expect(
    rows.map((row) => [row.sessionId, row.batchId, row.pigNo, row.organ, row.field, row.value]),
  ).toEqual([
    [seeded.firstId, 'B-1', '1', 'intestine', 'ileitisGrade', '2'],
    [seeded.firstId, 'B-1', '1', 'intestine', 'segment', 'ileum'],
    [seeded.secondId, 'B-2', '7', 'liver', 'milkSpotBand', 'none'],
    [seeded.secondId, 'B-2', '7', 'liver', 'discoloration', '0'],
    [seeded.secondId, 'B-2', '7', 'liver', 'abscess', '1'],
  ]);
});
