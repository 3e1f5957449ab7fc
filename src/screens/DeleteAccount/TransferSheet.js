import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFarmStore } from '../hooks/useFarmStore';

export function TransferSheet({ farm, onTransferred, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const farmStore = useFarmStore();
  const [newOwner, setNewOwner] = useState(null);

  const transfer = useAsyncAction(async () => {
    await farmStore.transferOwnership(farm.id, newOwner.userId);
    showToast(t('account.delete.transferDone', { name: newOwner.name, farm: farm.name }));
    onTransferred();
  });

  const footer = (
    <>
      <ErrorBanner message={transfer.errorMessage} />
      <Button
        label={t('account.delete.transferSubmit')}
        disabled={newOwner === null}
        isLoading={transfer.isRunning}
        onPress={transfer.run}
      />
    </>
  );
  return (
    <Sheet
      title={t('account.delete.transferFarm', { farm: farm.name })}
      footer={footer}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('account.delete.transferMessage')}</Text>
      {farm.members.map((member) => (
        <ChoiceRow
          key={member.userId}
          role="radio"
          title={member.name}
          subtitle={member.email}
          isChecked={member === newOwner}
          onPress={() => setNewOwner(member)}
        />
      ))}
    </Sheet>
  );
}
