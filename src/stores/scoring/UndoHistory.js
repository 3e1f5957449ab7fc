import { makeAutoObservable, observableShallow } from 'mobx';

const MAXIMUM_ENTRY_COUNT = 200;

/** Entries are `{ pigId, before, after, view, mergeKey }`: one action on one pig. */
export class UndoHistory {
  entries = [];

  constructor() {
    makeAutoObservable(this, { entries: observableShallow });
  }

  get canUndo() {
    return this.entries.length > 0;
  }

  get lastEntry() {
    return this.entries.at(-1);
  }

  /** Consecutive entries with one `mergeKey`, such as the keystrokes of a note, undo together. */
  addEntry(entry) {
    if (entry.mergeKey !== undefined && entry.mergeKey === this.lastEntry?.mergeKey) {
      this.lastEntry.after = entry.after;
      return;
    }
    this.entries.push(entry);
    if (this.entries.length > MAXIMUM_ENTRY_COUNT) {
      this.entries.shift();
    }
  }

  removeLastEntry() {
    this.entries.pop();
  }

  replacePigId(oldId, newId) {
    for (const entry of this.entries) {
      if (entry.pigId === oldId) {
        entry.pigId = newId;
      }
    }
  }
}
