import { addPhoto, createPig, createPigs, createSession } from '../../test/support/factories';
import { openDevice } from '../../test/support/openDevice';

let device;
let repository;
let sessionId;
beforeEach(async () => {
  device = await openDevice();
  repository = device.photoRepository;
  sessionId = await createSession(device);
});

test('returns a photo with its pig’s number', async () => {
  const photo = await addPhoto(device, await createPig(device, { sessionId, pigNo: 7 }));
  expect(await repository.getPhoto(photo.id)).toEqual({ ...photo, pigNo: 7 });
});

test('lists the photos of live pigs by pig number', async () => {
  const pigs = await createPigs(device, sessionId, [{ pigNo: 3 }, { pigNo: 2 }, { pigNo: 1 }]);
  for (const pig of pigs) await addPhoto(device, pig);
  await device.pigRepository.deletePig(pigs[1].id);
  expect(await repository.listSessionPhotos(sessionId)).toMatchObject([{ pigNo: 1 }, { pigNo: 3 }]);
});

test('deleting a pig’s only content deletes the pig', async () => {
  const pig = await createPig(device, { sessionId, scores: {} });
  await repository.deletePhoto((await addPhoto(device, pig)).id);
  expect(await device.pigRepository.getPig(pig.id)).toBeNull();
});

test.each([
  ['score', {}],
  ['note', { scores: {}, notes: 'Torn' }],
])('deleting a photo keeps a pig that has a %s', async (_, fields) => {
  const pig = await createPig(device, { sessionId, ...fields });
  await repository.deletePhoto((await addPhoto(device, pig)).id);
  expect(await device.pigRepository.getPig(pig.id)).toEqual(pig);
});
