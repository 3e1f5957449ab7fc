import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
};

/** A checkbox or radio button (`role`) whose whole row is the target. */
export function ChoiceRow({
  role = 'checkbox',
  title,
  subtitle,
  note,
  isChecked,
  disabled,
  onPress,
  style,
}) {
  const iconColor = isChecked ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={[title, subtitle, note].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={disabled ? 'outline' : iconColor}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={disabled ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(note) && (
        <Text variant="secondary" color="textSecondary" align="right" style={styles.note}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  note: { maxWidth: '45%' },
});
