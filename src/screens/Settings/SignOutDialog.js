import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRootStore } from '../hooks/useRootStore';
import { useWorkspace } from '../hooks/useWorkspace';

function getDialogTexts(t, pendingCount, isTokenRejected) {
  return pendingCount > 0
    ? {
        title: t('settings.signOut.unsentTitle'),
        message: t('settings.signOut.unsentMessage', { count: pendingCount }),
        confirmLabel: t('settings.signOut.confirmUnsent'),
      }
    : {
        title: t('settings.signOut.title'),
        message: isTokenRejected
          ? t('settings.signOut.unconfirmedMessage')
          : t('settings.signOut.message'),
        confirmLabel: t('settings.signOut.action'),
      };
}

export const SignOutDialog = observer(function SignOutDialog({ onCancel }) {
  const { t } = useTranslation();
  const { authStore } = useRootStore();
  const { pendingCount } = useWorkspace().syncStore;
  const signOut = useAsyncAction(() => authStore.signOut());
  return (
    <ConfirmDialog
      {...getDialogTexts(t, pendingCount, authStore.isTokenRejected)}
      isDestructive={pendingCount > 0}
      isLoading={signOut.isRunning}
      errorMessage={signOut.errorMessage}
      onConfirm={signOut.run}
      onCancel={onCancel}
    />
  );
});
