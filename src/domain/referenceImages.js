import { calculateLungTotals, getOptionValue, LOBE_CODES, LUNG_METHODS } from './lungMethods';
import {
  HEART_FINDINGS,
  HEART_SEVERITIES,
  ILEITIS_GRADES,
  LIVER_FLAGS,
  MILK_SPOT_BANDS,
  PLEURISY_GRADES,
} from './organs';

const MAXIMUM_LOW_SPOT_COUNT = 10;

const HEART_FINDING_BY_CONDITION = {
  pericarditis: 'pericarditis',
  myocarditis: 'myocarditis',
  otherHeart: 'other',
};

function getMilkSpotBand(spotCount) {
  if (spotCount === 0) return 'none';
  return spotCount <= MAXIMUM_LOW_SPOT_COUNT ? 'low' : 'high';
}

/**
 * The rows of score buttons. `listValues(method)` gives a row's values, low to high, and
 * `getValue(image, method)` the image's true value, or undefined if it shows another scale.
 */
export const SCALES = {
  lobe: {
    organ: 'lung',
    listValues: (method) => LUNG_METHODS[method].options.map((option) => option.value),
    getValue: ({ trueValues: { percent } }, method) =>
      percent === undefined ? undefined : getOptionValue(method, percent),
  },
  pleurisy: {
    organ: 'lung',
    listValues: () => PLEURISY_GRADES,
    getValue: (image) => image.trueValues.pleurisy,
  },
  ileitis: {
    organ: 'intestine',
    listValues: () => ILEITIS_GRADES,
    getValue: (image) => image.trueValues.ileitisGrade,
  },
  heartFinding: {
    organ: 'heart',
    listValues: () => HEART_FINDINGS,
    getValue: (image) => HEART_FINDING_BY_CONDITION[image.condition],
  },
  heartSeverity: {
    organ: 'heart',
    listValues: () => HEART_SEVERITIES,
    getValue: (image) => image.trueValues.severity,
  },
  milkSpots: {
    organ: 'liver',
    listValues: () => MILK_SPOT_BANDS,
    getValue: ({ trueValues: { milkSpotCount } }) =>
      milkSpotCount === undefined ? undefined : getMilkSpotBand(milkSpotCount),
  },
  liverFinding: {
    organ: 'liver',
    listValues: () => LIVER_FLAGS,
    getValue: (image) => LIVER_FLAGS.find((flag) => flag === image.condition),
  },
};

export function getOrganScales(organ) {
  return Object.keys(SCALES).filter((scale) => SCALES[scale].organ === organ);
}

/** Returns the true value of each lobe of a whole-lung image, by the lung method `method`. */
export function getWholeLungValues({ trueValues }, method) {
  const getLobeValue = (percent) =>
    LUNG_METHODS[method].isGraded ? getOptionValue(method, percent) : percent;
  return Object.fromEntries(LOBE_CODES.map((code) => [code, getLobeValue(trueValues.lobes[code])]));
}

export function calculateImageTotals(image, method) {
  return calculateLungTotals(method, getWholeLungValues(image, method));
}

function isButtonImage(image, { scale, value, lobeCode, method }) {
  // An image that is about something else, such as a look-alike, would confuse these two scales.
  const hasOtherCondition = ['lobe', 'milkSpots'].includes(scale) && image.condition !== scale;
  return (
    image.isThumbnail &&
    !hasOtherCondition &&
    SCALES[scale].getValue(image, method) === value &&
    (scale !== 'lobe' || image.trueValues.lobeCode === lobeCode)
  );
}

/** Lower is better: the middle of a lobe's band, or a heart finding at its most severe. */
function getThumbnailRank({ trueValues }, { scale, value, method }) {
  if (scale === 'lobe') {
    return Math.abs(trueValues.percent - LUNG_METHODS[method].getLobePercent(value));
  }
  return scale === 'heartFinding' ? -trueValues.severity : 0;
}

/**
 * Returns the image of the score button `{ scale, value, lobeCode, method }`, or undefined.
 * A photograph wins over an illustration, and a tie goes to the earlier of `images`.
 */
export function findThumbnail(images, button) {
  return images
    .filter((image) => isButtonImage(image, button))
    .sort(
      (first, second) =>
        first.isIllustration - second.isIllustration ||
        getThumbnailRank(first, button) - getThumbnailRank(second, button),
    )[0];
}
