import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../styles';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  primary: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** `action` is `{ label, onPress }`. Its button drops below the text where the row is too narrow. */
export function Banner({ tone = 'neutral', icon, title, message, action, style }) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        aria-live={isAlert ? 'polite' : undefined}
        style={styles.content}
      >
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={content} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <Text variant="label" color={content}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text variant="bodySmall" color={content}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button variant="secondary" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 190,
    gap: spacing.sm,
    padding: spacing.sm,
  },
  texts: { flex: 1 },
});
