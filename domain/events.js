import { mixed, object } from 'yup';
import { choiceField, problem, tagsField, textField } from './fields.js';
import { TEXT_LIMITS } from './limits.js';
import { AREAS } from './prefectures.js';
import { HOUR } from './time.js';

/** A festival gets one listing per day, which may run through the night. */
export const MAX_EVENT_HOURS = 24;
const MAX_EVENT_ARTISTS = 100;
const MAX_EVENT_KEYWORDS = 30;
export const MAX_COPIES = 60;

const EARLIEST_INSTANT = new Date('2000-01-01T00:00:00+09:00');
const LATEST_INSTANT = new Date('2100-01-01T00:00:00+09:00');

export const CATEGORIES = [
  'concert',
  'festival',
  'fan_activity',
  'entertainment',
];

const CATEGORY_NAMES = {
  concert: { ja: 'ライブ', en: 'Concert' },
  festival: { ja: 'フェス', en: 'Festival' },
  fan_activity: { ja: '推し活', en: 'Fan activity' },
  entertainment: { ja: 'エンタメ', en: 'Entertainment' },
};

export const categoryName = (category, language) =>
  CATEGORY_NAMES[category][language];

const instantField = () =>
  mixed()
    .transform(value => (typeof value === 'string' ? new Date(value) : value))
    .required(problem('required'))
    .test(
      'real',
      problem('invalid_date'),
      value => !value || (value >= EARLIEST_INSTANT && value < LATEST_INSTANT),
    );

/** Why an event cannot run between these instants, if it cannot. */
export const spanProblem = (startsAt, endsAt) => {
  if (endsAt <= startsAt) {
    return problem('ends_before_start');
  }
  return endsAt - startsAt > MAX_EVENT_HOURS * HOUR
    ? problem('event_too_long', { hours: MAX_EVENT_HOURS })
    : null;
};

export const eventDetailsInput = object({
  title: textField(TEXT_LIMITS.eventTitle),
  artistNames: tagsField(TEXT_LIMITS.artistName, MAX_EVENT_ARTISTS),
  category: choiceField(CATEGORIES),
  venueName: textField(TEXT_LIMITS.venueName),
  area: choiceField(AREAS),
  keywords: tagsField(TEXT_LIMITS.keyword, MAX_EVENT_KEYWORDS),
});

export const eventInput = eventDetailsInput.shape({
  startsAt: instantField(),
  endsAt: instantField().test('span', (endsAt, { parent, createError }) => {
    const message = spanProblem(parent.startsAt, endsAt);
    return !message || createError({ message });
  }),
});

export const cancellationInput = object({
  note: textField(TEXT_LIMITS.operatorNote),
});
