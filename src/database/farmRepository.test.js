import { addPhoto, createFarm, createPig, createSession } from '../../test/support/factories';
import { openDevice } from '../../test/support/openDevice';
import { TABLES } from './syncedTables';

let device;
beforeEach(async () => (device = await openDevice()));

test('a new farm belongs to the user and is not synced', async () => {
  const id = await createFarm(device, { name: 'Oak Hill', location: 'Devon' });
  expect(await device.farmRepository.getFarm(id)).toEqual({
    id,
    ownerId: device.userId,
    name: 'Oak Hill',
    location: 'Devon',
    notes: null,
    accessStatus: 'active',
    isSynced: false,
    sessionCount: 0,
    lastSessionDate: null,
    memberCount: 1,
  });
});

test('a new farm lists the user as its owner', async () => {
  const members = await device.farmRepository.listMembers(await createFarm(device));
  expect(members).toMatchObject([{ userId: device.userId, name: 'Test Vet', role: 'owner' }]);
});

test('an unknown farm is null', async () => {
  expect(await device.farmRepository.getFarm('missing')).toBeNull();
});

test('sorts farms as people do', async () => {
  for (const name of ['Unit 10', 'Zeller', 'Ödhof', 'ash', 'Unit 2']) {
    await createFarm(device, { name });
  }
  const farms = await device.farmRepository.listFarms();
  expect(farms.map(({ name }) => name)).toEqual(['ash', 'Ödhof', 'Unit 2', 'Unit 10', 'Zeller']);
});

test('counts only live sessions', async () => {
  const farmId = await createFarm(device);
  await createSession(device, { farmId, date: '2026-01-05' });
  const deletedId = await createSession(device, { farmId, date: '2026-02-05' });
  await device.sessionRepository.deleteSession(deletedId);
  expect(await device.farmRepository.getFarm(farmId)).toMatchObject({
    sessionCount: 1,
    lastSessionDate: '2026-01-05',
  });
});

test('an update changes only the fields that it names', async () => {
  const id = await createFarm(device, { location: 'Devon', notes: 'Gate code' });
  await device.farmRepository.updateFarm(id, { notes: null });
  expect(await device.farmRepository.getFarm(id)).toMatchObject({ location: 'Devon', notes: null });
});

test('a purge leaves no row of the farm', async () => {
  const farmId = await createFarm(device);
  const sessionId = await createSession(device, { farmId });
  await device.sessionRepository.saveConclusion(sessionId, 'Vaccinate');
  await addPhoto(device, await createPig(device, { sessionId }));
  await device.farmRepository.purgeFarm(farmId);
  const rowCounts = await Promise.all([...Object.keys(TABLES), 'FarmMember'].map(device.countRows));
  expect(new Set(rowCounts)).toEqual(new Set([0]));
});

test('a purge leaves other farms alone', async () => {
  const sessionId = await createSession(device);
  const pig = await createPig(device, { sessionId });
  await device.farmRepository.purgeFarm(await createFarm(device));
  expect(await device.pigRepository.listPigs(sessionId)).toEqual([pig]);
});
