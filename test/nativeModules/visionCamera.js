/** react-native-vision-camera's Nitro objects. Import this module before the library. */
const subscribe = () => ({ remove() {} });
const createObject = () => ({});

export const nativePhotoOutput = {
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/VisionCamera_1.jpg' })),
};

export const nativeSession = {
  configure: jest.fn(async () => [
    { configure: async () => {}, addSubjectAreaChangedListener: subscribe },
  ]),
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  addOnErrorListener: subscribe,
};

const mockCameraFactory = {
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: jest.fn(),
  createPhotoOutput: jest.fn(() => nativePhotoOutput),
  createCameraSession: async () => nativeSession,
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener: subscribe,
  }),
  createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
  createPreviewOutput: createObject,
  createTapToFocusGestureController: createObject,
  createZoomGestureController: createObject,
};

export { mockCameraFactory as nativeCameraFactory };

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockCameraFactory },
  getHostComponent: (name) => name,
  callback: (handler) => handler,
}));
