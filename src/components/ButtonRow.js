import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles';

/** Buttons side by side. They stack when their labels do not fit on one line. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => cloneElement(button, { style: styles.button }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
