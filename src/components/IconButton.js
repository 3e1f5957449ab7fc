import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = memo(function IconButton({
  icon,
  label,
  color = 'text',
  disabled,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      disabled={disabled}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={disabled ? 'outline' : color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
