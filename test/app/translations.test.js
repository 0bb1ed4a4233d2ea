import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ERRORS } from '@genchi/domain/errors';
import { en } from '../../src/locales/en';
import { ja } from '../../src/locales/ja';
import { sentencePerLine } from '../../src/utils/lines';

const ROOT = join(__dirname, '../..');
const PLURAL = /_(one|other)$/;
const KEY_LIKE = /['`]((?:[\w.:]|\$\{[^}]*\})+)['`]/g;
const ASKED_FOR = new RegExp(`\\bt\\(\\s*${KEY_LIKE.source}`, 'g');

const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const sourcesIn = folder =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter(
      path => path.endsWith('.js') && !/^(locales|node_modules)/.test(path),
    )
    .map(path => ({
      path,
      text: readFileSync(join(ROOT, folder, path), 'utf8'),
    }));

const flatten = (value, path) =>
  typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([name, inner]) =>
        flatten(inner, `${path}${path.includes(':') ? '.' : ':'}${name}`),
      );

/** Every string of a language, by `namespace:key`. */
const stringsOf = language =>
  Object.fromEntries(
    Object.entries(language).flatMap(([namespace, strings]) =>
      flatten(strings, namespace),
    ),
  );

// One language may need `count` only to choose between its plural forms.
const placeholders = text =>
  [...new Set(captures(text, /{{(?!count})([\w.]+)}}/g))].sort().join();

/** The keys that a literal could name in this file. A `${…}` stands for any one step. */
const keyPattern = (literal, { text }) => {
  const namespaces = captures(text, /useTranslation\('?(\w*)/g).map(
    name => name || 'common',
  );
  const prefix = literal.replace(/\$\{.*?\}/g, '').includes(':')
    ? ''
    : `(${namespaces.join('|') || '\\w+'}):`;
  const steps = literal
    .split(/\$\{.*?\}/)
    .map(part => part.replaceAll('.', '\\.'));
  return new RegExp(`^${prefix}${steps.join('\\w+')}(\\.\\d+)*$`);
};

const english = stringsOf(en);
const japanese = stringsOf(ja);
const keys = Object.keys(japanese);
const appSources = sourcesIn('src');

test('both languages have the same keys, with plural forms in English only', () => {
  const withBothForms = keys.flatMap(key =>
    `${key}_other` in english ? [`${key}_one`, `${key}_other`] : key,
  );
  expect(keys.filter(key => PLURAL.test(key))).toEqual([]);
  expect(withBothForms.filter(key => !(key in english))).toEqual([]);
  expect(
    Object.keys(english).filter(key => !withBothForms.includes(key)),
  ).toEqual([]);
});

test('both languages fill in the same values', () => {
  const differs = key =>
    placeholders(japanese[key]) !==
    placeholders(english[key] ?? english[`${key}_other`] ?? '');
  expect(keys.filter(differs)).toEqual([]);
});

test('every key that the app asks for exists', () => {
  const missing = appSources.flatMap(source =>
    captures(source.text, ASKED_FOR)
      .filter(literal => {
        const pattern = keyPattern(literal, source);
        return !keys.some(key => pattern.test(key));
      })
      .map(literal => `${source.path}: ${literal}`),
  );
  expect(missing).toEqual([]);
});

test('every key is used', () => {
  const patterns = appSources
    .filter(({ text }) => /\bt\(/.test(text))
    .flatMap(source =>
      [KEY_LIKE, ASKED_FOR]
        .flatMap(pattern => captures(source.text, pattern))
        .filter(literal => /\w/.test(literal.replace(/\$\{.*?\}/g, '')))
        .map(literal => keyPattern(literal, source)),
    );
  expect(
    keys.filter(key => !patterns.some(pattern => pattern.test(key))),
  ).toEqual([]);
});

test('centred Japanese fits the narrowest phone line by line, so it never wraps in mid-word', () => {
  const CENTRED =
    /(empty|gone|crash|offline)\.(\w+\.)?message|slides.*text|celebration|noMatchHint|noGroupsHint|blocked\.how/;
  const FULL_WIDTH_CHARACTERS = 18;
  const widthOf = line =>
    line.replace(/{{\w+}}/g, '000').replace(/[ -~]{1,2}/g, '字').length;
  const lines = keys
    .filter(key => CENTRED.test(key))
    .map(key => japanese[key])
    .concat(
      [
        'invalid_code',
        'no_reply',
        'not_found',
        'unavailable',
        'internal_error',
      ].map(code => ERRORS[code].ja),
    )
    .flatMap(text => sentencePerLine(text).split('\n'));
  expect(lines).toContain('通信できませんでした。');
  expect(lines.filter(line => widthOf(line) > FULL_WIDTH_CHARACTERS)).toEqual(
    [],
  );
});

test('every error code that is raised is declared', () => {
  const raised = ['src', 'native', 'domain', 'server', 'console/src']
    .flatMap(sourcesIn)
    .flatMap(({ text }) =>
      captures(text, /(?:new Refusal|problem)\(\s*'(\w+)'/g),
    );
  expect(raised).toContain('not_found');
  expect(raised.filter(code => !(code in ERRORS))).toEqual([]);
});

test('every error code has a message in both languages, with the same values', () => {
  const isWorded = words =>
    /[a-z]/.test(words.en ?? '') &&
    /[ぁ-ん]/.test(words.ja) &&
    placeholders(words.en) === placeholders(words.ja);
  expect(Object.keys(ERRORS).filter(code => !isWorded(ERRORS[code]))).toEqual(
    [],
  );
});
