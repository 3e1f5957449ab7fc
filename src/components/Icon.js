import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from '../styles';

/** A decorative glyph: the control or text around it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 24, color = 'textSecondary', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
});
