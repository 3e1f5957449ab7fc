const TEXT_KEYS_BY_ID = {
  uploadFailed: {
    title: 'sync.notifications.uploadFailedTitle',
    body: 'sync.notifications.uploadFailedBody',
  },
  syncCompleted: {
    title: 'sync.notifications.completedTitle',
    body: 'sync.notifications.completedBody',
  },
};

/** Shows sync's local notifications. None appears during scoring: it waits until scoring ends. */
export class SyncNotifier {
  #notifications;
  #i18n;
  #isScoring;
  #queuedIds = new Set();

  constructor({ platform, i18n, isScoring }) {
    this.#notifications = platform.notifications;
    this.#i18n = i18n;
    this.#isScoring = isScoring;
  }

  queueUploadFailed() {
    this.#queuedIds.add('uploadFailed');
  }

  queueSyncCompleted() {
    this.#queuedIds.add('syncCompleted');
  }

  async showQueued() {
    if (this.#isScoring() || this.#queuedIds.size === 0) return;
    const ids = [...this.#queuedIds];
    this.#queuedIds.clear();
    await this.#notifications.requestPermission();
    for (const id of ids) {
      await this.#notifications.show({
        id,
        channelName: this.#i18n.t('sync.notifications.channelName'),
        title: this.#i18n.t(TEXT_KEYS_BY_ID[id].title),
        body: this.#i18n.t(TEXT_KEYS_BY_ID[id].body),
      });
    }
  }
}
