import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useApiForm } from '../hooks/useApiForm';
import { useRootStore } from '../hooks/useRootStore';
import { EmailField } from '../common/accountFields';
import { ApiFormScreen } from '../common/ApiFormScreen';

/** `onContinue` gets the address that a code was requested for, or null if none was. */
export function RequestStep({ initialEmail, onContinue }) {
  const { t } = useTranslation();
  const { authStore } = useRootStore();

  const form = useApiForm({
    defaultValues: { email: initialEmail },
    onSubmit: ({ email }) => authStore.requestPasswordReset(email),
    onSuccess: ({ email }) => onContinue(email.trim()),
  });

  return (
    <ApiFormScreen
      title={t('account.reset.title')}
      introduction={t('account.reset.requestIntroduction')}
      form={form}
      submitButton={{ label: t('account.reset.sendCode') }}
    >
      <EmailField {...form.getFieldProps('email')} />
      <Button variant="text" label={t('account.reset.haveCode')} onPress={() => onContinue(null)} />
    </ApiFormScreen>
  );
}
