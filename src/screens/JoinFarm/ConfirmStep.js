import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFarmStore } from '../hooks/useFarmStore';

export function ConfirmStep({ invite, onJoined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const farmStore = useFarmStore();
  const join = useAsyncAction(async () => {
    await farmStore.acceptInvite(invite);
    onJoined();
  });

  const footer = (
    <>
      <ErrorBanner message={join.errorMessage} />
      <ButtonRow>
        <Button variant="secondary" label={t('farms.join.decline')} onPress={navigation.goBack} />
        <Button label={t('farms.join.confirm')} isLoading={join.isRunning} onPress={join.run} />
      </ButtonRow>
    </>
  );
  return (
    <Screen
      header={<AppBar title={t('farms.join.title')} onBack={navigation.goBack} />}
      footer={footer}
    >
      {/* The wrapper stops EmptyState from growing, so the terms stay next to the question. */}
      <View>
        <EmptyState
          icon="barn"
          title={t('farms.join.question', { farm: invite.farmName })}
          message={t('farms.join.invitedBy', { name: invite.ownerName })}
        />
      </View>
      <RowGroup>
        <ListRow
          icon="clipboard-text-outline"
          title={t('farms.join.accessTitle')}
          subtitle={t('farms.join.accessMessage')}
        />
        <ListRow
          icon="eye-outline"
          title={t('farms.join.visibilityTitle')}
          subtitle={t('farms.join.visibilityMessage')}
        />
      </RowGroup>
    </Screen>
  );
}
