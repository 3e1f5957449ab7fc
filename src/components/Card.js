import { View } from 'react-native';
import { createStylesHook, radius, spacing } from '../styles';

/** Pass `isPadded={false}` for rows that bring their own padding. */
export function Card({ isPadded = true, style, ...viewProps }) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
