import { render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  nativeCameraFactory,
  nativePhotoOutput,
  nativeSession,
} from '../../test/nativeModules/visionCamera';
import { camera } from './camera';

const { CameraView } = camera;

async function renderRunningCamera(props) {
  const ref = createRef();
  const view = render(<CameraView ref={ref} isActive {...props} />);
  await waitFor(() => expect(nativeSession.start).toHaveBeenCalled());
  return { ref, view };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['not-determined', 'undetermined'],
])('the native permission status %s reads as %s', async (nativeStatus, expectedStatus) => {
  nativeCameraFactory.cameraPermissionStatus = nativeStatus;
  expect(await camera.getPermissionStatus()).toBe(expectedStatus);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a permission request answered with %s reads as %s', async (isGranted, expectedStatus) => {
  nativeCameraFactory.requestCameraPermission.mockResolvedValue(isGranted);
  expect(await camera.requestPermission()).toBe(expectedStatus);
});

test('the photo output is JPEG', async () => {
  await renderRunningCamera();
  expect(nativeCameraFactory.createPhotoOutput).toHaveBeenCalledWith(
    expect.objectContaining({ containerFormat: 'jpeg' }),
  );
});

test('capturePhoto resolves with the temporary path', async () => {
  const { ref } = await renderRunningCamera();
  expect(await ref.current.capturePhoto()).toBe('/tmp/VisionCamera_1.jpg');
});

test('capturePhoto uses the current flash setting', async () => {
  const { ref, view } = await renderRunningCamera({ isFlashOn: false });
  view.rerender(<CameraView ref={ref} isActive isFlashOn />);
  await ref.current.capturePhoto();
  expect(nativePhotoOutput.capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'on' }, {});
});

test('the session stops when the view becomes inactive', async () => {
  const { view } = await renderRunningCamera();
  nativeSession.stop.mockClear();
  view.rerender(<CameraView isActive={false} />);
  expect(nativeSession.stop).toHaveBeenCalled();
});

test('a device without a back camera is reported through onError', async () => {
  const error = new Error('No back camera');
  const onError = jest.fn();
  nativeSession.configure.mockRejectedValueOnce(error);
  render(<CameraView isActive onError={onError} />);
  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});
