import { toTimeOrderedUuid } from './timeOrderedUuid';

const LOWEST_UUID = '00000000-0000-4000-8000-000000000000';
const HIGHEST_UUID = 'ffffffff-ffff-4fff-bfff-ffffffffffff';

test('the time and version replace the first digits, and the other random digits remain', () => {
  const time = Date.parse('2022-02-22T19:22:22.000Z');
  expect(toTimeOrderedUuid('919108f7-52d1-4cc3-98c4-dc0c0c07398f', time)).toBe(
    '017f22e2-79b0-7cc3-98c4-dc0c0c07398f',
  );
});

test('a later id sorts after an earlier one, whatever its random digits', () => {
  const earlierId = toTimeOrderedUuid(HIGHEST_UUID, 0xffff);
  const laterId = toTimeOrderedUuid(LOWEST_UUID, 0x10000);
  expect([laterId, earlierId].sort()).toEqual([earlierId, laterId]);
});
