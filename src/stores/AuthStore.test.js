import { when } from 'mobx';
import { createFakeServer } from '../../test/fakeServer';
import { addCleanup, runCleanups } from '../../test/support/cleanups';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { addPhoto, createFarm, createPig, createSession } from '../../test/support/factories';
import { createRootStore } from './createRootStore';

/** Ends the previous launch, if any, and starts the app on the storage of `platform`. */
async function launchApp(platform) {
  await runCleanups();
  const rootStore = createRootStore({ platform });
  addCleanup(rootStore.dispose);
  await rootStore.start();
  return rootStore.authStore;
}

async function setUpSignedIn() {
  const server = createFakeServer();
  const account = server.addUser();
  const platform = createTestPlatform({ fetch: server.fetch });
  const authStore = await launchApp(platform);
  await authStore.signIn(account);
  await authStore.workspace.syncStore.syncNow();
  return { server, account, platform, authStore };
}

/** The farm "Oak Hill" is on the phone only. */
async function setUpPendingWork() {
  const context = await setUpSignedIn();
  context.server.dropRequest('pushChanges', { count: Infinity });
  await createFarm(context.authStore.workspace);
  return context;
}

async function rejectToken({ server, account, authStore }) {
  server.revokeTokens(account.user.id);
  await authStore.workspace.syncStore.syncNow();
}

async function listFarmNames(authStore) {
  return (await authStore.workspace.farmRepository.listFarms()).map((farm) => farm.name);
}

describe('account deletion', () => {
  test('erases the phone’s copy although the response is lost', async () => {
    const { server, account, platform, authStore } = await setUpSignedIn();
    server.dropResponse('deleteAccount');

    await authStore.deleteAccount({ password: account.password });

    expect(platform.controls.listDatabases()).toEqual([]);
  });

  test('erases nothing if the request is lost', async () => {
    const { server, account, authStore } = await setUpPendingWork();
    server.dropRequest('deleteAccount');

    await expect(authStore.deleteAccount({ password: account.password })).rejects.toMatchObject({
      kind: 'offline',
    });

    expect(await listFarmNames(authStore)).toEqual(['Oak Hill']);
  });
});

describe('launch', () => {
  test('the cached sign-in opens without a connection', async () => {
    const { platform, account } = await setUpSignedIn();
    platform.controls.setAirplaneMode(true);

    const authStore = await launchApp(platform);

    expect([authStore.status, authStore.user]).toEqual(['signedIn', account.user]);
  });
});

describe('a failed launch', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  test('a database that fails to open is a failure, not a sign-out', async () => {
    const { platform } = await setUpSignedIn();
    jest.spyOn(platform.databases, 'open').mockRejectedValue(new Error('disk I/O error'));

    expect((await launchApp(platform)).status).toBe('failed');
  });

  test('unreadable credentials are a failure, not a sign-out', async () => {
    const platform = createTestPlatform();
    await platform.keyValueStorage.setItem('credentials', '{"token":');

    expect((await launchApp(platform)).status).toBe('failed');
  });

  test('signing out after a failure keeps the database', async () => {
    const { platform } = await setUpSignedIn();
    jest.spyOn(platform.databases, 'open').mockRejectedValue(new Error('disk I/O error'));
    const authStore = await launchApp(platform);

    await authStore.signOut();

    expect(platform.controls.listDatabases()).toHaveLength(1);
  });
});

describe('a rejected token', () => {
  test('keeps the user signed in with their work', async () => {
    const context = await setUpPendingWork();

    await rejectToken(context);

    expect(context.authStore).toMatchObject({ status: 'signedIn', needsSignIn: true });
    expect(await listFarmNames(context.authStore)).toEqual(['Oak Hill']);
  });

  test('asks for no sign-in while the phone is offline', async () => {
    const context = await setUpSignedIn();
    await rejectToken(context);

    context.platform.controls.setAirplaneMode(true);

    expect(context.authStore.needsSignIn).toBe(false);
  });

  test('is not inferred from the 401 of a captive portal', async () => {
    const { server, authStore } = await setUpSignedIn();
    server.startCaptivePortal({ status: 401 });

    await authStore.workspace.syncStore.syncNow();

    expect(authStore.isTokenRejected).toBe(false);
  });

  test('is not inferred from a late 401 for the previous token', async () => {
    const { server, account, authStore } = await setUpSignedIn();
    server.revokeTokens(account.user.id);
    const { arrival, release } = server.delayResponse('getAccountDeletionPreview');
    const request = authStore.accountStore.getDeletionPreview();
    await arrival;
    await authStore.signIn(account);

    release();

    await expect(request).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(authStore.isTokenRejected).toBe(false);
  });

  test('makes sign-out keep synced data, which a restored server may have lost', async () => {
    const { server, platform, authStore } = await setUpSignedIn();
    server.rotateEpoch();
    await authStore.workspace.syncStore.syncNow();

    await authStore.signOut();

    expect(platform.controls.listDatabases()).toHaveLength(1);
  });

  test('lets another user sign in without seeing the waiting work', async () => {
    const context = await setUpPendingWork();
    await rejectToken(context);

    await context.authStore.signIn(context.server.addUser());

    expect(await listFarmNames(context.authStore)).toEqual([]);
    expect(context.platform.controls.listDatabases()).toHaveLength(2);
  });
});

