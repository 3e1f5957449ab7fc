import { setTimeZone } from '../../test/support/timeZone';
import { parseCalendarDate, toCalendarDate } from './calendarDate';

describe.each([
  ['Pacific/Pago_Pago', '2026-12-30'],
  ['Pacific/Kiritimati', '2027-01-01'],
])('in %s', (timeZone, expectedDate) => {
  beforeEach(() => setTimeZone(timeZone));

  test('an instant has the local calendar date', () => {
    expect(toCalendarDate(new Date('2026-12-31T10:30:00Z'))).toBe(expectedDate);
  });

  test('a calendar date is unchanged by the date picker’s round trip', () => {
    expect(toCalendarDate(parseCalendarDate('2026-12-31'))).toBe('2026-12-31');
  });
});
