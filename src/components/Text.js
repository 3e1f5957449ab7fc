import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { typography, useTheme } from '../styles';

/** `variant` is a key of `typography`, and `color` a role of the theme. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
});
