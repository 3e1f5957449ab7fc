import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useWorkspace } from '../hooks/useWorkspace';
import { DuplicatesBanner } from './DuplicatesBanner';

function StatusActions({ session, canComplete, onChangeStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!session.isFarmAccessible) {
    return (
      <Banner
        tone="warning"
        icon="lock-outline"
        title={t('results.detail.lostFarmTitle')}
        message={t('results.detail.lostFarmMessage')}
      />
    );
  }
  if (session.status === 'completed') {
    return (
      <Banner
        icon="lock-outline"
        message={t('results.detail.completed')}
        action={{ label: t('common.reopen'), onPress: () => onChangeStatus('draft') }}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('results.detail.continueScoring')}
        onPress={() => navigation.navigate(ROUTES.Scoring, { sessionId: session.id })}
      />
      <Button
        icon="check"
        label={t('results.detail.complete')}
        disabled={!canComplete}
        onPress={() => onChangeStatus('completed')}
      />
    </ButtonRow>
  );
}

/** What can be done with the session in its present state, and what stands in the way. */
export function SessionStatus({ session, duplicates }) {
  const { sessionRepository } = useWorkspace();
  const statusChange = useAsyncAction((status) =>
    sessionRepository.updateSession(session.id, { status }),
  );

  return (
    <View style={styles.status}>
      <StatusActions
        session={session}
        canComplete={duplicates.length === 0}
        onChangeStatus={statusChange.run}
      />
      {duplicates.length > 0 && <DuplicatesBanner session={session} duplicates={duplicates} />}
      <ErrorBanner message={statusChange.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.sm } });
