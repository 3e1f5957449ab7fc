import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useToast } from '../../components/Toast';
import { isSameEmail } from '../../domain/email';
import { useApiForm } from '../hooks/useApiForm';
import { useRootStore } from '../hooks/useRootStore';
import { useWorkspace } from '../hooks/useWorkspace';
import { ApiFormScreen } from '../common/ApiFormScreen';
import { SIGN_IN_FIELDS_BY_ERROR_CODE, SignInFields } from '../common/SignInFields';

/** The sign-in form of a user whose token the server has rejected. */
export const SignInAgainScreen = observer(function SignInAgainScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { authStore } = useRootStore();
  const { getUser, syncStore, userId } = useWorkspace();
  const { email } = getUser();
  const { pendingCount } = syncStore;

  async function signIn(values) {
    await authStore.signIn(values);
    showToast(t('account.signInAgain.done'));
  }

  const form = useApiForm({
    defaultValues: { email, password: '' },
    onSubmit: signIn,
    // Another user gets a new navigator, which starts on Home.
    onSuccess: () => authStore.user?.id === userId && navigation.goBack(),
    fieldsByErrorCode: SIGN_IN_FIELDS_BY_ERROR_CODE,
  });
  const isOtherAccount = !isSameEmail(useWatch({ control: form.control, name: 'email' }), email);

  return (
    <ApiFormScreen
      title={t('account.signInAgain.title')}
      form={form}
      submitButton={{ label: t('account.signIn.submit') }}
    >
      <Banner
        tone="warning"
        icon="account-lock-outline"
        title={t('account.signInAgain.signedOutTitle')}
        message={
          pendingCount > 0
            ? t('account.signInAgain.workWaiting', { count: pendingCount })
            : t('account.signInAgain.signedOutMessage')
        }
      />
      <SignInFields form={form} />
      {pendingCount > 0 && isOtherAccount && (
        <Banner message={t('account.signInAgain.otherAccount', { email })} />
      )}
    </ApiFormScreen>
  );
});
