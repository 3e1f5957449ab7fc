import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { RoundLogo } from '../../components/Logo';
import { ROUTES } from '../../navigation/routes';
import { useWorkspace } from '../hooks/useWorkspace';

export const NoSessions = observer(function NoSessions({ hasFarms }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncStore } = useWorkspace();

  if (syncStore.isFirstSync) {
    return <LoadingState message={t('home.firstSync')} />;
  }
  const joinAction = {
    variant: 'text',
    label: t('home.joinFarm'),
    onPress: () => navigation.navigate(ROUTES.JoinFarm),
  };
  return (
    <EmptyState
      picture={<RoundLogo />}
      title={t('home.emptyTitle')}
      message={hasFarms ? t('home.emptyMessage') : t('home.noFarmMessage')}
      action={hasFarms ? undefined : joinAction}
    />
  );
});
