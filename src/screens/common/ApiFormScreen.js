import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../styles';
import { useRootStore } from '../hooks/useRootStore';

/**
 * The frame of a `form` from useApiForm. Its button and the reason for a failure stay in view above
 * the keyboard. `submitButton` holds props of that button, at least `label`.
 */
export const ApiFormScreen = observer(function ApiFormScreen({
  title,
  introduction,
  form,
  submitButton,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnline } = useRootStore().connectivityStore;
  const footer = (
    <>
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('account.offline')} />}
      {isOnline && <ErrorBanner message={form.errorMessage} />}
      <Button
        isLoading={form.isSubmitting}
        disabled={!isOnline}
        onPress={form.submit}
        {...submitButton}
      />
    </>
  );
  return (
    <Screen header={<AppBar title={title} onBack={navigation.goBack} />} footer={footer}>
      {Boolean(introduction) && (
        <Text color="textSecondary" style={styles.introduction}>
          {introduction}
        </Text>
      )}
      {children}
    </Screen>
  );
});

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.sm },
});
