import { screen, waitFor } from '@testing-library/react-native';
import { createFarm } from '../../../test/support/factories';
import { press, type } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

/** The server has signed the user out while one record is waiting to sync. */
async function openSignInAgain() {
  const app = await renderApp({ isAirplaneMode: true, seed: createFarm });
  app.server.revokeTokens(app.account.user.id);
  await app.setAirplaneMode(false);
  await press('Settings', 'tab');
  await press('Sign in again');
  return app;
}

test('the screen says that the work is safe', async () => {
  await openSignInAgain();

  expect(await screen.findByText(/^1 record is safe on this phone/)).toBeOnTheScreen();
});

test('signing in again sends the work', async () => {
  const { server, account, seeded: farmId } = await openSignInAgain();

  await type('Password', account.password);
  await press('Sign in');

  await waitFor(() => expect(server.state.farms.has(farmId)).toBe(true));
  expect(screen.queryByText('The server signed you out')).toBeNull();
});

test('typing another address says for whom the work is kept', async () => {
  const { account } = await openSignInAgain();

  await type('E-mail', 'colleague@practice.example');

  expect(screen.getByText(new RegExp(`stays here for ${account.email}`))).toBeOnTheScreen();
});

test('another user starts on their own Home', async () => {
  const app = await openSignInAgain();
  const colleague = app.server.addUser();

  await type('E-mail', colleague.email);
  await type('Password', colleague.password);
  await press('Sign in');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(app.workspace.userId).toBe(colleague.user.id);
});
