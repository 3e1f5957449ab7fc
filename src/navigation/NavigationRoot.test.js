import { screen } from '@testing-library/react-native';
import { press } from '../../test/support/interactions';
import { renderScoring } from '../../test/support/renderScoring';

test('a link ends scoring, so that no second Scoring screen can open above the first', async () => {
  const app = await renderScoring();
  await app.openLink('pluckscore://join');
  await press('Back');
  expect(await screen.findByRole('button', { name: /^Continue at pig/ })).toBeOnTheScreen();
});
