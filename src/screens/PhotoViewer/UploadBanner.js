import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useWorkspace } from '../hooks/useWorkspace';

/** Describes a photo that was taken on this phone and is not on the server yet. */
export function UploadBanner({ photo }) {
  const { t } = useTranslation();
  const { syncStore } = useWorkspace();
  const retry = useAsyncAction(() => syncStore.retryPhoto(photo.id));

  if (photo.uploadState === 'pending') {
    return <Banner icon="cloud-upload-outline" message={t('photos.uploadPending')} />;
  }
  return (
    <Banner
      tone="warning"
      title={t('photos.uploadFailedTitle')}
      message={retry.errorMessage ?? t('photos.uploadFailedMessage')}
      action={{ label: t('common.retry'), onPress: retry.run }}
    />
  );
}
