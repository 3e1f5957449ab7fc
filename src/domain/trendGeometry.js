import { scaleLinear, scaleTime } from 'd3-scale';
import { area, line } from 'd3-shape';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseCalendarDate, toCalendarDate } from './calendarDate';
import { calculateMedian } from './statistics';
import { countValues } from './valueCounts';

/** Above this many batches, a line through every one of them is unreadable. */
export const DENSE_POINT_COUNT = 40;
const MOVING_MEDIAN_WINDOW = 15;

const DEFAULT_MARGIN = { top: 10, right: 12, bottom: 24, left: 40 };
const MINIMUM_SPAN_DAYS = 14;
const MINIMUM_TICK_SPACING = 56;
const PLOT_INSET = 8;
const Y_TICK_COUNT = 4;
const MINIMUM_Y_LIMITS = { proportion: 0.1, percent: 2, score: 0.2 };

function createTimeScale(points, range) {
  const firstDate = parseCalendarDate(points[0].session.date);
  const lastDate = parseCalendarDate(points[points.length - 1].session.date);
  const missingDays = MINIMUM_SPAN_DAYS - differenceInCalendarDays(lastDate, firstDate);
  const paddingDays = Math.max(0, Math.ceil(missingDays / 2));
  return scaleTime([addDays(firstDate, -paddingDays), addDays(lastDate, paddingDays)], range);
}

function createValueScale(points, range) {
  const highestValue = points.reduce(
    (highest, { result }) => Math.max(highest, result.interval?.upper ?? result.value),
    MINIMUM_Y_LIMITS[points[0].result.unit],
  );
  return scaleLinear([0, highestValue], range).nice(Y_TICK_COUNT);
}

function listTimeTicks(timeScale) {
  const [startX, endX] = timeScale.range();
  const maximumTickCount = Math.max(2, Math.floor((endX - startX) / MINIMUM_TICK_SPACING));
  // d3 takes the count as a hint and can return more, so every nth tick is kept.
  const candidates = timeScale.ticks(maximumTickCount);
  const stride = Math.ceil(candidates.length / maximumTickCount);
  const dates = candidates.filter((_, index) => index % stride === 0);
  const unit = candidates.every((date) => date.getDate() === 1) ? 'month' : 'day';
  return dates.map((date) => ({ date: toCalendarDate(date), unit, x: timeScale(date) }));
}

function smoothMarkers(markers) {
  const radius = (MOVING_MEDIAN_WINDOW - 1) / 2;
  return markers.map(({ x }, index) => {
    const neighbors = markers.slice(Math.max(0, index - radius), index + radius + 1);
    const counts = neighbors.map((marker) => ({ score: marker, count: 1 }));
    return { x, y: calculateMedian(countValues(counts, ({ y }) => y)) };
  });
}

const createLinePath = line(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

const createBandPath = area(
  ({ x }) => x,
  ({ lowerY }) => lowerY,
  ({ upperY }) => upperY,
)
  .defined(({ lowerY }) => lowerY !== null)
  .digits(1);

/**
 * Lays out one or more trend `points`, oldest first, on a true time axis. The band joins each
 * batch's own interval. A dense chart has no band, and its line is the moving median of the batches.
 */
export function layoutTrendChart({ points, width, height, margin = DEFAULT_MARGIN }) {
  const { top, left } = margin;
  const plot = { top, left, right: width - margin.right, bottom: height - margin.bottom };
  const timeScale = createTimeScale(points, [plot.left + PLOT_INSET, plot.right - PLOT_INSET]);
  const valueScale = createValueScale(points, [plot.bottom, plot.top]);
  const markers = points.map(({ session, result }) => ({
    sessionId: session.id,
    isDraft: session.status === 'draft',
    x: timeScale(parseCalendarDate(session.date)),
    y: valueScale(result.value),
    lowerY: result.interval && valueScale(result.interval.lower),
    upperY: result.interval && valueScale(result.interval.upper),
  }));
  const isDense = markers.length > DENSE_POINT_COUNT;
  return {
    plot,
    markers,
    isDense,
    linePath: createLinePath(isDense ? smoothMarkers(markers) : markers),
    bandPath: isDense ? null : createBandPath(markers),
    xTicks: listTimeTicks(timeScale),
    yTicks: valueScale.ticks(Y_TICK_COUNT).map((value) => ({ value, y: valueScale(value) })),
  };
}

export function findNearestMarker(markers, { x, y }) {
  const getDistance = (marker) => Math.hypot(marker.x - x, marker.y - y);
  return markers.reduce((nearest, marker) =>
    getDistance(marker) < getDistance(nearest) ? marker : nearest,
  );
}
