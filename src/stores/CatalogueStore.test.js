import { observable, runInAction, when } from 'mobx';
import { createFakeServer } from '../../test/fakeServer';
import { addCleanup } from '../../test/support/cleanups';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { getShippedImage, SHIPPED_IMAGES } from '../../test/support/referenceImages';
import { createApiClient } from '../api/createApiClient';
import { CatalogueStore, RETRY_DELAY_MS } from './CatalogueStore';
import { ConnectivityStore } from './ConnectivityStore';

const DOWNLOAD = 'downloadReferenceImage';
const IMAGES = SHIPPED_IMAGES.filter((image) => image.organ === 'liver');

let server;
let platform;
let syncStore;

beforeEach(() => {
  server = createFakeServer();
  server.publishReferenceImages({ images: IMAGES });
  platform = createTestPlatform({ fetch: server.fetch });
  syncStore = observable({ lastSuccessAt: null, isRunningByJob: { rows: false } });
});

function createStore() {
  const { token } = server.addUser();
  const api = createApiClient({ platform, getToken: () => token, getLanguage: () => 'en' });
  const connectivityStore = new ConnectivityStore({ platform });
  const isAuthorized = () => true;
  return new CatalogueStore({ platform, api, connectivityStore, syncStore, isAuthorized });
}

async function startStore() {
  const store = createStore();
  addCleanup(() => store.stop());
  store.start();
  await when(() => !store.isRefreshing);
  return store;
}

const listRequestedKeys = () => server.listRequests(DOWNLOAD).map(({ params }) => params.remoteKey);

const listFileNames = () =>
  platform.files.listDirectory(`${platform.files.getDocumentsDirectory()}/catalogue`);

/** Calls `interrupt` after 6 downloads, and resolves to the keys that were complete by then. */
async function interruptDownload(store, interrupt) {
  store.start();
  await when(() => store.images.length - store.missingImages.length >= 6);
  const finishedKeys = store.images
    .filter((image) => store.isDownloaded(image))
    .map((image) => image.remoteKey);
  interrupt();
  return finishedKeys;
}

function expectRequestedOnce(remoteKeys) {
  const requestedKeys = listRequestedKeys().filter((key) => remoteKeys.includes(key));
  expect(requestedKeys.sort()).toEqual([...remoteKeys].sort());
}

test('the first start downloads every image', async () => {
  const store = await startStore();
  expect(store.status).toBe('ready');
  expect(await listFileNames()).toHaveLength(IMAGES.length);
});

test('images wait while findings sync', async () => {
  runInAction(() => (syncStore.isRunningByJob.rows = true));
  const store = createStore();
  addCleanup(() => store.stop());
  store.start();
  await when(() => store.images.length > 0);
  await new Promise(setImmediate);
  expect(listRequestedKeys()).toEqual([]);

  runInAction(() => (syncStore.isRunningByJob.rows = false));
  await when(() => !store.isRefreshing);
  expect(store.status).toBe('ready');
});

test('thumbnails are requested before other images', async () => {
  await startStore();
  const thumbnailKeys = IMAGES.filter((image) => image.isThumbnail).map(({ id }) => `${id}-1.webp`);
  expect(listRequestedKeys().slice(0, thumbnailKeys.length).sort()).toEqual(thumbnailKeys.sort());
});

test('a lost connection resumes on reconnect without fetching finished images again', async () => {
  const store = createStore();
  addCleanup(() => store.stop());
  const finishedKeys = await interruptDownload(store, () =>
    platform.controls.setAirplaneMode(true),
  );
  await when(() => !store.isRefreshing);
  expect(store.status).toBe('waiting');

  platform.controls.setAirplaneMode(false);
  await when(() => store.status === 'ready');
  expectRequestedOnce(finishedKeys);
});

test('a killed download resumes at the next launch without fetching finished images again', async () => {
  const finishedKeys = await interruptDownload(createStore(), () => {
    platform = platform.controls.restart();
  });
  expect(listRequestedKeys().length).toBeLessThan(IMAGES.length);

  expect((await startStore()).status).toBe('ready');
  expectRequestedOnce(finishedKeys);
});

test('a partial file from an earlier launch is removed', async () => {
  const directory = `${platform.files.getDocumentsDirectory()}/catalogue`;
  await platform.files.makeDirectory(directory);
  platform.controls.fileSystem.writeFile(`${directory}/image.webp.unverified`, new Uint8Array(3));
  await startStore();
  expect(await listFileNames()).not.toContain('image.webp.unverified');
});

test('a truncated download is never shown, and does not block the other images', async () => {
  jest.spyOn(platform.files, 'getSize').mockResolvedValueOnce(10);
  const store = await startStore();
  expect(store.missingImages.map((image) => store.getImageUri(image))).toEqual([null]);
});

test('the page of a captive portal is not stored as an image', async () => {
  const listing = server.delayResponse('listReferenceImages');
  const started = startStore();
  await listing.arrival;
  server.startCaptivePortal();
  listing.release();
  await started;
  expect(await listFileNames()).toEqual([]);
});

test('a new version downloads only the changed image', async () => {
  const store = await startStore();
  server.publishReferenceImages({ images: [getShippedImage('liver-pale')] });
  await store.refresh();
  expect(listRequestedKeys().slice(IMAGES.length)).toEqual(['liver-pale-2.webp']);
});

test('a removed image leaves the catalogue and the disk', async () => {
  const store = await startStore();
  server.publishReferenceImages({ removedIds: ['liver-pale'] });
  await store.refresh();
  expect(store.getImage('liver-pale')).toBeUndefined();
  expect(await listFileNames()).not.toContain('liver-pale-1.webp');
});

test('a restored server that uses a version number again is listed from the start', async () => {
  const store = await startStore();
  Object.assign(server.state, { epoch: 'restored', catalogueVersion: 0 });
  server.state.referenceImages.clear();
  server.publishReferenceImages({ images: [getShippedImage('heart-normal')] });
  await store.refresh();
  expect(store.images.map((image) => image.id)).toEqual(['heart-normal']);
});

test('an image of a condition that this version does not know is left out', async () => {
  server.publishReferenceImages({ images: [{ ...IMAGES[0], id: 'new', condition: 'unknown' }] });
  expect((await startStore()).images).toHaveLength(IMAGES.length);
});

test('images still display after the documents directory has moved', async () => {
  await startStore();
  platform = platform.controls.restart({ documentsDirectory: '/renamed' });
  const store = await startStore();
  expect(store.getImageUri(store.getImage('liver-pale'))).toContain('/renamed/catalogue/');
});

test('a failed download continues after the next successful sync', async () => {
  server.refuse(DOWNLOAD);
  const store = await startStore();
  expect(store.status).toBe('failed');
  runInAction(() => (syncStore.lastSuccessAt = 1));
  await when(() => store.status === 'ready');

  expect(await listFileNames()).toHaveLength(IMAGES.length);
});

test('a failed download is retried after a delay', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  addCleanup(() => jest.useRealTimers());
  server.dropRequest('listReferenceImages');
  const store = await startStore();
  jest.advanceTimersByTime(RETRY_DELAY_MS);
  await when(() => store.status === 'ready');

  expect(await listFileNames()).toHaveLength(IMAGES.length);
});

test('stop aborts a download that the server never answers', async () => {
  const download = server.delayRequest(DOWNLOAD);
  const store = createStore();
  store.start();
  await download.arrival;
  await store.stop();
  expect(store.isRefreshing).toBe(false);
});
