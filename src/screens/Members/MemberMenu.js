import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useToast } from '../../components/Toast';
import { useFarmStore } from '../hooks/useFarmStore';
import { ActionDialog } from '../common/ActionDialog';

/** The owner's actions on another member. */
export function MemberMenu({ farm, member }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const farmStore = useFarmStore();
  const [dialogProps, setDialogProps] = useState(null);
  const names = { name: member.name, farm: farm.name };

  const transferDialogProps = {
    title: t('farms.transfer.title', names),
    message: t('farms.transfer.message', names),
    confirmLabel: t('account.delete.transferSubmit'),
    async onConfirm() {
      await farmStore.transferOwnership(farm.id, member.userId);
      showToast(t('account.delete.transferDone', names));
    },
  };
  const removeDialogProps = {
    isDestructive: true,
    title: t('farms.remove.title', names),
    message: t('farms.remove.message', names),
    confirmLabel: t('farms.remove.confirm'),
    async onConfirm() {
      await farmStore.removeMember(farm.id, member.userId);
      showToast(t('farms.remove.done', names));
    },
  };
  const items = [
    {
      label: t('account.delete.transferSubmit'),
      icon: 'key-variant',
      onPress: () => setDialogProps(transferDialogProps),
    },
    {
      label: t('farms.remove.action'),
      icon: 'account-remove-outline',
      isDanger: true,
      onPress: () => setDialogProps(removeDialogProps),
    },
  ];
  return (
    <>
      <OverflowMenu label={t('farms.members.actions', names)} items={items} />
      {dialogProps && <ActionDialog {...dialogProps} onClose={() => setDialogProps(null)} />}
    </>
  );
}
