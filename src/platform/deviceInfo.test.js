import '../../test/nativeModules/reactNativeModules';
import { deviceInfo } from './deviceInfo';

test('getDeviceId resolves with the native identifier', async () => {
  expect(await deviceInfo.getDeviceId()).toBe('device-1');
});

test('getAppVersion returns the native version synchronously', () => {
  expect(deviceInfo.getAppVersion()).toBe('1.2.3');
});
