import { useTranslation } from 'react-i18next';
import { LOBE_CODES } from '../domain/lungMethods';
import { METRICS } from '../domain/metrics';
import { isSmallSample, sumCounts } from '../domain/statistics';
import { joinDetails } from '../domain/text';
import { useFormatters } from './formatters';

const HIGHEST_PARTIAL_PROPORTION = 0.99;

/** Per unit: the fraction digits of a value, and what the value is multiplied by for display. */
const UNITS = {
  proportion: { fractionDigits: 0, scale: 100, isPercent: true },
  percent: { fractionDigits: 1, scale: 1, isPercent: true },
  score: { fractionDigits: 2, scale: 1, isPercent: false },
};

const isRoundedUpToOneHundredPercent = (value, unit) =>
  unit === 'proportion' && value >= 0.995 && value < 1;

function countFractionDigits(value) {
  return [0, 1].find((digits) => Math.abs(value - Number(value.toFixed(digits))) < 1e-9) ?? 2;
}

/** Turns metric results into text, so that every screen and the report print the same strings. */
export function createResultText(t, formatters) {
  const { formatNumber, formatPercent, formatDayAndMonth, formatMonth } = formatters;

  function formatAmount(value, unit, fractionDigits = UNITS[unit].fractionDigits) {
    const { scale, isPercent } = UNITS[unit];
    return isPercent
      ? formatPercent((value * scale) / 100, fractionDigits)
      : formatNumber(value, fractionDigits);
  }

  const getMetricName = (metricId) =>
    LOBE_CODES.includes(metricId) ? t(`domain.lobe.${metricId}`) : t(`results.metric.${metricId}`);

  const getDistributionName = (distributionId) => t(`results.distribution.${distributionId}`);

  function formatValue({ metricId, value, unit, scoredCount }) {
    if (value === null) {
      return scoredCount === 0 ? t('domain.notScored') : t('results.noneAffected');
    }
    if (isRoundedUpToOneHundredPercent(value, unit)) {
      return `>${formatAmount(HIGHEST_PARTIAL_PROPORTION, unit)}`;
    }
    const isMedianScore = METRICS[metricId].statistic === 'median' && unit === 'score';
    return formatAmount(value, unit, isMedianScore ? countFractionDigits(value) : undefined);
  }

  /** Returns "50/120" for a prevalence, and otherwise the number of pigs behind the value. */
  function formatCounts({ unit, affectedCount, scoredCount }) {
    return unit === 'proportion'
      ? `${formatNumber(affectedCount)}/${formatNumber(scoredCount)}`
      : t('results.sampleSize', { size: formatNumber(affectedCount ?? scoredCount) });
  }

  function formatInterval({ interval, unit }) {
    if (interval === null) {
      return null;
    }
    const { scale, fractionDigits } = UNITS[unit];
    const lower = isRoundedUpToOneHundredPercent(interval.lower, unit)
      ? HIGHEST_PARTIAL_PROPORTION
      : interval.lower;
    return `${formatNumber(lower * scale, fractionDigits)}–${formatAmount(interval.upper, unit)}`;
  }

  /** Returns a result in words, for screen readers. */
  function describeResult(result) {
    if (result.value === null) {
      return formatValue(result);
    }
    const { unit, affectedCount, scoredCount, interval } = result;
    const counts =
      unit === 'proportion'
        ? t('results.affectedOfScored', { affectedCount, scoredCount })
        : t('domain.pigCount', { count: affectedCount ?? scoredCount });
    const intervalText = interval && t('results.interval', { range: formatInterval(result) });
    return [formatValue(result), counts, intervalText].filter(Boolean).join(', ');
  }

  return {
    getMetricName,
    getDistributionName,
    formatValue,
    formatCounts,
    formatInterval,
    describeResult,

    /** Returns "50/120 · 33–51%". */
    formatDetails: (result) => joinDetails([formatCounts(result), formatInterval(result)]),

    describeMetric: (result) => `${getMetricName(result.metricId)}: ${describeResult(result)}`,

    describeDistribution({ distributionId, bins }) {
      const describeBin = ({ label, count }) => `${label}: ${t('domain.pigCount', { count })}`;
      return `${getDistributionName(distributionId)}. ${bins.map(describeBin).join(', ')}`;
    },

    describeChange: ({ direction, pointCount }, { batchId }) =>
      t(`results.change.${direction}`, { count: pointCount, batchId }),

    describeExclusions(exclusions) {
      const count = sumCounts(exclusions);
      const reasons = exclusions
        .map((exclusion) => t(`results.exclusion.${exclusion.reason}`, { size: exclusion.count }))
        .join(', ');
      return t('results.trend.excluded', { count, reasons });
    },

    /** A percentage of a handful of pigs would overstate what is known, so it gives the counts. */
    describeHeadline({ organ, prevalence }) {
      const { affectedCount, scoredCount } = prevalence;
      return isSmallSample(scoredCount)
        ? t('results.affectedOfScored', { affectedCount, scoredCount })
        : t(`results.headline.${organ}`, { percent: formatValue(prevalence) });
    },

    formatValueTick: (value, unit) =>
      formatAmount(value, unit, countFractionDigits(value * UNITS[unit].scale)),

    formatTimeTick({ date, unit }) {
      if (unit === 'day') {
        return formatDayAndMonth(date);
      }
      const [year, month] = date.split('-');
      return month === '01' ? year : formatMonth(date);
    },
  };
}

export function useResultText() {
  return createResultText(useTranslation().t, useFormatters());
}
