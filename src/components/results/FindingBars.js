import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getIntervalAxisLimit } from '../../domain/chartGeometry';
import { LOBE_CODES } from '../../domain/lungMethods';
import { MAIN_FIGURES } from '../../domain/metrics';
import { useResultText } from '../../i18n/resultText';
import { spacing } from '../../styles';
import { IntervalBar } from '../charts/IntervalBar';
import { Divider } from '../Divider';
import { Text } from '../Text';

const BAR_WIDTH_PERCENT = 50;

function FindingBar({ result, axisLimit }) {
  const { describeMetric, formatDetails, formatValue, getMetricName } = useResultText();
  // Every bar gives up the same room to enlarged text, so that all keep one scale.
  const barWidth = `${BAR_WIDTH_PERCENT / Math.max(1, useWindowDimensions().fontScale)}%`;
  return (
    <View accessible role="group" aria-label={describeMetric(result)}>
      <View style={styles.line}>
        <Text variant="bodySmall" style={styles.fill}>
          {getMetricName(result.metricId)}
        </Text>
        <Text variant="label">{formatValue(result)}</Text>
      </View>
      <View style={styles.line}>
        <IntervalBar result={result} axisLimit={axisLimit} style={{ width: barWidth }} />
        <Text variant="secondary" color="textSecondary" align="right" style={styles.fill}>
          {formatDetails(result)}
        </Text>
      </View>
    </View>
  );
}

/** The organ's prevalences that the key figures and the lobe map do not already show. */
export function FindingBars({ section: { organ, metrics } }) {
  const { t } = useTranslation();
  const shownIds = [MAIN_FIGURES[organ].prevalenceId, ...LOBE_CODES];
  const results = Object.values(metrics).filter(
    ({ metricId, unit }) => unit === 'proportion' && !shownIds.includes(metricId),
  );
  const axisLimit = getIntervalAxisLimit(results);
  return (
    <View style={styles.list}>
      <Divider />
      <Text variant="secondary" color="textSecondary">
        {t('results.summary.findings')}
      </Text>
      {results.map((result) => (
        <FindingBar key={result.metricId} result={result} axisLimit={axisLimit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
