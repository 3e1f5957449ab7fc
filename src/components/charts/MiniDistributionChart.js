import Svg, { Path } from 'react-native-svg';
import { layoutDistributionChart } from '../../domain/chartGeometry';
import { useTheme } from '../../styles';
import { getBarColor } from './getBarColor';

const WIDTH = 60;
const HEIGHT = 26;

/** Unlabelled bars for a list row, whose own text gives the figure. */
export function MiniDistributionChart({ distribution }) {
  const { colors } = useTheme();
  const { bars } = layoutDistributionChart({ ...distribution, width: WIDTH, height: HEIGHT });
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      {bars
        .filter((bar) => bar.path !== null)
        .map((bar) => (
          <Path key={bar.label} d={bar.path} fill={getBarColor(bar.severity, colors)} />
        ))}
    </Svg>
  );
}
