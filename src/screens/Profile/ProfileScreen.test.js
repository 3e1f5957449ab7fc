import { screen } from '@testing-library/react-native';
import { press, type } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

async function openProfile(options) {
  const app = await renderApp(options);
  await press('Settings', 'tab');
  await press(/^Test Vet 1/);
  return app;
}

async function changeEmail(email, password) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Save');
}

test('a new name shows in Settings', async () => {
  await openProfile();

  await type('Name', 'Senior Vet');
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Senior Vet/ })).toBeOnTheScreen();
});

test('a new address is saved with the password', async () => {
  const { account } = await openProfile();

  await changeEmail('new@practice.example', account.password);

  expect(await screen.findByRole('button', { name: /new@practice.example/ })).toBeOnTheScreen();
});

test('the same address in capitals asks for no password', async () => {
  const { account } = await openProfile();

  await type('E-mail', account.email.toUpperCase());

  expect(screen.queryByLabelText('Password')).toBeNull();
});

test('restoring the address removes the need for a password', async () => {
  const { account } = await openProfile();
  await changeEmail('new@practice.example', '');

  await type('E-mail', account.email);
  await press('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
});

test('a wrong password is reported', async () => {
  await openProfile();

  await changeEmail('new@practice.example', 'wrong password');

  expect(await screen.findByText('This password is wrong.')).toBeOnTheScreen();
});

test('a taken address is reported', async () => {
  const { server, account } = await openProfile();

  await changeEmail(server.addUser().email, account.password);

  expect(await screen.findByText('This e-mail address already has an account.')).toBeOnTheScreen();
});

test('saving is unavailable offline, with the reason', async () => {
  await openProfile({ isAirplaneMode: true });

  expect(screen.getByText('You are offline. This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
