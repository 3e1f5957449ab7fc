import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';

/** Goes under a password field. `getEmail` returns the address that the reset form starts with. */
export function ForgotPasswordButton({ getEmail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      size="small"
      label={t('account.signIn.forgotPassword')}
      onPress={() => navigation.navigate(ROUTES.ResetPassword, { email: getEmail() })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The button's 48 dp height already leaves space, so the margins cancel the form's gaps.
  button: { alignSelf: 'flex-end', paddingHorizontal: 0, marginVertical: -spacing.md },
});
