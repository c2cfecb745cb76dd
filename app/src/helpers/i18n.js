import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogues } from '../assets/translations/catalogues';

export const LANGUAGES = { en: 'English', ko: '한국어' };

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React escapes what it shows, and a person's text must never be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

// Hermes has no Intl.PluralRules, and i18next then asks every language for `_one` when the count is 1.
function withSingulars(texts) {
  const filled = {};
  for (const [key, text] of Object.entries(texts)) {
    filled[key] = typeof text === 'object' && !Array.isArray(text) ? withSingulars(text) : text;
    if (key.endsWith('_other')) filled[key.replace(/_other$/, '_one')] ??= text;
  }
  return filled;
}

for (const [name, texts] of catalogues) {
  i18next.addResourceBundle(name.split('.').at(-2), 'translation', withSingulars(texts), true);
}

/** The person's choice, or else the first of the system's languages that the app has. */
export const languageFor = (chosen, locales) =>
  [chosen, ...locales.map((locale) => locale.languageCode)].find((code) => code in LANGUAGES) ?? 'en';

export function showLanguage(language) {
  dayjs.locale(language);
  if (i18next.language !== language) i18next.changeLanguage(language);
}
