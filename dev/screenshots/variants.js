const PHONE = { viewport: { width: 390, height: 844 }, colorScheme: 'light', language: 'en' };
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
