import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { screenContentStyle } from '../../components/Screen';
import { isPigAffected } from '../../domain/pigs';
import { isSessionEditable } from '../../domain/sessions';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { ActionDialog } from '../common/ActionDialog';
import { PigRow } from './PigRow';

function PigList({ session, pigs, duplicates, status, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAffectedOnly, setIsAffectedOnly] = useState(false);
  const affectedPigs = pigs.filter(isPigAffected);
  const visiblePigs = isAffectedOnly ? affectedPigs : pigs;
  const duplicateNumbers = new Set(duplicates.map(({ pigNo }) => pigNo));

  const renderPig = ({ item: pig, index }) => (
    <PigRow
      pig={pig}
      organs={session.organs}
      isDuplicate={duplicateNumbers.has(pig.pigNo)}
      isFirst={index === 0}
      isLast={index === visiblePigs.length - 1}
      onOpen={() => navigation.navigate(ROUTES.Scoring, { sessionId: session.id, pigId: pig.id })}
      onDelete={isSessionEditable(session) && (() => onDelete(pig))}
    />
  );

  return (
    <FlatList
      data={visiblePigs}
      renderItem={renderPig}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {status}
          <ChoiceRow
            title={t('results.pigs.affectedOnly', { size: affectedPigs.length })}
            isChecked={isAffectedOnly}
            onPress={() => setIsAffectedOnly(!isAffectedOnly)}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="check-circle-outline"
          title={t('results.pigs.noneAffectedTitle')}
          message={t('results.pigs.noneAffectedMessage')}
          action={{ label: t('results.pigs.showAll'), onPress: () => setIsAffectedOnly(false) }}
        />
      }
    />
  );
}

export function PigsTab({ session, duplicates, status }) {
  const { t } = useTranslation();
  const { pigRepository } = useWorkspace();
  const [pigToDelete, setPigToDelete] = useState(null);
  const query = useLiveQuery(
    useCallback(() => pigRepository.listPigs(session.id), [pigRepository, session.id]),
  );
  return (
    <>
      <QueryContent query={query}>
        {(pigs) => (
          <PigList
            session={session}
            pigs={pigs}
            duplicates={duplicates}
            status={status}
            onDelete={setPigToDelete}
          />
        )}
      </QueryContent>
      {pigToDelete && (
        <ActionDialog
          isDestructive
          confirmLabel={t('common.delete')}
          title={t('results.pigs.deleteTitle', { pigNo: pigToDelete.pigNo })}
          message={t('results.pigs.deleteMessage')}
          onConfirm={() => pigRepository.deletePig(pigToDelete.id)}
          onClose={() => setPigToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs, marginBottom: spacing.xs } });
