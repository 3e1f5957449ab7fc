import { screen } from '@testing-library/react-native';
import { press, type } from '../../../test/support/interactions';
import { renderFarm } from '../../../test/support/renderFarm';

async function renderInvited(options) {
  const app = await renderFarm({ role: 'stranger', batchIds: ['B-1'], ...options });
  const code = app.server.addInvite(app.farmId, 'colleague@farm.example');
  return Object.assign(app, { code, link: `pluckscore://join?code=${code}` });
}

async function enterCode(text) {
  await press('Farms', 'tab');
  await press('Join with a code');
  await type('Invitation code', text);
  await press('Continue');
}

const findQuestion = () => screen.findByRole('heading', { name: 'Join Oak Hill?' });

async function expectFarmWithHistory() {
  await screen.findByRole('heading', { name: 'Oak Hill' });
  expect(screen.getByText('B-1')).toBeOnTheScreen();
}

test('a typed code joins the farm and opens it with its history', async () => {
  const { code } = await renderInvited();

  await enterCode(` ${code.toLowerCase()} `);
  await press('Join farm');

  await expectFarmWithHistory();
});

test('a pasted link works as its code', async () => {
  const { link } = await renderInvited();

  await enterCode(link);

  expect(await findQuestion()).toBeOnTheScreen();
});

test('a wrong code is refused', async () => {
  await renderInvited();

  await enterCode('AAAA-BBBB-CCCC');

  expect(await screen.findByText('This code is wrong, already used or expired.')).toBeOnTheScreen();
});

test('a member is told that they already are one', async () => {
  const { code } = await renderInvited({ role: 'member' });

  await enterCode(code);

  expect(await screen.findByText('You are already a member of this farm.')).toBeOnTheScreen();
});

test('a link does not join without consent', async () => {
  const app = await renderInvited();

  await app.openLink(app.link);
  await press('Not now');

  expect(app.server.listRequests('acceptInvite')).toEqual([]);
});

test('a link that arrives while signed out opens after sign-in', async () => {
  const app = await renderInvited({ isSignedIn: false });
  await app.openLink(app.link);

  await type('E-mail', app.account.email);
  await type('Password', app.account.password);
  await press('Sign in');

  expect(await findQuestion()).toBeOnTheScreen();
});

test('a link that arrives while the screen is open replaces the typed code', async () => {
  const app = await renderInvited();
  await enterCode('AAAA-BBBB-CCCC');

  await app.openLink(app.link);

  expect(await findQuestion()).toBeOnTheScreen();
});

test('the same link opened again after a failure is tried again', async () => {
  const app = await renderInvited();
  app.server.refuse('previewInvite');
  await app.openLink(app.link);
  await screen.findByText(/^The server has a problem/);

  await app.openLink(app.link);

  expect(await findQuestion()).toBeOnTheScreen();
});

test('a link opened offline continues on reconnect', async () => {
  const app = await renderInvited();
  await app.setAirplaneMode(true);
  await app.openLink(app.link);
  await screen.findByText('You are offline. This needs a connection.');

  await app.setAirplaneMode(false);

  expect(await findQuestion()).toBeOnTheScreen();
});

test('joining again after a lost response opens the farm', async () => {
  const app = await renderInvited();
  app.server.dropResponse('acceptInvite');
  await app.openLink(app.link);
  await press('Join farm');
  await screen.findByText(/^No connection to the server/);

  await press('Join farm');

  await expectFarmWithHistory();
});

test('a failed download of the history can be tried again', async () => {
  const app = await renderInvited();
  app.server.refuse('pullChanges');
  await app.openLink(app.link);
  await press('Join farm');

  await press('Try again');

  await expectFarmWithHistory();
});
