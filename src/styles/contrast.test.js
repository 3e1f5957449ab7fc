import { calculateContrastRatio } from './contrast';
import { getSeverityColors } from './severity';
import { darkTheme, lightTheme } from './themes';

const MINIMUM_CONTRAST = 4.5;

const TEXT_ROLES_BY_BACKGROUND = {
  background: ['text', 'textSecondary', 'primary', 'danger', 'warning', 'lesion'],
  surface: ['text', 'textSecondary', 'primary', 'danger', 'warning', 'lesion'],
  surfaceMuted: ['text', 'textSecondary', 'primary'],
  surfaceSelected: ['text'],
  divider: ['textSecondary'],
  primary: ['onPrimary'],
  primaryContainer: ['text', 'textSecondary', 'primary'],
  feature: ['onFeature', 'onFeatureSecondary'],
  warningContainer: ['warning'],
  danger: ['onDanger'],
  dangerContainer: ['danger'],
  lesionContainer: ['lesion'],
  media: ['onMedia'],
};

const ROLE_PAIRS = Object.entries(TEXT_ROLES_BY_BACKGROUND).flatMap(([background, textRoles]) =>
  textRoles.map((text) => [text, background]),
);

test('black on white has the ratio 21', () => {
  expect(calculateContrastRatio('#000', '#fff')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors }) => {
  test.each(ROLE_PAIRS)('%s on %s is readable', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MINIMUM_CONTRAST,
    );
  });
});

test('both themes define the same roles', () => {
  expect(Object.keys(darkTheme.colors)).toEqual(Object.keys(lightTheme.colors));
});

test('text is readable on every severity colour', () => {
  const ratios = Array.from({ length: 101 }, (_, percent) => {
    const { fill, text } = getSeverityColors(percent / 100);
    return calculateContrastRatio(fill, text);
  });
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
});
