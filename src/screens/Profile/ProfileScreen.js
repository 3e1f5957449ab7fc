import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import { isSameEmail } from '../../domain/email';
import { useApiForm } from '../hooks/useApiForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useRootStore } from '../hooks/useRootStore';
import {
  CurrentPasswordField,
  EmailField,
  NameField,
  OrganisationField,
} from '../common/accountFields';
import { ApiFormScreen } from '../common/ApiFormScreen';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { authStore } = useRootStore();
  const [{ name, organisation, email }] = useState(authStore.user);

  const form = useApiForm({
    defaultValues: { name, organisation, email, password: '' },
    onSubmit: (values) => saveProfile(values),
    onSuccess: () => navigation.goBack(),
    fieldsByErrorCode: { email_taken: 'email', wrong_password: 'password' },
  });
  const isEmailChanged = !isSameEmail(useWatch({ control: form.control, name: 'email' }), email);
  const { discardDialog, disableGuard } = useDiscardGuard(form.formState.isDirty);

  async function saveProfile(values) {
    await authStore.accountStore.updateProfile({
      name: values.name,
      organisation: values.organisation,
      ...(isEmailChanged && { email: values.email, password: values.password }),
    });
    showToast(t('account.profile.done'));
    disableGuard();
  }

  return (
    <ApiFormScreen
      title={t('account.profile.title')}
      introduction={t('account.profile.introduction')}
      form={form}
      submitButton={{ label: t('common.save') }}
    >
      <NameField {...form.getFieldProps('name', 'organisation')} />
      <OrganisationField {...form.getFieldProps('organisation', 'email')} />
      <EmailField {...form.getFieldProps('email', isEmailChanged ? 'password' : undefined)} />
      {isEmailChanged && (
        <CurrentPasswordField
          {...form.getFieldProps('password')}
          hint={t('account.profile.passwordHint')}
        />
      )}
      {discardDialog}
    </ApiFormScreen>
  );
}
