import { act, screen } from '@testing-library/react-native';
import { createFarm, createPigs, createSession } from '../../../test/support/factories';
import { press, pressMenuItem, selectOption, type } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { findOpenPig } from '../../../test/support/renderScoring';

async function renderSetup(seed) {
  const app = await renderApp({ isAirplaneMode: true, seed });
  await press('New session');
  return app;
}

async function startScoring(app, batchId = 'B-9') {
  await type('Batch ID', batchId);
  await press('Start scoring');
  await findOpenPig(1);
  const sessions = await app.workspace.sessionRepository.listSessions();
  return sessions.find((session) => session.batchId !== 'B-2417');
}

async function renderFromSessionMenu(itemName, sessionFields, scores = { lung: {} }) {
  const app = await renderApp({
    isAirplaneMode: true,
    async seed(workspace) {
      const sessionId = await createSession(workspace, sessionFields);
      await createPigs(workspace, sessionId, [{ scores }]);
      return { sessionId };
    },
  });
  await press(/^Oak Hill · B-2417/);
  await pressMenuItem(itemName);
  await screen.findByLabelText('Batch ID');
  return app;
}

describe('a new session', () => {
  test('creates its farm in place, offline', async () => {
    const app = await renderSetup();
    await type('Farm name', ' Brook   End ');
    expect(await startScoring(app, ' W-1 ')).toMatchObject({
      farmName: 'Brook End',
      batchId: 'W-1',
      status: 'draft',
    });
  });

  test('reuses a farm whose name differs only in letter case', async () => {
    const app = await renderSetup(createFarm);
    await selectOption('Farm', 'New farm…');
    await type('Farm name', 'oak hill');
    await startScoring(app);
    expect(await app.workspace.farmRepository.listFarms()).toHaveLength(1);
  });

  test('needs a choice of farm when there are several', async () => {
    await renderSetup((workspace) =>
      Promise.all([createFarm(workspace), createFarm(workspace, { name: 'Brook End' })]),
    );
    await press('Start scoring');
    expect(await screen.findByText('Choose the farm that sent this batch')).toBeOnTheScreen();
  });

  test.each([
    ['   ', 'Fill in this field'],
    ['B'.repeat(41), 'Use at most 40 characters'],
  ])('refuses the batch ID "%s"', async (batchId, expectedMessage) => {
    await renderSetup(createFarm);
    await type('Batch ID', batchId);
    await press('Start scoring');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('needs at least one organ', async () => {
    await renderSetup(createFarm);
    for (const organ of ['Lungs', 'Intestine', 'Heart', 'Liver']) {
      await press(organ, 'checkbox');
    }
    await press('Start scoring');
    expect(await screen.findByText('Choose at least one organ')).toBeOnTheScreen();
  });

  test('has no lung method without lungs', async () => {
    const app = await renderSetup(createFarm);
    await press('Lungs', 'checkbox');
    expect((await startScoring(app)).lungMethod).toBeNull();
  });

  test('offers the lung method of the last batch from the farm', async () => {
    const app = await renderSetup((workspace) =>
      createSession(workspace, { lungMethod: 'LOBE7_0_5' }),
    );
    await press('Switch');
    expect((await startScoring(app)).lungMethod).toBe('LOBE7_0_5');
  });

  test('asks before discarding typed text', async () => {
    await renderSetup(createFarm);
    await type('Batch ID', 'B-9');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByDisplayValue('B-9')).toBeOnTheScreen();
  });
});

describe('editing a session', () => {
  test('saves a new batch ID', async () => {
    await renderFromSessionMenu('Edit session');
    await type('Batch ID', 'B-2418');
    await press('Save');
    expect(await screen.findByText('Oak Hill · B-2418')).toBeOnTheScreen();
  });

  test('locks the lung method once a pig has lung scores', async () => {
    await renderFromSessionMenu('Edit session');
    expect(screen.getByRole('combobox', { name: 'Lung method' })).toBeDisabled();
  });

  test('takes back the lungs that a colleague scored while they were removed', async () => {
    const app = await renderFromSessionMenu(
      'Edit session',
      { organs: ['liver'] },
      { lung: { method: 'LOBE_PERCENT' } },
    );
    await press('Save');
    await screen.findByText('Oak Hill · B-2417');
    expect(await app.workspace.sessionRepository.getSession(app.seeded.sessionId)).toMatchObject({
      organs: ['lung', 'liver'],
      lungMethod: 'LOBE_PERCENT',
    });
  });

  test('keeps an organ that has scores', async () => {
    await renderFromSessionMenu('Edit session');
    expect(screen.getByRole('checkbox', { name: 'Lungs' })).toBeDisabled();
  });
});

test('"Next batch" asks for farm and batch ID and keeps the rest of the set-up', async () => {
  const setup = { context: 'postmortem', organs: ['lung', 'liver'], lungMethod: 'LOBE_PERCENT' };
  const app = await renderFromSessionMenu('Next batch', setup);
  expect(screen.queryByRole('combobox', { name: 'Context' })).toBeNull();
  expect(await startScoring(app)).toMatchObject(setup);
});

test('"Next batch" offers the lung method of another farm that is chosen', async () => {
  const app = await renderFromSessionMenu('Next batch');
  await act(async () => {
    const farmId = await createFarm(app.workspace, { name: 'Brook End' });
    await createSession(app.workspace, { farmId, lungMethod: 'LOBE_PERCENT' });
  });
  await selectOption('Farm', 'Brook End');
  await press('Switch');
  expect((await startScoring(app)).lungMethod).toBe('LOBE_PERCENT');
});
