import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { deleteExpiredData } from '../src/services/maintenanceService.js';
import { assertError } from './support/apiClient.js';
import {
  buildPhoto,
  buildPig,
  createImage,
  createJpeg,
  deleteRow,
  editRow,
} from './support/factories.js';
import {
  addMember,
  createFarmWithPig,
  createUploadedPhoto,
  pullTables,
  pushRows,
} from './support/scenarios.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

async function createPhotoRow() {
  const { owner, farm, pig } = await createFarmWithPig(server);
  const photo = buildPhoto(pig);
  const { syncVersion } = await pushRows(owner, farm, { Photo: [photo] });
  return { owner, farm, photo, url: `/photos/${photo.id}`, cursor: syncVersion };
}

async function createStoredPhoto() {
  const scenario = await createFarmWithPig(server);
  const photo = await createUploadedPhoto(scenario.owner, scenario.farm, scenario.pig);
  return { ...scenario, photo, url: `/photos/${photo.id}` };
}

async function downloadMetadata(client, url) {
  return sharp((await client.get(url).expect(200)).body).metadata();
}

/** Overwrites the dimensions in the frame header, since encoding so large an image is slow. */
async function createJpegClaimingSize(width, height) {
  const content = await createJpeg();
  const frameHeaderOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(height, frameHeaderOffset + 5);
  content.writeUInt16BE(width, frameHeaderOffset + 7);
  return content;
}

test('another member downloads an uploaded photo', async () => {
  const { owner, farm, url } = await createStoredPhoto();
  const { format, width } = await downloadMetadata(await addMember(server, owner, farm), url);
  assert.deepEqual({ format, width }, { format: 'jpeg', width: 64 });
});

test('an upload reaches other phones as a remoteKey, with updatedAt unchanged', async () => {
  const { owner, farm, photo, url, cursor } = await createPhotoRow();
  const { remoteKey } = (await owner.put(url, await createJpeg()).expect(200)).body;
  assert.deepEqual((await pullTables(owner, farm, cursor)).Photo, [{ ...photo, remoteKey }]);
});

test('location metadata is removed', async () => {
  const { owner, url } = await createPhotoRow();
  const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const content = await createImage().withExif(location).jpeg().toBuffer();
  assert.ok((await sharp(content).metadata()).exif);
  await owner.put(url, content).expect(200);
  assert.equal((await downloadMetadata(owner, url)).exif, undefined);
});

test('a photo stays upright without its orientation tag', async () => {
  const { owner, url } = await createPhotoRow();
  await owner.put(url, await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer());
  const { width, height } = await downloadMetadata(owner, url);
  assert.deepEqual({ width, height }, { width: 48, height: 64 });
});

test('a second upload does not replace the file', async () => {
  const { owner, url } = await createStoredPhoto();
  await owner.put(url, await createJpeg({ width: 10 })).expect(200);
  assert.equal((await downloadMetadata(owner, url)).width, 64);
});

test('an upload before its row is refused', async () => {
  const user = await server.registerUser();
  const response = await user.put(`/photos/${randomUUID()}`, await createJpeg());
  assertError(response, 404, 'photo_not_found');
});

test('a photo cannot be downloaded before its upload', async () => {
  const { owner, url } = await createPhotoRow();
  assertError(await owner.get(url), 404, 'photo_not_found');
});

for (const [description, createContent, status, code] of [
  ['a PNG image', () => createImage().png().toBuffer(), 422, 'invalid_photo'],
  ['an empty body', () => Buffer.alloc(0), 422, 'invalid_photo'],
  ['a JPEG signature alone', () => Buffer.from([0xff, 0xd8, 0xff, 0]), 422, 'invalid_photo'],
  [
    'a truncated JPEG',
    async () => (await createJpeg({ width: 640, height: 480 })).subarray(0, -500),
    422,
    'invalid_photo',
  ],
  ['over 50 megapixels', () => createJpegClaimingSize(10_000, 5001), 422, 'photo_too_many_pixels'],
  ['over 10 MB', () => Buffer.alloc(10 * 1024 * 1024 + 1), 413, 'payload_too_large'],
]) {
  test(`an upload is refused: ${description}`, async () => {
    const { owner, url } = await createPhotoRow();
    assertError(await owner.put(url, await createContent()), status, code);
  });
}

test('deleting a photo removes its file', async () => {
  const { owner, farm, photo } = await createStoredPhoto();
  await pushRows(owner, farm, { Photo: [deleteRow(photo)] });
  assert.equal(await server.storage.hasFile(photo.remoteKey), false);
});

test('deleting a pig removes the files of its photos', async () => {
  const { owner, farm, pig, photo } = await createStoredPhoto();
  await pushRows(owner, farm, { PigRecord: [deleteRow(pig)] });
  assert.equal(await server.storage.hasFile(photo.remoteKey), false);
});

test('a photo that moves to another pig keeps its file when the first pig is deleted', async () => {
  const { owner, farm, session, pig, photo, url } = await createStoredPhoto();
  const keptPig = buildPig(session);
  await pushRows(owner, farm, {
    PigRecord: [keptPig, deleteRow(pig)],
    Photo: [editRow(photo, { pigId: keptPig.id, remoteKey: null })],
  });
  assert.equal((await owner.get(url)).status, 200);
});

async function deletePhotoDuringStorageFailure(context, { owner, farm, photo }) {
  const failure = context.mock.method(server.storage, 'removeFiles', () =>
    Promise.reject(new Error('Disk failure')),
  );
  await pushRows(owner, farm, { Photo: [deleteRow(photo)] });
  failure.mock.restore();
}

test('maintenance removes a file whose removal failed', async (context) => {
  const scenario = await createStoredPhoto();
  await deletePhotoDuringStorageFailure(context, scenario);
  await deleteExpiredData(server);
  assert.equal(await server.storage.hasFile(scenario.photo.remoteKey), false);
});

test('a queued removal spares the file of a photo that was restored and uploaded again', async (context) => {
  const scenario = await createStoredPhoto();
  const { owner, farm, photo, url } = scenario;
  await deletePhotoDuringStorageFailure(context, scenario);
  await pushRows(owner, farm, { Photo: [editRow(photo, {}, 2)] });
  await owner.put(url, await createJpeg()).expect(200);
  await deleteExpiredData(server);
  assert.equal((await owner.get(url)).status, 200);
});

test('the storage refuses a key outside its directory', async () => {
  await assert.rejects(server.storage.readFile('../outside.jpg'), /outside the storage directory/);
});
