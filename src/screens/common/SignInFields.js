import { CurrentPasswordField, EmailField } from './accountFields';
import { ForgotPasswordButton } from './ForgotPasswordButton';

export const SIGN_IN_FIELDS_BY_ERROR_CODE = { invalid_credentials: 'password' };

export function SignInFields({ form }) {
  return (
    <>
      {/* Password managers pair a password with the field marked as the user name. */}
      <EmailField {...form.getFieldProps('email', 'password')} autoComplete="username" />
      <CurrentPasswordField {...form.getFieldProps('password')} />
      <ForgotPasswordButton getEmail={() => form.getValues('email')} />
    </>
  );
}
