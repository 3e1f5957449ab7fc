import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Measures its width and draws `children(width)`. Screen readers get `label` instead. */
export function ChartFrame({ label, height, style, children }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[{ height }, style]}
    >
      <View aria-hidden style={styles.drawing}>
        {width > 0 && children(width)}
      </View>
    </View>
  );
}

// Out of the flow, so that the drawing never holds the frame at an earlier width.
const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
});
