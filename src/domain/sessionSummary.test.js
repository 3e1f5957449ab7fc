import { calculateMetric } from './metrics';
import { calculateChange } from './sessionSummary';

const buildResult = (affectedCount, scoredCount, metricId = 'ileitis') =>
  calculateMetric(metricId, [
    { score: { ileitisGrade: 1 }, count: affectedCount },
    { score: { ileitisGrade: 0 }, count: scoredCount - affectedCount },
  ]);

test.each([
  ['higher', [56, 70], [48, 80]],
  ['lower', [48, 80], [56, 70]],
  ['unclear', [7, 10], [4, 10]],
  ['unclear', [0, 50], [0, 50]],
])('the change is %s for %j against %j', (expected, counts, previousCounts) => {
  const change = calculateChange(buildResult(...counts), buildResult(...previousCounts));
  expect(change.direction).toBe(expected);
});

test('the points of a change agree with the rounded percentages', () => {
  // 58.4% shows as 58% and 41.6% as 42%, although they are 16.8 points apart.
  expect(calculateChange(buildResult(416, 1000), buildResult(584, 1000)).pointCount).toBe(16);
});

test('there is no change from a batch that was not scored', () => {
  expect(calculateChange(buildResult(5, 10), buildResult(0, 0))).toBeNull();
});

test('a mean is never called higher or lower', () => {
  const results = [90, 10].map((count) => buildResult(count, 100, 'meanIleitisGrade'));
  expect(calculateChange(...results)).toBeNull();
});
