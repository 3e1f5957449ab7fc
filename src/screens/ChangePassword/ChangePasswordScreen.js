import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useToast } from '../../components/Toast';
import { ROUTES } from '../../navigation/routes';
import { useApiForm } from '../hooks/useApiForm';
import { useRootStore } from '../hooks/useRootStore';
import { CurrentPasswordField, NewPasswordField } from '../shared/accountFields';
import { ApiFormScreen } from '../shared/ApiFormScreen';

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
      <NewPasswordField {...form.getFieldProps('newPassword')} />
      <Button
        variant="text"
        label={t('account.signIn.forgotPassword')}
        onPress={() => navigation.navigate(ROUTES.ResetPassword, { email: authStore.user.email })}
      />
    </ApiFormScreen>
  );
}
