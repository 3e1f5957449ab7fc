import { View } from 'react-native';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, sizes, spacing } from '../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tabs within a screen. `options` are `{ value, label }`; longer labels get wider tabs by default. */
export function SegmentedControl({ options, value, isEvenlyDivided, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isEvenlyDivided && styles.evenTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.control,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  evenTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - 3,
  },
  selected: { backgroundColor: colors.surfaceSelected },
}));
