import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useTheme } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';

function describeSync(t, { status, pendingCount, lastError }, isOnline) {
  if (status === 'syncing') return t('settings.sync.syncing');
  const waitingText = pendingCount > 0 && t('settings.sync.waiting', { count: pendingCount });
  const failureText = isOnline
    ? lastError && getErrorMessage(t, lastError)
    : t('settings.sync.offline');
  return [waitingText, failureText].filter(Boolean).join('\n') || t('settings.sync.synced');
}

export const SyncNowRow = observer(function SyncNowRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { syncStore, connectivityStore } = useWorkspace();
  return (
    <ListRow
      icon="sync"
      title={t('settings.syncNow')}
      subtitle={describeSync(t, syncStore, connectivityStore.isOnline)}
      trailing={
        syncStore.status === 'syncing' && <ActivityIndicator aria-hidden color={colors.primary} />
      }
      onPress={() => syncStore.syncNow()}
    />
  );
});
