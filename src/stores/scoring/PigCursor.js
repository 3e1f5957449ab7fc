import { actionBound, computed, makeObservable, observableRef, runInAction } from 'mobx';
import {
  createBlankPig,
  fillNormalScores,
  listUnscoredOrgans,
  revertPigEdit,
} from '../../domain/pigs';

/** A second advance within this time is an accidental double tap, and is ignored. */
export const REPEATED_ADVANCE_MS = 300;

/** Moves between the pigs of a session: next, previous and Undo. */
export class PigCursor {
  /** The pigs that "Previous pig" left, latest last. Advancing returns through them. */
  returnPigs = [];
  isSessionFull = false;
  hasReadFailed = false;

  #editor;
  #openPig;
  #writer;
  #pigRepository;
  #haptics;
  #lastAdvanceTime = -Infinity;

  constructor({ editor, openPig, writer, pigRepository, haptics }) {
    this.#editor = editor;
    this.#openPig = openPig;
    this.#writer = writer;
    this.#pigRepository = pigRepository;
    this.#haptics = haptics;
    makeObservable(this, {
      returnPigs: observableRef,
      isSessionFull: observableRef,
      hasReadFailed: observableRef,
      canUndo: computed,
      hasPreviousPig: computed,
      goToNextPig: actionBound,
      fillNormalAndAdvance: actionBound,
      skipPig: actionBound,
      goToPreviousPig: actionBound,
      undo: actionBound,
    });
  }

  get canUndo() {
    return this.#openPig.history.canUndo && !this.#editor.isLocked;
  }

  get hasPreviousPig() {
    return this.#openPig.numbers.findPreviousNumber(this.#editor.pigNo) !== null;
  }

  /** Saves what was scored, and leaves the other organs unscored. */
  goToNextPig() {
    return this.#advance(this.#openPig.pig);
  }

  /** Records each organ that is neither scored nor marked "Not scored" as normal. */
  fillNormalAndAdvance() {
    const { session, skippedOrgans } = this.#editor;
    const organs = session.organs.filter((organ) => !skippedOrgans.includes(organ));
    return this.#advance(fillNormalScores(this.#openPig.pig, organs, session.lungMethod));
  }

  /** Leaves the whole pig unscored. */
  skipPig() {
    const { pig } = this.#openPig;
    return this.#advance({ ...pig, scores: createBlankPig(pig).scores });
  }

  goToPreviousPig() {
    const { numbers } = this.#openPig;
    const pigNo = numbers.findPreviousNumber(this.#editor.pigNo);
    const pigId = numbers.findPigId(pigNo);
    return this.#readStoredPig(pigId, (storedPig) => {
      const { pig } = this.#openPig;
      this.#leavePig(pig);
      this.returnPigs = [
        ...this.returnPigs,
        { pigId: pig.id, pigNo: pig.pigNo, view: this.#editor.view },
      ];
      this.#showPig({ pigId, pigNo, storedPig });
      // An organ that was left unscored must not turn normal when the vet moves on again.
      this.#startEditing({ skippedOrgans: listUnscoredOrgans(this.#openPig.pig) });
    });
  }

  undo() {
    const entry = this.#openPig.history.lastEntry;
    if (entry.pigId === this.#openPig.pig.id) {
      return this.#revertEntry(entry);
    }
    return this.#readStoredPig(entry.pigId, (storedPig) => {
      this.#showPig({ pigId: entry.pigId, pigNo: entry.after.pigNo, storedPig });
      this.#revertEntry(entry);
    });
  }

  #advance(pig) {
    const time = Date.now();
    if (this.#editor.isLocked || Math.abs(time - this.#lastAdvanceTime) < REPEATED_ADVANCE_MS) {
      return undefined;
    }
    this.#lastAdvanceTime = time;
    this.#haptics.signalAdvance();
    this.#leavePig(pig);
    return this.returnPigs.length > 0 ? this.#goToReturnPig() : this.#goToBlankPig();
  }

  #goToBlankPig() {
    const pigNo = this.#openPig.numbers.findNextNumber(this.#editor.pigNo);
    this.isSessionFull = pigNo === null;
    if (pigNo !== null) {
      this.#openPig.showBlankPig(pigNo);
      this.#startEditing();
    }
  }

  #goToReturnPig() {
    const returnPig = this.returnPigs.at(-1);
    return this.#readStoredPig(returnPig.pigId, (storedPig) => {
      this.returnPigs = this.returnPigs.slice(0, -1);
      this.#showPig({ ...returnPig, storedPig });
      this.#startEditing(returnPig.view);
    });
  }

  #revertEntry(entry) {
    this.#openPig.history.removeLastEntry();
    this.returnPigs = entry.returnPigs ?? this.returnPigs;
    this.#editor.setView(entry.view);
    this.#editor.savePig(revertPigEdit(this.#openPig.pig, entry));
  }

  #leavePig(pig) {
    this.#editor.editPig(pig, { returnPigs: this.returnPigs });
  }

  #showPig({ pigId, pigNo, storedPig }) {
    if (storedPig) {
      this.#openPig.showStoredPig(storedPig);
    } else {
      this.#openPig.showBlankPig(pigNo);
      this.#openPig.history.replacePigId(pigId, this.#openPig.pig.id);
    }
  }

  #startEditing(view) {
    this.hasReadFailed = false;
    this.#editor.setView(view);
    this.#editor.savePig(this.#openPig.pig);
  }

  /** Reads a pig for `onRead`, unless a save has failed or the vet acts again in the meantime. */
  async #readStoredPig(pigId, onRead) {
    const { revision } = this.#writer;
    if (!(await this.#writer.flush())) {
      return;
    }
    const [read] = await Promise.allSettled([this.#pigRepository.getPig(pigId)]);
    runInAction(() => {
      this.hasReadFailed = read.status === 'rejected';
      if (!this.hasReadFailed && this.#writer.revision === revision) {
        onRead(read.value);
      }
    });
  }
}
