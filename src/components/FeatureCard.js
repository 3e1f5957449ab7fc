import { View } from 'react-native';
import { createStylesHook, radius, spacing } from '../styles';

/** A card in the `feature` colour. Its text takes `onFeature` or `onFeatureSecondary`. */
export function FeatureCard({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.feature,
    borderRadius: radius.card,
  },
}));
