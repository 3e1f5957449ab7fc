import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { getToday } from '../../domain/calendarDate';
import { useFormatters } from '../../i18n/formatters';
import { ROUTES } from '../../navigation/routes';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { RecentSessions } from '../common/RecentSessions';
import { SignInAgainBanner } from '../common/SignInAgainBanner';
import { DraftCard } from './DraftCard';
import { loadHome } from './loadHome';
import { NoSessions } from './NoSessions';
import { SyncButton } from './SyncButton';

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
