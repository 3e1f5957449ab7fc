import { SHIPPED_IMAGES } from '../../test/support/referenceImages';
import { createQuestions, getBias, getKappaLevel, summarizeAnswers } from './calibration';
import { SCALES } from './referenceImages';

const ILEITIS = { scale: 'ileitis', method: null };

const createAnswers = (pairs) => pairs.map(([trueValue, value]) => ({ trueValue, value }));

describe.each([
  ['lobe', 'LOBE7_0_4', 20],
  ['lobe', 'LOBE7_0_5', 20],
  ['lobe', 'LOBE_PERCENT', 20],
  ['pleurisy', null, 17],
  ['ileitis', null, 13],
  ['milkSpots', null, 13],
])('a round of %s (%s) on the shipped catalogue', (scale, method, expectedCount) => {
  const questions = createQuestions(SHIPPED_IMAGES, { scale, method });

  test(`has ${expectedCount} different images`, () => {
    expect(questions).toHaveLength(expectedCount);
    expect(new Set(questions.map(({ image }) => image.id)).size).toBe(expectedCount);
  });

  test('uses no image of a score button', () => {
    expect(questions.filter(({ image }) => image.isThumbnail)).toEqual([]);
  });

  test('is balanced across grades', () => {
    const counts = SCALES[scale]
      .listValues(method)
      .map((value) => questions.filter(({ trueValue }) => trueValue === value).length);
    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
  });
});

test('there is no round if a grade has no image', () => {
  const images = SHIPPED_IMAGES.filter((image) => image.trueValues.ileitisGrade !== 3);
  expect(createQuestions(images, ILEITIS)).toEqual([]);
});

test('a summary counts exact, higher and lower answers, with the linear weighted kappa', () => {
  // prettier-ignore
  const answers = createAnswers([[0, 0], [0, 1], [1, 1], [1, 3], [2, 2], [2, 1], [3, 3], [3, 3]]);
  // Observed disagreement is 4/8 and expected disagreement 80/64, so kappa is 1 - 0.4.
  expect(summarizeAnswers(answers, ILEITIS)).toEqual({
    questionCount: 8,
    correctCount: 5,
    higherCount: 2,
    lowerCount: 1,
    kappa: 0.6,
  });
});

test('the same answer to every question has a kappa of 0', () => {
  const answers = [0, 1, 2, 3].map((trueValue) => ({ trueValue, value: 2 }));
  expect(summarizeAnswers(answers, ILEITIS).kappa).toBe(0);
});

test('milk-spot bands are ordered from none to high', () => {
  // prettier-ignore
  const answers = createAnswers([['low', 'high'], ['none', 'none']]);
  expect(summarizeAnswers(answers, { scale: 'milkSpots' })).toMatchObject({ higherCount: 1 });
});

test.each([
  [-0.3, 'poor'],
  [0.4, 'fair'],
  [0.41, 'moderate'],
  [0.8, 'good'],
  [1, 'excellent'],
])('a kappa of %d is %s', (kappa, expectedLevel) => {
  expect(getKappaLevel(kappa)).toBe(expectedLevel);
});

test.each([
  [1, 0, 'none'],
  [2, 0, 'high'],
  [6, 4, 'none'],
  [1, 3, 'low'],
])('%d higher and %d lower answers give the bias %s', (higherCount, lowerCount, expectedBias) => {
  expect(getBias({ higherCount, lowerCount })).toBe(expectedBias);
});
