import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  FIXED_LAYOUT_FONT_SCALE,
  radius,
  sizes,
  spacing,
  useIsTextEnlarged,
  useTheme,
} from '../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'surface', content: 'primary', border: 'outline' },
  text: { content: 'primary' },
  danger: { background: 'danger', content: 'onDanger' },
  dangerSecondary: { background: 'surface', content: 'danger', border: 'outline' },
  onFeature: { background: 'onFeature', content: 'feature' },
};

function getColorRoles(variant, isDisabled) {
  const roles = VARIANTS[variant];
  return isDisabled
    ? { background: roles.background && 'divider', content: 'textSecondary' }
    : roles;
}

/**
 * `variant` is a key of `VARIANTS`; `size` is `small`, `regular` or `large`. `isFixedLayout` limits
 * the label's growth, for a button in a bar that cannot scroll.
 */
export const Button = memo(function Button({
  label,
  variant = 'primary',
  size = 'regular',
  isFixedLayout = size === 'large',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, content, border } = getColorRoles(variant, disabled);
  const isTextEnlarged = useIsTextEnlarged();
  const colorStyle = {
    backgroundColor: colors[background],
    borderColor: colors[border] ?? 'transparent',
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], colorStyle, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isTextEnlarged && !isLoading && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        color={content}
        align="center"
        maxFontSizeMultiplier={isFixedLayout ? FIXED_LAYOUT_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && !isTextEnlarged && <Icon name={trailingIcon} size={20} color={content} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  small: { minHeight: sizes.touchTarget },
  regular: { minHeight: sizes.control },
  large: { minHeight: sizes.advanceButton, borderRadius: radius.card },
  label: { flexShrink: 1 },
});
