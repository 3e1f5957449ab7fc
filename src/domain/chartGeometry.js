/** Chart layouts in plain coordinates, drawn by react-native-svg in the app and as SVG in reports. */
import { LOBE_CODES } from './lungMethods';
import lungOutline from './lungOutline.json';

const BAR_GAP_RATIO = 0.18;
const MINIMUM_BAR_HEIGHT = 2;
const MAXIMUM_BAR_WIDTH = 56;

/** The lobe map reaches its darkest colour here at the earliest, so a healthy batch stays pale. */
const MINIMUM_DARKEST_PREVALENCE = 0.4;

const INTERVAL_AXIS_LIMITS = [0.1, 0.25, 0.5, 1];

function createBarPath({ x, y, width, height }) {
  const radius = Math.min(width / 5, height, 6);
  const arc = `a${radius} ${radius} 0 0 1 ${radius}`;
  const side = height - radius;
  return `M${x} ${y + height}v${-side}${arc} ${-radius}h${width - 2 * radius}${arc} ${radius}v${side}Z`;
}

/**
 * Returns a bar per bin, rounded at the top. `labelHeight` is kept free above the tallest bar for
 * its count, and below the baseline for the bin labels. An empty bin has no `path`.
 */
export function layoutDistributionChart({ bins, width, height, labelHeight = 0 }) {
  const baselineY = height - labelHeight;
  const plotHeight = baselineY - labelHeight;
  const step = width / bins.length;
  const barWidth = Math.min(step * (1 - BAR_GAP_RATIO), MAXIMUM_BAR_WIDTH);
  const maximumCount = Math.max(1, ...bins.map(({ count }) => count));
  const bars = bins.map((bin, index) => {
    const barHeight = Math.max((bin.count / maximumCount) * plotHeight, MINIMUM_BAR_HEIGHT);
    const centerX = (index + 0.5) * step;
    const x = centerX - barWidth / 2;
    const box = { x, y: baselineY - barHeight, width: barWidth, height: barHeight };
    return { ...bin, ...box, centerX, path: bin.count === 0 ? null : createBarPath(box) };
  });
  return { bars, baselineY };
}

/** Returns the smallest round proportion that holds the intervals of all prevalence `results`. */
export function getIntervalAxisLimit(results) {
  const highestUpper = Math.max(0, ...results.map(({ interval }) => interval?.upper ?? 0));
  return INTERVAL_AXIS_LIMITS.find((limit) => highestUpper <= limit);
}

/** Returns the x positions of a scored prevalence and its interval on an axis from 0 to `axisLimit`. */
export function layoutIntervalBar({ result, axisLimit, width }) {
  const getX = (proportion) => (proportion / axisLimit) * width;
  return {
    valueX: getX(result.value),
    lowerX: getX(result.interval.lower),
    upperX: getX(result.interval.upper),
  };
}

/** Returns the outline of each lobe with its prevalence `result` and a `severity` from 0 to 1. */
export function layoutLobeMap(lungMetrics) {
  const prevalences = LOBE_CODES.map((lobeCode) => lungMetrics[lobeCode].value ?? 0);
  const darkestPrevalence = Math.max(MINIMUM_DARKEST_PREVALENCE, ...prevalences);
  const lobes = LOBE_CODES.map((lobeCode, index) => ({
    ...lungOutline.lobes[lobeCode],
    lobeCode,
    result: lungMetrics[lobeCode],
    severity: prevalences[index] / darkestPrevalence,
  }));
  return { ...lungOutline, lobes };
}
