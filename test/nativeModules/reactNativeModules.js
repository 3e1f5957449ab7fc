/** The native modules that only record their calls. Import this module before their libraries. */
import { NativeModules } from 'react-native';

const eventMethods = { addListener() {}, removeListeners() {} };

export const nativeBrowser = {
  isAvailable: jest.fn(),
  open: jest.fn(async () => ({ type: 'cancel' })),
};
export const nativeHtmlToPdf = { convert: jest.fn() };
const nativeNetInfo = {
  ...eventMethods,
  configure() {},
  getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
};
export const nativeNotifee = {
  ...eventMethods,
  requestPermission: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
};
export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};

Object.assign(NativeModules, {
  HtmlToPdf: nativeHtmlToPdf,
  NotifeeApiModule: nativeNotifee,
  RNCNetInfo: nativeNetInfo,
  RNDeviceInfo: { ...eventMethods, appVersion: '1.2.3', getUniqueId: async () => 'device-1' },
  RNInAppBrowser: nativeBrowser,
  RNShare: nativeShare,
});

beforeEach(() => jest.clearAllMocks());
