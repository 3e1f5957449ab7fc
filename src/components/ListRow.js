import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `onPress` the row is a button, and ends in a chevron unless `trailing` is given. */
export function ListRow({
  title,
  subtitle,
  email,
  value,
  icon,
  leading,
  trailing,
  isDanger,
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  const label = [title, subtitle, email, value].filter(Boolean).join(', ');
  return (
    <Container {...(onPress && { onPress, 'aria-label': label })} style={styles.row}>
      {leading}
      {icon && <Icon name={icon} color={isDanger ? 'danger' : 'primary'} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDanger ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {Boolean(email) && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="bodySmall" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
});
