import { object, string } from 'yup';
import { choiceField, problem, tagsField, textField } from './fields.js';
import { foldText, signsIn } from './fold.js';
import { TEXT_LIMITS } from './limits.js';
import { AREAS } from './prefectures.js';
import { inJapan, japanDay } from './time.js';
import { parseTypedDay } from './typedDates.js';

const MAX_ALIASES = 20;
export const MAX_OPEN_REQUESTS = 10;
export const REQUEST_DETAILS_LIMIT = { min: 0, max: 300, multiline: true };

const WORD_BREAKS = /[\s、､]+/;
const ISO_SATURDAY = 6;
const ISO_SUNDAY = 7;

const distinct = texts => [...new Set(texts)].filter(Boolean);

/** What a search looks through. Each field has a line, so that no word matches across two. */
export const searchableText = fields =>
  distinct([...fields.map(foldText), ...fields.flatMap(signsIn)]).join('\n');

/**
 * The strings that searchableText() must all contain. Signs count only when nothing else was typed,
 * except "%", which is read aloud: "100%" does not find "1000 Nights".
 */
export const searchTerms = query => {
  const typed = query.split(WORD_BREAKS);
  const words = distinct(typed.map(foldText));
  const signs = distinct(typed.flatMap(signsIn));
  if (words.length === 0) {
    return signs;
  }
  return signs.some(run => run.includes('%')) ? [...words, '%'] : words;
};

export const todayRange = now => ({ from: japanDay(now), to: japanDay(now) });

/** The coming Saturday and Sunday in Japan, or what is left of them. */
export const weekendRange = now => {
  const weekday = inJapan(now).isoWeekday();
  const dayOfWeek = day => japanDay(inJapan(now).isoWeekday(day));
  return {
    from: dayOfWeek(Math.max(weekday, ISO_SATURDAY)),
    to: dayOfWeek(ISO_SUNDAY),
  };
};

const optionalDay = string()
  .transform(day => (day ? (parseTypedDay(day) ?? day) : undefined))
  .test('day', problem('invalid_date'), day => !day || !!parseTypedDay(day));

export const keywordInput = object({ q: textField(TEXT_LIMITS.searchQuery) });

export const dayRangeInput = object({
  from: optionalDay,
  to: optionalDay.test(
    'order',
    problem('dates_out_of_order'),
    (to, { parent }) => !to || !parent.from || parent.from <= to,
  ),
});

export const artistInput = object({
  name: textField(TEXT_LIMITS.artistName),
  aliases: tagsField(TEXT_LIMITS.artistName, MAX_ALIASES),
});

export const listingRequestInput = object({
  title: textField(TEXT_LIMITS.eventTitle),
  details: textField(REQUEST_DETAILS_LIMIT),
  area: choiceField(AREAS).optional(),
  day: optionalDay,
});
