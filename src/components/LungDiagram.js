import { memo } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { LOBE_CODES } from '../domain/lungMethods';
import lungOutline from '../domain/lungOutline.json';
import { fonts, fontWeights, getSeverityColors, useTheme } from '../styles';

export const LUNG_ASPECT_RATIO = lungOutline.width / lungOutline.height;

const Lobe = memo(function Lobe({ lobeCode, severity, label, labelSize, gapColor }) {
  const { colors } = useTheme();
  const { path, labelX, labelY } = lungOutline.lobes[lobeCode];
  const isScored = severity !== null;
  const { fill, text } = isScored
    ? getSeverityColors(severity)
    : { fill: gapColor, text: colors.textSecondary };
  return (
    <>
      <Path
        d={path}
        fill={fill}
        stroke={isScored ? gapColor : colors.outline}
        strokeWidth={isScored ? 4 : 2.5}
        strokeLinejoin="round"
      />
      {label !== undefined && (
        <SvgText
          x={labelX}
          y={labelY + labelSize * 0.36}
          fill={text}
          fontFamily={fonts.bold}
          fontWeight={fontWeights[fonts.bold]}
          fontSize={labelSize}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      )}
    </>
  );
});

/**
 * The lungs in dorsal view. `lobes` maps each lobe code to `{ severity, label }`, with `severity`
 * from 0 to 1, or null when unscored. `background` is the theme role of the colour behind it.
 */
export function LungDiagram({
  lobes,
  height,
  selectedLobeCode,
  labelSize = 26,
  background = 'surface',
}) {
  const { colors } = useTheme();
  return (
    <Svg
      width={height * LUNG_ASPECT_RATIO}
      height={height}
      viewBox={`0 0 ${lungOutline.width} ${lungOutline.height}`}
    >
      <Path d={lungOutline.tracheaPath} fill={colors.trachea} />
      {LOBE_CODES.map((lobeCode) => (
        <Lobe
          key={lobeCode}
          lobeCode={lobeCode}
          severity={lobes[lobeCode].severity}
          label={lobes[lobeCode].label}
          labelSize={labelSize}
          gapColor={colors[background]}
        />
      ))}
      {selectedLobeCode && (
        <Path
          d={lungOutline.lobes[selectedLobeCode].path}
          fill="none"
          stroke={colors.primary}
          strokeWidth={6}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
