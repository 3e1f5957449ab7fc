import { autorun, when } from 'mobx';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { PhotoStore } from './PhotoStore';

const photoDirectory = 'photos/user-1';

function createStore(platformOptions) {
  const platform = createTestPlatform(platformOptions);
  const syncStore = { downloadPhoto: jest.fn(async ({ id }) => `${photoDirectory}/${id}.jpg`) };
  return { platform, syncStore, store: new PhotoStore({ platform, photoDirectory, syncStore }) };
}

function importPhoto({ platform, store }) {
  const temporaryPath = platform.controls.createTemporaryPhoto();
  return store.importPhoto({ pigId: 'pig-1', organ: 'liver', temporaryPath });
}

describe('camera access', () => {
  test('is requested when the user has not been asked', async () => {
    const { platform, store } = createStore({ cameraPermission: 'undetermined' });
    jest.spyOn(platform.camera, 'requestPermission').mockResolvedValue('granted');
    expect(await store.requestCameraAccess()).toBe(true);
  });

  test('counts as denied when the user refuses the prompt', async () => {
    const { platform, store } = createStore({ cameraPermission: 'undetermined' });
    jest.spyOn(platform.camera, 'requestPermission').mockResolvedValue('denied');
    expect(await store.requestCameraAccess()).toBe(false);
    expect(store.isCameraDenied).toBe(true);
  });

  test('stops counting as denied on return from the settings with permission', async () => {
    const { platform, store } = createStore({ cameraPermission: 'denied' });
    await store.requestCameraAccess();
    const isGranted = when(() => !store.isCameraDenied);
    platform.controls.setForeground(false);
    platform.controls.setCameraPermission('granted');
    platform.controls.setForeground(true);
    await isGranted;
    expect(store.isCameraDenied).toBe(false);
  });

  test('stops counting as denied when no screen shows it', async () => {
    const { store } = createStore({ cameraPermission: 'denied' });
    const stopObserving = autorun(() => store.isCameraDenied);
    await store.requestCameraAccess();
    stopObserving();
    expect(store.isCameraDenied).toBe(false);
  });
});

test('an imported photo is pending, with a path relative to the documents directory', async () => {
  const photo = await importPhoto(createStore());
  expect(photo).toMatchObject({
    pigId: 'pig-1',
    organ: 'liver',
    localUri: `${photoDirectory}/${photo.id}.jpg`,
    uploadState: 'pending',
  });
});

test('a photo is found without a download after the documents directory is renamed', async () => {
  const context = createStore();
  const photo = await importPhoto(context);
  const platform = context.platform.controls.restart({ documentsDirectory: '/renamed' });
  const store = new PhotoStore({ ...context, platform });
  expect(await store.loadPhotoFile(photo)).toBe(`/renamed/${photo.localUri}`);
  expect(context.syncStore.downloadPhoto).not.toHaveBeenCalled();
});

test.each([null, `${photoDirectory}/missing.jpg`])(
  'a photo with localUri %p is downloaded',
  async (localUri) => {
    const { platform, store } = createStore();
    expect(await store.loadPhotoFile({ id: 'photo-1', localUri })).toBe(
      `${platform.files.getDocumentsDirectory()}/${photoDirectory}/photo-1.jpg`,
    );
  },
);
