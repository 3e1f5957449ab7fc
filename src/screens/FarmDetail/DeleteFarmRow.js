import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { spacing } from '../../styles';
import { useFarmStore } from '../hooks/useFarmStore';
import { useWorkspace } from '../hooks/useWorkspace';
import { ActionDialog } from '../common/ActionDialog';
import { showFarmList } from '../common/showFarmList';

function getDisabledReason(t, { sessionCount, isLocalOnly }, isOnline) {
  if (sessionCount > 0) return t('farms.delete.hasSessions', { count: sessionCount });
  return isOnline || isLocalOnly ? null : t('farms.delete.offline');
}

function describeDeletion(t, { memberCount }) {
  return memberCount > 1
    ? t('farms.delete.sharedMessage', { count: memberCount - 1 })
    : t('farms.delete.message');
}

export const DeleteFarmRow = observer(function DeleteFarmRow({ farm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const farmStore = useFarmStore();
  const { isOnline } = useWorkspace().connectivityStore;
  const [isConfirming, setIsConfirming] = useState(false);
  const disabledReason = getDisabledReason(t, farm, isOnline);

  async function deleteFarm() {
    await farmStore.deleteFarm(farm.id);
    showToast(t('farms.delete.done', { farm: farm.name }));
    showFarmList(navigation);
  }

  return (
    <View style={styles.row}>
      <Button
        variant="dangerSecondary"
        icon="trash-can-outline"
        label={t('farms.delete.action')}
        disabled={disabledReason !== null}
        onPress={() => setIsConfirming(true)}
      />
      {disabledReason !== null && (
        <Text variant="secondary" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      )}
      {isConfirming && (
        <ActionDialog
          isDestructive
          title={t('farms.delete.title', { farm: farm.name })}
          message={describeDeletion(t, farm)}
          confirmLabel={t('common.delete')}
          onConfirm={deleteFarm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.sm, marginTop: spacing.sm },
});
