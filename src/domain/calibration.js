import { SCALES } from './referenceImages';
import { calculateWeightedKappa } from './statistics';

export const CALIBRATION_SCALES = ['lobe', 'pleurisy', 'ileitis', 'milkSpots'];

const MAXIMUM_QUESTION_COUNT = 20;

/** The bands of Landis and Koch, with everything up to 0.20 as one. */
const KAPPA_BANDS = [
  { level: 'poor', maximum: 0.2 },
  { level: 'fair', maximum: 0.4 },
  { level: 'moderate', maximum: 0.6 },
  { level: 'good', maximum: 0.8 },
  { level: 'excellent', maximum: 1 },
];

function shuffleItems(items, getRandom) {
  return items
    .map((item) => ({ item, rank: getRandom() }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

/** Returns one array per grade, of the images that no score button may show. */
function groupCandidates(images, { scale, method }) {
  const { listValues, getValue } = SCALES[scale];
  return listValues(method).map((value) =>
    images.filter((image) => !image.isThumbnail && getValue(image, method) === value),
  );
}

/**
 * Draws questions `{ image, trueValue }` in random order. Any two grades differ by at most one
 * question, and there are none if a grade has no image.
 */
export function createQuestions(images, { scale, method }, getRandom = Math.random) {
  const groups = groupCandidates(images, { scale, method }).map((group) =>
    shuffleItems(group, getRandom),
  );
  const smallestGroupSize = Math.min(...groups.map((group) => group.length));
  if (smallestGroupSize === 0) return [];

  const drawRound = (_, index) =>
    shuffleItems(groups, getRandom).flatMap((group) => group[index] ?? []);
  const drawnImages = Array.from({ length: smallestGroupSize + 1 }, drawRound).flat();
  return shuffleItems(drawnImages.slice(0, MAXIMUM_QUESTION_COUNT), getRandom).map((image) => ({
    image,
    trueValue: SCALES[scale].getValue(image, method),
  }));
}

/** Summarises `answers` (`{ value, trueValue }`). Kappa weighs a miss by its distance in buttons. */
export function summarizeAnswers(answers, { scale, method }) {
  const values = SCALES[scale].listValues(method);
  const countAnswers = (predicate) => answers.filter(predicate).length;
  const getDifference = ({ value, trueValue }) => values.indexOf(value) - values.indexOf(trueValue);
  const confusionMatrix = values.map((trueValue) =>
    values.map((value) =>
      countAnswers((answer) => answer.trueValue === trueValue && answer.value === value),
    ),
  );
  return {
    questionCount: answers.length,
    correctCount: countAnswers((answer) => getDifference(answer) === 0),
    higherCount: countAnswers((answer) => getDifference(answer) > 0),
    lowerCount: countAnswers((answer) => getDifference(answer) < 0),
    // Rounded here, so that the words always belong to the figure that is shown.
    kappa: Math.round(calculateWeightedKappa(confusionMatrix) * 100) / 100 || 0,
  };
}

export function getKappaLevel(kappa) {
  return KAPPA_BANDS.find((band) => kappa <= band.maximum).level;
}

/** A tendency needs at least two misses in one direction, and more than twice those in the other. */
export function getBias({ higherCount, lowerCount }) {
  const isDominant = (count, otherCount) => count >= 2 && count > 2 * otherCount;
  if (isDominant(higherCount, lowerCount)) return 'high';
  return isDominant(lowerCount, higherCount) ? 'low' : 'none';
}
