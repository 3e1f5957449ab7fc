import fc from 'fast-check';
import {
  calculateLungTotals,
  getOptionValue,
  LOBE_CODES,
  LOBE_WEIGHTS,
  LUNG_METHOD_CODES,
  LUNG_METHODS,
} from './lungMethods';

const toLobes = (values) =>
  Object.fromEntries(LOBE_CODES.map((code, index) => [code, values[index]]));

test('the lobe weights sum to 100', () => {
  expect(Object.values(LOBE_WEIGHTS).reduce((sum, weight) => sum + weight)).toBe(100);
});

test.each([
  ['LOBE7_0_4', [2, 1, 0, 3, 0, 0, 1], { total: 7, percentAffected: 12.5 }],
  ['LOBE7_0_4', [4, 4, 4, 4, 4, 4, 4], { total: 28, percentAffected: 87.5 }],
  ['LOBE7_0_5', [5, 5, 5, 5, 5, 5, 5], { total: 35, percentAffected: 90 }],
  ['LOBE7_0_5', [0, 0, 0, 0, 1, 0, 0], { total: 1, percentAffected: 2.5 }],
  ['LOBE_PERCENT', [100, 0, 50, 0, 10, 0, 0], { total: 17.5, percentAffected: 17.5 }],
  ['LOBE_PERCENT', [1, 0, 0, 0, 0, 0, 0], { total: 0.1, percentAffected: 0.1 }],
])('%s with lobes %j gives %j', (method, values, expectedTotals) => {
  expect(calculateLungTotals(method, toLobes(values))).toEqual(expectedTotals);
});

test('lobes that are not assessable have no totals', () => {
  expect(calculateLungTotals('LOBE7_0_4', null)).toEqual({ total: null, percentAffected: null });
});

test.each([
  ['LOBE7_0_4', 0, 0],
  ['LOBE7_0_4', 25, 1],
  ['LOBE7_0_4', 25.1, 2],
  ['LOBE7_0_5', 81, 5],
  ['LOBE_PERCENT', 1, 10],
  ['LOBE_PERCENT', 32, 25],
  ['LOBE_PERCENT', 100, 100],
])('with %s, %d percent belongs to the button %d', (method, percent, expectedValue) => {
  expect(getOptionValue(method, percent)).toBe(expectedValue);
});

test.each(LUNG_METHOD_CODES)('with %s, raising any lobe raises both totals', (method) => {
  const lobeValue = fc.nat(LUNG_METHODS[method].maximumLobeValue - 1);
  const lobeValues = fc.array(lobeValue, { minLength: 7, maxLength: 7 });
  const property = fc.property(lobeValues, fc.constantFrom(...LOBE_CODES), (values, lobeCode) => {
    const lobes = toLobes(values);
    const before = calculateLungTotals(method, lobes);
    const after = calculateLungTotals(method, { ...lobes, [lobeCode]: lobes[lobeCode] + 1 });
    expect(after.total).toBeGreaterThan(before.total);
    expect(after.percentAffected).toBeGreaterThan(before.percentAffected);
  });
  fc.assert(property, { seed: 1 });
});
