import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMaximumScore, MAIN_FIGURES } from '../../domain/metrics';
import { useResultText } from '../../i18n/resultText';
import { spacing } from '../../styles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Explainable } from './Explainable';

function KeyFigure({ term, name, result, details }) {
  const { describeMetric, formatValue } = useResultText();
  const hasValue = result.value !== null;
  return (
    <Explainable term={term} label={describeMetric(result)} style={styles.figure}>
      <View style={styles.name}>
        <Text variant="secondary" color="textSecondary">
          {name}
        </Text>
        <Icon name="information-outline" size={13} />
      </View>
      <Text variant={hasValue ? 'figure' : 'label'} color={hasValue ? 'text' : 'textSecondary'}>
        {formatValue(result)}
      </Text>
      {hasValue &&
        details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="secondary" color="textSecondary">
            {detail}
          </Text>
        ))}
    </Explainable>
  );
}

export function KeyFigures({ section: { organ, lungMethod, metrics } }) {
  const { t } = useTranslation();
  const { formatCounts, formatDetails, formatInterval, formatValue, getMetricName } =
    useResultText();
  const prevalence = metrics[MAIN_FIGURES[organ].prevalenceId];
  const mean = metrics[MAIN_FIGURES[organ].meanId];
  const { appIndex, medianLungTotal } = metrics;
  return (
    <View style={styles.figures}>
      <KeyFigure
        term="interval"
        name={t('results.summary.prevalence')}
        result={prevalence}
        details={
          appIndex
            ? [formatCounts(prevalence), formatInterval(prevalence)]
            : [formatDetails(prevalence)]
        }
      />
      <KeyFigure
        term={lungMethod === 'LOBE7_0_4' ? 'epIndex' : 'mean'}
        name={t('results.summary.mean')}
        result={mean}
        details={[
          mean.unit === 'score' &&
            t('results.summary.outOf', { maximum: getMaximumScore(organ, lungMethod) }),
          medianLungTotal && t('results.summary.median', { median: formatValue(medianLungTotal) }),
        ]}
      />
      {appIndex && (
        <KeyFigure
          term="appIndex"
          name={getMetricName('appIndex')}
          result={appIndex}
          details={[t('results.summary.lungCount', { count: appIndex.scoredCount })]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, flexShrink: 0, minWidth: '30%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
