import { TEXT_LIMITS } from '@genchi/domain/limits';
import { cleanText, textProblem } from '@genchi/domain/text';
import fc from 'fast-check';

const nicknameProblem = typed =>
  textProblem(cleanText(typed), TEXT_LIMITS.nickname);

test.each([
  ['19 × あ and a singer', `${'あ'.repeat(19)}👩‍🎤`, null],
  ['20 × あ and a singer', `${'あ'.repeat(20)}👩‍🎤`, 'too_long'],
  ['20 families', '👨‍👩‍👧‍👦'.repeat(20), null],
  ['one singer', '👩‍🎤', 'too_short'],
  [
    'two letters under a heap of accents',
    `ab${'\u0301'.repeat(400)}`,
    'too_long',
  ],
  ['spaces of both widths', ' \u3000 ', 'required'],
  ['invisible characters', '\u200b\u3164\u2800\ufeff', 'required'],
])('a nickname of %s', (_name, typed, expected) => {
  expect(nicknameProblem(typed)).toBe(expected);
});

test('line breaks stay only where several lines are allowed', () => {
  expect(cleanText('Gate\r\n22')).toBe('Gate 22');
  expect(cleanText('Gate\r\n22', { multiline: true })).toBe('Gate\n22');
});

test('any text is cleaned, in one pass, into something PostgreSQL can store', () => {
  const codeUnit = fc.oneof(
    fc.integer({ min: 0, max: 0xffff }),
    fc.constantFrom(0, 9, 10, 13, 32, 0xd83d, 0xde00),
  );
  fc.assert(
    fc.property(fc.array(codeUnit), units => {
      const cleaned = cleanText(String.fromCharCode(...units));
      expect(cleaned.isWellFormed() && !cleaned.includes('\0')).toBe(true);
      expect(cleanText(cleaned)).toBe(cleaned);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
