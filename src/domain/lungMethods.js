/** Each lobe's share of the lung, in percent. */
export const LOBE_WEIGHTS = {
  cranialLeft: 10,
  cranialRight: 10,
  middleLeft: 10,
  middleRight: 10,
  caudalLeft: 25,
  caudalRight: 25,
  accessory: 10,
};

export const LOBE_CODES = Object.keys(LOBE_WEIGHTS);

export const DEFAULT_LUNG_METHOD = 'LOBE7_0_4';

const PERCENT_PRESETS = [0, 10, 25, 50, 75, 100];

function createGradedMethod(maximumGrade) {
  const bandWidth = 100 / maximumGrade;
  return {
    isGraded: true,
    maximumLobeValue: maximumGrade,
    maximumTotal: maximumGrade * LOBE_CODES.length,
    options: Array.from({ length: maximumGrade + 1 }, (_, grade) => ({
      value: grade,
      upperPercent: grade * bandWidth,
    })),
    getLobePercent: (grade) => (grade === 0 ? 0 : (grade - 0.5) * bandWidth),
  };
}

function createPercentMethod() {
  return {
    isGraded: false,
    maximumLobeValue: 100,
    maximumTotal: 100,
    options: PERCENT_PRESETS.map((preset, index) => ({
      value: preset,
      upperPercent: preset === 0 ? 0 : (preset + (PERCENT_PRESETS[index + 1] ?? preset)) / 2,
    })),
    getLobePercent: (percent) => percent,
  };
}

/**
 * `options` are a method's score buttons. An option covers the consolidated percentages above the
 * previous option's `upperPercent`, up to and including its own.
 */
export const LUNG_METHODS = {
  LOBE7_0_4: createGradedMethod(4),
  LOBE7_0_5: createGradedMethod(5),
  LOBE_PERCENT: createPercentMethod(),
};

export const LUNG_METHOD_CODES = Object.keys(LUNG_METHODS);

/** Returns the value of the score button whose band contains `consolidatedPercent`. */
export function getOptionValue(methodCode, consolidatedPercent) {
  const { options } = LUNG_METHODS[methodCode];
  return options.find((option) => consolidatedPercent <= option.upperPercent).value;
}

export function createNormalLobes() {
  return Object.fromEntries(LOBE_CODES.map((lobeCode) => [lobeCode, 0]));
}

/** `lobes` is null when the lobes are not assessable; both totals are then null too. */
export function calculateLungTotals(methodCode, lobes) {
  if (lobes === null) {
    return { total: null, percentAffected: null };
  }
  const { isGraded, getLobePercent } = LUNG_METHODS[methodCode];
  const sumLobes = (getTerm) => LOBE_CODES.reduce((sum, lobeCode) => sum + getTerm(lobeCode), 0);
  const percentAffected =
    sumLobes((lobeCode) => getLobePercent(lobes[lobeCode]) * LOBE_WEIGHTS[lobeCode]) / 100;
  const total = isGraded ? sumLobes((lobeCode) => lobes[lobeCode]) : percentAffected;
  return { total, percentAffected };
}
