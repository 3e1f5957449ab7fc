import { LOBE_CODES, LUNG_METHODS } from './lungMethods';
import {
  AFFECTED_SEGMENTS,
  HEART_SEVERITIES,
  ILEITIS_GRADES,
  LIVER_SCORES,
  PLEURISY_GRADES,
} from './organs';
import { createFieldSource, SOURCES } from './scoreSources';
import {
  calculateMean,
  calculateMeanInterval,
  calculateMedian,
  calculatePleurisyIndex,
  calculateWilsonInterval,
  getPleurisyIndexTerm,
  isDorsocaudalPleurisy,
  sumCounts,
} from './statistics';
import { countValues } from './valueCounts';

const filterAffected = (valueCounts) => valueCounts.filter(({ value }) => value > 0);

/** Each statistic turns value counts into the figures of a metric result. */
const STATISTICS = {
  prevalence(valueCounts) {
    const scoredCount = sumCounts(valueCounts);
    const affectedCount = sumCounts(filterAffected(valueCounts));
    return {
      value: scoredCount === 0 ? null : affectedCount / scoredCount,
      interval: calculateWilsonInterval(affectedCount, scoredCount),
      affectedCount,
    };
  },
  mean: (valueCounts) => ({
    value: calculateMean(valueCounts),
    interval: calculateMeanInterval(valueCounts),
  }),
  median: (valueCounts) => ({ value: calculateMedian(valueCounts), interval: null }),
  meanAmongAffected: (valueCounts) => ({
    ...STATISTICS.mean(filterAffected(valueCounts)),
    affectedCount: sumCounts(filterAffected(valueCounts)),
  }),
  pleurisyIndex: (valueCounts) => ({
    value: calculatePleurisyIndex(
      PLEURISY_GRADES.map((grade) => sumCounts(valueCounts.filter(({ value }) => value === grade))),
    ),
    interval: calculateMeanInterval(valueCounts),
  }),
};

const definePrevalence = (source) => ({ ...source, statistic: 'prevalence' });

const defineFinding = (organ, field, isPresent = Boolean) =>
  definePrevalence(createFieldSource(organ, field, (value) => Number(isPresent(value))));

const { lungTotal, percentAffected, pleurisyGrade, ileitisGrade, heartSeverity, liverFindings } =
  SOURCES;

const lobeMetrics = LOBE_CODES.map((lobeCode) => [
  lobeCode,
  definePrevalence(createFieldSource('lung', 'lobes', (lobes) => lobes?.[lobeCode] ?? null)),
]);

const segmentMetrics = AFFECTED_SEGMENTS.map((segment) => [
  segment,
  defineFinding('intestine', 'segment', (value) => value === segment),
]);

/** Every figure that the app reports, in display order. `isLungTotal` marks the method's scale. */
export const METRICS = {
  pneumonia: definePrevalence(lungTotal),
  meanLungTotal: { ...lungTotal, statistic: 'mean', isLungTotal: true },
  medianLungTotal: { ...lungTotal, statistic: 'median', isLungTotal: true },
  meanAffectedLungTotal: { ...lungTotal, statistic: 'meanAmongAffected', isLungTotal: true },
  meanPercentAffected: { ...percentAffected, statistic: 'mean', isPercent: true },
  pleurisy: definePrevalence(pleurisyGrade),
  dorsocaudalPleurisy: defineFinding('lung', 'pleurisy', isDorsocaudalPleurisy),
  meanPleurisyGrade: { ...pleurisyGrade, statistic: 'mean' },
  appIndex: {
    ...createFieldSource('lung', 'pleurisy', getPleurisyIndexTerm),
    statistic: 'pleurisyIndex',
  },
  scars: defineFinding('lung', 'scar'),
  ...Object.fromEntries(lobeMetrics),

  ileitis: definePrevalence(ileitisGrade),
  meanIleitisGrade: { ...ileitisGrade, statistic: 'mean' },
  ...Object.fromEntries(segmentMetrics),

  heartFinding: definePrevalence(heartSeverity),
  meanHeartSeverity: { ...heartSeverity, statistic: 'mean' },
  pericarditis: defineFinding('heart', 'pericarditis'),
  myocarditis: defineFinding('heart', 'myocarditis'),
  otherHeartFinding: defineFinding('heart', 'other'),

  liverFinding: definePrevalence(liverFindings),
  meanLiverFindings: { ...liverFindings, statistic: 'mean' },
  milkSpots: defineFinding('liver', 'milkSpotBand', (band) => band !== 'none'),
  discoloration: defineFinding('liver', 'discoloration'),
  abscess: defineFinding('liver', 'abscess'),
};

/** The prevalence, mean and distribution that stand for each organ. All read the same source. */
export const MAIN_FIGURES = {
  lung: { prevalenceId: 'pneumonia', meanId: 'meanLungTotal', distributionId: 'lungTotal' },
  intestine: {
    prevalenceId: 'ileitis',
    meanId: 'meanIleitisGrade',
    distributionId: 'ileitisGrade',
  },
  heart: {
    prevalenceId: 'heartFinding',
    meanId: 'meanHeartSeverity',
    distributionId: 'heartSeverity',
  },
  liver: {
    prevalenceId: 'liverFinding',
    meanId: 'meanLiverFindings',
    distributionId: 'liverFindings',
  },
};

export function getMaximumScore(organ, lungMethod) {
  const scores = { intestine: ILEITIS_GRADES, heart: HEART_SEVERITIES, liver: LIVER_SCORES };
  return organ === 'lung' ? LUNG_METHODS[lungMethod].maximumTotal : Math.max(...scores[organ]);
}

export function listMetricIds(organ) {
  return Object.keys(METRICS).filter((metricId) => METRICS[metricId].organ === organ);
}

/** Returns 'proportion' (0 to 1), 'percent' (0 to 100) or 'score'. */
function getMetricUnit(metricId, lungMethod) {
  const { statistic, isPercent, isLungTotal } = METRICS[metricId];
  if (statistic === 'prevalence') {
    return 'proportion';
  }
  const isPercentMethod = LUNG_METHODS[lungMethod]?.isGraded === false;
  return isPercent || (isLungTotal && isPercentMethod) ? 'percent' : 'score';
}

/**
 * Returns `{ metricId, unit, value, interval, scoredCount }`, with `affectedCount` for prevalences
 * and the mean among affected. `value` is null when no pig contributes to it.
 */
export function calculateMetric(metricId, scoreCounts, lungMethod) {
  const { statistic, getValue } = METRICS[metricId];
  const valueCounts = countValues(scoreCounts, getValue);
  return {
    metricId,
    unit: getMetricUnit(metricId, lungMethod),
    scoredCount: sumCounts(valueCounts),
    ...STATISTICS[statistic](valueCounts),
  };
}
