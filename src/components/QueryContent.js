import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

/** Shows the loading, error or missing (null) state of a live query, or else `children(data)`. */
export function QueryContent({ query, children }) {
  const { t } = useTranslation();
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
        action={{ label: t('common.tryAgain'), onPress: query.reload }}
      />
    );
  }
  if (query.isLoading) {
    return <LoadingState />;
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon="file-hidden"
        title={t('common.missingTitle')}
        message={t('common.missingMessage')}
      />
    );
  }
  return children(query.data);
}
