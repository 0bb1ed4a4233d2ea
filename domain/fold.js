const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
const INVISIBLE = /[\s\p{C}\p{Default_Ignorable_Code_Point}]/gu;
const SIGNS = /[\p{P}\p{S}]+/gu;
// One character can fold to eighteen, and a key must fit in a database index.
const MAX_KEY_LENGTH = 200;

// Unicode gives these no decomposition, yet BOØWY is typed "boowy".
const PLAIN_LETTERS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};
const ORNATE_LETTERS = new RegExp(Object.keys(PLAIN_LETTERS).join('|'), 'g');

/** The form in which names are compared: width, case, kana, accents, spacing and punctuation are gone. */
export const foldText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .replace(ORNATE_LETTERS, letter => PLAIN_LETTERS[letter])
    .replace(INVISIBLE, '')
    .replace(SIGNS, '')
    .normalize('NFC')
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    );

/** The runs of punctuation and symbols that foldText() drops. */
export const signsIn = text =>
  text.normalize('NFKC').replace(INVISIBLE, '').match(SIGNS) ?? [];

/** What identifies a name. A band called "!!!" would fold to nothing, so it keeps its signs. */
export const nameKey = name =>
  [...(foldText(name) || signsIn(name).join(''))]
    .slice(0, MAX_KEY_LENGTH)
    .join('');
