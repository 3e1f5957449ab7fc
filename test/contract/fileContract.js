import { randomUUID } from 'node:crypto';

import { pushFarm } from './wireRows';

const DOWNLOAD_PATH = '/documents/download';

export function defineFileTests({ registerUser }) {
  let owner;
  beforeAll(async () => {
    owner = await registerUser();
  });

  const uploadPhoto = (id) =>
    owner.api.uploadPhoto(id, owner.platform.controls.createTemporaryPhoto());

  test('an upload sets remoteKey for the next pull and leaves updatedAt unchanged', async () => {
    const { photo, pull, syncVersion } = await pushFarm(owner);

    const { remoteKey } = await uploadPhoto(photo.id);

    expect((await pull(syncVersion)).tables.Photo).toEqual([{ ...photo, remoteKey }]);
  });

  test('an uploaded photo downloads as a JPEG', async () => {
    const { photo } = await pushFarm(owner);
    await uploadPhoto(photo.id);

    await owner.api.downloadPhoto(photo.id, DOWNLOAD_PATH);

    const bytes = owner.platform.controls.fileSystem.readFile(DOWNLOAD_PATH);
    expect([...bytes.slice(0, 2)]).toEqual([0xff, 0xd8]);
  });

  test('a stranger cannot download a photo', async () => {
    const { photo } = await pushFarm(owner);
    await uploadPhoto(photo.id);
    const stranger = await registerUser();

    await expect(stranger.api.downloadPhoto(photo.id, DOWNLOAD_PATH)).rejects.toMatchObject({
      kind: 'forbidden',
    });
  });

  test('an upload without an accepted row is refused', async () => {
    await expect(uploadPhoto(randomUUID())).rejects.toMatchObject({
      status: 404,
      code: 'photo_not_found',
    });
  });

  test('an upload that is not a JPEG is refused', async () => {
    const { photo } = await pushFarm(owner);
    owner.platform.controls.fileSystem.writeFile('/documents/text', Buffer.from('plain text'));

    await expect(owner.api.uploadPhoto(photo.id, '/documents/text')).rejects.toMatchObject({
      status: 422,
      code: 'invalid_photo',
    });
  });

  test('a listed reference image downloads with its stated size', async () => {
    const [image] = (await owner.api.listReferenceImages(0)).images;

    await owner.api.downloadReferenceImage(image.url, DOWNLOAD_PATH);

    expect(await owner.platform.files.getSize(DOWNLOAD_PATH)).toBe(image.byteCount);
  });

  test('the current catalogue version has no changes', async () => {
    const { version } = await owner.api.listReferenceImages(0);

    expect(await owner.api.listReferenceImages(version)).toMatchObject({
      version,
      images: [],
      removedIds: [],
    });
  });
}
