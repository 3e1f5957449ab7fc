import { scaleLinear } from 'd3-scale';
import { calculateContrastRatio } from './contrast';
import { palette } from './palette';

const MINIMUM_TEXT_CONTRAST = 4.5;

const severityScale = scaleLinear(
  [0, 0.25, 0.5, 0.75, 1],
  [palette.plum50, palette.plum200, palette.plum400, palette.plum600, palette.plum800],
).clamp(true);

/** Returns the fill and a readable text colour for `severity`, from 0 (normal) to 1 (worst). */
export function getSeverityColors(severity) {
  const fill = severityScale(severity);
  const isWhiteReadable = calculateContrastRatio(fill, palette.white) >= MINIMUM_TEXT_CONTRAST;
  return { fill, text: isWhiteReadable ? palette.white : palette.black };
}
