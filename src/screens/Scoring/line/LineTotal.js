import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles';
import { useLungTotalText } from '../useLungTotalText';

export const LINE_TOTAL_HEIGHT = 28;

export const LineTotal = observer(function LineTotal() {
  const { t } = useTranslation();
  const total = useLungTotalText();
  const noteProps = { variant: 'secondary', color: 'textSecondary', maxFontSizeMultiplier: 1 };
  return (
    <View style={styles.totalSlot}>
      <View accessible role="status" aria-label={total.label} style={styles.total}>
        <Text {...noteProps} style={styles.totalLabel}>
          {t('scoring.total')}
        </Text>
        <Text variant="figureSmall" maxFontSizeMultiplier={1}>
          {total.value}
        </Text>
        <Text {...noteProps}>{total.maximum}</Text>
        <Text {...noteProps} style={styles.estimate}>
          {total.estimate}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  totalSlot: { height: LINE_TOTAL_HEIGHT },
  // Fixed and out of the flow, so that a new total does not lay out the grid.
  total: {
    position: 'absolute',
    top: 0,
    width: '100%',
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    height: LINE_TOTAL_HEIGHT,
    paddingTop: spacing.xs,
  },
  totalLabel: { width: 72 },
  estimate: { marginLeft: 'auto', marginRight: 2 },
});
