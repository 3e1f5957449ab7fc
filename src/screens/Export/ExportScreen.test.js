import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFarm, createPig, createSession } from '../../../test/support/factories';
import { press, selectOption } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { getToday } from '../../domain/calendarDate';

async function seedSessions(workspace) {
  const oakHillId = await createFarm(workspace);
  const brookEndId = await createFarm(workspace, { name: 'Brook End' });
  for (const fields of [
    { farmId: oakHillId, batchId: 'B-1', date: getToday(), status: 'completed' },
    { farmId: oakHillId, batchId: 'B-2', date: '2020-03-02', status: 'completed' },
    { farmId: brookEndId, batchId: 'W-3', date: '2020-01-05', context: 'postmortem' },
  ]) {
    await createPig(workspace, { sessionId: await createSession(workspace, fields) });
  }
  return { brookEndId };
}

async function openFromSettings() {
  await press('Settings', 'tab');
  await press(/^Export sessions/);
}

async function openExport(options) {
  const app = await renderApp({ seed: seedSessions, isAirplaneMode: true, ...options });
  await openFromSettings();
  return app;
}

async function exportAll() {
  await press(/^Select all/, 'checkbox');
  // Not press(), which would wait for the export to end.
  fireEvent.press(screen.getByRole('button', { name: /^Export \d+ session/ }));
}

async function waitForShare({ platform }) {
  await waitFor(() => expect(platform.records.shares).toHaveLength(1));
  return platform.records.shares[0];
}

async function exportAllBatchIds(app) {
  await press(/^JSON/, 'radio');
  await exportAll();
  const { sessions } = JSON.parse((await waitForShare(app)).text);
  return sessions.map(({ batchId }) => batchId);
}

/** Holds the export before its first page. Returns the function that lets it continue. */
function holdExport({ platform: { files } }) {
  const { openWriter } = files;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  jest
    .spyOn(files, 'openWriter')
    .mockImplementation((path) => resumed.then(() => openWriter(path)));
  return () => act(async () => resume());
}

const listCachedFiles = ({ platform }) => platform.controls.fileSystem.listFiles('/cache');

test('is disabled while nothing is selected', async () => {
  await openExport();

  await screen.findByText('Select at least one session');

  expect(screen.getByRole('button', { name: 'Export sessions' })).toBeDisabled();
});

test('offers to score a batch when there is no session', async () => {
  await openExport({ seed: undefined });

  expect(await screen.findByRole('button', { name: 'Score a batch' })).toBeEnabled();
});

test('lists the session that it was opened from first, and selected', async () => {
  await renderApp({ seed: seedSessions, isAirplaneMode: true });

  await press(/^Oak Hill · B-2/);
  await press('Export');

  const checkboxes = await screen.findAllByRole('checkbox', { name: / · / });
  expect(checkboxes[0]).toHaveAccessibleName(/^Oak Hill · B-2/);
  expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([checkboxes[0]]);
});

test.each([
  ['Farm', 'Oak Hill', ['B-1', 'B-2']],
  ['Period', '3 months', ['B-1']],
  ['Context', 'Post-mortem', ['W-3']],
  ['Status', 'Completed', ['B-1', 'B-2']],
])('the filter %s: %s narrows "Select all" to %j', async (filterName, option, expectedBatchIds) => {
  const app = await openExport();

  await selectOption(filterName, option);

  expect(await exportAllBatchIds(app)).toEqual(expectedBatchIds);
});

test('leaves out a selected session that a filter hides', async () => {
  await openExport();
  await press(/^Select all/, 'checkbox');

  await selectOption('Farm', 'Brook End');

  expect(screen.getByRole('button', { name: 'Export 1 session' })).toBeEnabled();
});

test('a second tap on "Select all" clears the selection', async () => {
  await openExport();

  await press(/^Select all/, 'checkbox');
  await press(/^Select all/, 'checkbox');

  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

test('"Clear filters" restores the list when nothing matches', async () => {
  await openExport();
  await selectOption('Context', 'Farm visit');

  await press('Clear filters');

  expect(screen.getByRole('checkbox', { name: 'Select all, 0 of 3' })).toBeOnTheScreen();
});

test.each([
  [/^CSV, long/, '_long.csv', 'text/csv'],
  [/^CSV, one row per pig/, '_wide.csv', 'text/csv'],
  [/^JSON/, '.json', 'application/json'],
])('the format %s shares a file that ends in %s', async (formatName, suffix, mimeType) => {
  const app = await openExport();

  await press(formatName, 'radio');
  await press(/^Oak Hill · B-2/, 'checkbox');
  await press('Export 1 session');

  expect(await waitForShare(app)).toMatchObject({
    path: `/cache/exports/PluckScore_Oak-Hill_B-2_2020-03-02${suffix}`,
    mimeType,
  });
});

test('exports the unsent sessions of a farm that the user has lost', async () => {
  const app = await renderApp({ seed: seedSessions, isAirplaneMode: true });
  await app.workspace.database.executeBatch([
    ["UPDATE Farm SET accessStatus = 'not_member' WHERE id = ?", [app.seeded.brookEndId]],
  ]);

  await openFromSettings();

  expect(await exportAllBatchIds(app)).toContain('W-3');
});

test('shows progress while it writes', async () => {
  holdExport(await openExport());

  await exportAll();

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
});

test('Cancel shares nothing, leaves no file and shows no error', async () => {
  const app = await openExport();
  const resumeExport = holdExport(app);
  await exportAll();

  await press('Cancel');
  await resumeExport();

  await screen.findByRole('button', { name: 'Export 3 sessions', disabled: false });
  expect(app.platform.records.shares).toEqual([]);
  expect(listCachedFiles(app)).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed export says so and can be repeated', async () => {
  const app = await openExport();
  jest.spyOn(app.platform.files, 'move').mockRejectedValueOnce(new Error('Disk full'));
  await exportAll();

  await screen.findByText(/^The export failed/);
  await press('Export 3 sessions');

  expect(listCachedFiles(app)).toEqual([(await waitForShare(app)).path]);
});

test('selects 5,000 sessions while it renders only the first rows', async () => {
  async function seed(workspace) {
    const farmId = await createFarm(workspace);
    await Promise.all(Array.from({ length: 5000 }, () => createSession(workspace, { farmId })));
  }
  await openExport({ seed });

  await press(/^Select all/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Export 5,000 sessions' })).toBeEnabled();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});
