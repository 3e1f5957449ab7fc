import { Linking } from 'react-native';
import { nativeBrowser } from '../../test/nativeModules/reactNativeModules';
import { browser } from './browser';

const url = 'https://help.pluckscore.example';

test('openUrl uses the in-app browser', async () => {
  nativeBrowser.isAvailable.mockResolvedValue(true);
  await browser.openUrl(url);
  expect(nativeBrowser.open).toHaveBeenCalledWith(expect.objectContaining({ url }));
});

test('openUrl uses the system browser when Custom Tabs are unavailable', async () => {
  nativeBrowser.isAvailable.mockResolvedValue(false);
  await browser.openUrl(url);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});
