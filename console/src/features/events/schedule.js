import { eventDetailsInput, spanProblem } from '@genchi/domain/events';
import { problem } from '@genchi/domain/fields';
import { japanDay, startOfJapanDay } from '@genchi/domain/time';
import {
  formatClock,
  instantOn,
  parseTypedClock,
  parseTypedDay,
} from '@genchi/domain/typedDates';
import { array, object, string } from 'yup';
import { serverNow } from '../../services/api.js';

// Forms show an event as a day and two times on Japan's clock, where the API has two instants.

const typedField = (parse, code) =>
  string().test(
    code,
    (text, { createError }) =>
      parse(text) !== null ||
      createError({ message: problem(text ? code : 'required') }),
  );

const dayField = typedField(parseTypedDay, 'invalid_date');
const clockField = typedField(parseTypedClock, 'invalid_time');

export const eventFormInput = eventDetailsInput.shape({
  day: dayField,
  start: clockField,
  end: clockField.test('span', (end, { parent, createError }) => {
    const clocks = [parent.start, end].map(parseTypedClock);
    const message = !clocks.includes(null) && spanProblem(...clocks);
    return !message || createError({ message });
  }),
});

export const copyFormInput = object({
  dates: array(eventFormInput.pick(['day', 'start', 'venueName', 'area'])),
});

export const scheduleOf = ({ startsAt, endsAt }) => {
  const day = japanDay(startsAt);
  const clockAt = instant =>
    formatClock(new Date(instant) - startOfJapanDay(day));
  return { day, start: clockAt(startsAt), end: clockAt(endsAt) };
};

export const hasEnded = event => new Date(event.endsAt) < serverNow();

export const withInstants = ({ day, start, end, ...details }) => ({
  ...details,
  startsAt: instantOn(day, parseTypedClock(start)),
  endsAt: end && instantOn(day, parseTypedClock(end)),
});

/** Only what the form changed, so that saving undoes nothing that another operator did meanwhile. */
export const changesTo = (event, listing) => {
  const shown = withInstants({ ...event, ...scheduleOf(event) });
  return Object.fromEntries(
    Object.entries(listing).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(shown[field]),
    ),
  );
};

export const movesGroups = changes =>
  ['startsAt', 'endsAt', 'venueName', 'area'].some(field => field in changes);
