import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(calendarDate)` is UTC midnight: a day early west of UTC. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function getToday() {
  return toCalendarDate(new Date());
}
