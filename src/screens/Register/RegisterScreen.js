import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ROUTES } from '../../navigation/routes';
import { useApiForm } from '../hooks/useApiForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useRootStore } from '../hooks/useRootStore';
import {
  EmailField,
  NameField,
  NewPasswordField,
  OrganisationField,
} from '../common/accountFields';
import { ApiFormScreen } from '../common/ApiFormScreen';

export function RegisterScreen({ navigation }) {
  const { t } = useTranslation();
  const { authStore } = useRootStore();
  const form = useApiForm({
    defaultValues: { name: '', organisation: '', email: '', password: '' },
    onSubmit: (values) => authStore.register(values),
    fieldsByErrorCode: { email_taken: 'email' },
  });
  const { isDirty, errors } = form.formState;
  const { discardDialog } = useDiscardGuard(isDirty);
  const openPasswordReset = () =>
    navigation.navigate(ROUTES.ResetPassword, { email: form.getValues('email') });

  return (
    <ApiFormScreen
      title={t('account.register.title')}
      introduction={t('account.register.introduction')}
      form={form}
      submitButton={{ label: t('account.register.submit') }}
    >
      <NameField {...form.getFieldProps('name', 'organisation')} />
      <OrganisationField {...form.getFieldProps('organisation', 'email')} />
      <EmailField {...form.getFieldProps('email', 'password')} />
      {errors.email?.type === 'email_taken' && (
        <Button
          variant="secondary"
          size="small"
          label={t('account.register.resetPassword')}
          onPress={openPasswordReset}
        />
      )}
      <NewPasswordField {...form.getFieldProps('password')} label={t('account.fields.password')} />
      {discardDialog}
    </ApiFormScreen>
  );
}
