/** Shows sync's local notifications. None appears during scoring: it waits until scoring ends. */
export class SyncNotifier {
  #notifications;
  #i18n;
  #isScoring;
  #queuedById = new Map();

  constructor({ platform, i18n, isScoring }) {
    this.#notifications = platform.notifications;
    this.#i18n = i18n;
    this.#isScoring = isScoring;
  }

  queueUploadFailed() {
    this.#queuedById.set('uploadFailed', (t) => ({
      title: t('sync.notifications.uploadFailedTitle'),
      body: t('sync.notifications.uploadFailedBody'),
    }));
  }

  queueSyncCompleted() {
    this.#queuedById.set('syncCompleted', (t) => ({
      title: t('sync.notifications.completedTitle'),
      body: t('sync.notifications.completedBody'),
    }));
  }

  async showQueued() {
    if (this.#isScoring() || this.#queuedById.size === 0) return;
    const queued = [...this.#queuedById];
    this.#queuedById.clear();
    const t = (key) => this.#i18n.t(key);
    await this.#notifications.requestPermission();
    for (const [id, createText] of queued) {
      const channelName = t('sync.notifications.channelName');
      await this.#notifications.show({ id, channelName, ...createText(t) });
    }
  }
}
