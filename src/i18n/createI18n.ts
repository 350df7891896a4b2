// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'de' | 'en';

/** Returns the supported language for an ISO 639 `languageCode`. */
export function resolveLanguage(languageCode: string): Language {
  return languageCode === 'de' ? 'de' : 'en';
}

export function createI18n(languageCode: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: resolveLanguage(languageCode),
    resources: { de: { translation: de }, en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, and the PDF templates escape their own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
