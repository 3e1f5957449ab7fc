import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { TrendChart } from '../../components/charts/TrendChart';
import { EmptyState } from '../../components/EmptyState';
import { Explainable } from '../../components/results/Explainable';
import { ExplainedChange } from '../../components/results/ExplainedChange';
import { Text } from '../../components/Text';
import { LUNG_METHODS } from '../../domain/lungMethods';
import { findMetricResult } from '../../domain/sessionSummary';
import { isSmallSample } from '../../domain/statistics';
import { joinDetails } from '../../domain/text';
import { DENSE_POINT_COUNT } from '../../domain/trendGeometry';
import { useResultText } from '../../i18n/resultText';
import { spacing } from '../../styles';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';
import { BatchStepper } from './BatchStepper';

/** Asks for the previous batch as session detail does, since it can lie outside the period. */
function PointChange({ point: { session, result } }) {
  const { statisticsRepository } = useWorkspace();
  const { data: results } = useLiveQuery(
    useCallback(
      () => statisticsRepository.getSessionResults(session),
      [statisticsRepository, session],
    ),
  );
  if (results?.session.id !== session.id) {
    return null;
  }
  const change = findMetricResult(results, result.metricId)?.change;
  return <ExplainedChange change={change} previousSession={results.previousSession} />;
}

function PointFigure({ point, isLatest }) {
  const { t } = useTranslation();
  const { describeMetric, formatDetails, formatValue, getMetricName } = useResultText();
  const { session, result } = point;
  const names = { metric: getMetricName(result.metricId), batchId: session.batchId };
  const note = isSmallSample(result.scoredCount) && t('results.summary.smallSampleNote');
  const meanTerm = result.metricId === 'appIndex' ? 'appIndex' : 'mean';
  return (
    <View>
      <Text variant="secondary" color="textSecondary">
        {isLatest ? t('results.trend.latestBatch', names) : t('results.trend.selectedBatch', names)}
      </Text>
      <View style={styles.valueRow}>
        <Explainable
          term={result.unit === 'proportion' ? 'interval' : meanTerm}
          label={describeMetric(result)}
          style={styles.value}
        >
          <Text variant="display">{formatValue(result)}</Text>
        </Explainable>
        <PointChange point={point} />
      </View>
      <Text variant="secondary" color="textSecondary">
        {joinDetails([formatDetails(result), note])}
      </Text>
    </View>
  );
}

function TrendNotes({ trend: { points, exclusions } }) {
  const { t } = useTranslation();
  const { describeExclusions } = useResultText();
  const isDense = points.length > DENSE_POINT_COUNT;
  const hasBand = points.length > 1 && !isDense && points.some(({ result }) => result.interval);
  const isEstimate = points.some(
    ({ result, lungMethods }) =>
      result.metricId === 'meanPercentAffected' && LUNG_METHODS[lungMethods[0]].isGraded,
  );
  const notes = [
    isEstimate && t('results.summary.estimateNote'),
    points.length === 1 && t('results.trend.singleBatch'),
    hasBand && t('results.trend.bandLegend'),
    isDense && t('results.trend.denseLegend'),
    points.some(({ session }) => session.status === 'draft') && t('results.trend.draftLegend'),
    exclusions.length > 0 && describeExclusions(exclusions),
  ].filter(Boolean);
  return (
    notes.length > 0 && (
      <Text variant="secondary" color="textSecondary">
        {notes.join(' ')}
      </Text>
    )
  );
}

export function TrendCard({ trend }) {
  const { t } = useTranslation();
  const { points } = trend;
  const [chosenSessionId, setChosenSessionId] = useState(null);
  if (points.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="chart-line"
          title={t('results.trend.emptyTitle')}
          message={t('results.trend.emptyMessage')}
        />
        <TrendNotes trend={trend} />
      </Card>
    );
  }
  const chosenIndex = points.findIndex(({ session }) => session.id === chosenSessionId);
  const index = chosenIndex === -1 ? points.length - 1 : chosenIndex;
  return (
    <Card>
      <PointFigure point={points[index]} isLatest={index === points.length - 1} />
      <TrendChart
        points={points}
        selectedSessionId={points[index].session.id}
        onSelect={setChosenSessionId}
      />
      <BatchStepper points={points} index={index} onSelect={setChosenSessionId} />
      <TrendNotes trend={trend} />
    </Card>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: -2 },
  value: { flexShrink: 0, justifyContent: 'center' },
});
