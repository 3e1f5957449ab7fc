import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { useResultText } from '../../i18n/resultText';
import { useTheme } from '../../styles';
import { ChartLabel } from './ChartLabel';

const MARKER_RADIUS = { dense: 2, regular: 3.5, selected: 6.5 };

function Axes({ layout: { plot, xTicks, yTicks }, unit }) {
  const { colors } = useTheme();
  const { formatTimeTick, formatValueTick } = useResultText();
  return (
    <>
      {yTicks.map(({ value, y }) => (
        <G key={value}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.divider} />
          <ChartLabel x={plot.left - 6} y={y + 4} textAnchor="end">
            {formatValueTick(value, unit)}
          </ChartLabel>
        </G>
      ))}
      {xTicks.map((tick) => (
        <G key={tick.date}>
          <Line
            x1={tick.x}
            x2={tick.x}
            y1={plot.bottom}
            y2={plot.bottom + 4}
            stroke={colors.outline}
          />
          <ChartLabel x={tick.x} y={plot.bottom + 18}>
            {formatTimeTick(tick)}
          </ChartLabel>
        </G>
      ))}
    </>
  );
}

function Marker({ marker: { x, y, isDraft }, radius }) {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={isDraft ? colors.surface : colors.primary}
      stroke={colors.primary}
      strokeWidth={isDraft ? 2 : 0}
    />
  );
}

/** One path for all dots, because each SVG element is a native view. */
function Dots({ markers, radius, opacity }) {
  const { colors } = useTheme();
  const arc = `a${radius} ${radius} 0 1 0`;
  const createDot = ({ x, y }) =>
    `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  return <Path d={markers.map(createDot).join('')} fill={colors.primary} fillOpacity={opacity} />;
}

function SelectedMarker({ marker }) {
  const { colors } = useTheme();
  const { x, y, lowerY, upperY } = marker;
  return (
    <>
      {lowerY !== null && (
        <Path
          d={`M${x} ${lowerY}V${upperY}m-4 0h8M${x - 4} ${lowerY}h8`}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
        />
      )}
      <Circle cx={x} cy={y} r={MARKER_RADIUS.selected + 2} fill={colors.surface} />
      <Marker marker={marker} radius={MARKER_RADIUS.selected} />
    </>
  );
}

/** Draws the result of `layoutTrendChart`. */
export function TrendPlot({ layout, unit, width, height, selectedSessionId }) {
  const { colors } = useTheme();
  const { markers, isDense, bandPath, linePath } = layout;
  const radius = isDense ? MARKER_RADIUS.dense : MARKER_RADIUS.regular;
  return (
    <Svg width={width} height={height}>
      <Axes layout={layout} unit={unit} />
      {bandPath && <Path d={bandPath} fill={colors.primary} fillOpacity={0.13} />}
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.25}
        strokeLinejoin="round"
      />
      <Dots markers={markers} radius={radius} opacity={isDense ? 0.35 : 1} />
      {markers
        .filter(({ isDraft }) => isDraft)
        .map((marker) => (
          <Marker key={marker.sessionId} marker={marker} radius={MARKER_RADIUS.regular} />
        ))}
      <SelectedMarker marker={markers.find(({ sessionId }) => sessionId === selectedSessionId)} />
    </Svg>
  );
}
