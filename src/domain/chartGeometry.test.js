import { getIntervalAxisLimit, layoutDistributionChart, layoutLobeMap } from './chartGeometry';
import { LOBE_CODES } from './lungMethods';

const layoutCounts = (counts) =>
  layoutDistributionChart({ bins: counts.map((count) => ({ count })), width: 150, height: 100 })
    .bars;

test('bar heights are proportional to their counts', () => {
  expect(layoutCounts([40, 10]).map(({ height }) => height)).toEqual([100, 25]);
});

test('one pig among thousands still has a visible bar', () => {
  expect(layoutCounts([5000, 1])[1].height).toBe(2);
});

test('an empty bin has no bar', () => {
  expect(layoutCounts([5, 0])[1].path).toBeNull();
});

test('the axis of interval bars holds the widest interval', () => {
  expect(getIntervalAxisLimit([{ interval: { upper: 0.08 } }, { interval: { upper: 0.26 } }])).toBe(
    0.5,
  );
});

test('the lobe map of a nearly healthy batch stays pale', () => {
  const metrics = Object.fromEntries(LOBE_CODES.map((lobeCode) => [lobeCode, { value: 0.02 }]));
  expect(layoutLobeMap(metrics).lobes[0].severity).toBeCloseTo(0.05);
});
