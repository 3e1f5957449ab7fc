import { BatchSize } from './BatchSize';
import { runSync } from './runSync';
import { Scheduler } from './Scheduler';
import { uploadPhotos } from './uploadPhotos';

const EDIT_DELAY_MS = 1000;
const SCORING_EDIT_DELAY_MS = 5000;

/**
 * Schedules one user's sync. Rows and photo files are two jobs with separate backoff, so a slow or
 * failing upload never delays a finding.
 *
 * `listener` has `onJobStart(job)`, `onJobEnd(job, error)` and `onPhotoFailed()`. `job` is 'rows'
 * or 'photos', and `error` is null after a success.
 */
export class SyncEngine {
  #abortController = new AbortController();
  #context;
  #isAuthorized;
  #listener;
  #rowScheduler = new Scheduler(() => this.#runRowJob());
  #photoScheduler = new Scheduler(() => this.#runPhotoJob());

  constructor({ api, database, platform, getTime, isAuthorized, isScoring, listener }) {
    const batchSize = new BatchSize();
    this.#context = { api, database, platform, getTime, isScoring, batchSize, signal: this.signal };
    this.#isAuthorized = isAuthorized;
    this.#listener = listener;
  }

  /** Aborts when the engine stops. */
  get signal() {
    return this.#abortController.signal;
  }

  /** Syncs the rows without waiting for a backoff. Never rejects. */
  syncRows() {
    return this.#rowScheduler.runNow();
  }

  /** Like syncRows, and then makes one attempt at each photo file. */
  async syncNow() {
    await this.syncRows();
    await this.#photoScheduler.runNow();
  }

  syncAfterEdit() {
    this.#rowScheduler.runAfter(this.#context.isScoring() ? SCORING_EDIT_DELAY_MS : EDIT_DELAY_MS);
  }

  async stop() {
    this.#abortController.abort();
    await Promise.all([this.#rowScheduler.stop(), this.#photoScheduler.stop()]);
  }

  async #runRowJob() {
    try {
      await this.#runJob('rows', () => runSync(this.#context));
    } finally {
      this.#photoScheduler.runAfter(0);
    }
  }

  #runPhotoJob() {
    return this.#runJob('photos', () => uploadPhotos(this.#context, this.#listener.onPhotoFailed));
  }

  async #runJob(job, run) {
    if (!this.#isAuthorized()) return;
    this.#listener.onJobStart(job);
    try {
      await run();
    } catch (error) {
      if (!this.signal.aborted) await this.#listener.onJobEnd(job, error);
      throw error;
    }
    await this.#listener.onJobEnd(job, null);
  }
}
