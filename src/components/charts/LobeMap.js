import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutLobeMap } from '../../domain/chartGeometry';
import { useResultText } from '../../i18n/resultText';
import { LUNG_ASPECT_RATIO, LungDiagram } from '../LungDiagram';
import { Text } from '../Text';

/** The prevalence of pneumonia in each lobe. `metrics` are those of a lung section. */
export function LobeMap({ metrics, height }) {
  const { t } = useTranslation();
  const { describeMetric, formatValue } = useResultText();
  const { lobes } = layoutLobeMap(metrics);
  // The caption carries the percent sign, for which the narrow lobes have no room.
  const labelledLobes = lobes.map(({ lobeCode, severity, result }) => [
    lobeCode,
    { severity, label: formatValue(result).replace(/\s?%/, '') },
  ]);
  const descriptions = lobes.map(({ result }) => describeMetric(result));
  return (
    <View
      accessible
      role="img"
      aria-label={[t('results.summary.lobeMap'), ...descriptions].join('. ')}
      style={[styles.map, { width: height * LUNG_ASPECT_RATIO }]}
    >
      <LungDiagram lobes={Object.fromEntries(labelledLobes)} height={height} labelSize={28} />
      <View style={styles.sides}>
        {['left', 'right'].map((side) => (
          <Text key={side} variant="caption" color="textSecondary" allowFontScaling={false}>
            {t(`domain.side.${side}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: 'center' },
  sides: {
    position: 'absolute',
    top: '10%',
    left: '8%',
    right: '8%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
