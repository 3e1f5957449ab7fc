import { changeScore, ORGAN_DEFINITIONS } from './organs';

function applyChanges(organ, ...changeList) {
  return changeList.reduce(
    (score, changes) => changeScore({ organ, score, changes, lungMethod: 'LOBE7_0_4' }),
    null,
  );
}

test('touching one field of an unscored organ sets the others to normal', () => {
  expect(applyChanges('liver', { abscess: true })).toEqual({
    milkSpotBand: 'none',
    discoloration: false,
    abscess: true,
  });
});

test('pleurisy is not part of the lung total', () => {
  expect(applyChanges('lung', { pleurisy: 4 }).total).toBe(0);
});

test('lobes that are not assessable keep the pleurisy grade', () => {
  expect(applyChanges('lung', { pleurisy: 3 }, { lobes: null })).toMatchObject({
    pleurisy: 3,
    total: null,
    percentAffected: null,
  });
});

test('an ileitis grade above 0 starts at the ileum', () => {
  expect(applyChanges('intestine', { ileitisGrade: 2 }).segment).toBe('ileum');
});

test('ileitis grade 0 has no segment', () => {
  expect(
    applyChanges('intestine', { ileitisGrade: 2, segment: 'colon' }, { ileitisGrade: 0 }).segment,
  ).toBe('none');
});

test('a heart finding sets severity 1', () => {
  expect(applyChanges('heart', { pericarditis: true }).severity).toBe(1);
});

test('a second heart finding keeps severity 2', () => {
  expect(applyChanges('heart', { pericarditis: true, severity: 2 }, { other: true }).severity).toBe(
    2,
  );
});

test('clearing the last heart finding sets severity 0', () => {
  expect(
    applyChanges('heart', { myocarditis: true, severity: 2 }, { myocarditis: false }).severity,
  ).toBe(0);
});

test('the value of a liver is its number of findings', () => {
  const score = applyChanges('liver', { milkSpotBand: 'high', abscess: true });
  expect(ORGAN_DEFINITIONS.liver.getValue(score)).toBe(2);
});
