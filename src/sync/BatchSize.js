const DEFAULT_ROW_COUNT = 500;
// Reading and compressing a batch runs on the thread that handles the user's taps.
const SCORING_ROW_COUNT = 100;

/** The number of rows in a push. It stays reduced until a whole sync succeeds. */
export class BatchSize {
  #rowCount = DEFAULT_ROW_COUNT;

  getRowCount(isScoring) {
    return isScoring ? Math.min(this.#rowCount, SCORING_ROW_COUNT) : this.#rowCount;
  }

  halve(failedRowCount) {
    this.#rowCount = Math.ceil(Math.min(this.#rowCount, failedRowCount) / 2);
  }

  reset() {
    this.#rowCount = DEFAULT_ROW_COUNT;
  }
}
