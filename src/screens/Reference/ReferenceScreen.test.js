import { screen } from '@testing-library/react-native';
import { press } from '../../../test/support/interactions';
import { createCatalogueServer } from '../../../test/support/renderCatalogue';
import { findOpenPig, renderScoring } from '../../../test/support/renderScoring';

async function renderScoringWithCatalogue(options) {
  const server = createCatalogueServer();
  const app = await renderScoring({ server, isAirplaneMode: false, ...options });
  await app.workspace.catalogueStore.refresh();
}

test("the criteria are those of the session's lung method, and need no download", async () => {
  await renderScoring({ session: { lungMethod: 'LOBE7_0_5' } });
  await press('Reference');
  expect(await screen.findByText('More than 80% of the lobe.')).toBeOnTheScreen();
});

test('the lung criteria describe the look-alikes', async () => {
  await renderScoring();
  await press('Reference');
  expect(await screen.findAllByText(/^(Blood aspiration|Atelectasis|Scald water)$/)).toHaveLength(
    3,
  );
});

test('the criteria are those of the open organ', async () => {
  await renderScoring();
  await press(/^Liver/, 'tab');
  await press('Reference');
  expect(await screen.findByText('Eleven spots or more.')).toBeOnTheScreen();
});

test('Done returns to the same pig', async () => {
  await renderScoring({ pigs: [{ scores: { heart: {} } }] });
  await press('Reference');
  await press('Done');
  expect(await findOpenPig(2)).toBeOnTheScreen();
});

test('a criterion opens its picture', async () => {
  await renderScoringWithCatalogue();
  await press('Reference');
  await press(/^Grade 2, More than 25%/);
  expect(await screen.findByText('Grade 2 · 35%')).toBeOnTheScreen();
});

test('the score buttons show the selected lobe at each grade', async () => {
  await renderScoringWithCatalogue({ session: { lungMethod: 'LOBE7_0_5' } });
  await press('Accessory lobe', 'radio');
  const thumbnails = await screen.findAllByTestId(/^referenceImage-lung-accessory/);
  expect(thumbnails.map(({ props }) => props.testID.split('-').at(-1))).toEqual(
    [0, 10, 25, 50, 70, 90].map(String),
  );
});
