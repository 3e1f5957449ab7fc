import { useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ROUTES } from '../../navigation/routes';
import { contentColumn, createStylesHook, spacing } from '../../styles';
import { useApiForm } from '../hooks/useApiForm';
import { useRootStore } from '../hooks/useRootStore';
import { SIGN_IN_FIELDS_BY_ERROR_CODE, SignInFields } from '../common/SignInFields';
import { Hero } from './Hero';

const NOTICE_TONES = { workKept: 'neutral', accountDeleted: 'primary', eraseFailed: 'warning' };

/** The sign-in form of a phone on which nobody is signed in. */
export const SignInScreen = observer(function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { authStore, connectivityStore } = useRootStore();
  const { isOnline } = connectivityStore;
  const notice = authStore.signOutNotice;
  const form = useApiForm({
    defaultValues: { email: '', password: '' },
    onSubmit: (values) => authStore.signIn(values),
    fieldsByErrorCode: SIGN_IN_FIELDS_BY_ERROR_CODE,
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <Hero />
        <View style={styles.form}>
          {!isOnline && (
            <Banner
              tone="warning"
              icon="wifi-off"
              title={t('account.signIn.offlineTitle')}
              message={t('account.signIn.offlineMessage')}
            />
          )}
          {notice && (
            <Banner tone={NOTICE_TONES[notice]} message={t(`account.signIn.notices.${notice}`)} />
          )}
          <SignInFields form={form} />
          {isOnline && <ErrorBanner message={form.errorMessage} />}
          <Button
            label={t('account.signIn.submit')}
            isLoading={form.isSubmitting}
            disabled={!isOnline}
            onPress={form.submit}
          />
          <Button
            variant="secondary"
            label={t('account.signIn.createAccount')}
            onPress={() => navigation.navigate(ROUTES.Register)}
          />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
});

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: colors.feature },
  form: { ...contentColumn, maxWidth: 480, gap: spacing.md, padding: spacing.lg },
}));
