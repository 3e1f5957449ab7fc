import { screen } from '@testing-library/react-native';
import { press, type } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

const NEW_PASSWORD = 'another long password';

async function openRequestStep() {
  const app = await renderApp({ isSignedIn: false });
  const account = app.server.addUser();
  await type('E-mail', account.email);
  await press('Forgot password?');
  return { ...app, account, getCode: () => app.server.getLastCode(account.email) };
}

async function openConfirmStep() {
  const app = await openRequestStep();
  await press('Send code');
  await screen.findByText('Check your e-mail');
  return app;
}

async function submitNewPassword() {
  await type('New password', NEW_PASSWORD);
  await press('Set password and sign in');
}

test('the code from the e-mail sets the password and signs in', async () => {
  const { server, account, getCode } = await openConfirmStep();

  await type('Code', getCode());
  await submitNewPassword();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(server.state.passwordsByUserId.get(account.user.id)).toBe(NEW_PASSWORD);
});

test('the link from the e-mail fills in the code', async () => {
  const { openLink, getCode } = await openConfirmStep();

  await openLink(`pluckscore://reset-password?code=${getCode()}`);

  expect(await screen.findByDisplayValue(getCode())).toBeOnTheScreen();
});

test('a wrong code is reported', async () => {
  await openConfirmStep();

  await type('Code', 'AAAA-BBBB-CCCC');
  await submitNewPassword();

  expect(await screen.findByText('This code is wrong, already used or expired.')).toBeOnTheScreen();
});

test('a new code can be requested for the same address', async () => {
  const { server, account } = await openConfirmStep();

  await press('Send a new code');
  await press('Send code');

  await screen.findByText('Check your e-mail');
  expect(server.state.mails.map((mail) => mail.email)).toEqual([account.email, account.email]);
});

test('a mail server that is down is reported as nothing sent', async () => {
  const { server } = await openRequestStep();
  server.refuse('requestPasswordReset', { status: 503, code: 'mail_unavailable' });

  await press('Send code');

  expect(await screen.findByText(/Nothing was sent\.$/)).toBeOnTheScreen();
});

test('a signed-in user stays signed in after a reset', async () => {
  const { server, account, rootStore } = await renderApp();
  await press('Settings', 'tab');
  await press('Change password');
  await press('Forgot password?');
  await press('Send code');

  await type('Code', server.getLastCode(account.email));
  await submitNewPassword();

  await screen.findByRole('heading', { name: 'Settings' });
  expect(await rootStore.authStore.workspace.api.getAccount()).toEqual(account.user);
});
