import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ROUTES } from '../../navigation/routes';
import { ExportStore } from '../../stores/ExportStore';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { ExportFooter } from './ExportFooter';
import { SessionChecklist } from './SessionChecklist';

export const ExportScreen = observer(function ExportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [store] = useState(() => new ExportStore(workspace, route.params?.sessionIds));
  const query = useLiveQuery(useCallback(() => store.listSessions(), [store]));
  useEffect(() => () => store.cancelExport(), [store]);

  // A selected session that a filter hides is not exported: the file holds what the list shows.
  const sessions = query.data ?? [];
  const matchingSessions = store.filterMatching(sessions);
  const selectedSessions = store.filterSelected(matchingSessions);

  return (
    <Screen
      isScrollable={false}
      header={<AppBar title={t('export.title')} onBack={navigation.goBack} />}
      footer={sessions.length > 0 && <ExportFooter store={store} sessions={selectedSessions} />}
    >
      <QueryContent query={query}>
        {() =>
          sessions.length === 0 ? (
            <EmptyState
              icon="tray-arrow-up"
              title={t('export.emptyTitle')}
              message={t('export.emptyMessage')}
              action={{
                label: t('export.scoreBatch'),
                onPress: () => navigation.navigate(ROUTES.SessionSetup),
              }}
            />
          ) : (
            <SessionChecklist
              store={store}
              sessions={matchingSessions}
              selectedCount={selectedSessions.length}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
});
