import Svg, { G, Line } from 'react-native-svg';
import { layoutDistributionChart } from '../../domain/chartGeometry';
import { useFormatters } from '../../i18n/formatters';
import { useResultText } from '../../i18n/resultText';
import { useTheme } from '../../styles';
import { Bar } from './Bar';
import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';

const LABEL_HEIGHT = 18;
const LABEL_GAP = 4;

function Bars({ bins, width, height }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { bars, baselineY } = layoutDistributionChart({
    bins,
    width,
    height,
    labelHeight: LABEL_HEIGHT,
  });
  return (
    <Svg width={width} height={height}>
      <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.divider} />
      {bars.map((bar) => (
        <G key={bar.label}>
          <Bar bar={bar} />
          <ChartLabel
            x={bar.centerX}
            y={bar.y - LABEL_GAP}
            variant="badge"
            color={bar.count > 0 ? 'text' : 'textSecondary'}
          >
            {formatNumber(bar.count)}
          </ChartLabel>
          <ChartLabel x={bar.centerX} y={height - LABEL_GAP}>
            {bar.label}
          </ChartLabel>
        </G>
      ))}
    </Svg>
  );
}

export function DistributionChart({ distribution, height }) {
  const { describeDistribution } = useResultText();
  return (
    <ChartFrame label={describeDistribution(distribution)} height={height}>
      {(width) => <Bars bins={distribution.bins} width={width} height={height} />}
    </ChartFrame>
  );
}
