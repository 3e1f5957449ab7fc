import { screen } from '@testing-library/react-native';
import { press, type } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

const NEW_PASSWORD = ' spaces are kept ';

async function changePassword(currentPassword) {
  await press('Settings', 'tab');
  await press('Change password');
  await type('Current password', currentPassword);
  await type('New password', NEW_PASSWORD);
  await press('Save new password');
}

test('the new password is saved exactly as typed', async () => {
  const { server, account } = await renderApp();

  await changePassword(account.password);

  await screen.findByText('Password changed');
  expect(server.state.passwordsByUserId.get(account.user.id)).toBe(NEW_PASSWORD);
});

test('a wrong current password is reported and does not end the sign-in', async () => {
  const { rootStore } = await renderApp();

  await changePassword('wrong password');

  expect(await screen.findByText('This password is wrong.')).toBeOnTheScreen();
  expect(rootStore.authStore.isTokenRejected).toBe(false);
});

test('a slow response does not close the screen that the user has opened since', async () => {
  const { server, account } = await renderApp();
  const { arrival, release } = server.delayResponse('changePassword');
  await changePassword(account.password);
  await arrival;
  await press('Back');
  await press(/^Test Vet 1/);

  release();

  await screen.findByText('Password changed');
  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});
