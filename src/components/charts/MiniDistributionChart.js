import Svg from 'react-native-svg';
import { layoutDistributionChart } from '../../domain/chartGeometry';
import { Bar } from './Bar';

const WIDTH = 60;
const HEIGHT = 26;

/** Unlabelled bars for a list row, whose own text gives the figure. */
export function MiniDistributionChart({ distribution }) {
  const { bars } = layoutDistributionChart({ ...distribution, width: WIDTH, height: HEIGHT });
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      {bars.map((bar) => (
        <Bar key={bar.label} bar={bar} />
      ))}
    </Svg>
  );
}
