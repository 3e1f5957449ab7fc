import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '../../../styles';

/** A title and a note on one line of fixed height, so that the buttons below never move. */
export function ScaleGroup({ title, note, role = 'radiogroup', children }) {
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE };
  return (
    <View role={role} style={styles.group}>
      <View style={styles.heading}>
        <Text role="heading" variant="bodyStrong" {...lineProps}>
          {title}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
          align="right"
          style={styles.note}
          {...lineProps}
        >
          {note}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ScaleRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  note: { flex: 1 },
  row: { flexDirection: 'row', gap: 7 },
});
