import { MAX_EVENT_HOURS } from '@genchi/domain/events';
import { parseInput } from '@genchi/domain/fields';
import { dayRangeInput } from '@genchi/domain/search';
import { DAY, HOUR, startOfJapanDay } from '@genchi/domain/time';
import { isOpenTo, listedEventColumns } from './eventViews.js';
import { BACKWARDS, eventFinder } from './matching.js';

const SINCE = '$8::timestamptz';
const VIEWER = '$9::uuid';
const NOW = '$10::timestamptz';

const earliestStillOnAt = instant => new Date(instant - MAX_EVENT_HOURS * HOUR);

const lastInstantOf = day => new Date(startOfJapanDay(day).getTime() + DAY - 1);

const memberFinder = lookUp =>
  eventFinder({
    columns: listedEventColumns(VIEWER, NOW),
    condition: `NOT is_cancelled AND ends_at > ${SINCE}`,
    lookUp,
  });

const findAny = memberFinder();
const findWithOpenSeats = memberFinder(
  `EXISTS (SELECT FROM groups WHERE groups.event_id = found.event_id AND ${isOpenTo(VIEWER, NOW)})`,
);

/** Events that overlap the given days in Japan or, with no first day, that are not over yet. */
export const searchEvents = (services, viewerId, { openSeats, ...query }) => {
  const now = services.clock.now();
  const { from, to } =
    query.from || query.to ? parseInput(dayRangeInput, query) : {};
  const since = from ? startOfJapanDay(from) : now;
  return (openSeats ? findWithOpenSeats : findAny)(
    services,
    {
      ...query,
      earliest: earliestStillOnAt(since),
      latest: to && lastInstantOf(to),
    },
    [since, viewerId, now],
  );
};

export const listStartingSoon = (services, viewerId, { area, within }) => {
  const now = services.clock.now();
  return findAny(
    services,
    { area, earliest: now, latest: new Date(now.getTime() + within) },
    [now, viewerId, now],
  );
};

const findUpcoming = eventFinder({
  columns: '*',
  condition: `ends_at > ${SINCE}`,
});
const findPast = eventFinder({
  columns: '*',
  condition: `ends_at <= ${SINCE}`,
  direction: BACKWARDS,
});

/** The operators' view, cancelled events included: upcoming soonest first, past latest first. */
export const searchListings = (services, { when, ...query }) => {
  const now = services.clock.now();
  return when === 'past'
    ? findPast(services, { ...query, latest: now }, [now])
    : findUpcoming(services, { ...query, earliest: earliestStillOnAt(now) }, [
        now,
      ]);
};
