import { screen } from '@testing-library/react-native';
import { createFarm } from '../../../test/support/factories';
import { press } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { renderFarm } from '../../../test/support/renderFarm';

test('a user without a farm sees the empty state', async () => {
  await renderApp();

  await press('Farms', 'tab');

  expect(await screen.findByText('No farms yet')).toBeOnTheScreen();
});

test.each([
  ['owner', 'Owner'],
  ['member', 'Member'],
])('a farm shows its location, sessions and the role %s', async (role, roleLabel) => {
  await renderFarm({ role, batchIds: ['B-1', 'B-2'] });

  await press('Farms', 'tab');

  const name = new RegExp(
    `^Oak Hill, Norfolk, 2 sessions · last on 2 Mar( 2026)?, ${roleLabel}, 2 members$`,
  );
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a farm that the server does not have yet is marked', async () => {
  await renderApp({ seed: createFarm, isAirplaneMode: true });

  await press('Farms', 'tab');

  expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
});
