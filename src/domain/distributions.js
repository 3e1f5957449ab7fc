import {
  HEART_SEVERITIES,
  ILEITIS_GRADES,
  LIVER_SCORES,
  MILK_SPOT_BANDS,
  PLEURISY_GRADES,
} from './organs';
import { createFieldSource, SOURCES } from './scoreSources';
import { sumCounts } from './statistics';
import { countValues } from './valueCounts';

/** A bin is `[label, upperLimit]`: the values above the previous limit, up to and including its own. */
const PERCENT_BINS = [
  ['0', 0],
  ['≤5', 5],
  ['≤10', 10],
  ['≤25', 25],
  ['>25', Infinity],
];

const LUNG_TOTAL_BINS = {
  LOBE7_0_4: [
    ['0', 0],
    ['1–2', 2],
    ['3–5', 5],
    ['6–9', 9],
    ['10+', Infinity],
  ],
  LOBE7_0_5: [
    ['0', 0],
    ['1–3', 3],
    ['4–6', 6],
    ['7–11', 11],
    ['12+', Infinity],
  ],
  LOBE_PERCENT: PERCENT_BINS,
};

const MILK_SPOT_BINS = [
  ['0', 0],
  ['1–10', 1],
  ['>10', 2],
];

const createGradeBins = (grades) => grades.map((grade) => [String(grade), grade]);

const DISTRIBUTIONS = {
  lungTotal: { ...SOURCES.lungTotal, getBins: (lungMethod) => LUNG_TOTAL_BINS[lungMethod] },
  percentAffected: { ...SOURCES.percentAffected, getBins: () => PERCENT_BINS },
  pleurisyGrade: { ...SOURCES.pleurisyGrade, getBins: () => createGradeBins(PLEURISY_GRADES) },
  ileitisGrade: { ...SOURCES.ileitisGrade, getBins: () => createGradeBins(ILEITIS_GRADES) },
  heartSeverity: { ...SOURCES.heartSeverity, getBins: () => createGradeBins(HEART_SEVERITIES) },
  liverFindings: { ...SOURCES.liverFindings, getBins: () => createGradeBins(LIVER_SCORES) },
  milkSpotBand: {
    ...createFieldSource('liver', 'milkSpotBand', (band) => MILK_SPOT_BANDS.indexOf(band)),
    getBins: () => MILK_SPOT_BINS,
  },
};

export function listDistributionIds(organ) {
  return Object.keys(DISTRIBUTIONS).filter((id) => DISTRIBUTIONS[id].organ === organ);
}

/** Returns the severity of the bin that holds `value`, from 0 (normal) to 1 (the last bin). */
export function getValueSeverity(distributionId, value, lungMethod) {
  const bins = DISTRIBUTIONS[distributionId].getBins(lungMethod);
  return bins.findIndex(([, upperLimit]) => value <= upperLimit) / (bins.length - 1);
}

/** Returns `{ distributionId, scoredCount, bins: [{ label, count, severity }] }`. */
export function calculateDistribution(distributionId, scoreCounts, lungMethod) {
  const { getValue, getBins } = DISTRIBUTIONS[distributionId];
  const valueCounts = countValues(scoreCounts, getValue);
  const bins = getBins(lungMethod).map(([label, upperLimit], index, allBins) => {
    const lowerLimit = index === 0 ? -Infinity : allBins[index - 1][1];
    const isInBin = ({ value }) => value > lowerLimit && value <= upperLimit;
    const count = sumCounts(valueCounts.filter(isInBin));
    return { label, count, severity: index / (allBins.length - 1) };
  });
  return { distributionId, scoredCount: sumCounts(valueCounts), bins };
}
