import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/formatters';
import { CalibrationStore } from '../../stores/CalibrationStore';
import { createStylesHook, radius, spacing } from '../../styles';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useWorkspace } from '../hooks/useWorkspace';

export function CalibrationCard({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const workspace = useWorkspace();
  const { data: results } = useLiveQuery(
    useCallback(() => new CalibrationStore(workspace).loadResults(), [workspace]),
  );
  const lastResult = results?.[0];
  const subtitle = lastResult
    ? t('calibration.cardLastResult', {
        scale: t(`calibration.scale.${lastResult.scale}`),
        kappa: formatNumber(lastResult.kappa, 2),
      })
    : t('calibration.cardSubtitle');
  return (
    <Touchable
      aria-label={`${t('calibration.title')}, ${subtitle}`}
      onPress={onPress}
      style={styles.card}
    >
      <Icon name="crosshairs-gps" size={28} color="onFeatureSecondary" />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onFeature">
          {t('calibration.title')}
        </Text>
        <Text variant="secondary" color="onFeatureSecondary">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-right" color="onFeature" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.feature,
  },
  texts: { flex: 1 },
}));
