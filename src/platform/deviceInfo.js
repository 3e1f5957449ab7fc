import { getUniqueId, getVersion } from 'react-native-device-info';

export const deviceInfo = {
  getDeviceId: getUniqueId,
  getAppVersion: getVersion,
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
};
