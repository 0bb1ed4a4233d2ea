import { readdirSync, readFileSync } from 'node:fs';
import {
  ATTENTION_KINDS,
  PAYMENT_MOVES,
  PAYMENT_REASONS,
  PAYMENT_STATES,
} from '@genchi/domain/payments';

const SOURCE = new URL('../../console/src/', import.meta.url);
const FEATURES = readdirSync(new URL('features/', SOURCE));
const JAPANESE = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;

const folderOf = namespace =>
  namespace === 'common' ? '' : `features/${namespace}/`;

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key.replace(/_(one|other)$/, ''), value]]
      : flatten(value, `${prefix}${key}.`),
  );

const wordsOf = async (namespace, language) => {
  const file = new URL(`${folderOf(namespace)}locales/${language}.js`, SOURCE);
  return new Map(flatten((await import(file)).default));
};

const placeholdersByKey = words =>
  Object.fromEntries(
    [...words].map(([key, text]) => [key, text.match(/{{\w+/g)?.sort() ?? []]),
  );

test.each(['common', ...FEATURES])(
  '%s says the same in both languages',
  async namespace => {
    const english = await wordsOf(namespace, 'en');
    const japanese = await wordsOf(namespace, 'ja');
    expect(placeholdersByKey(japanese)).toEqual(placeholdersByKey(english));
    expect(
      [...japanese.values()].filter(
        text => /[a-z] [a-z]/.test(text) && !JAPANESE.test(text),
      ),
    ).toEqual([]);
  },
);

test('every key that a component names has words', async () => {
  const missing = [];
  const files = readdirSync(SOURCE, { recursive: true }).filter(file =>
    file.endsWith('.jsx'),
  );
  for (const file of files) {
    const code = readFileSync(new URL(file, SOURCE), 'utf8');
    const own = code.match(/useTranslation\('(.+)'\)/)?.[1] ?? 'common';
    for (const [, namespace = own, key] of code.matchAll(
      /\bt\(\s*'(?:([\w-]+):)?([\w.]+)'/g,
    )) {
      const known = [
        await wordsOf(namespace, 'en'),
        await wordsOf('common', 'en'),
      ];
      if (!known.some(words => words.has(key))) {
        missing.push(`${file}: ${key}`);
      }
    }
  }
  expect(files).not.toEqual([]);
  expect(missing).toEqual([]);
});

test('every payment state, move, reason and alert has words', async () => {
  const words = await wordsOf('payments', 'en');
  const keys = [
    ...PAYMENT_STATES.map(state => `state.${state}`),
    ...PAYMENT_MOVES.map(move => `inFlight.${move}`),
    ...PAYMENT_REASONS.map(reason => `reason.${reason}`),
    ...ATTENTION_KINDS.map(kind => `attention.${kind}.name`),
  ];
  expect(keys.filter(key => !words.has(key))).toEqual([]);
});
