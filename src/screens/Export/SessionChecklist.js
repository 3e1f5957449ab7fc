import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { screenContentStyle } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useCardRowStyle } from '../../components/useCardRowStyle';
import { getSessionTitle } from '../../domain/sessions';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../i18n/formatters';
import { spacing } from '../../styles';
import { ExportFilters } from './ExportFilters';
import { FormatPicker } from './FormatPicker';

const SessionCheckbox = observer(function SessionCheckbox({ store, session, isLast }) {
  const { t } = useTranslation();
  const cardRowStyle = useCardRowStyle({ isLast });
  const { formatDate } = useFormatters();
  const isChecked = store.selectedIds.has(session.id);
  const details = [
    formatDate(session.date),
    t(`domain.context.${session.context}`),
    t('domain.pigCount', { count: session.pigCount }),
    session.status === 'draft' && t('domain.status.draft'),
  ];
  return (
    <ChoiceRow
      title={getSessionTitle(session)}
      subtitle={joinDetails(details)}
      isChecked={isChecked}
      onPress={() => store.setSelected([session], !isChecked)}
      style={[cardRowStyle, styles.row]}
    />
  );
});

export function SessionChecklist({ store, sessions, selectedCount }) {
  const { t } = useTranslation();
  const firstRowStyle = useCardRowStyle({ isFirst: true });
  const count = sessions.length;
  const isAllSelected = selectedCount === count;

  const header = (
    <View style={styles.header}>
      <SectionHeading title={t('export.formatLabel')} />
      <FormatPicker store={store} />
      <SectionHeading title={t('export.sessions')} style={styles.sessionsHeading} />
      <ExportFilters store={store} />
      {count > 0 && (
        <ChoiceRow
          title={t('export.selectAll')}
          note={t('export.selectedOfTotal', { selectedCount, totalCount: count })}
          isChecked={isAllSelected}
          onPress={() => store.setSelected(sessions, !isAllSelected)}
          style={[firstRowStyle, styles.row]}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={sessions}
      renderItem={({ item, index }) => (
        <SessionCheckbox store={store} session={item} isLast={index === count - 1} />
      )}
      windowSize={7}
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="filter-variant"
          title={t('export.noMatchTitle')}
          action={{
            label: t('export.clearFilters'),
            variant: 'secondary',
            onPress: () => store.clearFilters(),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  sessionsHeading: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  row: { paddingHorizontal: spacing.lg },
});
