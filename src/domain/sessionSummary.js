import { calculateDistribution, listDistributionIds } from './distributions';
import { LUNG_METHOD_CODES } from './lungMethods';
import { calculateMetric, listMetricIds, MAIN_FIGURES } from './metrics';
import { ORGANS } from './organs';
import { calculateNewcombeInterval, sumCounts } from './statistics';

/**
 * Returns the lung methods of `session`. Its scores are authoritative: two offline phones can leave
 * it with two methods. Without lung scores it has the method that it was set up with, if any.
 */
export function listLungMethods(session, lungScoreCounts) {
  const scoredMethods = LUNG_METHOD_CODES.filter((method) =>
    lungScoreCounts.some(({ score }) => score.method === method),
  );
  if (scoredMethods.length > 0) {
    return scoredMethods;
  }
  return session.organs.includes('lung') ? [session.lungMethod] : [];
}

/** Splits the score counts into one group per organ, and one per lung method. */
function listScoreGroups(session, scoreCountsByOrgan) {
  const lungGroups = listLungMethods(session, scoreCountsByOrgan.lung).map((lungMethod) => ({
    organ: 'lung',
    lungMethod,
    scoreCounts: scoreCountsByOrgan.lung.filter(({ score }) => score.method === lungMethod),
  }));
  const otherGroups = ORGANS.filter((organ) => organ !== 'lung')
    .map((organ) => ({ organ, lungMethod: null, scoreCounts: scoreCountsByOrgan[organ] }))
    .filter(({ organ, scoreCounts }) => session.organs.includes(organ) || scoreCounts.length > 0);
  return [...lungGroups, ...otherGroups];
}

function summarizeGroup({ organ, lungMethod, scoreCounts }) {
  const calculateAll = (ids, calculate) =>
    Object.fromEntries(ids.map((id) => [id, calculate(id, scoreCounts, lungMethod)]));
  return {
    key: lungMethod ?? organ,
    organ,
    lungMethod,
    scoredCount: sumCounts(scoreCounts),
    metrics: calculateAll(listMetricIds(organ), calculateMetric),
    distributions: calculateAll(listDistributionIds(organ), calculateDistribution),
  };
}

/**
 * Derives every statistic of `session` from `scoreCountsByOrgan`: `{ [organ]: [{ score, count }] }`.
 * `sections` has one entry per organ that is selected or has scores, and one per lung method.
 */
export function summarizeSession(session, scoreCountsByOrgan) {
  return {
    session,
    lungMethods: listLungMethods(session, scoreCountsByOrgan.lung),
    sections: listScoreGroups(session, scoreCountsByOrgan).map(summarizeGroup),
  };
}

/** Returns the main prevalence and distribution of the first scored organ, or null if none is. */
export function getHeadline(session, scoreCountsByOrgan) {
  for (const { organ, lungMethod, scoreCounts } of listScoreGroups(session, scoreCountsByOrgan)) {
    const { prevalenceId, distributionId } = MAIN_FIGURES[organ];
    const prevalence = calculateMetric(prevalenceId, scoreCounts, lungMethod);
    if (prevalence.scoredCount > 0) {
      const distribution = calculateDistribution(distributionId, scoreCounts, lungMethod);
      return { organ, prevalence, distribution };
    }
  }
  return null;
}

/** Returns the result of `metricId` in a summary with at most one lung method, or null. */
export function findMetricResult(summary, metricId) {
  return summary.sections.find(({ metrics }) => metricId in metrics)?.metrics[metricId] ?? null;
}

/**
 * Compares two results of one prevalence. `direction` is 'higher' or 'lower' only when the 95%
 * interval of the difference excludes zero, and 'unclear' otherwise. Returns null for other metrics
 * and when either batch was not scored.
 */
export function calculateChange(result, previousResult) {
  if (result.unit !== 'proportion' || !result.scoredCount || !previousResult?.scoredCount) {
    return null;
  }
  const interval = calculateNewcombeInterval(
    result.affectedCount,
    result.scoredCount,
    previousResult.affectedCount,
    previousResult.scoredCount,
  );
  const difference = result.value - previousResult.value;
  const isClear = interval.lower > 0 || interval.upper < 0;
  const clearDirection = difference > 0 ? 'higher' : 'lower';
  // Rounding first makes the stated points agree with the two percentages that the reader sees.
  const points = Math.round(result.value * 100) - Math.round(previousResult.value * 100);
  return {
    direction: isClear ? clearDirection : 'unclear',
    difference,
    interval,
    pointCount: Math.max(1, Math.abs(points)),
  };
}

/** Adds `previousSession` to `summary`, and `previous` and `change` to each of its metric results. */
export function addPreviousBatch(summary, previousSummary) {
  const addPreviousResult = ([metricId, result]) => {
    const previous = previousSummary && findMetricResult(previousSummary, metricId);
    return [metricId, { ...result, previous, change: calculateChange(result, previous) }];
  };
  return {
    ...summary,
    previousSession: previousSummary?.session ?? null,
    sections: summary.sections.map((section) => ({
      ...section,
      metrics: Object.fromEntries(Object.entries(section.metrics).map(addPreviousResult)),
    })),
  };
}
