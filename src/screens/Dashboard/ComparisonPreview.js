import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ComparisonHeader, ComparisonRow } from '../../components/results/ComparisonTable';
import { MINIMUM_COMPARED_SESSIONS } from '../../domain/comparison';
import { MAIN_FIGURES, METRICS } from '../../domain/metrics';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../styles';
import { useComparison } from '../hooks/useComparison';

function KeyRows({ comparison: { sessions, groups }, metricId }) {
  const { organ } = METRICS[metricId];
  const { prevalenceId, meanId } = MAIN_FIGURES[organ];
  const keyMetricIds = [metricId, prevalenceId, meanId, 'appIndex'];
  const group = groups.find((candidate) => candidate.organ === organ);
  if (!group || sessions.length < MINIMUM_COMPARED_SESSIONS) {
    return null;
  }
  return (
    <View style={styles.table}>
      <ComparisonHeader sessions={sessions} />
      {group.rows
        .filter((row) => keyMetricIds.includes(row.metricId))
        .map((row) => (
          <ComparisonRow key={row.metricId} sessions={sessions} row={row} />
        ))}
    </View>
  );
}

/** The key figures of the plotted organ for the selected sessions, and the way to the full table. */
export function ComparisonPreview({ sessionIds, metricId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: comparison } = useComparison(sessionIds);
  return (
    <>
      {comparison && <KeyRows comparison={comparison} metricId={metricId} />}
      <Button
        icon="table"
        label={t('results.compare.open')}
        disabled={sessionIds.length < MINIMUM_COMPARED_SESSIONS}
        onPress={() => navigation.navigate(ROUTES.Compare, { sessionIds })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: -spacing.sm, marginTop: -spacing.md },
});
