import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useWorkspace } from '../hooks/useWorkspace';

export const CatalogueEmptyState = observer(function CatalogueEmptyState({ onShowAll }) {
  const { t } = useTranslation();
  const { catalogueStore } = useWorkspace();
  const { images, status, lastError } = catalogueStore;
  if (images.length > 0) {
    return (
      <EmptyState
        icon="image-search-outline"
        title={t('catalogue.noMatchTitle')}
        message={t('catalogue.noMatchMessage')}
        action={{ label: t('catalogue.showAll'), onPress: onShowAll }}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title={t('catalogue.download.failed')}
        message={getErrorMessage(t, lastError)}
        action={{ label: t('common.tryAgain'), onPress: () => catalogueStore.refresh() }}
      />
    );
  }
  if (status === 'waiting') {
    return (
      <EmptyState
        icon="image-sync-outline"
        title={t('catalogue.emptyTitle')}
        message={t('catalogue.emptyMessage')}
      />
    );
  }
  return <LoadingState message={status === 'downloading' && t('catalogue.download.downloading')} />;
});
