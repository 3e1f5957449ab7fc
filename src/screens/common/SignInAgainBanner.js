import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ROUTES } from '../../navigation/routes';
import { useRootStore } from '../hooks/useRootStore';

/** Renders nothing unless the server has rejected the token and the phone is online. */
export const SignInAgainBanner = observer(function SignInAgainBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { authStore } = useRootStore();
  if (!authStore.needsSignIn) return null;
  return (
    <Banner
      tone="warning"
      icon="account-lock-outline"
      title={t('account.signInAgain.signedOutTitle')}
      message={t('account.signInAgain.signedOutMessage')}
      action={{
        label: t('account.signInAgain.title'),
        onPress: () => navigation.navigate(ROUTES.SignInAgain),
      }}
    />
  );
});
