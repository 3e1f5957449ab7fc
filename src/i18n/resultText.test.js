import { calculateMetric } from '../domain/metrics';
import { createI18n } from './createI18n';
import { getFormatters } from './formatters';
import { createResultText } from './resultText';

const createText = (language) => createResultText(createI18n(language).t, getFormatters(language));

const buildResult = (metricId, countsByTotal, lungMethod = 'LOBE7_0_4') =>
  calculateMetric(
    metricId,
    Object.entries(countsByTotal).map(([total, count]) => ({
      score: { total: Number(total) },
      count,
    })),
    lungMethod,
  );

test.each([
  ['a prevalence', buildResult('pneumonia', { 0: 70, 3: 50 }), '42%'],
  ['a rare finding', buildResult('pneumonia', { 0: 999, 1: 1 }), '<1%'],
  ['a finding in nearly every pig', buildResult('pneumonia', { 0: 1, 1: 999 }), '>99%'],
  ['a finding in every pig', buildResult('pneumonia', { 1: 10 }), '100%'],
  ['a mean', buildResult('meanLungTotal', { 0: 1, 3: 1 }), '1.50'],
  ['a median', buildResult('medianLungTotal', { 0: 2, 3: 1 }), '0'],
  [
    'a mean of the percent method',
    buildResult('meanLungTotal', { 12.5: 1 }, 'LOBE_PERCENT'),
    '12.5%',
  ],
  ['no scored pig', buildResult('pneumonia', {}), 'Not scored'],
  ['the mean of no affected pig', buildResult('meanAffectedLungTotal', { 0: 5 }), 'None affected'],
])('formats %s', (_, result, expected) => {
  expect(createText('en').formatValue(result)).toBe(expected);
});

test('a prevalence has its counts and interval as details', () => {
  const result = buildResult('pneumonia', { 0: 70, 3: 50 });
  expect(createText('en').formatDetails(result)).toBe('50/120 · 33–51%');
});

test('German uses its own decimal mark', () => {
  expect(createText('de').formatValue(buildResult('meanLungTotal', { 0: 1, 3: 1 }))).toBe('1,50');
});

test('the headline of a small sample gives counts in place of a percentage', () => {
  const headline = { organ: 'lung', prevalence: buildResult('pneumonia', { 0: 1, 3: 2 }) };
  expect(createText('en').describeHeadline(headline)).toBe('2 of 3 affected');
});
