import { createPhotoDownloader } from '../../src/sync/createPhotoDownloader';
import { getPhotoPath } from '../../src/sync/getPhotoPath';
import { addPhoto, createPig } from '../support/factories';
import { editPig, syncInOrder } from '../support/openDevice';
import { openTeam } from '../support/openTeam';

let server, owner, member, sessionId, pigId, photo;
beforeEach(async () => {
  ({ server, owner, member, sessionId, pigId } = await openTeam());
  photo = await addPhoto(owner, { id: pigId });
});

const getUploadState = async (device) =>
  (await device.photoRepository.getPhoto(photo.id)).uploadState;
const hasFile = ({ platform: { files } }, localUri) => files.exists(getPhotoPath(files, localUri));

async function sharePhoto() {
  await owner.sync();
  await owner.uploadPhotos();
  await member.sync();
}

async function attemptUploads(attemptCount, onPhotoFailed) {
  for (let index = 0; index < attemptCount; index += 1) {
    await owner.uploadPhotos(onPhotoFailed).catch(() => {});
  }
}

describe('upload', () => {
  test('waits until the photo’s row is accepted', async () => {
    await owner.uploadPhotos();
    expect(server.listRequests('uploadPhoto')).toEqual([]);
  });

  test('a photo is pending until its file is uploaded', async () => {
    await owner.sync();
    expect(await owner.countPending()).toBe(1);
    await owner.uploadPhotos();
    expect(await owner.countPending()).toBe(0);
  });

  test('the local path and state never leave the phone', async () => {
    await owner.sync();
    const [{ body }] = server.listRequests('pushChanges');
    expect(JSON.stringify(body)).not.toMatch(/localUri|uploadState|\.jpg/);
  });

  test('a pull keeps the local path', async () => {
    await sharePhoto();
    await owner.sync();
    expect((await owner.photoRepository.getPhoto(photo.id)).localUri).toBe(photo.localUri);
  });

  test('fails after the first attempt and five retries', async () => {
    await owner.sync();
    server.refuse('uploadPhoto', { count: Infinity });
    const onPhotoFailed = jest.fn();
    await attemptUploads(10, onPhotoFailed);
    expect(server.listRequests('uploadPhoto')).toHaveLength(6);
    expect(onPhotoFailed).toHaveBeenCalledTimes(1);
    expect((await owner.sessionRepository.getSession(sessionId)).failedPhotoCount).toBe(1);
  });

  test('uses no attempt while offline', async () => {
    await owner.sync();
    owner.platform.controls.setAirplaneMode(true);
    await attemptUploads(10);
    expect(await getUploadState(owner)).toBe('pending');
  });

  test('a transfer that always breaks while the server is reachable ends as failed', async () => {
    await owner.sync();
    server.dropRequest('uploadPhoto', { count: Infinity });
    await attemptUploads(6);
    expect(await getUploadState(owner)).toBe('failed');
  });

  test('uses no attempt behind a captive portal', async () => {
    await owner.sync();
    server.startCaptivePortal();
    await attemptUploads(10);
    expect(await getUploadState(owner)).toBe('pending');
  });

  test('a failing photo does not block the next', async () => {
    await addPhoto(owner, { id: pigId }, 'liver');
    await owner.sync();
    server.refuse('uploadPhoto');
    await attemptUploads(1);
    expect(await owner.countPending()).toBe(1);
  });

  test('a missing file ends as a failed upload', async () => {
    await owner.sync();
    await owner.platform.files.remove(getPhotoPath(owner.platform.files, photo.localUri));
    await attemptUploads(6);
    expect(await getUploadState(owner)).toBe('failed');
  });

  test('resumes after the documents directory is renamed', async () => {
    await owner.sync();
    const restarted = await owner.restart({ documentsDirectory: '/renamed' });
    await restarted.uploadPhotos();
    expect(await getUploadState(restarted)).toBe('uploaded');
  });
});

describe('download', () => {
  test('a colleague’s photo is not this phone’s pending work', async () => {
    await syncInOrder(owner, member);
    expect(await member.countPending()).toBe(0);
  });

  test('stores the file and its path', async () => {
    await sharePhoto();
    await createPhotoDownloader(member)(photo);
    const { localUri } = await member.photoRepository.getPhoto(photo.id);
    expect(await hasFile(member, localUri)).toBe(true);
  });

  test('concurrent calls share one request', async () => {
    await sharePhoto();
    await Promise.all([photo, photo].map(createPhotoDownloader(member)));
    expect(server.listRequests('downloadPhoto')).toHaveLength(1);
  });

  test('can be repeated after a failure', async () => {
    await sharePhoto();
    const downloadPhoto = createPhotoDownloader(member);
    server.dropRequest('downloadPhoto');
    await expect(downloadPhoto(photo)).rejects.toMatchObject({ kind: 'offline' });
    expect(await hasFile(member, await downloadPhoto(photo))).toBe(true);
  });
});

describe('files', () => {
  test.each([
    ['photo', () => member.photoRepository.deletePhoto(photo.id)],
    ['pig', () => member.pigRepository.deletePig(pigId)],
    ['session', () => member.sessionRepository.deleteSession(sessionId)],
  ])('are removed with their %s', async (_, deleteRecord) => {
    await sharePhoto();
    await deleteRecord();
    await syncInOrder(member, owner);
    expect(await hasFile(owner, photo.localUri)).toBe(false);
  });

  test('stay during scoring, for Undo', async () => {
    owner.isScoring = true;
    await owner.photoRepository.deletePhoto(photo.id);
    await owner.sync();
    expect(await hasFile(owner, photo.localUri)).toBe(true);
  });

  test('stay while a restored photo uses them', async () => {
    const restoredPhoto = { ...photo, id: owner.platform.createUuid() };
    await editPig(owner, pigId, (pig) => ({ ...pig, photos: [restoredPhoto] }));
    await owner.sync();
    expect(await hasFile(owner, photo.localUri)).toBe(true);
  });

  test('survive a merge on a phone that has not downloaded them', async () => {
    const duplicate = await createPig(owner, { sessionId, pigNo: 1, scores: { heart: {} } });
    await addPhoto(owner, duplicate);
    await sharePhoto();
    await member.pigRepository.mergeDuplicates(sessionId);
    await member.sync();
    const photos = await member.photoRepository.listSessionPhotos(sessionId);
    expect(await Promise.all(photos.map(createPhotoDownloader(member)))).toHaveLength(2);
  });
});
