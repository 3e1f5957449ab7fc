import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { isSessionEditable } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useWorkspace } from '../hooks/useWorkspace';

const MAXIMUM_LISTED_NUMBERS = 8;

function DuplicatesBanner({ duplicates, isEditable, onMerge }) {
  const { t } = useTranslation();
  const canMerge = isEditable && duplicates.some((duplicate) => duplicate.canMerge);
  const listedNumbers = duplicates.slice(0, MAXIMUM_LISTED_NUMBERS).map(({ pigNo }) => pigNo);
  const numbers = listedNumbers.join(', ') + (duplicates.length > listedNumbers.length ? '…' : '');
  const editableMessage = canMerge
    ? t('results.duplicates.mergeMessage')
    : t('results.duplicates.conflictMessage');
  return (
    <Banner
      tone="warning"
      title={t('results.duplicates.title', { count: duplicates.length, numbers })}
      message={isEditable ? editableMessage : t('results.duplicates.lockedMessage')}
      action={canMerge && { label: t('results.duplicates.merge'), onPress: onMerge }}
    />
  );
}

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
  const { pigRepository, sessionRepository } = useWorkspace();
  const statusChange = useAsyncAction((status) =>
    sessionRepository.updateSession(session.id, { status }),
  );
  const merge = useAsyncAction(() => pigRepository.mergeDuplicates(session.id));
  const errorMessage = statusChange.errorMessage ?? merge.errorMessage;
  return (
    <View style={styles.status}>
      <StatusActions
        session={session}
        canComplete={duplicates.length === 0}
        onChangeStatus={statusChange.run}
      />
      {duplicates.length > 0 && (
        <DuplicatesBanner
          duplicates={duplicates}
          isEditable={isSessionEditable(session)}
          onMerge={merge.run}
        />
      )}
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.sm } });
