import { findButtonsWithoutImage } from '../../server/src/catalogue/scoreButtons';
import { getShippedImage, SHIPPED_IMAGES } from '../../test/support/referenceImages';
import { LOBE_CODES } from './lungMethods';
import { calculateImageTotals, findThumbnail, SCALES } from './referenceImages';
import { listSections, sortImages } from './referenceTopics';

const IMAGES = sortImages(SHIPPED_IMAGES);

/** Written out from the methods' definitions: `value: [lowest percent, highest percent]`. */
const LOBE_BANDS = {
  LOBE7_0_4: { 0: [0, 0], 1: [1, 25], 2: [26, 50], 3: [51, 75], 4: [76, 100] },
  LOBE7_0_5: { 0: [0, 0], 1: [1, 20], 2: [21, 40], 3: [41, 60], 4: [61, 80], 5: [81, 100] },
  LOBE_PERCENT: {
    0: [0, 0],
    10: [1, 17],
    25: [18, 37],
    50: [38, 62],
    75: [63, 87],
    100: [88, 100],
  },
};

const LOBE_BUTTONS = Object.keys(LOBE_BANDS).flatMap((method) =>
  LOBE_CODES.flatMap((lobeCode) =>
    SCALES.lobe.listValues(method).map((value) => ({ scale: 'lobe', method, lobeCode, value })),
  ),
);

function withPercent(image, percent) {
  return { ...image, trueValues: { ...image.trueValues, percent } };
}

describe('the shipped catalogue', () => {
  test.each(LOBE_BUTTONS)('$method $lobeCode button $value has an image in its band', (button) => {
    const [lowestPercent, highestPercent] = LOBE_BANDS[button.method][button.value];
    const { lobeCode, percent } = findThumbnail(IMAGES, button).trueValues;
    expect(lobeCode).toBe(button.lobeCode);
    expect(percent).toBeGreaterThanOrEqual(lowestPercent);
    expect(percent).toBeLessThanOrEqual(highestPercent);
  });

  test.each([
    ['pleurisy', 'pleurisy', [0, 1, 2, 3, 4]],
    ['ileitis', 'ileitisGrade', [0, 1, 2, 3]],
    ['heartSeverity', 'severity', [0, 1, 2]],
    ['milkSpots', 'milkSpotCount', [0, 7, 24]],
  ])('each %s button has an image with its %s', (scale, field, expectedValues) => {
    const images = SCALES[scale]
      .listValues()
      .map((value) => findThumbnail(IMAGES, { scale, value }));
    expect(images.map((image) => image.trueValues[field])).toEqual(expectedValues);
  });

  test.each([
    ['heartFinding', ['pericarditis', 'myocarditis', 'otherHeart']],
    ['liverFinding', ['discoloration', 'abscess']],
  ])('each %s button has an image of its condition', (scale, expectedConditions) => {
    const images = SCALES[scale]
      .listValues()
      .map((value) => findThumbnail(IMAGES, { scale, value }));
    expect(images.map((image) => image.condition)).toEqual(expectedConditions);
  });
});

test("the server's import sees the same lobe bands as the app", () => {
  const closeUp = getShippedImage('lung-accessory-50');
  const percents = Array.from({ length: 101 }, (_, percent) => percent);
  const otherImages = IMAGES.filter((image) => image.trueValues.lobeCode !== 'accessory');
  // Two images share a button on the server exactly when they do in the app.
  for (const percent of percents.slice(1)) {
    const images = [
      ...otherImages,
      withPercent(closeUp, percent - 1),
      withPercent(closeUp, percent),
    ];
    const buttons = LOBE_BUTTONS.filter((button) => button.lobeCode === 'accessory');
    const emptyButtons = buttons.filter((button) => !findThumbnail(images, button));
    expect([percent, findButtonsWithoutImage(images).length]).toEqual([
      percent,
      emptyButtons.length,
    ]);
  }
});

test('a button shows the image nearest to the middle of its band', () => {
  const button = { scale: 'lobe', method: 'LOBE7_0_4', lobeCode: 'middleRight', value: 2 };
  expect(findThumbnail(IMAGES, button).id).toBe('lung-middle-right-35');
});

test("a practice's photograph wins over an illustration", () => {
  const photo = { ...getShippedImage('intestine-grade-2'), id: 'photo', isIllustration: false };
  expect(findThumbnail([...IMAGES, photo], { scale: 'ileitis', value: 2 })).toBe(photo);
});

test('a look-alike never stands for a lobe button', () => {
  const lookAlike = { ...getShippedImage('lung-middle-right-aspiration'), isThumbnail: true };
  const button = { scale: 'lobe', method: 'LOBE7_0_4', lobeCode: 'middleRight', value: 0 };
  expect(findThumbnail([lookAlike], button)).toBeUndefined();
});

test.each([
  ['liver-milk-spots-10', 'low'],
  ['liver-milk-spots-11', 'high'],
])('%s is in the band %s', (id, expectedBand) => {
  expect(SCALES.milkSpots.getValue(getShippedImage(id))).toBe(expectedBand);
});

test.each([
  ['LOBE7_0_4', 6],
  ['LOBE7_0_5', 6],
  ['LOBE_PERCENT', 9],
])('lobes of 10, 15, 30 and 35 percent have the %s total %d', (method, expectedTotal) => {
  expect(calculateImageTotals(getShippedImage('lung-pneumonia-2'), method).total).toBe(
    expectedTotal,
  );
});

test('a graded topic lists one image per grade before further examples', () => {
  const sections = listSections(IMAGES, { organ: 'intestine', topicId: null, value: null });
  expect(sections.map((section) => section.id)).toEqual(['ileitis', 'ileitisExamples']);
  expect(sections[0].images.map((image) => image.trueValues.ileitisGrade)).toEqual([0, 1, 2, 3]);
});

test('the score filter follows the lung method', () => {
  const listPercents = (method) =>
    listSections(IMAGES, { organ: 'lung', topicId: 'lobe', value: 2, method })[0].images.map(
      (image) => image.trueValues.percent,
    );
  expect(listPercents('LOBE7_0_4')).toEqual([35, 44, 50]);
  expect(listPercents('LOBE7_0_5')).toEqual([25, 35]);
});
