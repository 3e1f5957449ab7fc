import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { prepareCatalogue } from '../src/services/catalogueImportService.js';
import { getStorageKey } from '../src/services/referenceImageService.js';
import { assertError } from './support/apiClient.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
// Two processes of a new deployment start at the same time.
await Promise.all([prepareCatalogue(server), prepareCatalogue(server)]);
const client = await server.registerUser();
const { body: catalogue } = await client.get('/ref-images').expect(200);

test('a new deployment serves the 150 shipped images as version 1', () => {
  assert.deepEqual([catalogue.version, catalogue.images.length], [1, 150]);
});

test('the whole download is at most 12 MB', () => {
  const fileByteCount = catalogue.images.reduce((sum, image) => sum + image.byteCount, 0);
  assert.ok(fileByteCount + Buffer.byteLength(JSON.stringify(catalogue)) <= 12_000_000);
});

test('no shipped image has the content of another', () => {
  assert.equal(new Set(catalogue.images.map((image) => image.remoteKey)).size, 150);
});

test('every shipped caption is translated', () => {
  const untranslatedImages = catalogue.images.filter(
    ({ caption }) => new Set(Object.values(caption)).size < 3,
  );
  assert.deepEqual(untranslatedImages, []);
});

test('the current version has no changes', async () => {
  const { body } = await client.get('/ref-images?sinceVersion=1').expect(200);
  assert.deepEqual(body, { epoch: catalogue.epoch, version: 1, images: [], removedIds: [] });
});

test('the list needs a token', async () => {
  assertError(await server.anonymous.get('/ref-images'), 401, 'unauthenticated');
});

test('a negative sinceVersion is refused', async () => {
  assertError(await client.get('/ref-images?sinceVersion=-1'), 422, 'validation_failed');
});

test('an image URL serves byteCount bytes that any cache may keep', async () => {
  const [{ url, byteCount }] = catalogue.images;
  const response = await server.anonymous.get(url).expect(200);
  assert.equal(response.body.length, byteCount);
  assert.equal(response.headers['cache-control'], 'public, max-age=31536000, immutable');
});

test('an unknown image is a 404 that is not cached', async () => {
  const response = await server.anonymous.get('/ref-images/files/unknown.webp');
  assertError(response, 404, 'not_found');
  assert.equal(response.headers['cache-control'], 'no-store');
});

test('a start restores a shipped file that storage has lost', async () => {
  const [{ url, remoteKey }] = catalogue.images;
  await server.storage.removeFiles([getStorageKey(remoteKey)]);
  await prepareCatalogue(server);
  await server.anonymous.get(url).expect(200);
});
