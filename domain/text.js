import { countGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_BYTES_PER_CHARACTER } from './limits.js';

const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g;
// PostgreSQL cannot store NUL or half a surrogate pair, and direction overrides disguise text.
const UNSAFE = /(?![\n\t])[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

export const countCharacters = text => countGraphemes(text);

/** Text as it is stored. Blank or invisible-only text becomes empty. */
export const cleanText = (text, { multiline = false } = {}) => {
  const safe = text.replace(LINE_BREAKS, '\n').replace(UNSAFE, '');
  const shaped = multiline ? safe : safe.replace(/[\n\t]+/g, ' ');
  return VISIBLE.test(shaped) ? shaped.trim() : '';
};

// Hermes and Node share no UTF-8 byte counter.
const countBytes = text => {
  let bytes = 0;
  for (const character of text) {
    const point = character.codePointAt(0);
    bytes += 1 + (point >= 0x80) + (point >= 0x800) + (point >= 0x10000);
  }
  return bytes;
};

/** The error code for cleaned text that breaks its limit, or null. */
export const textProblem = (text, { min, max }) => {
  if (text === '') {
    return min > 0 ? 'required' : null;
  }
  if (countBytes(text) > max * MAX_BYTES_PER_CHARACTER) {
    return 'too_long';
  }
  const length = countCharacters(text);
  if (length > max) {
    return 'too_long';
  }
  return length < min ? 'too_short' : null;
};

/** Full-width letters, digits and signs as their plain forms, without outer spaces. */
export const toPlainWidth = text => text.normalize('NFKC').trim();
