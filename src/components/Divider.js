import { View } from 'react-native';
import { createStylesHook, spacing } from '../styles';

export function Divider({ isInset = false }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.lg },
}));
