import { screen } from '@testing-library/react-native';
import { press, type } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('Acceptance check 1: after registering, Home shows an empty list and "New session"', async () => {
  await renderApp({ isSignedIn: false });

  await press('Create an account');
  await type('Name', 'Test Vet');
  await type('Organisation', 'Test Practice');
  await type('E-mail', 'vet@practice.example');
  await type('Password', 'correct horse battery');
  await press('Create account');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New session' })).toBeEnabled();
});
