import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { getSessionTitle } from '../../domain/sessions';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useWorkspace } from '../hooks/useWorkspace';
import { TruncatedRows } from './TruncatedRows';

function FailedPhotoRow({ photo, onRetry }) {
  const { t } = useTranslation();
  const title = `${t('domain.pig', photo)} · ${t(`domain.organ.${photo.organ}`)}`;
  return (
    <ListRow
      icon="image-off-outline"
      title={title}
      subtitle={getSessionTitle(photo)}
      trailing={
        <IconButton
          icon="refresh"
          label={t('sync.failedPhotos.retryPhoto', { photo: title })}
          onPress={onRetry}
        />
      }
    />
  );
}

export function FailedPhotos({ photos }) {
  const { t } = useTranslation();
  const { syncStore } = useWorkspace();
  const retry = useAsyncAction((selectedPhotos) =>
    Promise.all(selectedPhotos.map(({ id }) => syncStore.retryPhoto(id))),
  );
  return (
    <Section title={t('sync.failedPhotos.title')}>
      <TruncatedRows
        items={photos}
        renderRow={(photo) => (
          <FailedPhotoRow key={photo.id} photo={photo} onRetry={() => retry.run([photo])} />
        )}
      />
      <ErrorBanner message={retry.errorMessage} />
      <Button
        variant="secondary"
        label={photos.length > 1 ? t('sync.failedPhotos.retryAll') : t('common.retry')}
        onPress={() => retry.run(photos)}
      />
    </Section>
  );
}
