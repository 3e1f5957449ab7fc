import { createFakeServer } from '../../test/fakeServer';
import { addCleanup } from '../../test/support/cleanups';
import { addPhoto, createFarm, createPig, createSession } from '../../test/support/factories';
import { connectDevice, openTeam } from '../../test/support/openTeam';
import { createI18n } from '../i18n/createI18n';
import { FarmStore } from './FarmStore';
import { createJsonStorage } from './jsonStorage';
import { SyncStore } from './SyncStore';

/** The SyncStore is not started, so it syncs only when it is asked to. */
function createStores(device) {
  const syncStore = new SyncStore({
    ...device,
    i18n: createI18n('en'),
    connectivityStore: { isOnline: true },
    userStorage: createJsonStorage(device.platform.keyValueStorage, 'user:'),
    isAuthorized: () => true,
  });
  addCleanup(() => syncStore.stop());
  return { syncStore, farmStore: new FarmStore({ ...device, syncStore }) };
}

async function openNewFarm() {
  const server = createFakeServer();
  const device = await connectDevice(server);
  return { server, device, farmId: await createFarm(device), ...createStores(device) };
}

async function listFarmsAfterSync({ syncStore, device }) {
  await syncStore.syncNow();
  return device.farmRepository.listFarms();
}

describe('deleteFarm', () => {
  test('sends nothing about a local-only farm, or about its deleted sessions', async () => {
    const { server, device, farmId, farmStore } = await openNewFarm();
    await device.sessionRepository.deleteSession(await createSession(device, { farmId }));

    await farmStore.deleteFarm(farmId);

    expect(server.requests).toEqual([]);
    expect(await device.countRows('Farm')).toBe(0);
    expect(await device.countRows('Session')).toBe(0);
  });

  test('keeps a local-only farm that has a session', async () => {
    const { device, farmId, farmStore } = await openNewFarm();
    await createSession(device, { farmId });

    await expect(farmStore.deleteFarm(farmId)).rejects.toMatchObject({ code: 'farm_has_sessions' });

    expect(await device.farmRepository.listFarms()).toMatchObject([{ sessionCount: 1 }]);
  });

  test.each(['delayRequest', 'delayResponse'])(
    'is final when the first push is in flight (%s)',
    async (delayName) => {
      const context = await openNewFarm();
      const { arrival, release } = context.server[delayName]('pushChanges');
      context.syncStore.syncNow();
      await arrival;

      const deletion = context.farmStore.deleteFarm(context.farmId);
      await context.farmStore.getFarm(context.farmId);
      release();
      await deletion;

      expect(await listFarmsAfterSync(context)).toEqual([]);
    },
  );

  test('is final when the first push lost its response', async () => {
    const context = await openNewFarm();
    context.server.dropResponse('pushChanges');
    await context.syncStore.syncNow();

    await context.farmStore.deleteFarm(context.farmId);

    expect(await listFarmsAfterSync(context)).toEqual([]);
  });

  test('needs a connection after a first push that lost its response', async () => {
    const { server, device, farmId, farmStore, syncStore } = await openNewFarm();
    server.dropResponse('pushChanges');
    await syncStore.syncNow();
    device.platform.controls.setAirplaneMode(true);

    await expect(farmStore.deleteFarm(farmId)).rejects.toMatchObject({ kind: 'offline' });

    expect(await device.farmRepository.listFarms()).toHaveLength(1);
  });

  test('removes a farm that the server does not have', async () => {
    const { server, device, farmId, farmStore, syncStore } = await openNewFarm();
    await syncStore.syncNow();
    server.state.farms.delete(farmId);

    await farmStore.deleteFarm(farmId);

    expect(await device.farmRepository.listFarms()).toEqual([]);
  });

  test('pushes locally deleted sessions first', async () => {
    const { server, owner, farmId, sessionId } = await openTeam();
    await owner.sessionRepository.deleteSession(sessionId);

    await createStores(owner).farmStore.deleteFarm(farmId);

    expect(server.state.farms.get(farmId).isDeleted).toBe(true);
  });
});

test('createInvite pushes an unsynced farm first', async () => {
  const { server, farmId, farmStore } = await openNewFarm();

  await farmStore.createInvite(farmId, 'colleague@farm.example');

  expect(server.getLastCode('colleague@farm.example')).toBeDefined();
});

describe('leaveFarm', () => {
  test('sends pending pigs and photo files first', async () => {
    const { server, member, farmId, sessionId } = await openTeam();
    await addPhoto(member, await createPig(member, { sessionId }));

    await createStores(member).farmStore.leaveFarm(farmId);

    expect(server.listRows('Photo', farmId)).toMatchObject([{ remoteKey: expect.any(String) }]);
  });

  test('does not leave when pending work fails to sync', async () => {
    const { server, member, farmId, sessionId } = await openTeam();
    await createPig(member, { sessionId });
    server.refuse('pushChanges');

    const leaving = createStores(member).farmStore.leaveFarm(farmId);

    await expect(leaving).rejects.toMatchObject({ kind: 'server' });
    expect(server.listRequests('removeMember')).toEqual([]);
  });

  test('keeps a rejected pig on the phone', async () => {
    const { server, member, farmId, sessionId } = await openTeam();
    const pig = await createPig(member, { sessionId });
    server.rejectRow(pig.id);
    const { farmStore, syncStore } = createStores(member);

    await farmStore.leaveFarm(farmId);
    await syncStore.syncNow();

    expect(syncStore.problems.lostFarms).toMatchObject([{ sessions: [{ pigCount: 2 }] }]);
  });
});
