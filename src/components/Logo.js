import { View } from 'react-native';
import { createStylesHook, radius } from '../styles';
import { LungDiagram } from './LungDiagram';

const LOGO_LOBES = {
  cranialLeft: { severity: 0.25 },
  cranialRight: { severity: 0.25 },
  middleLeft: { severity: 0.5 },
  middleRight: { severity: 0.75 },
  caudalLeft: { severity: 0 },
  caudalRight: { severity: 0 },
  accessory: { severity: 0 },
};

export function Logo({ height }) {
  return <LungDiagram lobes={LOGO_LOBES} height={height} background="feature" />;
}

/** The logo on a teal disc that fills its parent, as the picture of an empty state. */
export function RoundLogo() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <Logo height={88} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.feature,
    borderRadius: radius.pill,
  },
}));
