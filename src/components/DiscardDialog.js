import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ onDiscard, onCancel, ...texts }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      {...texts}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
