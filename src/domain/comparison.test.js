import { getSelectionConflict, resolveSelection } from './comparison';

const buildEntry = (id, ...lungMethods) => ({ session: { id }, lungMethods });

const graded = buildEntry('graded', 'LOBE7_0_4');
const percent = buildEntry('percent', 'LOBE_PERCENT');
const withoutLungs = buildEntry('withoutLungs');

test('a session with another lung method conflicts', () => {
  expect(getSelectionConflict(percent, [withoutLungs, graded])).toBe('differentMethod');
});

test('a session without lungs joins any method', () => {
  expect(getSelectionConflict(withoutLungs, [percent])).toBeNull();
});

test('any method joins sessions without lungs', () => {
  expect(getSelectionConflict(percent, [withoutLungs])).toBeNull();
});

test('a session with two methods conflicts even with an empty selection', () => {
  expect(getSelectionConflict(buildEntry('mixed', 'LOBE7_0_4', 'LOBE7_0_5'), [])).toBe(
    'mixedMethods',
  );
});

test('a seventh session conflicts', () => {
  expect(getSelectionConflict(graded, Array(6).fill(graded))).toBe('selectionFull');
});

test('a selection drops a session that no longer exists', () => {
  expect(resolveSelection([graded], ['deleted', 'graded'])).toEqual([graded]);
});

test('the first selected session decides the method', () => {
  expect(resolveSelection([graded, percent], ['percent', 'graded'])).toEqual([percent]);
});
