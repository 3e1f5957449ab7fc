import { LOBE_CODES } from './conditions.js';

/** The highest whole percentage of each button's band. A test compares these with the app's. */
const UPPER_PERCENTS = {
  LOBE7_0_4: [0, 25, 50, 75, 100],
  LOBE7_0_5: [0, 20, 40, 60, 80, 100],
  LOBE_PERCENT: [0, 17, 37, 62, 87, 100],
};

function createRangeButton(condition, field, [minimum, maximum = minimum]) {
  return {
    description: `${field} ${minimum === maximum ? minimum : `${minimum} to ${maximum}`}`,
    matchesImage: (image) =>
      (condition === null || image.condition === condition) &&
      image.trueValues[field] >= minimum &&
      image.trueValues[field] <= maximum,
  };
}

function createLobeButtons(lobeCode) {
  return Object.entries(UPPER_PERCENTS).flatMap(([method, upperPercents]) =>
    upperPercents.map((upperPercent, index) => {
      const lowerPercent = index === 0 ? 0 : upperPercents[index - 1] + 1;
      const band = createRangeButton('lobe', 'percent', [lowerPercent, upperPercent]);
      return {
        description: `lobeCode ${lobeCode} with ${band.description} (${method})`,
        matchesImage: (image) => image.trueValues.lobeCode === lobeCode && band.matchesImage(image),
      };
    }),
  );
}

const createGradeButtons = (field, grades) =>
  grades.map((grade) => createRangeButton(null, field, [grade]));

const SCORE_BUTTONS = [
  ...LOBE_CODES.flatMap(createLobeButtons),
  ...createGradeButtons('pleurisy', [0, 1, 2, 3, 4]),
  ...createGradeButtons('ileitisGrade', [0, 1, 2, 3]),
  ...createGradeButtons('severity', [0, 1, 2]),
  ...[[0], [1, 10], [11, 999]].map((band) => createRangeButton('milkSpots', 'milkSpotCount', band)),
  ...['pericarditis', 'myocarditis', 'otherHeart', 'discoloration', 'abscess'].map((condition) => ({
    description: `condition ${condition}`,
    matchesImage: (image) => image.condition === condition,
  })),
];

/** Returns the score buttons, as `{ description, matchesImage }`, that no thumbnail fits. */
export function findButtonsWithoutImage(images) {
  const thumbnails = images.filter((image) => image.isThumbnail);
  return SCORE_BUTTONS.filter((button) => !thumbnails.some(button.matchesImage));
}
