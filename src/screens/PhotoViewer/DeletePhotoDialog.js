import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useWorkspace } from '../hooks/useWorkspace';

export function DeletePhotoDialog({ photo, onDeleted, onCancel }) {
  const { t } = useTranslation();
  const { photoRepository } = useWorkspace();
  const deletion = useAsyncAction(async () => {
    await photoRepository.deletePhoto(photo.id);
    onDeleted();
  });
  return (
    <ConfirmDialog
      isDestructive
      title={t('photos.deleteTitle')}
      message={t('photos.deleteMessage', {
        pigNo: photo.pigNo,
        organ: t(`domain.organ.${photo.organ}`),
      })}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isRunning}
      errorMessage={deletion.errorMessage}
      onConfirm={deletion.run}
      onCancel={onCancel}
    />
  );
}
