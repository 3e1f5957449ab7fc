import { screen, waitFor } from '@testing-library/react-native';
import { createFarm, createSession } from '../../../test/support/factories';
import { press, selectOption, type } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

async function renderAllSessions() {
  await renderApp({
    async seed(workspace) {
      await createSession(workspace, { batchId: 'B-1', status: 'completed' });
      const farmId = await createFarm(workspace, { name: 'Mühlenhof' });
      await createSession(workspace, { farmId, batchId: 'M-7', date: '2026-03-01' });
    },
  });
  await press('All sessions');
}

const expectTitles = (titles) =>
  waitFor(() =>
    expect(screen.queryAllByText(/ · [BM]-\d$/).map((text) => text.props.children)).toEqual(titles),
  );

test('sessions are listed newest first', async () => {
  await renderAllSessions();
  await expectTitles(['Oak Hill · B-1', 'Mühlenhof · M-7']);
});

test('search ignores letter case and surrounding spaces', async () => {
  await renderAllSessions();
  await type('Search farm or batch', '  MÜHLEN ');
  await expectTitles(['Mühlenhof · M-7']);
});

test('the status filter narrows the list', async () => {
  await renderAllSessions();
  await selectOption('Status', 'Completed');
  await expectTitles(['Oak Hill · B-1']);
});

test('a search without matches offers to clear the filters', async () => {
  await renderAllSessions();
  await type('Search farm or batch', '%');
  await press('Clear filters');
  await expectTitles(['Oak Hill · B-1', 'Mühlenhof · M-7']);
});
