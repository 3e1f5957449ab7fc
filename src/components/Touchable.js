import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a `Pressable` that dims while pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
