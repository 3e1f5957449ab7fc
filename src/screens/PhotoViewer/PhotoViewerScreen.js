import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { MediaScreen } from '../../components/MediaScreen';
import { QueryContent } from '../../components/QueryContent';
import { useFormatters } from '../../i18n/formatters';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { DeletePhotoDialog } from './DeletePhotoDialog';
import { UploadBanner } from './UploadBanner';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ navigation, route }) {
  const { photoId, isReadOnly } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { photoRepository } = useWorkspace();
  const query = useLiveQuery(
    useCallback(() => photoRepository.getPhoto(photoId), [photoRepository, photoId]),
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const photo = query.data;

  if (!photo) {
    return (
      <MediaScreen
        isScrollable
        header={<AppBar title={t('photos.title')} onBack={navigation.goBack} />}
      >
        <QueryContent query={query} />
      </MediaScreen>
    );
  }

  const deleteButton = !isReadOnly && (
    <IconButton
      icon="trash-can-outline"
      label={t('photos.deletePhoto')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );
  const header = (
    <AppBar
      title={t('domain.pig', { pigNo: photo.pigNo })}
      subtitle={`${t(`domain.organ.${photo.organ}`)} · ${formatDateTime(photo.takenAt)}`}
      onBack={navigation.goBack}
      trailing={deleteButton}
    />
  );
  const isAwaitingUpload = photo.localUri !== null && photo.uploadState !== 'uploaded';

  return (
    <MediaScreen header={header} footer={isAwaitingUpload && <UploadBanner photo={photo} />}>
      <ZoomablePhoto photo={photo} />
      {isConfirmingDeletion && (
        <DeletePhotoDialog
          photo={photo}
          onDeleted={navigation.goBack}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </MediaScreen>
  );
}
