import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addPhoto, createPig, createSession } from '../../../test/support/factories';
import { press } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { createPhotoFileRepository } from '../../database/photoFileRepository';

const IMAGE_LABEL = 'Photo: Lungs';

/** Opens pig 7, which has a lung photo, in Scoring. */
function renderPigWithPhoto({ status = 'draft', hasUploadFailed = false, ...options } = {}) {
  return renderApp({
    ...options,
    async seed(workspace) {
      const sessionId = await createSession(workspace);
      const pig = await createPig(workspace, { sessionId, pigNo: 7, scores: { heart: {} } });
      const photo = await addPhoto(workspace, pig, 'lung');
      await workspace.sessionRepository.updateSession(sessionId, { status });
      if (hasUploadFailed) {
        await createPhotoFileRepository(workspace).recordFailure(photo.id, { isFinal: true });
      }
      await workspace.scoringStore.open({ sessionId, pigId: pig.id });
      return { photo };
    },
  });
}

/** Leaves the photo on the server only, as on a colleague's phone. */
async function renderPigWithRemotePhoto() {
  const app = await renderPigWithPhoto();
  await screen.findByLabelText(IMAGE_LABEL);
  await app.workspace.syncStore.syncNow();
  await waitFor(async () => expect((await getPhoto(app)).uploadState).toBe('uploaded'));
  const { files } = app.platform;
  await files.remove(`${files.getDocumentsDirectory()}/${app.seeded.photo.localUri}`);
  return app;
}

const getPhoto = ({ workspace, seeded }) => workspace.photoRepository.getPhoto(seeded.photo.id);

async function openViewer() {
  await press('View photo');
  await screen.findByText(/^Lungs · /);
}

test('the viewer names the pig and shows its photo', async () => {
  const app = await renderPigWithPhoto();
  await openViewer();
  expect(screen.getByRole('heading', { name: 'Pig 7' })).toBeOnTheScreen();
  expect((await screen.findByLabelText(IMAGE_LABEL)).props.source.uri).toContain(
    app.seeded.photo.localUri,
  );
});

test('a confirmed deletion removes the photo from the pig', async () => {
  const app = await renderPigWithPhoto();
  await openViewer();
  await press('Delete photo');
  await press('Delete');
  await screen.findByRole('button', { name: 'Photo' });
  expect(await getPhoto(app)).toBeNull();
});

test('a cancelled deletion keeps the photo', async () => {
  const app = await renderPigWithPhoto();
  await openViewer();
  await press('Delete photo');
  await press('Cancel');
  expect(await getPhoto(app)).not.toBeNull();
});

test('a photo of a completed session cannot be deleted', async () => {
  await renderPigWithPhoto({ status: 'completed' });
  await openViewer();
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

test('a photo taken offline is shown as waiting to upload', async () => {
  await renderPigWithPhoto({ isAirplaneMode: true });
  await openViewer();
  expect(screen.getByText('Saved on this phone, waiting to upload.')).toBeOnTheScreen();
});

test('the thumbnail warns of a failed upload', async () => {
  await renderPigWithPhoto({ hasUploadFailed: true });
  expect(await screen.findByLabelText('Upload failed')).toBeOnTheScreen();
});

test('Retry uploads a photo whose upload failed', async () => {
  const app = await renderPigWithPhoto({ hasUploadFailed: true });
  await openViewer();
  await press('Retry');
  await waitFor(async () => expect((await getPhoto(app)).uploadState).toBe('uploaded'));
});

test('a photo that is not on the phone appears on reconnect', async () => {
  const app = await renderPigWithRemotePhoto();
  await app.setAirplaneMode(true);
  await openViewer();
  await screen.findByRole('heading', { name: 'Available when online' });
  await app.setAirplaneMode(false);
  expect(await screen.findByLabelText(IMAGE_LABEL)).toBeOnTheScreen();
});

test('a photo whose file the server lacks is shown as not uploaded yet', async () => {
  const app = await renderPigWithRemotePhoto();
  app.server.refuse('downloadPhoto', { status: 404, code: 'not_found', count: Infinity });
  await openViewer();
  expect(await screen.findByRole('heading', { name: 'Not uploaded yet' })).toBeOnTheScreen();
});

test('Try again reloads an image that could not be decoded', async () => {
  await renderPigWithPhoto({ isAirplaneMode: true });
  await openViewer();
  const image = await screen.findByLabelText(IMAGE_LABEL);
  await act(async () => fireEvent(image, 'error'));
  await press('Try again');
  expect(await screen.findByLabelText(IMAGE_LABEL)).toBeOnTheScreen();
});
