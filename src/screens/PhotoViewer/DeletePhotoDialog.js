import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../hooks/useWorkspace';
import { ActionDialog } from '../common/ActionDialog';

export function DeletePhotoDialog({ photo, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { photoRepository } = useWorkspace();

  async function deletePhoto() {
    await photoRepository.deletePhoto(photo.id);
    onDeleted();
  }
  return (
    <ActionDialog
      isDestructive
      title={t('photos.deleteTitle')}
      message={t('photos.deleteMessage', {
        pigNo: photo.pigNo,
        organ: t(`domain.organ.${photo.organ}`),
      })}
      confirmLabel={t('common.delete')}
      onConfirm={deletePhoto}
      onClose={onClose}
    />
  );
}
