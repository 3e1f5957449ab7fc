import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSession } from '../../../test/support/factories';
import { press } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';

async function openCamera() {
  const app = await renderApp({
    isAirplaneMode: true,
    async seed(workspace) {
      const sessionId = await createSession(workspace);
      await workspace.scoringStore.open({ sessionId });
      return { sessionId };
    },
  });
  await press('Photo');
  await screen.findByTestId('camera-view');
  return app;
}

const getCameraView = () => screen.getByTestId('camera-view');
const getCameraHandle = ({ platform }) =>
  screen.UNSAFE_getByType(platform.camera.CameraView).props.ref.current;
const listPhotos = ({ workspace, seeded }) =>
  workspace.photoRepository.listSessionPhotos(seeded.sessionId);
const listJpegFiles = ({ platform }) =>
  platform.controls.fileSystem.listFiles().filter((path) => path.endsWith('.jpg'));

test('Use photo attaches the photo to the open pig and organ', async () => {
  const app = await openCamera();
  await press('Take photo');
  await press('Use photo');
  await screen.findByRole('button', { name: 'View photo' });
  expect(await listPhotos(app)).toMatchObject([
    { pigNo: 1, organ: 'lung', uploadState: 'pending' },
  ]);
});

test('Retake removes the temporary file', async () => {
  const app = await openCamera();
  await press('Take photo');
  expect(listJpegFiles(app)).toHaveLength(1);
  await press('Retake');
  await waitFor(() => expect(listJpegFiles(app)).toEqual([]));
});

test('leaving the review asks before the photo is discarded', async () => {
  await openCamera();
  await press('Take photo');
  await press('Back');
  expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
});

test('discarding the photo removes the temporary file', async () => {
  const app = await openCamera();
  await press('Take photo');
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(listJpegFiles(app)).toEqual([]));
});

test('a capture that ends after the screen has closed leaves no file', async () => {
  const app = await openCamera();
  let finishCapture;
  jest
    .spyOn(getCameraHandle(app), 'capturePhoto')
    .mockReturnValue(new Promise((resolve) => (finishCapture = resolve)));
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await press('Back');
  await act(async () => finishCapture(app.platform.controls.createTemporaryPhoto()));
  await waitFor(() => expect(listJpegFiles(app)).toEqual([]));
});

test('a photo that could not be saved is kept for another attempt', async () => {
  const app = await openCamera();
  jest.spyOn(app.platform.files, 'move').mockRejectedValueOnce(new Error('No space left'));
  await press('Take photo');
  await press('Use photo');
  await screen.findByText('The photo was not saved');
  await press('Use photo');
  await waitFor(async () => expect(await listPhotos(app)).toHaveLength(1));
});

test('a failed capture says to press the shutter again', async () => {
  const app = await openCamera();
  jest
    .spyOn(getCameraHandle(app), 'capturePhoto')
    .mockRejectedValueOnce(new Error('Capture failed'));
  await press('Take photo');
  expect(screen.getByText(/The photo was not taken/)).toBeOnTheScreen();
});

test('the flash switch reaches the camera', async () => {
  await openCamera();
  await press('Flash', 'switch');
  expect(getCameraView()).toHaveProp('isFlashOn', true);
});

test('the camera is inactive in the background', async () => {
  const app = await openCamera();
  await app.setForeground(false);
  expect(getCameraView()).toHaveProp('isActive', false);
});

test('Try again restarts a camera that failed', async () => {
  await openCamera();
  fireEvent(getCameraView(), 'error', new Error('Camera in use'));
  await screen.findByText('The camera is not available');
  await press('Try again');
  expect(getCameraView()).toHaveProp('isActive', true);
});

test('a camera failure during the review keeps the photo', async () => {
  const app = await openCamera();
  await press('Take photo');
  await act(async () => fireEvent(getCameraView(), 'error', new Error('Camera in use')));
  await press('Use photo');
  await waitFor(async () => expect(await listPhotos(app)).toHaveLength(1));
});
