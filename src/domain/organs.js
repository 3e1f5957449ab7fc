import { calculateLungTotals, createNormalLobes } from './lungMethods';

export const PLEURISY_GRADES = [0, 1, 2, 3, 4];
export const ILEITIS_GRADES = [0, 1, 2, 3];
export const AFFECTED_SEGMENTS = ['ileum', 'jejunum', 'colon'];
export const HEART_FINDINGS = ['pericarditis', 'myocarditis', 'other'];
export const HEART_SEVERITIES = [0, 1, 2];
export const MILK_SPOT_BANDS = ['none', 'low', 'high'];
export const LIVER_FLAGS = ['discoloration', 'abscess'];
/** The liver's score is its number of findings. */
export const LIVER_SCORES = [0, 1, 2, 3];

const lung = {
  fields: ['method', 'lobes', 'pleurisy', 'scar', 'total', 'percentAffected'],
  createNormalScore: (method) => ({
    method,
    lobes: createNormalLobes(),
    pleurisy: 0,
    scar: false,
    total: 0,
    percentAffected: 0,
  }),
  normalizeScore: (score) => ({ ...score, ...calculateLungTotals(score.method, score.lobes) }),
  getValue: (score) => score.total,
  hasFinding: (score) => score.total > 0 || score.pleurisy > 0 || score.scar,
};

const intestine = {
  fields: ['ileitisGrade', 'segment'],
  createNormalScore: () => ({ ileitisGrade: 0, segment: 'none' }),
  normalizeScore: ({ ileitisGrade, segment }) => {
    if (ileitisGrade === 0) {
      return { ileitisGrade, segment: 'none' };
    }
    return { ileitisGrade, segment: segment === 'none' ? 'ileum' : segment };
  },
  getValue: (score) => score.ileitisGrade,
  hasFinding: (score) => score.ileitisGrade > 0,
};

const heart = {
  fields: [...HEART_FINDINGS, 'otherNote', 'severity'],
  createNormalScore: () => ({
    pericarditis: false,
    myocarditis: false,
    other: false,
    otherNote: null,
    severity: 0,
  }),
  normalizeScore: (score) => ({
    ...score,
    otherNote: score.other ? score.otherNote : null,
    severity: HEART_FINDINGS.some((finding) => score[finding]) ? Math.max(score.severity, 1) : 0,
  }),
  getValue: (score) => score.severity,
  hasFinding: (score) => score.severity > 0,
};

function countLiverFindings({ milkSpotBand, discoloration, abscess }) {
  return [milkSpotBand !== 'none', discoloration, abscess].filter(Boolean).length;
}

const liver = {
  fields: ['milkSpotBand', ...LIVER_FLAGS],
  createNormalScore: () => ({ milkSpotBand: 'none', discoloration: false, abscess: false }),
  normalizeScore: (score) => score,
  getValue: countLiverFindings,
  hasFinding: (score) => countLiverFindings(score) > 0,
};

/**
 * Per organ: its score's `fields`, the score of a normal organ, `normalizeScore` (recomputes the
 * fields that depend on others), `getValue` (the number that means are taken of) and `hasFinding`.
 */
export const ORGAN_DEFINITIONS = { lung, intestine, heart, liver };

export const ORGANS = Object.keys(ORGAN_DEFINITIONS);

/** Applies `changes` to `score`. An unscored organ (null) starts from its normal score. */
export function changeScore({ organ, score, changes, lungMethod }) {
  const { createNormalScore, normalizeScore } = ORGAN_DEFINITIONS[organ];
  return normalizeScore({ ...(score ?? createNormalScore(lungMethod)), ...changes });
}
