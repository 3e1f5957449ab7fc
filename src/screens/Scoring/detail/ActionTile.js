import { memo } from 'react';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, sizes, spacing } from '../../../styles';

/** A secondary action that shows whether it is active. The compact form fits beside the diagram. */
export const ActionTile = memo(function ActionTile({
  icon,
  label,
  isActive,
  isCompact,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isActive ? 'onPrimary' : 'primary';
  const isToggle = touchableProps.role === 'checkbox';
  return (
    <Touchable
      aria-label={label}
      aria-checked={isToggle ? isActive : undefined}
      {...touchableProps}
      style={[
        styles.tile,
        isCompact ? styles.compact : styles.wide,
        isActive && styles.active,
        touchableProps.disabled && !isActive && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      <Text
        variant={isCompact ? 'caption' : 'label'}
        color={color}
        align="center"
        maxFontSizeMultiplier={isCompact ? 1 : FIXED_LAYOUT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  compact: { width: 74, height: 54 },
  wide: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  active: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.5 },
}));
