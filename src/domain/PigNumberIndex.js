import fieldLimits from './fieldLimits.json';

const { maximum: MAXIMUM_PIG_NUMBER } = fieldLimits.PigNumber;

/** The numbers of a session's stored pigs. Two pigs can share one after a sync. */
export class PigNumberIndex {
  #numbersById = new Map();
  #countsByNumber = new Map();

  constructor(pigs = []) {
    pigs.forEach((pig) => this.addPig(pig));
  }

  get pigCount() {
    return this.#numbersById.size;
  }

  addPig({ id, pigNo }) {
    this.removePig(id);
    this.#numbersById.set(id, pigNo);
    this.#changeCount(pigNo, 1);
  }

  removePig(id) {
    if (this.#numbersById.has(id)) {
      this.#changeCount(this.#numbersById.get(id), -1);
      this.#numbersById.delete(id);
    }
  }

  isUsed(pigNo) {
    return this.#countsByNumber.get(pigNo) > 0;
  }

  getHighestNumber() {
    return Math.max(0, ...this.#numbersById.values());
  }

  /** Returns the first unused number after `pigNo`, wrapping at the limit; null if all are used. */
  findNextNumber(pigNo) {
    for (let offset = 0; offset < MAXIMUM_PIG_NUMBER; offset += 1) {
      const candidate = ((pigNo + offset) % MAXIMUM_PIG_NUMBER) + 1;
      if (!this.isUsed(candidate)) {
        return candidate;
      }
    }
    return null;
  }

  /** Returns the highest used number below `pigNo`, or null. */
  findPreviousNumber(pigNo) {
    for (let candidate = pigNo - 1; candidate > 0; candidate -= 1) {
      if (this.isUsed(candidate)) {
        return candidate;
      }
    }
    return null;
  }

  findPigId(pigNo) {
    const [id] = [...this.#numbersById].find(([, number]) => number === pigNo);
    return id;
  }

  #changeCount(pigNo, change) {
    this.#countsByNumber.set(pigNo, (this.#countsByNumber.get(pigNo) ?? 0) + change);
  }
}
