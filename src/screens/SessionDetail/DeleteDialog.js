import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAsyncAction } from '../hooks/useAsyncAction';

/** Closes once `onDelete` has succeeded, and otherwise shows why it failed. */
export function DeleteDialog({ title, message, onDelete, onClose }) {
  const { t } = useTranslation();
  const deletion = useAsyncAction(async () => {
    await onDelete();
    onClose();
  });
  return (
    <ConfirmDialog
      isDestructive
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isRunning}
      errorMessage={deletion.errorMessage}
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  );
}