describe('sign-out', () => {
  test('without pending work leaves no database, file or stored item', async () => {
    const { platform, authStore } = await setUpSignedIn();
    const { workspace } = authStore;
    const pig = await createPig(workspace, { sessionId: await createSession(workspace) });
    await addPhoto(workspace, pig);
    await workspace.syncStore.syncNow();

    await authStore.signOut();

    expect(platform.controls.listDatabases()).toEqual([]);
    expect(platform.controls.fileSystem.listFiles()).toEqual([]);
    expect(await platform.keyValueStorage.getAllKeys()).toEqual([]);
  });

  test('revokes the token', async () => {
    const { server, authStore } = await setUpSignedIn();
    const { token } = authStore.credentials;
    const { arrival } = server.delayResponse('logout');

    await authStore.signOut();
    await arrival;

    expect(server.state.userIdsByToken.has(token)).toBe(false);
  });

  test('works offline and lasts across a restart', async () => {
    const { platform, authStore } = await setUpSignedIn();
    platform.controls.setAirplaneMode(true);

    await authStore.signOut();

    expect((await launchApp(platform)).status).toBe('signedOut');
  });

  test('is not undone by a profile response that arrives later', async () => {
    const { server, platform, authStore } = await setUpSignedIn();
    const { arrival, release } = server.delayResponse('getAccount');
    const profileSync = authStore.accountStore.syncInBackground();
    await arrival;
    await authStore.signOut();

    release();
    await profileSync;

    expect((await launchApp(platform)).status).toBe('signedOut');
  });

  test('keeps the database if the pending work cannot be counted', async () => {
    const { platform, authStore } = await setUpSignedIn();
    jest.spyOn(authStore.workspace.database, 'queryRows').mockRejectedValue(new Error('locked'));

    await authStore.signOut();

    expect(platform.controls.listDatabases()).toHaveLength(1);
  });

  test('reports data that could not be erased', async () => {
    const { platform, authStore } = await setUpSignedIn();
    jest.spyOn(platform.databases, 'remove').mockRejectedValue(new Error('disk I/O error'));

    await authStore.signOut();

    expect(authStore).toMatchObject({ status: 'signedOut', signOutNotice: 'eraseFailed' });
  });

  test('pending rows are not sent as the next user', async () => {
    const { server, authStore } = await setUpPendingWork();
    await authStore.signOut();
    server.clearFaults();

    await authStore.signIn(server.addUser());
    await authStore.workspace.syncStore.syncNow();

    expect(server.state.farms.size).toBe(0);
  });

  test('pending rows are sent as their user when that user returns', async () => {
    const { server, account, authStore } = await setUpPendingWork();
    await authStore.signOut();
    server.clearFaults();
    await authStore.signIn(server.addUser());
    await authStore.signOut();

    await authStore.signIn(account);
    await authStore.workspace.syncStore.syncNow();

    expect([...server.state.farms.values()]).toMatchObject([
      { row: { name: 'Oak Hill', ownerId: account.user.id } },
    ]);
  });

  test("a closed workspace never sends the next user's token", async () => {
    const { server, authStore } = await setUpSignedIn();
    const { api } = authStore.workspace;
    const { token } = authStore.credentials;
    await authStore.signIn(server.addUser());

    await api.getHealth();

    expect(server.listRequests('getHealth')[0].headers.authorization).toBe(`Bearer ${token}`);
  });
});

describe('profile', () => {
  test('a default lung method chosen offline reaches the server after a restart', async () => {
    const { server, account, platform, authStore } = await setUpSignedIn();
    platform.controls.setAirplaneMode(true);
    await authStore.accountStore.setDefaultLungMethod('LOBE_PERCENT');
    const { credentials } = await launchApp(platform);

    platform.controls.setAirplaneMode(false);
    await when(() => credentials.unsentLungMethod === null);

    expect(server.state.users.get(account.user.id).defaultLungMethod).toBe('LOBE_PERCENT');
  });

  test('an earlier profile response does not undo a new default lung method', async () => {
    const { server, authStore } = await setUpSignedIn();
    const { arrival, release } = server.delayResponse('getAccount');
    const profileSync = authStore.accountStore.syncInBackground();
    await arrival;
    await authStore.accountStore.setDefaultLungMethod('LOBE7_0_5');

    release();
    await profileSync;

    expect(authStore.user.defaultLungMethod).toBe('LOBE7_0_5');
  });

  test('a change made on another device arrives at launch', async () => {
    const { server, account, platform } = await setUpSignedIn();
    server.state.users.get(account.user.id).name = 'Senior Vet';

    const authStore = await launchApp(platform);
    await when(() => authStore.user.name !== account.user.name);

    expect(authStore.user.name).toBe('Senior Vet');
  });
});
