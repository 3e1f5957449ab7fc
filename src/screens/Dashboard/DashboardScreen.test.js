import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFarm, createSession } from '../../../test/support/factories';
import { press, selectOption } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import {
  buildLungPigs,
  createBatch,
  openDashboard,
  renderBatches,
} from '../../../test/support/results';

const TWO_BATCHES = [
  { batchId: 'B-2', pigs: buildLungPigs(10, 50) },
  { batchId: 'B-1', pigs: buildLungPigs(30, 50), status: 'completed', daysAgo: 200 },
];

async function renderDashboard(batches, options) {
  await renderBatches(batches, options);
  await openDashboard();
}

const findButton = (name) => screen.findByRole('button', { name });
const findChart = (name) => screen.findByRole('img', { name });

test('without sessions it offers to score a batch', async () => {
  await renderDashboard([]);
  expect(await findButton('Score a batch')).toBeVisible();
});

test('the chart has a text alternative', async () => {
  await renderDashboard(TWO_BATCHES);
  expect(
    await findChart(/^Trend of Pneumonia over 2 batches, from 60% on .+ to 20% on/),
  ).toBeVisible();
});

test('a tap on a point names its batch', async () => {
  await renderDashboard(TWO_BATCHES);
  const chart = await findChart(/^Trend/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  fireEvent(chart, 'pressIn', { nativeEvent: { locationX: 60, locationY: 50 } });
  fireEvent.press(chart);
  expect(await findButton(/^Open B-1/)).toBeVisible();
});

test('the named batch opens', async () => {
  await renderDashboard(TWO_BATCHES);
  await press('Earlier batch');
  await press(/^Open B-1/);
  expect(await screen.findByRole('heading', { name: 'Oak Hill · B-1' })).toBeVisible();
});

test('the period narrows the trend', async () => {
  await renderDashboard(TWO_BATCHES);
  await selectOption('Period', '3 months');
  expect(await findChart(/one batch/)).toBeVisible();
});

test('the change refers to a previous batch outside the period', async () => {
  await renderDashboard([TWO_BATCHES[0], { ...TWO_BATCHES[1], daysAgo: 500 }]);
  expect(await screen.findByText('40 points below B-1')).toBeVisible();
});

test('an empty period offers all time', async () => {
  await renderDashboard([{ daysAgo: 500 }]);
  await press('Show all time');
  expect(await findChart(/one batch/)).toBeVisible();
});

test('a chosen start date reaches an older batch', async () => {
  await renderDashboard([{}, { daysAgo: 500 }]);
  await selectOption('Period', 'Choose dates');
  await press(/^From/);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2000, 0, 1));
  expect(await findChart(/over 2 batches/)).toBeVisible();
});

test('another figure can be plotted', async () => {
  await renderDashboard(TWO_BATCHES);
  await selectOption('Figure', 'Mean lung score');
  expect(await findChart(/^Trend of Mean lung score over 2 batches, from 1.80/)).toBeVisible();
});

test('a farm without lungs starts on its first organ', async () => {
  await renderDashboard([{ organs: ['liver'], pigs: [{ scores: { liver: {} } }] }]);
  expect(await findChart(/^Trend of Any liver finding/)).toBeVisible();
});

test('another farm can be chosen', async () => {
  async function seed(workspace) {
    const farmId = await createFarm(workspace, { name: 'Brook End' });
    await createBatch(workspace, { farmId, batchId: 'W-1', daysAgo: 30 });
  }
  await renderDashboard([{}], { seed });
  await selectOption('Farm', 'Brook End');
  expect(await findButton(/^Open W-1/)).toBeVisible();
});

test('it says how many sessions it left out, and why', async () => {
  await renderDashboard([{}, { context: 'farm' }, { lungMethod: 'LOBE7_0_5', daysAgo: 9 }]);
  const note = /2 sessions left out: 1 from another context, 1 with a different lung method\./;
  expect(await screen.findByText(note)).toBeVisible();
});

test('another context can be plotted', async () => {
  await renderDashboard([{}, { batchId: 'PM-1', context: 'postmortem' }]);
  await selectOption('Context', 'Post-mortem');
  expect(await findButton(/^Open PM-1/)).toBeVisible();
});

describe('selection for Compare', () => {
  const findChoice = (batchId) =>
    screen.findByRole('checkbox', { name: new RegExp(`^${batchId} ·`) });

  test('needs two sessions', async () => {
    await renderDashboard(TWO_BATCHES);
    await press(/^B-1 ·/, 'checkbox');
    expect(await findButton('Compare all figures')).toBeDisabled();
  });

  test('takes no seventh session', async () => {
    await renderDashboard(
      [1, 2, 3, 4, 5, 6, 7].map((daysAgo) => ({ batchId: `B-${daysAgo}`, daysAgo })),
    );
    await press('Show earlier sessions (1)');
    for (const batchId of ['B-3', 'B-4', 'B-5', 'B-6']) {
      await press(new RegExp(`^${batchId} ·`), 'checkbox');
    }
    expect(await findChoice('B-7')).toBeDisabled();
  });

  test('takes another lung method once it is empty', async () => {
    await renderDashboard([
      { batchId: 'B-1' },
      { batchId: 'B-2', lungMethod: 'LOBE7_0_5', daysAgo: 7 },
    ]);
    await press(/^B-1 ·/, 'checkbox');
    await waitFor(async () => expect(await findChoice('B-2')).toBeEnabled());
  });
});

test('the farm on screen stays when a newer batch of another farm arrives', async () => {
  const { workspace } = await renderApp({
    isAirplaneMode: true,
    seed: (seeded) => createSession(seeded, { date: '2020-03-02' }),
  });
  await openDashboard();
  await screen.findByText(/2 Mar 2020/);
  const [shownFarm] = await workspace.farmRepository.listFarms();

  const farmId = await createFarm(workspace, { name: 'Brook End' });
  await createSession(workspace, { farmId, date: '2021-05-04' });
  await createSession(workspace, { farmId: shownFarm.id, date: '2020-04-06' });

  expect(await screen.findByText(/6 Apr 2020/)).toBeVisible();
});
