import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ReportStore } from '../../stores/ReportStore';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { ReportContent } from './ReportContent';
import { ReportFooter } from './ReportFooter';

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const workspace = useWorkspace();
  const [store] = useState(() => new ReportStore(workspace));
  const query = useLiveQuery(useCallback(() => store.loadReport(sessionId), [store, sessionId]));
  useEffect(() => () => store.cancelDelivery(), [store]);

  return (
    <Screen
      header={<AppBar title={t('report.title')} onBack={navigation.goBack} />}
      footer={query.data && <ReportFooter store={store} report={query.data} />}
    >
      <QueryContent query={query}>
        {(report) => <ReportContent store={store} report={report} />}
      </QueryContent>
    </Screen>
  );
}
