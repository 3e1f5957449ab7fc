import { StyleSheet, View } from 'react-native';
import { useResultText } from '../../i18n/resultText';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '../../styles';
import { Text } from '../Text';
import { MiniDistributionChart } from './MiniDistributionChart';

/** The main distribution and prevalence of a session. A session without scores has no headline. */
export function SessionHeadline({ headline }) {
  const { describeHeadline } = useResultText();
  if (!headline) {
    return null;
  }
  return (
    <View style={styles.headline}>
      <MiniDistributionChart distribution={headline.distribution} />
      <Text
        variant="secondary"
        color="textSecondary"
        align="right"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {describeHeadline(headline)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: 124 },
});
