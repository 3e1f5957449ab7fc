import { nativeNotifee } from '../../test/nativeModules/reactNativeModules';

const notification = { id: 'synced', title: 'Synced', body: 'Oak <b> & Ash', channelName: 'Sync' };

/** Notifee reads Platform.OS once, when it loads. */
function loadAdapter(operatingSystem) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = operatingSystem;
  NativeModules.NotifeeApiModule = nativeNotifee;
  return require('./notifications').notifications;
}

const getDisplayedNotification = () => nativeNotifee.displayNotification.mock.lastCall[0];

test.each([
  ['ios', 0, false],
  ['ios', 1, true],
  ['android', 0, false],
  ['android', 1, true],
])(
  'on %s the authorization status %i reads as %s',
  async (operatingSystem, authorizationStatus, isGranted) => {
    nativeNotifee.requestPermission.mockResolvedValue({ authorizationStatus });
    expect(await loadAdapter(operatingSystem).requestPermission()).toBe(isGranted);
  },
);

test('iOS displays the text unchanged', async () => {
  await loadAdapter('ios').show(notification);
  expect(getDisplayedNotification()).toMatchObject({ title: 'Synced', body: 'Oak <b> & Ash' });
});

test('Android displays the text escaped as HTML', async () => {
  await loadAdapter('android').show(notification);
  expect(getDisplayedNotification().body).toBe('Oak &lt;b> &amp; Ash');
});

test('Android posts to a channel with the given name', async () => {
  await loadAdapter('android').show(notification);
  const { channelId } = getDisplayedNotification().android;
  expect(nativeNotifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: channelId, name: 'Sync' }),
  );
});

test('a press opens the app on Android', async () => {
  await loadAdapter('android').show(notification);
  expect(getDisplayedNotification().android.pressAction).toMatchObject({
    launchActivity: 'default',
  });
});
