import {
  actionBound,
  compareStructural,
  computed,
  computedStruct,
  makeObservable,
  observableRef,
} from 'mobx';
import { createNormalLobes, LOBE_CODES } from '../../domain/lungMethods';
import { changeScore, ORGAN_DEFINITIONS, ORGANS } from '../../domain/organs';
import { setPigScore } from '../../domain/pigs';
import { isSessionEditable } from '../../domain/sessions';
import { normalizeOptionalText } from '../../domain/text';

/** What the scoring screens show of the open pig, and every edit that they can make to it. */
export class PigEditor {
  session;
  /** Organs marked "Not scored", which "Rest normal, next" leaves alone. */
  skippedOrgans = [];
  activeOrgan;
  selectedLobeCode = LOBE_CODES[0];

  #openPig;
  #writer;
  #isSinglePig;
  #scoresByOrgan;

  constructor({ session, openPig, writer, isSinglePig }) {
    this.session = session;
    this.activeOrgan = session.organs[0];
    this.#openPig = openPig;
    this.#writer = writer;
    this.#isSinglePig = isSinglePig;
    // One computed value per organ, so that a tap renders only the organ that it changed.
    this.#scoresByOrgan = Object.fromEntries(
      ORGANS.map((organ) => [organ, computed(() => openPig.pig.scores[organ])]),
    );
    makeObservable(this, {
      session: observableRef,
      skippedOrgans: observableRef,
      activeOrgan: observableRef,
      selectedLobeCode: observableRef,
      pigNo: computed,
      notes: computed,
      activePhoto: computed,
      isLocked: computed,
      isUntouched: computed,
      lungMethod: computed,
      selectedLobeValue: computed,
      organStates: computedStruct,
      setSession: actionBound,
      setView: actionBound,
      selectOrgan: actionBound,
      selectLobe: actionBound,
      changeScore: actionBound,
      toggleLobesAssessable: actionBound,
      setHeartSeverity: actionBound,
      setHeartNote: actionBound,
      setNotes: actionBound,
      setPigNumber: actionBound,
      editPig: actionBound,
      savePig: actionBound,
    });
  }

  get pigNo() {
    return this.#openPig.pig.pigNo;
  }

  get notes() {
    return this.#openPig.pig.notes;
  }

  get pigCount() {
    return this.#openPig.pigCount;
  }

  get activePhoto() {
    return this.#openPig.pig.photos.find((photo) => photo.organ === this.activeOrgan);
  }

  get isLocked() {
    return !isSessionEditable(this.session);
  }

  /** Maps each organ to `scored`, `skipped` or `untouched`. */
  get organStates() {
    const getUnscoredState = (organ) =>
      this.skippedOrgans.includes(organ) ? 'skipped' : 'untouched';
    return Object.fromEntries(
      ORGANS.map((organ) => [organ, this.getScore(organ) ? 'scored' : getUnscoredState(organ)]),
    );
  }

  get isUntouched() {
    return this.session.organs.every((organ) => this.organStates[organ] === 'untouched');
  }

  /** A stored score keeps the method that it was made with. */
  get lungMethod() {
    return this.getScore('lung')?.method ?? this.session.lungMethod;
  }

  get selectedLobeValue() {
    return this.getScore('lung')?.lobes?.[this.selectedLobeCode];
  }

  get view() {
    const { skippedOrgans, activeOrgan, selectedLobeCode } = this;
    return { skippedOrgans, activeOrgan, selectedLobeCode };
  }

  getScore(organ) {
    return this.#scoresByOrgan[organ].get();
  }

  setSession(session) {
    // The pig count changes with every pig, and `pigCount` already follows it.
    if (!compareStructural({ ...session, pigCount: 0 }, { ...this.session, pigCount: 0 })) {
      this.session = session;
    }
    if (!session.organs.includes(this.activeOrgan)) {
      this.activeOrgan = session.organs[0];
    }
  }

  setView({ skippedOrgans = [], activeOrgan, selectedLobeCode } = {}) {
    this.#setSkippedOrgans(skippedOrgans);
    this.activeOrgan = activeOrgan ?? this.session.organs[0];
    this.selectedLobeCode = selectedLobeCode ?? LOBE_CODES[0];
  }

  selectOrgan(organ) {
    this.activeOrgan = organ;
  }

  selectLobe(lobeCode) {
    this.selectedLobeCode = lobeCode;
  }

  changeScore(organ, changes, mergeKey) {
    const { lungMethod } = this;
    const score = changeScore({ organ, score: this.getScore(organ), changes, lungMethod });
    this.activeOrgan = organ;
    this.editPig(setPigScore(this.#openPig.pig, organ, score), {
      skippedOrgans: this.skippedOrgans.filter((skippedOrgan) => skippedOrgan !== organ),
      mergeKey,
    });
  }

  toggleFinding(organ, field) {
    this.changeScore(organ, { [field]: !this.getScore(organ)?.[field] });
  }

  setLobeValue(lobeCode, value) {
    this.changeScore('lung', { lobes: { ...this.#getLobesOrNormal(), [lobeCode]: value } });
  }

  toggleLobesAssessable() {
    const isAssessable = this.getScore('lung')?.lobes !== null;
    this.changeScore('lung', { lobes: isAssessable ? null : this.#getLobesOrNormal() });
  }

  /** Severity 0 declares the heart normal, which clears its findings. */
  setHeartSeverity(severity) {
    const changes = severity === 0 ? ORGAN_DEFINITIONS.heart.createNormalScore() : { severity };
    this.changeScore('heart', changes);
  }

  setHeartNote(text) {
    this.changeScore('heart', { other: true, otherNote: normalizeOptionalText(text) }, 'heartNote');
  }

  setNotes(text) {
    this.editPig(
      { ...this.#openPig.pig, notes: normalizeOptionalText(text) },
      { mergeKey: 'notes' },
    );
  }

  /** Marks `organ` as "Not scored", which clears its score, or removes that mark. */
  toggleSkipped(organ) {
    const otherOrgans = this.skippedOrgans.filter((skippedOrgan) => skippedOrgan !== organ);
    const wasSkipped = this.skippedOrgans.includes(organ);
    this.editPig(setPigScore(this.#openPig.pig, organ, null), {
      skippedOrgans: wasSkipped ? otherOrgans : [...otherOrgans, organ],
    });
  }

  isNumberTaken(pigNo) {
    return pigNo !== this.pigNo && this.#openPig.numbers.isUsed(pigNo);
  }

  setPigNumber(pigNo) {
    if (this.isNumberTaken(pigNo)) {
      throw new RangeError(`pigNo ${pigNo} is already used in this session`);
    }
    this.editPig({ ...this.#openPig.pig, pigNo });
  }

  /** Saves `pig` as one action that Undo can take back. */
  editPig(pig, { skippedOrgans = this.skippedOrgans, mergeKey, returnPigs } = {}) {
    if (this.isLocked) {
      return;
    }
    const { history, pig: before } = this.#openPig;
    history.addEntry({ pigId: pig.id, before, after: pig, view: this.view, mergeKey, returnPigs });
    this.#setSkippedOrgans(skippedOrgans);
    this.savePig(pig);
  }

  savePig(pig) {
    const changes = this.#openPig.changePig(pig);
    const { sessionId, id: pigId, pigNo } = this.#openPig.pig;
    const position = { sessionId, pigId, pigNo, skippedOrgans: this.skippedOrgans };
    // Correcting one pig from the session's list must not move the vet's position in the batch.
    this.#writer.enqueue({ changes, position: this.#isSinglePig ? undefined : position });
  }

  #getLobesOrNormal() {
    return this.getScore('lung')?.lobes ?? createNormalLobes();
  }

  #setSkippedOrgans(organs) {
    if (organs.join() !== this.skippedOrgans.join()) {
      this.skippedOrgans = organs;
    }
  }
}
