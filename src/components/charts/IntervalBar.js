import Svg, { Line, Rect } from 'react-native-svg';
import { layoutIntervalBar } from '../../domain/chartGeometry';
import { getSeverityColors, useTheme } from '../../styles';
import { ChartFrame } from './ChartFrame';

const HEIGHT = 10;
const BAR_COLOR = getSeverityColors(0.5).fill;

/** A prevalence as a bar and its interval as a line. The row around it carries the text. */
export function IntervalBar({ result, axisLimit, style }) {
  const { colors } = useTheme();
  return (
    <ChartFrame height={HEIGHT} style={style}>
      {(width) => {
        const { valueX, lowerX, upperX } = layoutIntervalBar({ result, axisLimit, width });
        return (
          <Svg width={width} height={HEIGHT}>
            <Rect width={width} height={HEIGHT} rx={3} fill={colors.surfaceMuted} />
            <Rect width={valueX} height={HEIGHT} rx={3} fill={BAR_COLOR} />
            <Line
              x1={lowerX}
              x2={upperX}
              y1={HEIGHT / 2}
              y2={HEIGHT / 2}
              stroke={colors.text}
              strokeWidth={2}
            />
          </Svg>
        );
      }}
    </ChartFrame>
  );
}
