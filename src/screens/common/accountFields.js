import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import fieldLimits from '../../domain/fieldLimits.json';

const EMAIL_PATTERN = new RegExp(fieldLimits.Email.pattern);

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.email')}
      placeholder={t('account.fields.emailPlaceholder')}
      limits={{ maxLength: fieldLimits.Email.maxLength }}
      validate={(text) => (EMAIL_PATTERN.test(text) ? undefined : t('account.fields.emailInvalid'))}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function NameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.name')}
      limits={fieldLimits.PersonName}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function OrganisationField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.organisation')}
      hint={t('account.fields.organisationHint')}
      limits={fieldLimits.Organisation}
      autoComplete="organization"
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}

export function CurrentPasswordField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      isPassword
      label={t('account.fields.password')}
      limits={fieldLimits.CurrentPassword}
      autoComplete="current-password"
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      isPassword
      label={t('account.fields.newPassword')}
      hint={t('account.fields.passwordHint', { minLength: fieldLimits.Password.minLength })}
      limits={fieldLimits.Password}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
