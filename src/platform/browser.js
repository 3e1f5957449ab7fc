import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

export const browser = {
  async openUrl(url) {
    // On Android the in-app browser requires an installed browser that supports Custom Tabs.
    if (await InAppBrowser.isAvailable()) {
      await InAppBrowser.open(url, { showTitle: true });
    } else {
      await Linking.openURL(url);
    }
  },
};
