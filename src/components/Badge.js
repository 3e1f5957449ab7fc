import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

export function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="badge" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
