import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { ROUTES } from '../../navigation/routes';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFarmStore } from '../hooks/useFarmStore';

/** Waits for the history of the farm that the user has just joined, then opens the farm. */
export function DownloadStep({ invite: { farmId, farmName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const farmStore = useFarmStore();
  const joinedText = t('farms.join.done', { farm: farmName });

  const download = useAsyncAction(async () => {
    await farmStore.pullFarms();
    showToast(joinedText);
    if (navigation.isFocused()) navigation.replace(ROUTES.FarmDetail, { farmId });
  });
  const startDownload = useEffectEvent(() => download.run());
  useEffect(() => {
    startDownload();
  }, []);

  return (
    <Screen header={<AppBar title={t('farms.join.title')} onBack={navigation.goBack} />}>
      {download.error ? (
        <EmptyState
          icon="cloud-download-outline"
          title={joinedText}
          message={`${t('farms.join.downloadFailed')}\n\n${download.errorMessage}`}
          action={{ label: t('common.tryAgain'), onPress: download.run }}
        />
      ) : (
        <LoadingState message={t('farms.join.downloading', { farm: farmName })} />
      )}
    </Screen>
  );
}
