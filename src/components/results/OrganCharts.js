import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAIN_FIGURES } from '../../domain/metrics';
import { useResultText } from '../../i18n/resultText';
import { spacing } from '../../styles';
import { DistributionChart } from '../charts/DistributionChart';
import { LobeMap } from '../charts/LobeMap';
import { Text } from '../Text';

const LUNG_CHART_HEIGHT = 160;
const CHART_HEIGHT = 104;

function CaptionedChart({ caption, children }) {
  return (
    <View style={styles.chart}>
      {children}
      <Text aria-hidden variant="secondary" color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

export function OrganCharts({ section: { organ, metrics, distributions } }) {
  const { t } = useTranslation();
  const { getDistributionName } = useResultText();
  const distribution = distributions[MAIN_FIGURES[organ].distributionId];
  if (distribution.scoredCount === 0) {
    return null;
  }
  const isLung = organ === 'lung';
  return (
    <View style={styles.charts}>
      {isLung && (
        <CaptionedChart caption={t('results.summary.lobeMap')}>
          <LobeMap metrics={metrics} height={LUNG_CHART_HEIGHT} />
        </CaptionedChart>
      )}
      <CaptionedChart caption={getDistributionName(distribution.distributionId)}>
        <DistributionChart
          distribution={distribution}
          height={isLung ? LUNG_CHART_HEIGHT : CHART_HEIGHT}
        />
      </CaptionedChart>
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { flexDirection: 'row', gap: spacing.sm },
  chart: { flex: 1, gap: spacing.xs },
});
