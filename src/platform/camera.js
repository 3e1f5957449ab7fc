import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { CameraView } from './CameraView';

const PERMISSION_STATUSES = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

export const camera = {
  getPermissionStatus: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  // Android still reports 'not-determined' after a first refusal, so the request's result decides.
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  openSettings: () => Linking.openSettings(),
  CameraView,
};
