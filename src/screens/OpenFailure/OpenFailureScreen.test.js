import { screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { press } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

async function renderWithOpenFailure() {
  const platform = createTestPlatform();
  jest.spyOn(platform.databases, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ platform });
}

test('a database that fails to open is reported', async () => {
  await renderWithOpenFailure();

  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
});

test('"Try again" opens the app without a new sign-in', async () => {
  await renderWithOpenFailure();

  await press('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('"Use another account" leads to Sign in', async () => {
  await renderWithOpenFailure();

  await press('Use another account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
