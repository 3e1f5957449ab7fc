const FIRST_BACKOFF_MS = 4000;
const MAXIMUM_BACKOFF_MS = 300_000;

// The jitter spreads the retries of phones that lost the server at the same moment.
function calculateBackoff(failureCount) {
  const limit = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAXIMUM_BACKOFF_MS);
  return limit * (0.5 + Math.random() / 2);
}

/** Runs `task` one run at a time, and retries a run that throws with exponential backoff. */
export class Scheduler {
  #task;
  #lastRun = Promise.resolve();
  #queuedRun = null;
  #timer = null;
  #failureCount = 0;
  #isStopped = false;

  constructor(task) {
    this.#task = task;
  }

  /** Resolves, and never rejects, after a run that starts later than this call. */
  runNow() {
    this.#queuedRun ??= this.#lastRun.then(() => this.#runTask());
    this.#lastRun = this.#queuedRun;
    return this.#queuedRun;
  }

  /** Keeps a timer that is already set, so repeated calls neither postpone a run nor end a backoff. */
  runAfter(delayMs) {
    if (this.#timer === null && !this.#isStopped) {
      this.#timer = setTimeout(() => this.runNow(), delayMs);
    }
  }

  /** Resolves when the current run has ended. */
  stop() {
    this.#isStopped = true;
    this.#clearTimer();
    return this.#lastRun;
  }

  async #runTask() {
    this.#queuedRun = null;
    this.#clearTimer();
    if (this.#isStopped) return;
    try {
      await this.#task();
      this.#failureCount = 0;
    } catch {
      this.#failureCount += 1;
      this.#clearTimer();
      this.runAfter(calculateBackoff(this.#failureCount));
    }
  }

  #clearTimer() {
    clearTimeout(this.#timer);
    this.#timer = null;
  }
}
