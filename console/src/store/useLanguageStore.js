import { DEFAULT_LANGUAGE, LANGUAGES } from '@genchi/domain/languages';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const browserLanguage = navigator.languages
  .map(tag => tag.split('-')[0])
  .find(language => LANGUAGES.includes(language));

export const useLanguageStore = create(
  persist(() => ({ language: browserLanguage ?? DEFAULT_LANGUAGE }), {
    name: 'genchi-console-language',
    version: 1,
  }),
);
