import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { importCatalogue, prepareCatalogue } from '../src/services/catalogueImportService.js';
import { buildEntry, createPhoto, writeCatalogue } from './support/catalogue.js';
import { startTestServer } from './support/testServer.js';

const CLI_PATH = fileURLToPath(new URL('../src/cli/importCatalogue.js', import.meta.url));

const server = await startTestServer();
after(() => server.stop());
await prepareCatalogue(server);
const client = await server.registerUser();
const storageDirectory = server.environment.STORAGE_DIRECTORY;

const listChanges = async (sinceVersion) =>
  (await client.get(`/ref-images?sinceVersion=${sinceVersion}`).expect(200)).body;

/** Resolves to the changes that a phone with the previous version receives. */
async function importManifest(manifest, files) {
  const { version } = await listChanges(0);
  await importCatalogue(server, await writeCatalogue(storageDirectory, manifest, files));
  return listChanges(version);
}

async function readState() {
  const fileNames = await fs.readdir(path.join(storageDirectory, 'reference-images'));
  return { fileNames, catalogue: await listChanges(0) };
}

async function assertChangesNothing(runImport, expectedError) {
  const stateBefore = await readState();
  await assert.rejects(runImport, expectedError);
  assert.deepEqual(await readState(), stateBefore);
}

async function importPhoto(file, content) {
  const { images } = await importManifest({ images: [buildEntry({ file })] }, { [file]: content });
  return sharp((await client.get(images[0].url)).body).metadata();
}

function runCli(commandArguments) {
  const options = { env: server.environment };
  return promisify(execFile)(process.execPath, [CLI_PATH, ...commandArguments], options);
}

test('an added photograph is the only change, and has its credit', async () => {
  const { images } = await importManifest({ images: [buildEntry({ file: 'added.jpg' })] });
  assert.deepEqual(
    images.map(({ id, credit, isIllustration }) => ({ id, credit, isIllustration })),
    [{ id: 'added', credit: 'Demo Practice', isIllustration: false }],
  );
});

test('an entry with the id of an image replaces it and its file', async () => {
  const id = 'liver-milk-spots-3';
  const previousImage = (await listChanges(0)).images.find((image) => image.id === id);
  const { images } = await importManifest({ images: [buildEntry({ id })] });
  await client.get(images[0].url).expect(200);
  await client.get(previousImage.url).expect(404);
});

test('a removed image is reported to phones', async () => {
  const { images, removedIds } = await importManifest({ remove: ['liver-milk-spots-5'] });
  assert.deepEqual({ images, removedIds }, { images: [], removedIds: ['liver-milk-spots-5'] });
});

test('a restart does not bring back a removed image', async () => {
  const { version } = await importManifest({ remove: ['liver-milk-spots-8'] });
  await prepareCatalogue(server);
  assert.deepEqual((await listChanges(version)).images, []);
});

test('importing the same manifest again makes no new version', async () => {
  const source = await writeCatalogue(storageDirectory, {
    images: [buildEntry({ file: 'twice.jpg' })],
    remove: ['liver-milk-spots-13'],
  });
  const { version } = await importCatalogue(server, source);
  assert.equal((await importCatalogue(server, source)).version, version);
});

test('a large, rotated photograph becomes an upright WebP of 1200 px', async () => {
  const photo = createPhoto({ width: 4000, height: 3000 }).withMetadata({ orientation: 6 });
  const { format, width, height } = await importPhoto('rotated.jpg', await photo.toBuffer());
  assert.deepEqual({ format, width, height }, { format: 'webp', width: 900, height: 1200 });
});

test('a photograph loses its location', async () => {
  const photo = createPhoto()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .webp();
  assert.equal((await importPhoto('located.webp', await photo.toBuffer())).exif, undefined);
});

for (const [title, content] of [
  ['missing', null],
  ['not an image', 'Plain text'],
  ['truncated', (await createPhoto({ width: 900 }).toBuffer()).subarray(0, 400)],
  ['over 30 MB', Buffer.alloc(30_000_001)],
]) {
  test(`a file that is ${title} is named, and the valid entries are not imported`, async () => {
    const images = [buildEntry({ file: 'valid.jpg' }), buildEntry({ file: 'invalid.jpg' })];
    await assertChangesNothing(
      () => importManifest({ images }, { 'invalid.jpg': content }),
      /image 2 \(invalid.jpg\): /,
    );
  });
}

test('removing an unknown image is refused', async () => {
  await assertChangesNothing(
    () => importManifest({ remove: ['lung-nromal'] }),
    /id "lung-nromal" is not in the catalogue/,
  );
});

test('removing the last thumbnail of a score button is refused', async () => {
  await assertChangesNothing(
    () => importManifest({ remove: ['lung-accessory-50'] }),
    /"lung-accessory-50" leaves a score button.*accessory with percent 41 to 60 \(LOBE7_0_5\)/,
  );
});

test('replacing a thumbnail with an image from another band is refused', async () => {
  const entry = buildEntry({ id: 'liver-milk-spots-24', isThumbnail: true });
  await assertChangesNothing(
    () => importManifest({ images: [entry] }),
    /"liver-milk-spots-24" leaves a score button.*milkSpotCount 11 to 999/,
  );
});

test('a thumbnail can be removed when the same import adds another for its button', async () => {
  const { removedIds } = await importManifest({
    images: [buildEntry({ file: 'low-band.jpg', isThumbnail: true })],
    remove: ['liver-milk-spots-7'],
  });
  assert.deepEqual(removedIds, ['liver-milk-spots-7']);
});

test('a failed write leaves none of the files written before it', async (context) => {
  const writeFile = context.mock.method(server.storage, 'writeFile');
  writeFile.mock.mockImplementationOnce(() => Promise.reject(new Error('ENOSPC')), 1);
  const images = [buildEntry({ file: 'first.jpg' }), buildEntry({ file: 'second.jpg' })];
  await assertChangesNothing(() => importManifest({ images }), /ENOSPC/);
});

test('the command prints what it changed', async () => {
  const manifest = { images: [buildEntry({ file: 'command.jpg' })] };
  const { stdout } = await runCli([
    (await writeCatalogue(storageDirectory, manifest)).manifestPath,
  ]);
  assert.match(stdout, /^Added command\nCatalogue version \d+: 1 added, 0 replaced, 0 removed/);
});

test('the command exits with status 1 and the problem for an unreadable manifest', async () => {
  await assert.rejects(runCli([path.join(storageDirectory, 'missing.yaml')]), {
    code: 1,
    stderr: /manifest: ENOENT.*missing.yaml.*\nNothing was changed/,
  });
});
