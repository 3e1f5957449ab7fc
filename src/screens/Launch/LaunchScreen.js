import { StatusBar, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { createStylesHook } from '../../styles';

/** Continues the native launch screen while the user's data opens. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Logo height={160} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.feature,
  },
}));
