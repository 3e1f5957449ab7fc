import { actionBound, makeObservable, observableRef, runInAction } from 'mobx';
import { listUnscoredOrgans } from '../domain/pigs';
import { OpenPig } from './scoring/OpenPig';
import { PigCursor } from './scoring/PigCursor';
import { PigEditor } from './scoring/PigEditor';
import { PigWriter } from './scoring/PigWriter';
import { readScoringRecords } from './scoring/readScoringRecords';
import { watchExternalChanges } from './scoring/watchExternalChanges';

const TARGET_KEY = 'scoringTarget';

/**
 * Opens a session for scoring and keeps it current with the database. A target is
 * `{ sessionId }` to score pig after pig, or `{ sessionId, pigId }` to correct one pig.
 */
export class ScoringStore {
  /** The target that is open, or that was when the app was last killed. */
  savedTarget = null;
  /** `{ editor, cursor }` once open; null when the session or pig no longer exists. */
  scoring = undefined;
  openError = null;

  #workspace;
  #openPig = null;
  #unsubscribe = null;
  #openCount = 0;

  constructor(workspace) {
    this.#workspace = workspace;
    makeObservable(this, {
      scoring: observableRef,
      openError: observableRef,
      open: actionBound,
      reopenSession: actionBound,
    });
    this.writer = new PigWriter(workspace);
  }

  async restore() {
    this.savedTarget = await this.#workspace.userStorage.getJson(TARGET_KEY);
  }

  async open(target) {
    const openCount = this.#reset();
    this.#workspace.syncStore.setScoringActive(true);
    try {
      await this.#saveTarget(target);
      if (!(await this.writer.flush())) {
        throw this.writer.error;
      }
      const records = await this.#readRecords(target);
      if (openCount === this.#openCount) {
        runInAction(() => this.#startScoring(records, Boolean(target.pigId)));
      }
    } catch (error) {
      runInAction(() => {
        this.openError = error;
      });
    }
  }

  /** Ends scoring. `scoring` stays set for the closing transition of the screen. */
  async close() {
    this.#openCount += 1;
    this.#unsubscribe?.();
    await this.#saveTarget(null);
    await this.writer.flush();
    this.#workspace.syncStore.setScoringActive(this.savedTarget !== null);
  }

  async reopenSession() {
    const { editor } = this.scoring;
    await this.#workspace.sessionRepository.updateSession(editor.session.id, { status: 'draft' });
    editor.setSession({ ...editor.session, status: 'draft' });
  }

  async addPhoto(organ, temporaryPath) {
    const pigId = this.#openPig.pig.id;
    const photo = await this.#workspace.photoStore.importPhoto({ pigId, organ, temporaryPath });
    const { pig } = this.#openPig;
    this.scoring.editor.savePig({ ...pig, photos: [...pig.photos, photo] });
    await this.writer.flush();
  }

  #reset() {
    this.#unsubscribe?.();
    this.scoring = undefined;
    this.openError = null;
    this.#openCount += 1;
    return this.#openCount;
  }

  /** A failure only costs the reopening after a kill, so it must not stop scoring. */
  async #saveTarget(target) {
    this.savedTarget = target;
    await Promise.allSettled([this.#workspace.userStorage.setJson(TARGET_KEY, target)]);
  }

  async #readRecords({ sessionId, pigId }) {
    const { pigRepository } = this.#workspace;
    const position = pigId ? null : await pigRepository.getPosition(sessionId);
    const openPigId = pigId ?? position?.pigId;
    return { ...(await readScoringRecords(this.#workspace, sessionId, openPigId)), position };
  }

  #startScoring({ session, pigNumbers, pig, position }, isSinglePig) {
    if (session === null || (isSinglePig && pig === null)) {
      this.scoring = null;
      return;
    }
    const { platform, pigRepository } = this.#workspace;
    const openPig = new OpenPig({ sessionId: session.id, createUuid: platform.createUuid });
    openPig.setNumbers(pigNumbers);
    if (pig) {
      openPig.showStoredPig(pig);
    } else {
      openPig.showBlankPig(position?.pigNo ?? openPig.numbers.getHighestNumber() + 1);
    }
    const { writer } = this;
    const editor = new PigEditor({ session, openPig, writer, isSinglePig });
    const { haptics } = platform;
    const cursor = new PigCursor({ editor, openPig, writer, pigRepository, haptics });
    const unscoredOrgans = listUnscoredOrgans(openPig.pig);
    editor.setView({
      skippedOrgans: position?.skippedOrgans.filter((organ) => unscoredOrgans.includes(organ)),
    });
    if (!editor.isLocked) {
      editor.savePig(openPig.pig);
    }
    this.#openPig = openPig;
    this.scoring = { editor, cursor };
    this.#unsubscribe = watchExternalChanges({ ...this.#workspace, editor, openPig, writer });
  }
}
