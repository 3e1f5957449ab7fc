import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';
import { parseCalendarDate, toCalendarDate } from './calendarDate';
import { findNearestMarker, layoutTrendChart } from './trendGeometry';

function layoutDays(dayOffsets, getValue = () => 0.4) {
  const points = dayOffsets.map((dayOffset, index) => ({
    session: {
      id: index,
      date: toCalendarDate(addDays(parseCalendarDate('2026-01-05'), dayOffset)),
    },
    result: { unit: 'proportion', value: getValue(index), interval: { lower: 0, upper: 1 } },
  }));
  return layoutTrendChart({ points, width: 296, height: 188 });
}

const dayOffsetsArbitrary = fc
  .array(fc.nat(4000), { minLength: 1, maxLength: 8 })
  .map((dayOffsets) => dayOffsets.sort((first, second) => first - second));

test('batches are spaced by the time between them', () => {
  const [first, second, third] = layoutDays([0, 10, 40]).markers;
  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.25);
});

test('a single batch is centred', () => {
  const { markers, plot } = layoutDays([0]);
  expect(markers[0].x).toBeCloseTo((plot.left + plot.right) / 2);
});

test('the line through 500 batches ignores a single outlier', () => {
  const dayOffsets = Array.from({ length: 500 }, (_, index) => index);
  const withOutlier = layoutDays(dayOffsets, (index) => (index === 250 ? 1 : 0.4));
  expect(withOutlier.linePath).toBe(layoutDays(dayOffsets).linePath);
});

test('any span has a date label, and no two labels collide', () => {
  const property = fc.property(dayOffsetsArbitrary, (dayOffsets) => {
    const { xTicks } = layoutDays(dayOffsets);
    expect(xTicks.length).toBeGreaterThan(0);
    xTicks.slice(1).forEach((tick, index) => expect(tick.x - xTicks[index].x).toBeGreaterThan(44));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a tap finds the nearer of two batches of one day', () => {
  const { markers } = layoutDays([0, 0], (index) => [0.2, 0.8][index]);
  expect(findNearestMarker(markers, { x: 0, y: markers[1].y + 5 })).toBe(markers[1]);
});
