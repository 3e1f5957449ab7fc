import { subMonths } from 'date-fns/subMonths';
import { toCalendarDate } from './calendarDate';

export const PERIOD_MONTH_COUNTS = [3, 6, 12, 24];

/** A period is `{ preset, fromDate, toDate }`. `preset` is a number of months, 'all' or 'custom'. */
export function createPeriod(preset) {
  const today = new Date();
  if (preset === 'all') {
    return { preset };
  }
  if (preset === 'custom') {
    return { ...createPeriod(12), preset, toDate: toCalendarDate(today) };
  }
  return { preset, fromDate: toCalendarDate(subMonths(today, preset)) };
}
