import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useToast } from '../../components/Toast';
import { useFarmStore } from '../hooks/useFarmStore';
import { ActionDialog } from '../common/ActionDialog';
import { showFarmList } from '../common/showFarmList';

export function LeaveButton({ farm, pendingCount, disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const farmStore = useFarmStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const paragraphs = [
    pendingCount > 0 && t('farms.leave.unsentWarning', { count: pendingCount }),
    t('farms.leave.message'),
  ];

  async function leaveFarm() {
    await farmStore.leaveFarm(farm.id);
    showToast(t('farms.leave.done', { farm: farm.name }));
    showFarmList(navigation);
  }

  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="logout"
        label={t('farms.leave.action')}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          isDestructive
          title={t('farms.leave.title', { farm: farm.name })}
          message={paragraphs.filter(Boolean).join('\n\n')}
          confirmLabel={t('farms.leave.confirm')}
          onConfirm={leaveFarm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
