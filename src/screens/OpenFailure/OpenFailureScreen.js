import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRootStore } from '../hooks/useRootStore';

/** Shown when the cached sign-in or the user's database cannot be opened. Deletes no findings. */
export function OpenFailureScreen() {
  const { t } = useTranslation();
  const { authStore } = useRootStore();
  const restore = useAsyncAction(() => authStore.restore());
  const signOut = useAsyncAction(() => authStore.signOut());
  const footer = (
    <>
      <ErrorBanner message={signOut.errorMessage} />
      <Button label={t('common.tryAgain')} isLoading={restore.isRunning} onPress={restore.run} />
      <Button variant="text" label={t('account.openFailure.otherAccount')} onPress={signOut.run} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="database-alert-outline"
        title={t('account.openFailure.title')}
        message={t('account.openFailure.message')}
      />
    </Screen>
  );
}
