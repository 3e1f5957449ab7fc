import { act, screen } from '@testing-library/react-native';
import { press, selectOption } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { createCatalogueServer, renderCatalogue } from '../../../test/support/renderCatalogue';

const queryTile = (name) => screen.queryByRole('button', { name });

async function renderFailedDownload() {
  const server = createCatalogueServer();
  server.refuse('downloadReferenceImage', { count: Infinity });
  const app = await renderApp({ server });
  await press('Catalogue', 'tab');
  await screen.findByText('The download stopped');
  return app;
}

test('the score filter leaves only pictures of that grade', async () => {
  await renderCatalogue();
  await press('Intestine', 'tab');
  await selectOption('Score', 'Grade 2');
  expect(queryTile('Grade 2, Ridged mucosa')).toBeOnTheScreen();
  expect(queryTile(/^Grade [013]/)).toBeNull();
});

test('scores follow the chosen lung method', async () => {
  await renderCatalogue();
  await selectOption('Lung method', 'Percent');
  expect(queryTile('Mild, 9% of the lung')).toBeOnTheScreen();
});

test('a filter without pictures offers to show all', async () => {
  await renderCatalogue();
  await press('Heart', 'tab');
  await selectOption('Finding', 'Other findings');
  await selectOption('Score', 'Severity 1');
  await press('Show all pictures');
  expect(queryTile('Normal, Severity 0')).toBeOnTheScreen();
});

test("labels are in the app's language", async () => {
  const app = await renderCatalogue();
  await act(() => app.rootStore.settingsStore.setLanguage('de'));
  expect(queryTile('Ohne Befund, Summe 0 von 28')).toBeOnTheScreen();
});

test('a picture that is not downloaded shows the placeholder', async () => {
  await renderFailedDownload();
  expect(screen.getAllByText('Image available after sync')[0]).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '0 of 150 on this phone' })).toBeOnTheScreen();
});

test('a download in progress shows its count', async () => {
  const server = createCatalogueServer();
  server.delayRequest('downloadReferenceImage');
  await renderApp({ server });
  await press('Catalogue', 'tab');
  expect(await screen.findByText('149 of 150 on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Downloading pictures')).toBeOnTheScreen();
});

test('Retry finishes a failed download', async () => {
  const app = await renderFailedDownload();
  app.server.clearFaults();
  await press('Retry');
  expect(await screen.findByText('Available offline')).toBeOnTheScreen();
});

test('About these pictures says that no veterinarian has reviewed them', async () => {
  await renderCatalogue();
  await press(/^About these pictures/);
  expect(await screen.findByText('Not yet reviewed by a veterinarian')).toBeOnTheScreen();
});
