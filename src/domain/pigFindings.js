import { getValueSeverity } from './distributions';
import { HEART_FINDINGS, LIVER_FLAGS, MILK_SPOT_BANDS } from './organs';

/** The severity of a finding that has no grades. */
const UNGRADED_SEVERITY = 0.25;

function createGradedFinding(code, distributionId, value, lungMethod) {
  return { code, value, severity: getValueSeverity(distributionId, value, lungMethod) };
}

const createUngradedFinding = (code) => ({ code, value: null, severity: UNGRADED_SEVERITY });

const FINDING_LISTERS = {
  lung: ({ method, total, pleurisy, scar }) => [
    total > 0 && createGradedFinding('pneumonia', 'lungTotal', total, method),
    pleurisy > 0 && createGradedFinding('pleurisy', 'pleurisyGrade', pleurisy),
    scar && createUngradedFinding('scar'),
  ],
  intestine: ({ ileitisGrade }) => [
    ileitisGrade > 0 && createGradedFinding('ileitis', 'ileitisGrade', ileitisGrade),
  ],
  heart: (score) =>
    HEART_FINDINGS.filter((code) => score[code]).map((code) =>
      createGradedFinding(code, 'heartSeverity', score.severity),
    ),
  liver: (score) => [
    score.milkSpotBand !== 'none' && {
      ...createGradedFinding(
        'milkSpots',
        'milkSpotBand',
        MILK_SPOT_BANDS.indexOf(score.milkSpotBand),
      ),
      value: score.milkSpotBand,
    },
    ...LIVER_FLAGS.filter((code) => score[code]).map(createUngradedFinding),
  ],
};

/** Returns `{ code, value, severity }` for each lesion of `pig`, with `severity` from 0 to 1. */
export function listPigFindings(pig) {
  return Object.entries(FINDING_LISTERS)
    .flatMap(([organ, listFindings]) => (pig.scores[organ] ? listFindings(pig.scores[organ]) : []))
    .filter(Boolean);
}
