import {
  calculateMean,
  calculateMeanInterval,
  calculateMedian,
  calculateNewcombeInterval,
  calculatePleurisyIndex,
  calculateWeightedKappa,
  calculateWilsonInterval,
  isSmallSample,
} from './statistics';

const closeInterval = (lower, upper) => ({
  lower: expect.closeTo(lower, 4),
  upper: expect.closeTo(upper, 4),
});

const toValueCounts = (countsByValue) => countsByValue.map((count, value) => ({ value, count }));

describe('published values', () => {
  test('the Wilson interval of 81 in 263', () => {
    expect(calculateWilsonInterval(81, 263)).toEqual(closeInterval(0.2553, 0.3662));
  });

  test('the Wilson interval of 0 in 20 starts at exactly 0', () => {
    expect(calculateWilsonInterval(0, 20)).toEqual({ lower: 0, upper: expect.closeTo(0.1611, 4) });
  });

  test('the Newcombe interval of 56 in 70 against 48 in 80', () => {
    expect(calculateNewcombeInterval(56, 70, 48, 80)).toEqual(closeInterval(0.0524, 0.3339));
  });

  test('the APP index of 1,000 lungs', () => {
    expect(calculatePleurisyIndex([700, 58, 143, 83, 16])).toBeCloseTo(0.599, 10);
  });

  test('the weighted kappa of two grades', () => {
    const matrix = [
      [19, 10],
      [6, 256],
    ];
    expect(calculateWeightedKappa(matrix)).toBeCloseTo(0.6736, 4);
  });
});

test('the Wilson interval ends at exactly 1 when every pig is affected', () => {
  expect(calculateWilsonInterval(29, 29).upper).toBe(1);
});

test('kappa counts a miss by two grades twice', () => {
  const matrix = [
    [2, 0, 1],
    [0, 3, 0],
    [0, 1, 3],
  ];
  // Observed disagreement 3/10; expected (3·12 + 3·6 + 4·8)/100.
  expect(calculateWeightedKappa(matrix)).toBeCloseTo(1 - 0.3 / 0.86, 10);
});

test('kappa is null when both raters use one grade only', () => {
  const matrix = [
    [5, 0],
    [0, 0],
  ];
  expect(calculateWeightedKappa(matrix)).toBeNull();
});

test('the median of an even number of pigs lies between the middle two', () => {
  expect(calculateMedian(toValueCounts([2, 0, 0, 2]))).toBe(1.5);
});

test.each([
  ['mean', () => calculateMean([])],
  ['median', () => calculateMedian([])],
  ['Wilson interval', () => calculateWilsonInterval(0, 0)],
  ['Newcombe interval', () => calculateNewcombeInterval(3, 10, 0, 0)],
  ['APP index', () => calculatePleurisyIndex([0, 0, 0, 0, 0])],
])('the %s of no pigs is null', (_, calculate) => {
  expect(calculate()).toBeNull();
});

test('the interval of a mean spans 1.96 standard errors each way', () => {
  // Mean 1, variance 50/49, standard error 1/7.
  expect(calculateMeanInterval(toValueCounts([25, 0, 25]))).toEqual(closeInterval(0.72, 1.28));
});

test('the interval of a mean does not pass the top of the scale', () => {
  expect(calculateMeanInterval(toValueCounts([1, 0, 0, 29])).upper).toBe(3);
});

test('a mean of fewer than 30 pigs has no interval', () => {
  expect(calculateMeanInterval(toValueCounts([15, 14]))).toBeNull();
});

test('a mean of identical scores has no interval', () => {
  expect(calculateMeanInterval(toValueCounts([100]))).toBeNull();
});

test.each([
  [0, false],
  [1, true],
  [29, true],
  [30, false],
])('isSmallSample(%i) is %s', (sampleSize, expected) => {
  expect(isSmallSample(sampleSize)).toBe(expected);
});
