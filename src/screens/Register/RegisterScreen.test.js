import { screen } from '@testing-library/react-native';
import { press, type } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

async function openRegister() {
  const app = await renderApp({ isSignedIn: false });
  await press('Create an account');
  return app;
}

async function register({ name = 'Test Vet', email = 'new@practice.example', password }) {
  await type('Name', name);
  await type('E-mail', email);
  await type('Password', password ?? 'correct horse battery');
  await press('Create account');
}

test('the organisation is optional', async () => {
  const { rootStore } = await openRegister();

  await register({});

  await screen.findByRole('tab', { name: 'Home' });
  expect(rootStore.authStore.user).toMatchObject({ name: 'Test Vet', organisation: '' });
});

test.each([
  [{ name: '   ' }, 'Fill in this field'],
  [{ name: 'x'.repeat(81) }, 'Use at most 80 characters'],
  [{ password: 'short' }, 'Use at least 8 characters'],
])('%j is refused without a request', async (fields, expectedMessage) => {
  const { server } = await openRegister();

  await register(fields);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a taken address is reported', async () => {
  const { server } = await openRegister();

  await register({ email: server.addUser().email });

  expect(await screen.findByText('This e-mail address already has an account.')).toBeOnTheScreen();
});

test('a taken address leads to a password reset for it', async () => {
  const { server } = await openRegister();
  const { email } = server.addUser();
  await register({ email });

  await press('Reset its password');
  await press('Send code');

  expect(await screen.findByText(new RegExp(`^If ${email} has an account`))).toBeOnTheScreen();
});

test('a server failure keeps what was typed', async () => {
  const { server } = await openRegister();
  server.refuse('register');

  await register({});

  expect(await screen.findByText(/^The server has a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test Vet');
});

test('going back asks before discarding what was typed', async () => {
  await openRegister();
  await type('Name', 'Test Vet');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
