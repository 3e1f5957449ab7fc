import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFarm } from '../../../test/support/factories';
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

describe('first sign-in', () => {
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
});

describe('signed out by the server with work waiting', () => {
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

    await signIn(colleague);

    expect(await findHomeTab()).toBeSelected();
    expect(app.workspace.userId).toBe(colleague.user.id);
  });
});
