import { createRequire } from 'node:module';
import { createInstance } from 'i18next';

// Playwright compiles the app's files to CommonJS, as Metro does.
const require = createRequire(import.meta.url);
const { en } = require('../../../src/locales/en');
const { ja } = require('../../../src/locales/ja');

export const { sentencePerLine } = require('../../../src/utils/lines');

const strings = createInstance({
  resources: { ja, en },
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
  parseMissingKeyHandler: key => {
    throw new Error(`The app has no string "${key}".`);
  },
});
strings.init();

/** The app's own `t`, for keys such as 'groups:join'. */
export const translatorFor = language => strings.getFixedT(language);
