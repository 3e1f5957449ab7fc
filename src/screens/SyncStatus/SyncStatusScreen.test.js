import { act, screen, waitFor } from '@testing-library/react-native';
import { addPhoto, createPig, createPigs, createSession } from '../../../test/support/factories';
import { press } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

const syncNow = (app) => act(() => app.workspace.syncStore.syncNow());

async function openSyncStatus(options) {
  const app = await renderApp(options);
  await syncNow(app);
  await press(/^Sync status/);
  return app;
}

const seedThreePigs = async (workspace) =>
  createPigs(workspace, await createSession(workspace), [{}, {}, {}]);

test('says that everything is synced, and when', async () => {
  await openSyncStatus();
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced /)).toBeOnTheScreen();
});

test('says what is waiting while offline', async () => {
  await openSyncStatus({ seed: seedThreePigs, isAirplaneMode: true });
  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  expect(screen.getByText('3 waiting')).toBeOnTheScreen();
});

test('says why a sync failed', async () => {
  const { server } = await openSyncStatus();
  server.refuse('listFarms', { count: Infinity });
  await press('Sync now');
  expect(await screen.findByText(/^The server has a problem/)).toBeOnTheScreen();
});

test('suggests signing in to the Wi-Fi behind a captive portal', async () => {
  const { server } = await openSyncStatus();
  server.startCaptivePortal();
  await press('Sync now');
  expect(await screen.findByText(/guest Wi-Fi/)).toBeOnTheScreen();
});

test('asks for a new sign-in after a 401', async () => {
  const { server, account } = await openSyncStatus();
  server.revokeTokens(account.user.id);
  await press('Sync now');
  await screen.findByText('Sync is paused');
  await press('Sign in again');
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

describe('a rejected pig', () => {
  async function rejectPigs(code, pigCount = 1) {
    const app = await openSyncStatus();
    const sessionId = await createSession(app.workspace);
    const pigs = await createPigs(app.workspace, sessionId, Array(pigCount).fill({}));
    pigs.forEach(({ id }) => app.server.rejectRow(id, code));
    await syncNow(app);
  }

  test('is named with its reason, and opens for correction', async () => {
    await rejectPigs('invalid_row');
    await press(/^Pig 1 · Oak Hill · B-2417, One of its values is not allowed/);
    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('shows no raw code for an unknown reason', async () => {
    await rejectPigs('future_code');
    expect(await screen.findByText(/^The server refused it/)).toBeOnTheScreen();
  });

  test('is counted when there are too many to list', async () => {
    await rejectPigs('invalid_row', 23);
    expect(await screen.findByText('and 3 more')).toBeOnTheScreen();
  });
});

test('Retry uploads a failed photo', async () => {
  const app = await openSyncStatus();
  const { server, workspace } = app;
  await addPhoto(
    workspace,
    await createPig(workspace, { sessionId: await createSession(workspace) }),
  );
  server.refuse('uploadPhoto', { count: 6 });
  for (let attempt = 0; attempt < 6; attempt += 1) await syncNow(app);
  await press('Retry: Pig 1 · Lungs');
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

describe('work on a lost farm', () => {
  let app;
  beforeEach(async () => {
    app = await openSyncStatus();
    const { server, account, workspace } = app;
    const farm = server.addFarm({ ownerId: server.addUser().user.id, name: 'Elm Hill' });
    server.addMember(farm.id, account.user.id);
    await syncNow(app);
    const sessionId = await createSession(workspace, { farmId: farm.id });
    await addPhoto(workspace, await createPig(workspace, { sessionId }));
    server.removeMember(farm.id, account.user.id);
    await syncNow(app);
  });

  test('is listed with the reason', async () => {
    expect(await screen.findByText('Unsent work on Elm Hill')).toBeOnTheScreen();
    expect(screen.getByText(/^You are no longer a member/)).toBeOnTheScreen();
  });

  test('can be exported', async () => {
    await press('Export');
    await press(/^Export 1 session/);
    await waitFor(() => expect(app.platform.records.shares).toHaveLength(1));
    expect(app.platform.records.shares[0].text).toContain('Elm Hill');
  });

  test('is kept if the user cancels Discard', async () => {
    await press('Discard');
    await screen.findByText(/^This removes 1 session with 1 pig/);
    await press('Cancel');
    expect(await app.workspace.sessionRepository.listSessions()).toHaveLength(1);
  });

  test('is removed with its photos by Discard', async () => {
    await press('Discard');
    await press('Remove from phone');
    await screen.findByText('Everything is synced');
    expect(app.platform.controls.fileSystem.listFiles('/documents/photos')).toEqual([]);
  });
});
