import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

const CHANNEL_ID = 'sync';

// A press only opens the app, but Notifee requires a background handler to be registered.
notifee.onBackgroundEvent(async () => {});

// Android parses a notification's text as HTML.
function escapeText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export const notifications = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async show({ id, title, body, channelName }) {
    // Creating an existing channel renames it, so the name follows the app's language.
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  },
};
