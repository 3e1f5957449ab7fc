import { act, screen, waitFor } from '@testing-library/react-native';
import { addPhoto, createFarm, createPig, createSession } from '../../../test/support/factories';
import { press, type } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

async function seedFarm(workspace) {
  const farmId = await createFarm(workspace);
  const sessionId = await createSession(workspace, { farmId });
  await addPhoto(workspace, await createPig(workspace, { sessionId }));
  return { farmId };
}

/** The user owns a synced farm with one session and one photo. */
async function renderWithFarm() {
  const app = await renderApp({ seed: seedFarm });
  await act(() => app.workspace.syncStore.syncNow());
  return app;
}

async function renderWithSharedFarm() {
  const app = await renderWithFarm();
  const colleague = app.server.addUser({ name: 'Farm Manager' });
  app.server.addMember(app.seeded.farmId, colleague.user.id);
  return { ...app, colleague };
}

async function openDeleteAccount() {
  await press('Settings', 'tab');
  await press('Delete account');
}

async function transferFarm() {
  await press('Transfer Oak Hill');
  await press(/^Farm Manager/, 'radio');
  await press('Make owner');
  await screen.findByText('Your session on someone else’s farm');
}

async function confirmDeletion(password) {
  await type('Password', password);
  await press('Delete my account');
  await press('Delete for good');
}

test('the farms, sessions and photos that would be deleted are counted', async () => {
  await renderWithFarm();

  await openDeleteAccount();

  expect(await screen.findByText('1 farm that you own')).toBeOnTheScreen();
  expect(screen.getByText('1 session')).toBeOnTheScreen();
  expect(screen.getByText('1 photo')).toBeOnTheScreen();
});

test('deletion removes the account from the server and the phone', async () => {
  const { server, account, platform } = await renderWithFarm();
  await openDeleteAccount();

  await confirmDeletion(account.password);

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(server.state.users.size).toBe(0);
  await waitFor(() => expect(platform.controls.fileSystem.listFiles()).toEqual([]));
  expect(platform.controls.listDatabases()).toEqual([]);
});

test('a wrong password deletes nothing', async () => {
  const { server, platform } = await renderWithFarm();
  await openDeleteAccount();

  await confirmDeletion('wrong password');

  expect(await screen.findByText('This password is wrong.')).toBeOnTheScreen();
  expect(server.state.users.size).toBe(1);
  expect(platform.controls.listDatabases()).toHaveLength(1);
});

test('unsent work is named as deleted too', async () => {
  const app = await renderApp({ isAirplaneMode: true, seed: createFarm });
  app.server.dropRequest('pushChanges', { count: Infinity });
  await app.setAirplaneMode(false);

  await openDeleteAccount();

  expect(await screen.findByText(/^1 record has not synced/)).toBeOnTheScreen();
});

test('offline, the screen explains and offers no deletion', async () => {
  await renderApp({ isAirplaneMode: true });

  await openDeleteAccount();

  expect(await screen.findByText(/^No connection to the server/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});

test('members who would lose a farm are named', async () => {
  await renderWithSharedFarm();

  await openDeleteAccount();

  expect(await screen.findByText('Farm Manager')).toBeOnTheScreen();
});

test('a transferred farm is no longer counted', async () => {
  const { server, seeded, colleague } = await renderWithSharedFarm();
  await openDeleteAccount();

  await transferFarm();

  expect(server.state.farms.get(seeded.farmId).row.ownerId).toBe(colleague.user.id);
  expect(screen.queryByText('1 farm that you own')).toBeNull();
});

test('a session on the farm of another user needs a choice', async () => {
  const { account } = await renderWithSharedFarm();
  await openDeleteAccount();
  await transferFarm();

  await type('Password', account.password);
  await press('Delete my account');

  expect(await screen.findByText(/^Choose what happens to your sessions/)).toBeOnTheScreen();
});

test.each([
  ['Keep without my name', [{ authorId: null }]],
  ['Delete with all pigs', []],
])('"%s" is applied to the sessions on other farms', async (choice, expectedSessions) => {
  const { server, account } = await renderWithSharedFarm();
  await openDeleteAccount();
  await transferFarm();

  await press(new RegExp(choice), 'radio');
  await confirmDeletion(account.password);

  await screen.findByText('Your account has been deleted.');
  expect(server.listRows('Session')).toMatchObject(expectedSessions);
});
