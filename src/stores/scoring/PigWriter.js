import { action, makeObservable, observableRef } from 'mobx';

/** Writes pig edits in order, asynchronously. After a failure it keeps them for the next try. */
export class PigWriter {
  /** Why the last write failed, until one succeeds. */
  error = null;
  /** Increases with every edit, so that a reader can tell whether its result is out of date. */
  revision = 0;

  #pigRepository;
  #queue = [];
  #flushInProgress = null;

  constructor({ pigRepository }) {
    this.#pigRepository = pigRepository;
    makeObservable(this, { error: observableRef, setError: action });
  }

  get isWriting() {
    return this.#flushInProgress !== null;
  }

  /** Takes the arguments of `pigRepository.savePigs`. */
  enqueue({ changes = [], position }) {
    this.revision += 1;
    this.#queue.push({ changes, position });
    this.flush();
  }

  /** Resolves to whether every edit is now in the database. */
  async flush() {
    if (this.#queue.length > 0) {
      this.#flushInProgress ??= this.#writeQueue();
    }
    await this.#flushInProgress;
    return this.error === null;
  }

  setError(error) {
    this.error = error;
  }

  async #writeQueue() {
    // Lets every edit of the current action join one atomic batch.
    await Promise.resolve();
    try {
      while (this.#queue.length > 0) {
        const edits = [...this.#queue];
        await this.#pigRepository.savePigs({
          changes: edits.flatMap((edit) => edit.changes),
          position: edits.at(-1).position,
        });
        this.#queue.splice(0, edits.length);
      }
      this.setError(null);
    } catch (error) {
      this.setError(error);
    } finally {
      this.#flushInProgress = null;
    }
  }
}
