import { View } from 'react-native';
import { createStylesHook, radius, sizes, spacing } from '../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The label above a form control, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  const styles = useFieldStyles();
  useAnnouncement(error && [label, error].filter(Boolean).join(': '));
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The box of a field whose value is chosen, not typed. */
export function FieldValue({ text, icon, isPlaceholder, isInvalid, disabled }) {
  const styles = useFieldStyles();
  return (
    <View
      style={[
        styles.box,
        styles.valueBox,
        isInvalid && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      <Text color={isPlaceholder || disabled ? 'textSecondary' : 'text'} style={styles.value}>
        {text}
      </Text>
      <Icon name={disabled ? 'lock-outline' : icon} size={22} />
    </View>
  );
}

export const useFieldStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  valueBox: {
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  value: { flex: 1 },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
}));
