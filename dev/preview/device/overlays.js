import { observable, runInAction } from 'mobx';

const NOTIFICATION_DURATION_MS = 6000;

/** The state of what the operating system draws over the app. */
export function createOverlays(fileSystem) {
  const state = observable({ notification: null, sheet: null }, undefined, { deep: false });
  const update = (changes) => runInAction(() => Object.assign(state, changes));
  let notificationTimer;

  /** Resolves to the value that the sheet passes to `onClose`. */
  function showSheet(sheet) {
    return new Promise((onClose) => update({ sheet: { ...sheet, onClose } })).finally(() =>
      update({ sheet: null }),
    );
  }

  return {
    state,
    showSettings: () => showSheet({ type: 'settings' }),
    async showShareSheet({ path, mimeType }) {
      const file = new File([fileSystem.readFile(path)], path.split('/').pop(), { type: mimeType });
      return showSheet({ type: 'share', file });
    },
    async showNotification(notification) {
      update({ notification });
      clearTimeout(notificationTimer);
      notificationTimer = setTimeout(update, NOTIFICATION_DURATION_MS, { notification: null });
    },
  };
}
