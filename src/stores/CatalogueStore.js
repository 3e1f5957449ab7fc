import { action, computed, makeObservable, observable, observableRef, reaction, when } from 'mobx';
import { findThumbnail } from '../domain/referenceImages';
import { getTopic, sortImages } from '../domain/referenceTopics';
import { createCatalogueFiles } from '../sync/catalogueFiles';
import { EMPTY_INDEX, fetchIndex, loadIndex, saveIndex } from '../sync/catalogueIndex';

export const RETRY_DELAY_MS = 60_000;

/** The reference images on this phone, and their download in the background. */
export class CatalogueStore {
  index = EMPTY_INDEX;
  isLoaded = false;
  isRefreshing = false;
  lastError = null;

  // A map, because MobX tracks its keys one by one: a finished file renders only its own image.
  #downloadedKeys = observable.map();
  #abortController = new AbortController();
  #disposers = [];
  #currentRefresh = Promise.resolve();
  #isRefreshRequested = false;
  #retryTimer;
  #dependencies;
  #files;

  constructor({ platform, api, connectivityStore, syncStore, isAuthorized }) {
    this.#dependencies = { platform, api, connectivityStore, syncStore, isAuthorized };
    this.#files = createCatalogueFiles({ files: platform.files, api });
    makeObservable(this, {
      index: observableRef,
      isLoaded: observable,
      isRefreshing: observable,
      lastError: observableRef,
      images: computed({ keepAlive: true }),
      missingImages: computed,
      areThumbnailsReady: computed,
      status: computed,
      setState: action,
      markDownloaded: action,
      setDownloadedKeys: action,
    });
  }

  /** In display order. A newer server may list conditions that this version cannot show. */
  get images() {
    return sortImages(this.index.images.filter(getTopic));
  }

  get missingImages() {
    return this.images.filter((image) => !this.isDownloaded(image));
  }

  get areThumbnailsReady() {
    return this.images.length > 0 && !this.missingImages.some((image) => image.isThumbnail);
  }

  /** @returns {'loading' | 'ready' | 'downloading' | 'failed' | 'waiting'} */
  get status() {
    if (!this.isLoaded) return 'loading';
    if (this.images.length > 0 && this.missingImages.length === 0) return 'ready';
    if (!this.#canConnect()) return 'waiting';
    if (this.isRefreshing) return 'downloading';
    return this.lastError ? 'failed' : 'waiting';
  }

  isDownloaded(image) {
    return this.#downloadedKeys.has(image.remoteKey);
  }

  /** Returns null until the whole file is on the phone. */
  getImageUri(image) {
    return image && this.isDownloaded(image) ? this.#files.getUri(image) : null;
  }

  getImage(imageId) {
    return this.images.find((image) => image.id === imageId);
  }

  getThumbnail(button) {
    return findThumbnail(this.images, button);
  }

  setState(state) {
    Object.assign(this, state);
  }

  markDownloaded(image) {
    this.#downloadedKeys.set(image.remoteKey, true);
  }

  setDownloadedKeys(remoteKeys) {
    this.#downloadedKeys.replace(remoteKeys.map((remoteKey) => [remoteKey, true]));
  }

  start() {
    const { platform, syncStore } = this.#dependencies;
    this.#disposers = [
      reaction(
        () => this.#canConnect(),
        (canConnect) => canConnect && this.refresh(),
      ),
      reaction(
        () => syncStore.lastSuccessAt,
        () => this.status === 'failed' && this.refresh(),
      ),
      platform.appState.subscribe((isForeground) => isForeground && this.refresh()),
    ];
    this.refresh();
  }

  async stop() {
    this.#disposers.forEach((dispose) => dispose());
    this.#abortController.abort();
    await this.#currentRefresh;
    clearTimeout(this.#retryTimer);
  }

  /** Fetches what changed and what is missing. Never rejects: a failure becomes `lastError`. */
  refresh() {
    this.#isRefreshRequested = true;
    if (!this.isRefreshing) this.#currentRefresh = this.#runRequestedRefreshes();
    return this.#currentRefresh;
  }

  #canConnect() {
    const { connectivityStore, isAuthorized } = this.#dependencies;
    return connectivityStore.isOnline && isAuthorized();
  }

  async #runRequestedRefreshes() {
    const { signal } = this.#abortController;
    clearTimeout(this.#retryTimer);
    this.setState({ isRefreshing: true });
    let lastError = null;
    while (this.#isRefreshRequested && !signal.aborted) {
      this.#isRefreshRequested = false;
      lastError = await this.#updateCatalogue(signal).then(
        () => null,
        (error) => error,
      );
    }
    this.setState({ isRefreshing: false, isLoaded: true, lastError });
    if (this.status === 'failed') {
      this.#retryTimer = setTimeout(() => this.refresh(), RETRY_DELAY_MS);
    }
  }

  async #updateCatalogue(signal) {
    const { platform, api, syncStore } = this.#dependencies;
    if (this.index === EMPTY_INDEX) {
      this.setDownloadedKeys(await this.#files.listNames());
      this.setState({ index: await loadIndex(platform.keyValueStorage), isLoaded: true });
    }
    if (!this.#canConnect()) return;

    const index = await fetchIndex(api, this.index, signal);
    if (index !== this.index) {
      await saveIndex(platform.keyValueStorage, index);
      this.setState({ index });
    }
    await this.#files.removeUnusedFiles(index.images);
    this.setDownloadedKeys(await this.#files.listNames());
    await this.#files.downloadImages(this.missingImages, {
      signal,
      // Findings get a slow link first.
      waitForSync: () => when(() => !syncStore.isRunningByJob.rows, { signal }),
      onDownloaded: (image) => this.markDownloaded(image),
    });
  }
}
