import { StyleSheet, View } from 'react-native';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '../styles';
import { Text } from './Text';

/** The header of a tab's screen. */
export function TitleBar({ title, overline, trailing }) {
  return (
    <View style={styles.bar}>
      <View>
        {Boolean(overline) && (
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
