import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles';
import { Text } from './Text';

/** A heading with an optional `note` (text) or `trailing` (element) at its right. */
export function SectionHeading({ title, note, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="subheading" style={styles.text}>
        {title}
      </Text>
      {Boolean(note) && (
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {note}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
