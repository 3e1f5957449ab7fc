import { runInAction } from 'mobx';
import { watchQuery } from '../watchQuery';
import { readScoringRecords } from './readScoringRecords';

/**
 * Brings changes from sync and from other screens to the open pig, so that no default is written
 * over a colleague's finding. Returns the function that stops it.
 */
export function watchExternalChanges(dependencies) {
  const { database, editor, openPig, writer } = dependencies;

  async function readRecords() {
    const { revision } = writer;
    if (!(await writer.flush())) {
      return null;
    }
    const records = await readScoringRecords(dependencies, editor.session.id, openPig.pig.id);
    return writer.revision === revision ? { ...records, revision } : readRecords();
  }

  function applyRecords({ data: records }) {
    if (records?.revision !== writer.revision) {
      return;
    }
    runInAction(() => {
      // A session that a colleague deleted comes back with the next pig, so scoring goes on.
      editor.setSession(records.session ?? editor.session);
      openPig.setNumbers(records.pigNumbers);
      openPig.refreshPig(records.pig);
    });
  }

  const subscribe = (listener) =>
    database.subscribe(({ origin }) => {
      if (origin === 'sync' || !writer.isWriting) {
        listener();
      }
    });

  return watchQuery({ database: { subscribe }, loadData: readRecords, onResult: applyRecords });
}
