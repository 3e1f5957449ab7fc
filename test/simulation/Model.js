/**
 * What the users' actions must lead to. It knows nothing of timestamps, cursors or requests.
 *
 * A pig survives unless somebody deleted it. A field can end with any written value that nobody
 * replaced: a write replaces the value that its phone showed, and that phone's own earlier writes.
 */
export class Model {
  #writesByPigId = new Map();

  createPig(pigId, fieldValues) {
    const entries = Object.entries(fieldValues).map(([field, value]) => [field, [{ value }]]);
    this.#writesByPigId.set(pigId, Object.fromEntries(entries));
  }

  deletePig(pigId) {
    this.#writesByPigId.delete(pigId);
  }

  /** Values other than null are unique, so a shown value identifies its write. */
  writeField({ deviceIndex, pigId, field, shownValue, value }) {
    const writesByField = this.#writesByPigId.get(pigId);
    if (!writesByField) return;
    const isReplaced = (write) =>
      write.deviceIndex === deviceIndex ||
      (write.value === shownValue && (shownValue !== null || write.deviceIndex === undefined));
    writesByField[field] = [
      ...writesByField[field].filter((write) => !isReplaced(write)),
      { deviceIndex, value },
    ];
  }

  listPigIds() {
    return [...this.#writesByPigId.keys()];
  }

  listAllowedValues(pigId, field) {
    return this.#writesByPigId.get(pigId)[field].map((write) => write.value);
  }
}
