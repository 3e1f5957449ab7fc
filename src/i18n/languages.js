/** Each language's own name, and the locale that its numbers and dates follow. */
export const LANGUAGES = {
  en: { name: 'English', locale: 'en-GB' },
  es: { name: 'Español', locale: 'es-ES' },
  de: { name: 'Deutsch', locale: 'de-DE' },
};

export const DEFAULT_LANGUAGE = 'en';

export function getLanguageForLocale(locale) {
  const [language] = locale.toLowerCase().split(/[-_]/);
  return language in LANGUAGES ? language : DEFAULT_LANGUAGE;
}
