import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en: { translation: en }, es: { translation: es }, de: { translation: de } },
    initAsync: false,
    // React renders strings as text, and the report escapes its own.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
