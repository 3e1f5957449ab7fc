import { Children, cloneElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../styles';

/** The width that a date and its icon need at the normal text size. */
const FIELD_WIDTH = 150;

/** Short fields side by side. They stack when enlarged text does not fit them. */
export function FieldRow({ children, style }) {
  const fieldStyle = { flexGrow: 1, flexBasis: FIELD_WIDTH * useWindowDimensions().fontScale };
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((field) => cloneElement(field, { style: fieldStyle }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
