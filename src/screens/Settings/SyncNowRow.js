import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ROUTES } from '../../navigation/routes';
import { useTheme } from '../../styles';
import { useRootStore } from '../hooks/useRootStore';
import { useWorkspace } from '../hooks/useWorkspace';

function describeFailure(t, { syncStore, connectivityStore, isAuthorized }) {
  if (!connectivityStore.isOnline) return t('settings.sync.offline');
  if (!isAuthorized()) return t('errors.kinds.unauthorized');
  return syncStore.lastError && getErrorMessage(t, syncStore.lastError);
}

function describeSync(t, workspace) {
  const { status, pendingCount } = workspace.syncStore;
  if (status === 'syncing') return t('settings.sync.syncing');
  const lines = [
    pendingCount > 0 && t('settings.sync.waiting', { count: pendingCount }),
    describeFailure(t, workspace),
  ];
  return lines.filter(Boolean).join('\n') || t('settings.sync.synced');
}

export const SyncNowRow = observer(function SyncNowRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { authStore } = useRootStore();
  const workspace = useWorkspace();
  const { syncStore } = workspace;

  function startSync() {
    if (authStore.needsSignIn) navigation.navigate(ROUTES.SignInAgain);
    else syncStore.syncNow();
  }

  return (
    <ListRow
      icon="sync"
      title={t('settings.syncNow')}
      subtitle={describeSync(t, workspace)}
      trailing={
        syncStore.status === 'syncing' && <ActivityIndicator aria-hidden color={colors.primary} />
      }
      onPress={startSync}
    />
  );
});
