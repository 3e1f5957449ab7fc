import { action, compareStructural, makeObservable, observable, observableRef } from 'mobx';
import { PigNumberIndex } from '../../domain/PigNumberIndex';
import { createBlankPig, isPigBlank } from '../../domain/pigs';
import { toTimeOrderedUuid } from '../../domain/timeOrderedUuid';
import { UndoHistory } from './UndoHistory';

/** The pig on the screen and its stored copy. A pig is stored only while it is not blank. */
export class OpenPig {
  pig = null;
  pigCount = 0;
  numbers = new PigNumberIndex();
  history = new UndoHistory();

  #storedPig = null;
  #sessionId;
  #createPigId;

  constructor({ sessionId, createUuid }) {
    this.#sessionId = sessionId;
    this.#createPigId = () => toTimeOrderedUuid(createUuid(), Date.now());
    makeObservable(this, {
      pig: observableRef,
      pigCount: observable,
      numbers: observableRef,
      setNumbers: action,
      showStoredPig: action,
      showBlankPig: action,
      refreshPig: action,
      changePig: action,
    });
  }

  setNumbers(pigs) {
    this.numbers = new PigNumberIndex(pigs);
    this.pigCount = this.numbers.pigCount;
  }

  showStoredPig(pig) {
    this.pig = pig;
    this.#storedPig = pig;
  }

  /** Opens a blank pig with `preferredPigNo`, or with the next number if that one is in use. */
  showBlankPig(preferredPigNo) {
    const pigNo = this.numbers.findNextNumber(preferredPigNo - 1) ?? preferredPigNo;
    this.pig = createBlankPig({ id: this.#createPigId(), sessionId: this.#sessionId, pigNo });
    this.#storedPig = null;
  }

  /**
   * Takes the database's copy after a change from elsewhere. When that is null, a colleague deleted
   * the pig: its findings stay on the screen, and the next action stores them as a new pig.
   */
  refreshPig(storedPig) {
    if (this.#storedPig === null) {
      return;
    }
    if (storedPig === null) {
      this.#renewId({ ...this.pig, photos: [] });
    } else if (!compareStructural(storedPig, this.pig)) {
      this.showStoredPig(storedPig);
    }
  }

  /** Shows `pig`, and returns the changes that bring the database up to date with it. */
  changePig(pig) {
    const before = this.#storedPig;
    // A stored pig that is blank already is one whose scores sync has yet to bring.
    const isAwaitingScores = before !== null && isPigBlank(before);
    const after = isPigBlank(pig) && !isAwaitingScores ? null : pig;
    if (after) {
      this.showStoredPig(after);
      this.numbers.addPig(after);
    } else if (before) {
      this.numbers.removePig(before.id);
      this.#renewId(pig);
    } else {
      this.pig = pig;
    }
    this.pigCount = this.numbers.pigCount;
    return before === after ? [] : [{ before, after }];
  }

  /** Deleting a pig is final on every device, so its id cannot be stored again. */
  #renewId(pig) {
    this.pig = { ...pig, id: this.#createPigId() };
    this.#storedPig = null;
    this.history.replacePigId(pig.id, this.pig.id);
  }
}
