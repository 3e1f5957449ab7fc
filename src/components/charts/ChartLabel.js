import { Text as SvgText } from 'react-native-svg';
import { fontWeights, typography, useTheme } from '../../styles';

/** Text inside a chart. `variant` is a key of `typography`, and `color` a role of the theme. */
export function ChartLabel({ variant = 'caption', color = 'textSecondary', ...textProps }) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  return (
    <SvgText
      textAnchor="middle"
      {...textProps}
      fill={colors[color]}
      fontFamily={fontFamily}
      fontWeight={fontWeights[fontFamily]}
      fontSize={fontSize}
    />
  );
}
