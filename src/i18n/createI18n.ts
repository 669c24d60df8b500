import { createInstance, type i18n as I18n } from 'i18next';
import { de } from './de';
import { en, type Translations } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

const RESOURCES = { en: { translation: en }, de: { translation: de } };

export type Language = keyof typeof RESOURCES;

function isLanguage(languageCode: string): languageCode is Language {
  return languageCode in RESOURCES;
}

export function resolveLanguage(
  preference: Language | 'system',
  deviceLanguageCodes: string[],
): Language {
  return preference === 'system'
    ? (deviceLanguageCodes.find(isLanguage) ?? 'en')
    : preference;
}

/**
 * Hermes has no `Intl.PluralRules`, so i18next uses its one/other rule. That is
 * correct for English and German; a language with more forms needs a polyfill.
 */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // Text is never parsed as markup, so escaping would only garble users' names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
