import { View } from 'react-native';
import { createStylesHook, radius, spacing } from '../styles';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** A picture (`icon`, or any element as `picture`), a sentence and `action`: the props of a Button. */
export function EmptyState({ icon, picture, title, message, action }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {picture ?? <Icon name={icon} size={56} color="primary" />}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  picture: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  message: { maxWidth: 340 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
