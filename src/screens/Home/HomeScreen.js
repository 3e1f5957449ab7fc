import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { getToday } from '../../domain/calendarDate';
import { PigNumberIndex } from '../../domain/PigNumberIndex';
import { isSessionEditable } from '../../domain/sessions';
import { useFormatters } from '../../i18n/formatters';
import { ROUTES } from '../../navigation/routes';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { listSessionRows } from '../shared/listSessionRows';
import { RecentSessions } from '../shared/RecentSessions';
import { SignInAgainBanner } from '../shared/SignInAgainBanner';
import { DraftCard } from './DraftCard';
import { NoSessions } from './NoSessions';
import { SyncButton } from './SyncButton';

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

async function loadHome(workspace) {
  const rows = await listSessionRows(workspace, { limit: RECENT_SESSION_COUNT });
  const draft = await findDraft(
    workspace,
    rows.map((row) => row.session),
  );
  const hasFarms = rows.length > 0 || (await workspace.farmRepository.listFarms()).length > 0;
  return { draft, rows, hasFarms };
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const workspace = useWorkspace();
  const query = useLiveQuery(useCallback(() => loadHome(workspace), [workspace]));
  return (
    <Screen
      header={
        <TitleBar
          overline={formatWeekday(getToday())}
          title={t('home.title')}
          trailing={<SyncButton />}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('home.newSession')}
          onPress={() => navigation.navigate(ROUTES.SessionSetup)}
        />
      }
    >
      <SignInAgainBanner />
      <QueryContent query={query}>
        {({ draft, rows, hasFarms }) => (
          <>
            {draft && <DraftCard {...draft} />}
            {rows.length > 0 ? <RecentSessions rows={rows} /> : <NoSessions hasFarms={hasFarms} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
