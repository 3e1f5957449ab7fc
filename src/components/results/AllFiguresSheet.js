import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LUNG_METHODS } from '../../domain/lungMethods';
import { MAIN_FIGURES } from '../../domain/metrics';
import { useResultText } from '../../i18n/resultText';
import { spacing } from '../../styles';
import { Card } from '../Card';
import { DistributionChart } from '../charts/DistributionChart';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ChangeBadge } from './ChangeBadge';

const CHART_HEIGHT = 120;

function FigureRow({ result, previousSession }) {
  const { t } = useTranslation();
  const { formatDetails, formatValue, getMetricName } = useResultText();
  const { metricId, previous, change } = result;
  const previousText =
    previous &&
    t('results.summary.previousValue', {
      batchId: previousSession.batchId,
      value: formatValue(previous),
    });
  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <Text variant="bodySmall" style={styles.fill}>
          {getMetricName(metricId)}
        </Text>
        <Text variant="bodyStrong">{formatValue(result)}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="secondary" color="textSecondary" style={styles.fill}>
          {previousText}
        </Text>
        <Text variant="secondary" color="textSecondary" align="right" style={styles.details}>
          {result.value !== null && formatDetails(result)}
        </Text>
      </View>
      {change && change.direction !== 'unclear' && (
        <View style={styles.line}>
          <ChangeBadge change={change} previousSession={previousSession} />
        </View>
      )}
    </View>
  );
}

/** Every metric of one organ beside the previous batch, and the distributions that its card omits. */
export function AllFiguresSheet({ section, previousSession, onClose }) {
  const { t } = useTranslation();
  const { getDistributionName } = useResultText();
  const { organ, lungMethod, metrics, distributions } = section;
  const furtherDistributions = Object.values(distributions).filter(
    ({ distributionId, scoredCount }) =>
      distributionId !== MAIN_FIGURES[organ].distributionId && scoredCount > 0,
  );
  const notes = [
    t('results.summary.figuresLegend'),
    LUNG_METHODS[lungMethod]?.isGraded && t('results.summary.estimateNote'),
  ];
  return (
    <Sheet title={t(`domain.organ.${organ}`)} onClose={onClose}>
      <Text variant="secondary" color="textSecondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
      <RowGroup>
        {Object.values(metrics).map((result) => (
          <FigureRow key={result.metricId} result={result} previousSession={previousSession} />
        ))}
      </RowGroup>
      {furtherDistributions.map((distribution) => (
        <Card key={distribution.distributionId}>
          <Text variant="label">{getDistributionName(distribution.distributionId)}</Text>
          <DistributionChart distribution={distribution} height={CHART_HEIGHT} />
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  details: { maxWidth: '60%' },
});
