import { Path } from 'react-native-svg';
import { getSeverityColors, useTheme } from '../../styles';

/** One bar of `layoutDistributionChart`. Normal pigs are grey, so every coloured bar is a lesion. */
export function Bar({ bar: { path, severity } }) {
  const { colors, isDark } = useTheme();
  if (path === null) {
    return null;
  }
  const fill = severity === 0 ? colors.outline : getSeverityColors(severity).fill;
  // The darkest colour would vanish on a dark card.
  const stroke = isDark && severity === 1 ? getSeverityColors(0.5).fill : 'none';
  return <Path d={path} fill={fill} stroke={stroke} />;
}
