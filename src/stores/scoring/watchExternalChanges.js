import { runInAction } from 'mobx';
import { watchQuery } from '../watchQuery';

/**
 * Brings changes from sync and from other screens to the open pig, so that no default is written
 * over a colleague's finding. Returns the function that stops it.
 */
export function watchExternalChanges(dependencies) {
  const { database, sessionRepository, pigRepository, editor, openPig, writer } = dependencies;

  async function readRecords() {
    const { revision } = writer;
    if (!(await writer.flush())) {
      return null;
    }
    const [session, pigNumbers, pig] = await Promise.all([
      sessionRepository.getSession(editor.session.id),
      pigRepository.listPigNumbers(editor.session.id),
      pigRepository.getPig(openPig.pig.id),
    ]);
    return writer.revision === revision ? { session, pigNumbers, pig, revision } : readRecords();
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
