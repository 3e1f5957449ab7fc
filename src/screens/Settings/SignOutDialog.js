import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useRootStore } from '../hooks/useRootStore';
import { useWorkspace } from '../hooks/useWorkspace';
import { ActionDialog } from '../common/ActionDialog';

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

export const SignOutDialog = observer(function SignOutDialog({ onClose }) {
  const { t } = useTranslation();
  const { authStore } = useRootStore();
  const { pendingCount } = useWorkspace().syncStore;

  return (
    <ActionDialog
      {...getDialogTexts(t, pendingCount, authStore.isTokenRejected)}
      isDestructive={pendingCount > 0}
      onConfirm={() => authStore.signOut()}
      onClose={onClose}
    />
  );
});
