import { screen } from '@testing-library/react-native';
import { createPig } from '../../../test/support/factories';
import { press } from '../../../test/support/interactions';
import { buildLungPigs, openDashboard, renderBatches } from '../../../test/support/results';

const OLDER_BATCH = { batchId: 'B-1', daysAgo: 14, pigs: buildLungPigs(30, 50) };
const NEWER_BATCH = { batchId: 'B-2', pigs: buildLungPigs(50, 120) };

async function openCompare(batches) {
  const app = await renderBatches(batches);
  await openDashboard();
  await press('Compare all figures');
  await screen.findByRole('heading', { name: 'Sessions' });
  return app;
}

const getRow = (metricName) => screen.getByRole('group', { name: new RegExp(`^${metricName}\\.`) });

test('a row shows each session, oldest first, with counts and interval', async () => {
  await openCompare([NEWER_BATCH, OLDER_BATCH]);
  expect(getRow('Pneumonia')).toHaveTextContent('Pneumonia60%30/5046–72%42%50/12033–51%');
});

test('an organ that one session lacks is not scored, rather than zero', async () => {
  await openCompare([{ ...NEWER_BATCH, pigs: [{ scores: { lung: {}, heart: {} } }] }, OLDER_BATCH]);
  expect(getRow('Pericarditis')).toHaveAccessibleName(/B-1: Not scored\. B-2: 0%/);
});

test('a session that gains a second lung method is left out', async () => {
  const { workspace, seeded } = await openCompare([NEWER_BATCH, OLDER_BATCH]);
  const scores = { lung: { method: 'LOBE_PERCENT' } };
  await createPig(workspace, { sessionId: seeded[0].sessionId, scores });
  expect(await screen.findByText('B-2 is left out')).toBeVisible();
});

describe('a session has the same figure', () => {
  const FIGURE = '42%, 50 of 120 affected, 95% interval 33–51%';
  const EXPLAINED_FIGURE = `Pneumonia: ${FIGURE}. Show explanation`;

  test('in the dashboard', async () => {
    await renderBatches([NEWER_BATCH, OLDER_BATCH]);
    await openDashboard();
    expect(await screen.findByRole('button', { name: EXPLAINED_FIGURE })).toBeVisible();
  });

  test('in Compare', async () => {
    await openCompare([NEWER_BATCH, OLDER_BATCH]);
    expect(getRow('Pneumonia')).toHaveAccessibleName(new RegExp(`B-2: ${FIGURE}$`));
  });

  test('in its detail', async () => {
    await openCompare([NEWER_BATCH, OLDER_BATCH]);
    await press(/^B-2,/);
    await screen.findByRole('button', { name: 'Create report' });
    expect(screen.getByRole('button', { name: EXPLAINED_FIGURE })).toBeVisible();
  });
});
