import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { QueryStateScreen } from '../../components/QueryStateScreen';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { loadSetup } from './loadSetup';
import { SetupForm } from './SetupForm';

function getTitle(t, { sessionId, templateSessionId }) {
  if (sessionId) {
    return t('sessionSetup.editTitle');
  }
  return templateSessionId ? t('sessionSetup.nextBatchTitle') : t('home.newSession');
}

export function SessionSetupScreen({ navigation, route }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { sessionId, templateSessionId, farmId } = route.params ?? {};
  const query = useLiveQuery(
    useCallback(
      () => loadSetup(workspace, { sessionId, templateSessionId, farmId }),
      [workspace, sessionId, templateSessionId, farmId],
    ),
  );
  const header = (
    <AppBar title={getTitle(t, { sessionId, templateSessionId })} onBack={navigation.goBack} />
  );

  if (!query.data) {
    return <QueryStateScreen header={header} query={query} />;
  }
  return (
    <SetupForm
      {...query.data}
      header={header}
      sessionId={sessionId}
      isNextBatch={Boolean(templateSessionId)}
    />
  );
}
