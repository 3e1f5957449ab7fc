import { screen } from '@testing-library/react-native';
import { press } from '../test/support/interactions';
import { renderScoring } from '../test/support/renderScoring';

async function crashAfterScore() {
  const app = await renderScoring();
  await press('Pleurisy: 3', 'radio');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getThumbnail = jest.spyOn(app.workspace.catalogueStore, 'getThumbnail');
  getThumbnail.mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await press('Liver', 'tab');
  await screen.findByText('Something went wrong');
  getThumbnail.mockRestore();
}

test('after an unexpected error, scoring continues with the last score', async () => {
  await crashAfterScore();
  await press('Carry on');
  await press('Continue at pig 1');
  expect(
    await screen.findByRole('radio', { name: 'Pleurisy: 3', checked: true }),
  ).toBeOnTheScreen();
});
