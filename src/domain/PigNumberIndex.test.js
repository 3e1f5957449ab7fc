import { PigNumberIndex } from './PigNumberIndex';

const createIndex = (numbers) =>
  new PigNumberIndex(numbers.map((pigNo, index) => ({ id: `pig-${index}`, pigNo })));

test('the next number skips numbers in use', () => {
  expect(createIndex([1, 2, 3, 5]).findNextNumber(1)).toBe(4);
});

test('the next number after 9999 is the lowest unused one', () => {
  expect(createIndex([1, 9999]).findNextNumber(9999)).toBe(2);
});

test('there is no next number when all are in use', () => {
  const allNumbers = Array.from({ length: 9999 }, (_, index) => index + 1);
  expect(createIndex(allNumbers).findNextNumber(7)).toBeNull();
});

test('the previous number skips numbers without a pig', () => {
  expect(createIndex([2, 9]).findPreviousNumber(9)).toBe(2);
});

test('a duplicated number stays in use when one of its pigs is renumbered', () => {
  const index = createIndex([5, 5]);
  index.addPig({ id: 'pig-0', pigNo: 6 });
  expect(index.isUsed(5)).toBe(true);
});
