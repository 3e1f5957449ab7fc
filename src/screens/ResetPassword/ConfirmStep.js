import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useToast } from '../../components/Toast';
import { useApiForm } from '../hooks/useApiForm';
import { useRootStore } from '../hooks/useRootStore';
import { useWorkspace } from '../hooks/useWorkspace';
import { NewPasswordField } from '../common/accountFields';
import { ApiFormScreen } from '../common/ApiFormScreen';
import { CodeField } from '../common/CodeField';

export function ConfirmStep({ initialCode, recipient, onRequestNewCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { authStore } = useRootStore();
  const workspace = useWorkspace();

  async function resetPassword(values) {
    await authStore.resetPassword(values);
    showToast(t('account.changePassword.done'));
  }

  const form = useApiForm({
    defaultValues: { code: initialCode, password: '' },
    onSubmit: resetPassword,
    // A user who was not signed in gets a new navigator, which starts on Home.
    onSuccess: () => workspace && authStore.workspace === workspace && navigation.popToTop(),
    fieldsByErrorCode: { invalid_code: 'code' },
  });
  const isCodeExpected = initialCode === '';
  const wasCodeSent = isCodeExpected && Boolean(recipient);
  const introduction = isCodeExpected
    ? t('account.reset.confirmIntroduction')
    : t('account.reset.linkIntroduction');

  return (
    <ApiFormScreen
      title={t('account.reset.title')}
      introduction={!wasCodeSent && introduction}
      form={form}
      submitButton={{ label: t('account.reset.submit') }}
    >
      {wasCodeSent && (
        <Banner
          tone="primary"
          icon="email-check-outline"
          title={t('account.reset.sentTitle')}
          message={t('account.reset.sentMessage', { email: recipient })}
        />
      )}
      <CodeField {...form.getFieldProps('code', 'password')} label={t('account.reset.code')} />
      <NewPasswordField {...form.getFieldProps('password')} />
      <Button variant="text" label={t('account.reset.sendNewCode')} onPress={onRequestNewCode} />
    </ApiFormScreen>
  );
}
