import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeatureCard } from '../../components/FeatureCard';
import { Text } from '../../components/Text';
import { getKappaLevel } from '../../domain/calibration';
import { useFormatters } from '../../i18n/formatters';
import { spacing } from '../../styles';

function Figure({ label, value, note }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="secondary" color="onFeatureSecondary">
        {label}
      </Text>
      <Text variant="display" color="onFeature">
        {value}
      </Text>
      {Boolean(note) && (
        <Text variant="secondary" color="onFeatureSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

export function ResultCard({ result: { correctCount, questionCount, kappa } }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  return (
    <FeatureCard>
      <Text role="heading" variant="heading" color="onFeature">
        {t(`calibration.level.${getKappaLevel(kappa)}`)}
      </Text>
      <View style={styles.figures}>
        <Figure
          label={t('calibration.agreement')}
          value={formatPercent(correctCount / questionCount)}
          note={t('calibration.correctCount', { correctCount, questionCount })}
        />
        <Figure label={t('calibration.kappa')} value={formatNumber(kappa, 2)} />
      </View>
      <Text variant="secondary" color="onFeatureSecondary">
        {t('calibration.kappaExplanation')}
      </Text>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1 },
});
