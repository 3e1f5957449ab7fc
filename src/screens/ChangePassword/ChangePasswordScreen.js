import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import { useApiForm } from '../hooks/useApiForm';
import { useRootStore } from '../hooks/useRootStore';
import { CurrentPasswordField, NewPasswordField } from '../common/accountFields';
import { ApiFormScreen } from '../common/ApiFormScreen';
import { ForgotPasswordButton } from '../common/ForgotPasswordButton';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { authStore } = useRootStore();

  async function changePassword(values) {
    await authStore.accountStore.changePassword(values);
    showToast(t('account.changePassword.done'));
  }

  const form = useApiForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: changePassword,
    onSuccess: () => navigation.goBack(),
    fieldsByErrorCode: { wrong_password: 'currentPassword' },
  });

  return (
    <ApiFormScreen
      title={t('account.changePassword.title')}
      introduction={t('account.changePassword.introduction')}
      form={form}
      submitButton={{ label: t('account.changePassword.submit') }}
    >
      <CurrentPasswordField
        {...form.getFieldProps('currentPassword', 'newPassword')}
        label={t('account.fields.currentPassword')}
      />
      <ForgotPasswordButton getEmail={() => authStore.user.email} />
      <NewPasswordField {...form.getFieldProps('newPassword')} />
    </ApiFormScreen>
  );
}
