import { act, fireEvent, screen } from '@testing-library/react-native';
import { press, type } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

async function renderSignedOut(options) {
  const app = await renderApp({ isSignedIn: false, ...options });
  return { ...app, account: app.server.addUser() };
}

async function signIn({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

test('an address with capitals and spaces signs in', async () => {
  const { account } = await renderSignedOut();

  await signIn({ ...account, email: ` ${account.email.toUpperCase()} ` });

  expect(await findHomeTab()).toBeSelected();
});

test('the return key of the password field signs in', async () => {
  const { account } = await renderSignedOut();
  await type('E-mail', account.email);
  await type('Password', account.password);

  await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(await findHomeTab()).toBeSelected();
});

test('a first launch offline says "Connect once to sign in"', async () => {
  await renderSignedOut({ isAirplaneMode: true });

  expect(await screen.findByText('Connect once to sign in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('a wrong password is reported and the address is kept', async () => {
  const { account } = await renderSignedOut();

  await signIn({ ...account, password: 'wrong password' });

  expect(await screen.findByText('Wrong e-mail address or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(account.email);
});

test('a malformed address is reported without a request', async () => {
  const { server, account } = await renderSignedOut();

  await signIn({ ...account, email: 'vet@practice' });

  expect(await screen.findByText(/^Enter an address such as/)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a captive portal is reported as no connection', async () => {
  const { server, account } = await renderSignedOut();
  server.startCaptivePortal();

  await signIn(account);

  expect(await screen.findByText(/^No connection to the server/)).toBeOnTheScreen();
});
