import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useApiForm } from '../hooks/useApiForm';
import { useFarmStore } from '../hooks/useFarmStore';
import { EmailField } from '../common/accountFields';

export function InviteSheet({ farm, onInvited, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const farmStore = useFarmStore();

  async function sendInvite(values) {
    await farmStore.createInvite(farm.id, values.email.trim());
    showToast(t('farms.invite.done'));
    onInvited();
    onClose();
  }

  const form = useApiForm({
    defaultValues: { email: '' },
    onSubmit: sendInvite,
    fieldsByErrorCode: { already_member: 'email', recipient_rejected: 'email' },
  });
  const footer = (
    <>
      <ErrorBanner message={form.errorMessage} />
      <Button
        label={t('farms.invite.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet title={t('farms.invite.action')} footer={footer} onClose={onClose}>
      <EmailField
        {...form.getFieldProps('email')}
        placeholder={t('farms.invite.placeholder')}
        autoComplete="off"
        autoFocus
      />
      <Text variant="bodySmall" color="textSecondary">
        {t('farms.invite.message', { farm: farm.name })}
      </Text>
    </Sheet>
  );
}
