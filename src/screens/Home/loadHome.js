import { PigNumberIndex } from '../../domain/PigNumberIndex';
import { isSessionEditable } from '../../domain/sessions';
import { listSessionRows } from '../common/listSessionRows';

const RECENT_SESSION_COUNT = 8;

/** The draft last scored on this phone, or else a recent one that the user began on another. */
async function findDraft({ sessionRepository, pigRepository, userId }, recentSessions) {
  const localDraft = await sessionRepository.getDraftToContinue();
  if (localDraft) {
    return { session: localDraft.session, pigNo: localDraft.position.pigNo };
  }
  const session = recentSessions.find(
    (recent) => recent.authorId === userId && isSessionEditable(recent),
  );
  if (!session) {
    return null;
  }
  const numbers = new PigNumberIndex(await pigRepository.listPigNumbers(session.id));
  return { session, pigNo: numbers.getHighestNumber() + 1 };
}

export async function loadHome(workspace) {
  const rows = await listSessionRows(workspace, { limit: RECENT_SESSION_COUNT });
  const draft = await findDraft(
    workspace,
    rows.map((row) => row.session),
  );
  const hasFarms = rows.length > 0 || (await workspace.farmRepository.listFarms()).length > 0;
  return { draft, rows, hasFarms };
}
