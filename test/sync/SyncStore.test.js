import { setImmediate } from 'node:timers/promises';
import { when } from 'mobx';
import { addPhoto, createFarm, createPig, createSession } from '../support/factories';
import { launchApp } from './launchApp';

const MINUTE_MS = 60_000;

let app, server, workspace, syncStore, controls;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  app = await launchApp();
  ({ server, workspace, syncStore } = app);
  ({ controls } = app.platform);
  server.requests.length = 0;
});
afterEach(() => jest.useRealTimers());

const waitUntilIdle = () => setImmediate().then(() => when(() => syncStore.status !== 'syncing'));
const countSyncs = () => server.listRequests('listFarms').length;
const listNotificationIds = () => app.platform.records.notifications.map(({ id }) => id);

async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle();
}

async function setAirplaneMode(isEnabled) {
  controls.setAirplaneMode(isEnabled);
  await waitUntilIdle();
}

async function createOfflineWork() {
  await setAirplaneMode(true);
  await createFarm(workspace);
  await waitUntilIdle();
}

async function failPhotoUpload() {
  server.refuse('uploadPhoto', { count: Infinity });
  const pig = await createPig(workspace, { sessionId: await createSession(workspace) });
  const photo = await addPhoto(workspace, pig);
  await advanceTime(5 * MINUTE_MS);
  return photo;
}

describe('sync starts', () => {
  test('once, a second after several edits', async () => {
    await createSession(workspace);
    await advanceTime(999);
    expect(countSyncs()).toBe(0);
    await advanceTime(1);
    expect([countSyncs(), syncStore.pendingCount]).toEqual([1, 0]);
  });

  test('five seconds after an edit during scoring', async () => {
    syncStore.setScoringActive(true);
    await createFarm(workspace);
    await advanceTime(4999);
    expect(countSyncs()).toBe(0);
    await advanceTime(1);
    expect(countSyncs()).toBe(1);
  });

  test('on foreground', async () => {
    controls.setForeground(true);
    await waitUntilIdle();
    expect(countSyncs()).toBe(1);
  });

  test('on reconnect', async () => {
    await createOfflineWork();
    await setAirplaneMode(false);
    expect(syncStore.status).toBe('synced');
  });

  test('again after a failure', async () => {
    server.refuse('listFarms');
    await syncStore.syncNow();
    await advanceTime(4000);
    expect([countSyncs(), syncStore.lastError]).toEqual([2, null]);
  });

  test('not because of its own writes', async () => {
    await syncStore.syncNow();
    await advanceTime(10 * MINUTE_MS);
    expect(countSyncs()).toBe(1);
  });
});

test('syncRows does not wait for a photo upload', async () => {
  await addPhoto(
    workspace,
    await createPig(workspace, { sessionId: await createSession(workspace) }),
  );
  server.delayRequest('uploadPhoto');
  await syncStore.syncRows();
  expect(syncStore.pendingCounts).toEqual({ Farm: 0, Session: 0, PigRecord: 0, Photo: 1 });
});

describe('status', () => {
  test('is waiting, and not failed, while offline', async () => {
    await createOfflineWork();
    await syncStore.syncNow();
    expect([syncStore.status, syncStore.pendingCount]).toEqual(['waiting', 1]);
  });

  test('is failed after the 20 s timeout, with the work still pending', async () => {
    await createFarm(workspace);
    const delay = server.delayRequest('pushChanges');
    syncStore.syncNow();
    await delay.arrival;
    await advanceTime(20_000);
    expect(syncStore).toMatchObject({ status: 'failed', pendingCount: 1 });
    expect(syncStore.lastError.kind).toBe('timeout');
  });

  test('keeps the time of the last success across a restart', async () => {
    await setAirplaneMode(true);
    const restarted = await app.restart();
    expect(restarted.syncStore.lastSuccessAt).toBe(new Date().toISOString());
  });

  test('is not recounted on each tap during scoring', async () => {
    const sessionId = await createSession(workspace);
    await syncStore.syncNow();
    syncStore.setScoringActive(true);
    await createPig(workspace, { sessionId });
    await waitUntilIdle();
    expect(syncStore.pendingCount).toBe(0);
    syncStore.setScoringActive(false);
    await waitUntilIdle();
    expect(syncStore.pendingCount).toBe(1);
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    await createFarm(workspace);
    server.revokeTokens(workspace.userId);
    await syncStore.syncNow();
  });

  test('the work is kept and no request is repeated', async () => {
    await advanceTime(10 * MINUTE_MS);
    expect([countSyncs(), syncStore.pendingCount]).toEqual([1, 1]);
  });

  test('a new sign-in sends the work', async () => {
    await app.authStore.signIn(app.account);
    await waitUntilIdle();
    expect(syncStore.status).toBe('synced');
  });
});

describe('a photo whose upload keeps failing', () => {
  test('is retried five times, then reported', async () => {
    await failPhotoUpload();
    expect(server.listRequests('uploadPhoto')).toHaveLength(6);
    expect(syncStore.problems.failedPhotos).toMatchObject([{ pigNo: 1, organ: 'lung' }]);
  });

  test('uploads after Retry', async () => {
    const photo = await failPhotoUpload();
    server.clearFaults();
    await syncStore.retryPhoto(photo.id);
    await advanceTime(0);
    expect(syncStore.status).toBe('synced');
  });
});

describe('notifications', () => {
  test('report a failed upload', async () => {
    await failPhotoUpload();
    expect(listNotificationIds()).toEqual(['uploadFailed']);
  });

  test('report that work recorded offline is synced, also after a restart', async () => {
    await createOfflineWork();
    const platform = controls.restart();
    platform.controls.setAirplaneMode(false);
    await launchApp({ ...app, platform });
    await setImmediate();
    expect(listNotificationIds()).toEqual(['syncCompleted']);
  });

  test('do not report the sync of work recorded online', async () => {
    await createFarm(workspace);
    await advanceTime(1000);
    expect(listNotificationIds()).toEqual([]);
  });

  test('wait until scoring ends', async () => {
    await createOfflineWork();
    syncStore.setScoringActive(true);
    await setAirplaneMode(false);
    expect(listNotificationIds()).toEqual([]);
    syncStore.setScoringActive(false);
    await waitUntilIdle();
    expect(listNotificationIds()).toEqual(['syncCompleted']);
  });
});

describe('signing out', () => {
  test('aborts a request in flight, and nothing is sent afterwards', async () => {
    await createFarm(workspace);
    const delay = server.delayRequest('listFarms');
    syncStore.syncNow();
    await delay.arrival;
    await app.authStore.signOut();
    delay.release();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(server.listRequests('pushChanges')).toEqual([]);
  });

  test('keeps pending rows for their author while another user syncs', async () => {
    await createSession(workspace);
    await app.authStore.signOut();
    await app.authStore.signIn(server.addUser());
    await app.authStore.workspace.syncStore.syncNow();
    expect(server.listRows('Session')).toEqual([]);

    await app.authStore.signIn(app.account);
    await app.authStore.workspace.syncStore.syncNow();
    expect(server.listRows('Session')).toMatchObject([{ authorId: app.account.user.id }]);
  });
});
