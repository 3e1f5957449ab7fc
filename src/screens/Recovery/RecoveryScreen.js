import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="restart-alert"
        title={t('common.recoveryTitle')}
        message={t('common.recoveryMessage')}
        action={{ label: t('common.recoveryAction'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
