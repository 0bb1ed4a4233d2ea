import { DEFAULT_LANGUAGE, LANGUAGES } from '@genchi/domain/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { en } from './en';
import { ja } from './ja';

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, and i18next then tells only "one" from "other".
// So English plurals are `key_one` and `key_other`, and Japanese uses the bare `key`.
i18n.use(initReactI18next).init({
  resources: { ja, en },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// Someone whose phone lists neither language is likelier to read English.
const deviceLanguage = () =>
  findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

export const applyLanguage = chosen => {
  const language = chosen ?? deviceLanguage();
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
};
