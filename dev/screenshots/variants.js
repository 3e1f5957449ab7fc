const PHONE = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
};
const SMALL_VIEWPORT = { width: 360, height: 640 };

export const VARIANTS = {
  phone: PHONE,
  small: { ...PHONE, viewport: SMALL_VIEWPORT },
  tablet: { ...PHONE, viewport: { width: 820, height: 1180 } },
  dark: { ...PHONE, colorScheme: 'dark' },
  de: { ...PHONE, viewport: SMALL_VIEWPORT, language: 'de' },
  es: { ...PHONE, language: 'es' },
  'large-text': { ...PHONE, fontScale: 1.5 },
  'de-large-text': { ...PHONE, viewport: SMALL_VIEWPORT, language: 'de', fontScale: 1.5 },
};

/** Returns `variantNames` in one list per language. The variants of a list share one launch. */
export function groupByLanguage(variantNames) {
  const getLanguage = (name) => VARIANTS[name].language;
  const languages = [...new Set(variantNames.map(getLanguage))];
  return languages.map((language) => variantNames.filter((name) => getLanguage(name) === language));
}

/** Changes the screen size, theme and text size of a running device. */
export async function applyVariant(device, variantName) {
  const { viewport, colorScheme, fontScale } = VARIANTS[variantName];
  await device.frame.setViewportSize(viewport);
  await device.frame.emulateMedia({ colorScheme });
  await device.setFontScale(fontScale);
}
