import { screen } from '@testing-library/react-native';
import { press } from '../support/interactions';
import { renderScoring } from '../support/renderScoring';

test('Acceptance check 4: a second pig 5 shows "Pig number already used"', async () => {
  await renderScoring({ pigs: [{ pigNo: 5 }] });

  await press('Pig 6, change number');
  await press('5');
  await press('Save');

  expect(screen.getByText('Pig number already used')).toBeOnTheScreen();
});
