import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { CurrentPasswordField, EmailField } from '../shared/accountFields';

export const SIGN_IN_FIELDS_BY_ERROR_CODE = { invalid_credentials: 'password' };

export function SignInFields({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPasswordReset = () =>
    navigation.navigate(ROUTES.ResetPassword, { email: form.getValues('email') });
  return (
    <>
      {/* Password managers pair a password with the field marked as the user name. */}
      <EmailField {...form.getFieldProps('email', 'password')} autoComplete="username" />
      <View>
        <CurrentPasswordField {...form.getFieldProps('password')} />
        <Button
          variant="text"
          size="small"
          label={t('account.signIn.forgotPassword')}
          onPress={openPasswordReset}
          style={styles.forgotPassword}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', paddingHorizontal: 0, marginBottom: -spacing.md },
});
