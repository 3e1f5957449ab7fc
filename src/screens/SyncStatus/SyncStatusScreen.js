import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useWorkspace } from '../hooks/useWorkspace';
import { SignInAgainBanner } from '../shared/SignInAgainBanner';
import { FailedPhotos } from './FailedPhotos';
import { LostFarm } from './LostFarm';
import { PendingCounts } from './PendingCounts';
import { Rejections } from './Rejections';
import { StatusCard } from './StatusCard';

export const SyncStatusScreen = observer(function SyncStatusScreen({ navigation }) {
  const { t } = useTranslation();
  const { syncStore, isAuthorized } = useWorkspace();
  const { lostFarms, rejections, failedPhotos } = syncStore.problems;
  return (
    <Screen
      header={<AppBar title={t('sync.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          icon="sync"
          label={t('sync.syncNow')}
          isLoading={syncStore.status === 'syncing'}
          disabled={!isAuthorized()}
          onPress={() => syncStore.syncNow()}
        />
      }
    >
      <StatusCard />
      <SignInAgainBanner />
      {lostFarms.map((farm) => (
        <LostFarm key={farm.id} farm={farm} />
      ))}
      {rejections.length > 0 && <Rejections rejections={rejections} />}
      {failedPhotos.length > 0 && <FailedPhotos photos={failedPhotos} />}
      <PendingCounts counts={syncStore.pendingCounts} />
    </Screen>
  );
});
