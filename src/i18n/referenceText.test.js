import { getShippedImage } from '../../test/support/referenceImages';
import { SCALES } from '../domain/referenceImages';
import { createI18n } from './createI18n';
import { createReferenceText } from './referenceText';

const { t } = createI18n('en');

const createText = (method) => createReferenceText({ t, language: 'en', method });

test.each([
  ['LOBE7_0_4', 1, 'Up to 25% of the lobe.'],
  ['LOBE7_0_4', 4, 'More than 75% of the lobe.'],
  ['LOBE7_0_5', 4, 'More than 60%, up to 80% of the lobe.'],
  ['LOBE_PERCENT', 0, 'No consolidation.'],
  ['LOBE_PERCENT', 25, 'The nearest button for 18% to 37% of the lobe.'],
])('the criterion of %s value %d is "%s"', (method, value, expectedText) => {
  expect(createText(method).formatCriterion('lobe', value)).toBe(expectedText);
});

test('every score button has a criterion', () => {
  const { formatCriterion } = createText('LOBE7_0_5');
  const criteria = Object.entries(SCALES).flatMap(([scale, { listValues }]) =>
    listValues('LOBE7_0_5').map((value) => formatCriterion(scale, value)),
  );
  expect(criteria.filter((criterion) => criterion.startsWith('criteria.'))).toEqual([]);
});

test.each([
  ['lung-middle-right-50', 'LOBE7_0_4', 'Grade 2 · 50%'],
  ['lung-middle-right-50', 'LOBE7_0_5', 'Grade 3 · 50%'],
  ['lung-middle-right-35', 'LOBE_PERCENT', '35%'],
  ['lung-aspiration', 'LOBE7_0_5', 'Total 0 of 35'],
  ['liver-milk-spots-11', null, '11 spots'],
  ['liver-yellow-abscesses-2', null, '2 findings'],
])('the score of %s by %s reads "%s"', (imageId, method, expectedText) => {
  expect(createText(method).formatScore(getShippedImage(imageId))).toBe(expectedText);
});
