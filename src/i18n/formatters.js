import { differenceInDays } from 'date-fns/differenceInDays';
import { useTranslation } from 'react-i18next';
import { parseCalendarDate } from '../domain/calendarDate';
import { LANGUAGES } from './languages';

const MAXIMUM_FRACTION_DIGITS = 2;
// A date this recent is unambiguous without its year.
const RECENT_DAY_COUNT = 180;

/** Hermes on iOS rounds a tie to the even digit, so 12.5% would be 12% there and 13% on Android. */
function roundHalfAwayFromZero(value, factor) {
  // toPrecision removes the product's floating-point error: 0.145 * 100 is 14.499999999999998.
  const magnitude = Number((Math.abs(value) * factor).toPrecision(15));
  return (Math.sign(value) * Math.round(magnitude)) / factor;
}

/** Returns one formatter per number of fraction digits. A value above zero never formats as 0. */
function createNumberFormatters(locale, { style, scale }) {
  return Array.from({ length: MAXIMUM_FRACTION_DIGITS + 1 }, (_, fractionDigits) => {
    const numberFormat = new Intl.NumberFormat(locale, {
      style,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    const factor = 10 ** fractionDigits * scale;
    return (value) => {
      const roundedValue = roundHalfAwayFromZero(value, factor);
      return value > 0 && roundedValue === 0
        ? `<${numberFormat.format(1 / factor)}`
        : numberFormat.format(roundedValue);
    };
  });
}

function buildFormatters(language) {
  const { locale } = LANGUAGES[language];
  const decimalFormatters = createNumberFormatters(locale, { style: 'decimal', scale: 1 });
  const percentFormatters = createNumberFormatters(locale, { style: 'percent', scale: 100 });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });

  // In UTC on both sides, because a formatter keeps its time zone when the phone's changes.
  function createDateFormatter(options) {
    const dateFormat = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (calendarDate) => dateFormat.format(new Date(calendarDate));
  }

  const formatDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });
  const isRecent = (calendarDate) =>
    differenceInDays(new Date(), parseCalendarDate(calendarDate)) < RECENT_DAY_COUNT;

  return {
    formatNumber: (value, fractionDigits = 0) => decimalFormatters[fractionDigits](value),
    formatPercent: (fraction, fractionDigits = 0) => percentFormatters[fractionDigits](fraction),
    formatDate,
    formatDayAndMonth,
    formatShortDate: (calendarDate) =>
      isRecent(calendarDate) ? formatDayAndMonth(calendarDate) : formatDate(calendarDate),
    formatWeekday: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatMonth: createDateFormatter({ month: 'short' }),
    formatMonthAndYear: createDateFormatter({ month: 'short', year: 'numeric' }),
    formatDateTime: (timestamp) => dateTimeFormat.format(new Date(timestamp)),
  };
}

const formattersByLanguage = {};

/** Date formatters take a calendar date (`YYYY-MM-DD`); `formatDateTime` takes a timestamp. */
export function getFormatters(language) {
  formattersByLanguage[language] ??= buildFormatters(language);
  return formattersByLanguage[language];
}

export function useFormatters() {
  return getFormatters(useTranslation().i18n.language);
}
