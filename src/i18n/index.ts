import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { tr } from './tr';

export type Locale = 'tr' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getLocales()[0]?.languageCode === 'tr' ? 'tr' : 'en',
  resources: { tr: { translation: tr }, en: { translation: en } },
  // React Native renders text literally, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

export function getLocale(): Locale {
  return i18n.language as Locale;
}
