import { EXTREME_TIME_ZONES, setTimeZone } from '../../test/support/timeZone';
import { getFormatters } from './formatters';
import { getLanguageForLocale } from './languages';

const english = getFormatters('en');

test('numbers use the decimal mark of the language', () => {
  expect(getFormatters('de').formatNumber(1234.5, 2)).toBe('1.234,50');
});

test('a percentage above zero never formats as 0', () => {
  expect(english.formatPercent(0.004)).toBe('<1%');
});

test('a number above zero never formats as 0', () => {
  expect(english.formatNumber(0.004, 2)).toBe('<0.01');
});

test.each([
  [5 / 40, '13'],
  [1 / 200, '1'],
  [29 / 200, '15'],
])('%f rounds up to %s percent where Intl rounds a tie to even', (fraction, expectedDigits) => {
  const { NumberFormat } = Intl;
  const numberFormatSpy = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (locale, options) => new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
    );
  const spanish = getFormatters('es');
  numberFormatSpy.mockRestore();
  expect(spanish.formatPercent(fraction)).toBe(`${expectedDigits}\u00a0%`);
});

test('zero formats as 0', () => {
  expect(english.formatPercent(0)).toBe('0%');
});

test.each(EXTREME_TIME_ZONES)(
  'a calendar date formats as that day after a move to %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(english.formatDate('2027-01-11')).toBe('11 Jan 2027');
  },
);

test('the short form of an old date includes its year', () => {
  expect(english.formatShortDate('2020-03-02')).toBe('2 Mar 2020');
});

test.each([
  ['de-AT', 'de'],
  ['es_MX', 'es'],
  ['da-DK', 'en'],
])('the locale %s gives the language %s', (locale, expectedLanguage) => {
  expect(getLanguageForLocale(locale)).toBe(expectedLanguage);
});
