import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles';
import { useLungTotalText } from '../useLungTotalText';

export const LungTotal = observer(function LungTotal({ hasEstimate }) {
  const { t } = useTranslation();
  const total = useLungTotalText();
  const noteProps = { variant: 'secondary', color: 'textSecondary', maxFontSizeMultiplier: 1 };
  return (
    <View accessible role="status" aria-label={total.label} style={styles.total}>
      <Text {...noteProps}>{t('scoring.total')}</Text>
      <View style={styles.valueRow}>
        <Text variant="figure" maxFontSizeMultiplier={1}>
          {total.value}
        </Text>
        <Text {...noteProps}>{total.maximum}</Text>
      </View>
      {hasEstimate && <Text {...noteProps}>{total.estimate}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({
  // Fixed and out of the flow, so that a new total does not lay out the rest of the screen.
  total: {
    position: 'absolute',
    top: 6,
    left: spacing.md,
    width: 120,
    height: 66,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs, marginVertical: -3 },
});
