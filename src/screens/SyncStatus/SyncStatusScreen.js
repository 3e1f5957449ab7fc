import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ROUTES } from '../../navigation/routes';
import { useWorkspace } from '../hooks/useWorkspace';
import { FailedPhotos } from './FailedPhotos';
import { LostFarm } from './LostFarm';
import { PendingCounts } from './PendingCounts';
import { Rejections } from './Rejections';
import { StatusCard } from './StatusCard';

export const SyncStatusScreen = observer(function SyncStatusScreen({ navigation }) {
  const { t } = useTranslation();
  const { syncStore, isAuthorized } = useWorkspace();
  const { lostFarms, rejections, failedPhotos } = syncStore.problems;
  const footer = isAuthorized() ? (
    <Button
      icon="sync"
      label={t('sync.syncNow')}
      isLoading={syncStore.status === 'syncing'}
      onPress={() => syncStore.syncNow()}
    />
  ) : (
    <Button
      label={t('account.signInAgain.title')}
      onPress={() => navigation.navigate(ROUTES.SignInAgain)}
    />
  );
  return (
    <Screen header={<AppBar title={t('sync.title')} onBack={navigation.goBack} />} footer={footer}>
      <StatusCard />
      {lostFarms.map((farm) => (
        <LostFarm key={farm.id} farm={farm} />
      ))}
      {rejections.length > 0 && <Rejections rejections={rejections} />}
      {failedPhotos.length > 0 && <FailedPhotos photos={failedPhotos} />}
      <PendingCounts counts={syncStore.pendingCounts} />
    </Screen>
  );
});
