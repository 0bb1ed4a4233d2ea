import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { useLanguageStore } from '../store/useLanguageStore.js';
import en from './en.js';
import ja from './ja.js';

const resources = { ja: { common: ja }, en: { common: en } };

// A feature's folder name is its namespace.
const featureWords = import.meta.glob('../features/*/locales/*.js', {
  eager: true,
  import: 'default',
});
for (const [path, words] of Object.entries(featureWords)) {
  const [, feature, language] = path.match(/([^/]+)\/locales\/(\w+)\.js$/);
  resources[language][feature] = words;
}

i18next.on('languageChanged', language => {
  document.documentElement.lang = language;
});

i18next.use(initReactI18next).init({
  resources,
  lng: useLanguageStore.getState().language,
  defaultNS: 'common',
  fallbackNS: 'common',
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

useLanguageStore.subscribe(({ language }) => i18next.changeLanguage(language));
