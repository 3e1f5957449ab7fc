import { View } from 'react-native';
import { createStylesHook, FIXED_LAYOUT_FONT_SCALE, radius, sizes, spacing } from '../styles';
import { Icon } from './Icon';
import { OptionPicker } from './OptionPicker';
import { Text } from './Text';

/** A compact picker that shows only the selected option. `label` is its accessible name. */
export function FilterChip({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <OptionPicker
      label={label}
      options={options}
      value={value}
      onChange={onChange}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          style={styles.text}
        >
          {options.find((option) => option.value === value)?.label}
        </Text>
        <Icon name="chevron-down" size={18} color="text" />
      </View>
    </OptionPicker>
  );
}

export function FilterChipRow({ children }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 40,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  text: { flexShrink: 1 },
}));
