/**
 * Descriptive statistics on value counts: `[{ value, count }]`, in ascending order of `value`.
 * Proportions and their intervals are fractions from 0 to 1. A statistic of no observations is null.
 */

/** The standard normal quantile of a two-sided 95% interval. */
const Z = 1.959963984540054;

const SMALL_SAMPLE_LIMIT = 30;

function sumBy(items, getTerm) {
  return items.reduce((sum, item, index) => sum + getTerm(item, index), 0);
}

export function sumCounts(counts) {
  return sumBy(counts, ({ count }) => count);
}

export function isSmallSample(sampleSize) {
  return sampleSize > 0 && sampleSize < SMALL_SAMPLE_LIMIT;
}

export function calculateMean(valueCounts) {
  const sampleSize = sumCounts(valueCounts);
  return sampleSize === 0
    ? null
    : sumBy(valueCounts, ({ value, count }) => value * count) / sampleSize;
}

function getValueAtIndex(valueCounts, index) {
  let cumulativeCount = 0;
  return valueCounts.find(({ count }) => {
    cumulativeCount += count;
    return index < cumulativeCount;
  }).value;
}

export function calculateMedian(valueCounts) {
  const sampleSize = sumCounts(valueCounts);
  if (sampleSize === 0) {
    return null;
  }
  const middleIndex = (sampleSize - 1) / 2;
  const lowerValue = getValueAtIndex(valueCounts, Math.floor(middleIndex));
  const upperValue = getValueAtIndex(valueCounts, Math.ceil(middleIndex));
  return (lowerValue + upperValue) / 2;
}

/**
 * Returns the 95% normal-approximation interval of the mean of non-negative values. It is null for
 * a small sample, where skewed lesion scores break the approximation, and for identical values,
 * where a zero width would claim certainty.
 */
export function calculateMeanInterval(valueCounts) {
  const sampleSize = sumCounts(valueCounts);
  if (sampleSize < SMALL_SAMPLE_LIMIT || valueCounts.length < 2) {
    return null;
  }
  const mean = calculateMean(valueCounts);
  const sumOfSquares = sumBy(valueCounts, ({ value, count }) => count * (value - mean) ** 2);
  const margin = Z * Math.sqrt(sumOfSquares / (sampleSize - 1) / sampleSize);
  const highestValue = valueCounts[valueCounts.length - 1].value;
  return { lower: Math.max(0, mean - margin), upper: Math.min(highestValue, mean + margin) };
}

/** Returns the 95% Wilson score interval of a proportion, without continuity correction. */
export function calculateWilsonInterval(affectedCount, sampleSize) {
  if (sampleSize === 0) {
    return null;
  }
  const denominator = sampleSize + Z ** 2;
  const center = (affectedCount + Z ** 2 / 2) / denominator;
  const variance = (affectedCount * (sampleSize - affectedCount)) / sampleSize;
  const margin = (Z * Math.sqrt(variance + Z ** 2 / 4)) / denominator;
  // The limits at 0 and 1 are exact; the formula misses them by a rounding error.
  return {
    lower: affectedCount === 0 ? 0 : center - margin,
    upper: affectedCount === sampleSize ? 1 : center + margin,
  };
}

/** Returns Newcombe's 95% hybrid score interval for the first proportion minus the second. */
export function calculateNewcombeInterval(firstCount, firstSize, secondCount, secondSize) {
  if (firstSize === 0 || secondSize === 0) {
    return null;
  }
  const first = firstCount / firstSize;
  const second = secondCount / secondSize;
  const firstInterval = calculateWilsonInterval(firstCount, firstSize);
  const secondInterval = calculateWilsonInterval(secondCount, secondSize);
  return {
    lower: first - second - Math.hypot(first - firstInterval.lower, secondInterval.upper - second),
    upper: first - second + Math.hypot(firstInterval.upper - first, second - secondInterval.lower),
  };
}

/** Returns the APP index. `countsByGrade[grade]` is the number of lungs with that SPES grade. */
export function calculatePleurisyIndex(countsByGrade) {
  return calculateMean(
    countsByGrade.map((count, grade) => ({ value: getPleurisyIndexTerm(grade), count })),
  );
}

export function isDorsocaudalPleurisy(grade) {
  return grade >= 2;
}

/** Only dorsocaudal pleurisy counts towards the APP index. */
export function getPleurisyIndexTerm(grade) {
  return isDorsocaudalPleurisy(grade) ? grade : 0;
}

/**
 * Returns Cohen's kappa with linear weights. `confusionMatrix[i][j]` counts the cases that one
 * rater graded i and the other j. It is null when chance alone gives no disagreement.
 */
export function calculateWeightedKappa(confusionMatrix) {
  const rowTotals = confusionMatrix.map((row) => sumBy(row, (count) => count));
  const columnTotals = confusionMatrix.map((_, j) => sumBy(confusionMatrix, (row) => row[j]));
  const caseCount = sumBy(rowTotals, (count) => count);
  const sumDisagreement = (getCount) =>
    sumBy(confusionMatrix, (row, i) => sumBy(row, (_, j) => Math.abs(i - j) * getCount(i, j)));
  const observed = sumDisagreement((i, j) => confusionMatrix[i][j] * caseCount);
  const expected = sumDisagreement((i, j) => rowTotals[i] * columnTotals[j]);
  return expected === 0 ? null : 1 - observed / expected;
}
