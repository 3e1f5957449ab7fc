import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useRootStore } from '../hooks/useRootStore';
import { SignInAgainBanner } from '../common/SignInAgainBanner';
import { DeletionForm } from './DeletionForm';

export const DeleteAccountScreen = observer(function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { accountStore } = useRootStore().authStore;
  // A sync changes the server's counts too, so they reload with the phone's database.
  const query = useLiveQuery(useCallback(() => accountStore.getDeletionPreview(), [accountStore]));

  if (query.data) return <DeletionForm preview={query.data} onPreviewStale={query.reload} />;
  return (
    <Screen header={<AppBar title={t('account.delete.title')} onBack={navigation.goBack} />}>
      <SignInAgainBanner />
      {query.error ? (
        <EmptyState
          icon="cloud-off-outline"
          title={t('account.delete.loadFailedTitle')}
          message={getErrorMessage(t, query.error)}
          action={{ label: t('common.tryAgain'), onPress: query.reload }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
});
