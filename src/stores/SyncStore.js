import { computed, makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import { createPhotoFileRepository } from '../database/photoFileRepository';
import { createSyncStatusRepository } from '../database/syncStatusRepository';
import { createPhotoDownloader } from '../sync/createPhotoDownloader';
import { removePurgedFiles } from '../sync/purgeLocalData';
import { Scheduler } from '../sync/Scheduler';
import { SyncEngine } from '../sync/SyncEngine';
import { SyncNotifier } from '../sync/SyncNotifier';
import { loadSyncState, saveSyncState } from '../sync/syncState';

const NO_PROBLEMS = { rejections: [], failedPhotos: [], lostFarms: [] };

const sumPendingCounts = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

export class SyncStore {
  /** The number of records that are not yet safe on the server, by table name. */
  pendingCounts = { Farm: 0, Session: 0, PigRecord: 0, Photo: 0 };
  /** The pending work that needs the user's attention. */
  problems = NO_PROBLEMS;
  /** An ISO 8601 time, or null before the first successful sync. */
  lastSuccessAt = null;
  isRunningByJob = { rows: false, photos: false };
  errorsByJob = { rows: null, photos: null };

  #workspace;
  #statusRepository;
  #engine;
  #notifier;
  #downloadPhoto;
  #statusScheduler = new Scheduler(() => this.#refreshStatus());
  #restoration = Promise.resolve();
  #unsubscribers = [];
  #isScoring = false;
  #hasOfflineWork = false;

  constructor(workspace) {
    makeObservable(this, {
      pendingCounts: observableRef,
      problems: observableRef,
      lastSuccessAt: observable,
      isRunningByJob: observable,
      errorsByJob: observable,
      pendingCount: computed,
      status: computed,
      isFirstSync: computed,
    });
    this.#workspace = { getTime: Date.now, ...workspace };
    this.#statusRepository = createSyncStatusRepository(workspace);
    const dependencies = { ...this.#workspace, isScoring: () => this.#isScoring };
    this.#notifier = new SyncNotifier(dependencies);
    this.#engine = new SyncEngine({
      ...dependencies,
      listener: {
        onJobStart: (job) => runInAction(() => (this.isRunningByJob[job] = true)),
        onJobEnd: (job, error) => this.#handleJobEnd(job, error),
        onPhotoFailed: () => this.#notifier.queueUploadFailed(),
      },
    });
    this.#downloadPhoto = createPhotoDownloader({ ...workspace, signal: this.#engine.signal });
  }

  get pendingCount() {
    return sumPendingCounts(this.pendingCounts);
  }

  get lastError() {
    return this.errorsByJob.rows ?? this.errorsByJob.photos;
  }

  get hasProblems() {
    return Object.values(this.problems).some((items) => items.length > 0);
  }

  /** Being offline is this app's normal state, and not a failure. */
  get status() {
    const { rows, photos } = this.isRunningByJob;
    if (rows || (photos && this.pendingCounts.Photo > 0)) return 'syncing';
    const hasFailed = this.lastError !== null && this.lastError.kind !== 'offline';
    if (hasFailed || this.hasProblems || !this.#workspace.isAuthorized()) return 'failed';
    return this.pendingCount > 0 ? 'waiting' : 'synced';
  }

  get isFirstSync() {
    return this.lastSuccessAt === null && this.isRunningByJob.rows;
  }

  /** Syncs now, and then after an edit, on foreground, on reconnect and after a new sign-in. */
  start() {
    const { connectivityStore, database, isAuthorized, platform } = this.#workspace;
    const syncIf = (shouldSync) => shouldSync && this.syncNow();
    this.#unsubscribers = [
      database.subscribe(({ origin }) => this.#handleWrite(origin)),
      platform.appState.subscribe(syncIf),
      reaction(() => connectivityStore.isOnline && isAuthorized(), syncIf),
    ];
    this.#restoration = this.#restoreState();
    return this.syncNow();
  }

  async stop() {
    this.#unsubscribers.forEach((unsubscribe) => unsubscribe());
    await Promise.all([this.#restoration, this.#engine.stop(), this.#statusScheduler.stop()]);
  }

  /** Never rejects: `lastError` holds the outcome. */
  async syncNow() {
    await this.#restoration;
    await this.#engine.syncNow();
  }

  /** Like syncNow, but does not wait for photo uploads. `errorsByJob.rows` holds the outcome. */
  async syncRows() {
    await this.#restoration;
    await this.#engine.syncRows();
  }

  /** Queries the database, whereas `pendingCount` can be one edit behind. */
  async countPending() {
    return sumPendingCounts(await this.#statusRepository.countPendingRecords());
  }

  /** Puts a failed photo back in the upload queue, and resolves without waiting for the upload. */
  async retryPhoto(photoId) {
    await createPhotoFileRepository(this.#workspace).resetFailures(photoId);
    this.syncNow();
  }

  downloadPhoto(photo) {
    return this.#downloadPhoto(photo);
  }

  /** Removes the unsent work on a farm that the user can no longer access. */
  async discardLostFarm(farmId) {
    await this.#workspace.farmRepository.purgeFarm(farmId);
    await removePurgedFiles(this.#workspace);
    await this.#statusScheduler.runNow();
  }

  /** During scoring, sync works in small steps, purges nothing and shows no notification. */
  setScoringActive(isScoring) {
    const hasEnded = this.#isScoring && !isScoring;
    this.#isScoring = isScoring;
    if (hasEnded) {
      this.#statusScheduler.runNow();
      this.#scheduleSync();
    }
  }

  async #restoreState() {
    const { lastSuccessAt, hasOfflineWork } = await loadSyncState(this.#workspace.userStorage);
    this.#hasOfflineWork ||= hasOfflineWork;
    runInAction(() => (this.lastSuccessAt = lastSuccessAt));
    await this.#statusScheduler.runNow();
  }

  #scheduleSync() {
    if (this.#workspace.connectivityStore.isOnline) this.#engine.syncAfterEdit();
  }

  #handleWrite(origin) {
    if (origin === 'user') this.#scheduleSync();
    // A tap must cost the same however much work is pending.
    if (!this.#isScoring) this.#statusScheduler.runNow();
  }

  async #handleJobEnd(job, error) {
    runInAction(() => {
      this.errorsByJob[job] = error;
      if (job === 'rows' && error === null) {
        this.lastSuccessAt = new Date(this.#workspace.getTime()).toISOString();
      }
    });
    await this.#statusScheduler.runNow();
    runInAction(() => (this.isRunningByJob[job] = false));
  }

  async #refreshStatus() {
    const pendingCounts = await this.#statusRepository.countPendingRecords();
    const hasPendingWork = sumPendingCounts(pendingCounts) > 0;
    const problems = hasPendingWork ? await this.#statusRepository.listProblems() : NO_PROBLEMS;
    runInAction(() => Object.assign(this, { pendingCounts, problems }));

    this.#trackOfflineWork();
    // A permission prompt stays open until the user answers, and a refusal is not a sync failure.
    this.#notifier.showQueued().catch(() => {});
    await saveSyncState(this.#workspace.userStorage, {
      lastSuccessAt: this.lastSuccessAt,
      pendingCounts,
      hasOfflineWork: this.#hasOfflineWork,
    });
  }

  #trackOfflineWork() {
    const isOffline =
      !this.#workspace.connectivityStore.isOnline || this.lastError?.kind === 'offline';
    if (this.pendingCount > 0) {
      this.#hasOfflineWork ||= isOffline;
    } else if (this.#hasOfflineWork) {
      this.#hasOfflineWork = false;
      if (this.#workspace.connectivityStore.isOnline) this.#notifier.queueSyncCompleted();
    }
  }
}
