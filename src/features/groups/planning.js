import {
  deadlineFor,
  joinsCloseAt,
  meetTimeProblem,
  meetWindow,
  refundUntil,
} from '@genchi/domain/groupTimes';
import { HOUR, MINUTE } from '@genchi/domain/time';

const STEP = 15 * MINUTE;
const SIMILAR_WITHIN = HOUR;

const ms = instant => new Date(instant).getTime();
const apart = (a, b) => Math.abs(ms(a) - ms(b));

/** Every quarter of an hour at which a group started now may meet. */
export const meetTimes = (part, event, now) => {
  const { from, until } = meetWindow(part, event);
  return Array.from(
    { length: Math.floor((until - from) / STEP) + 1 },
    (_, at) => new Date(ms(from) + at * STEP).toISOString(),
  ).filter(meetAt => !meetTimeProblem({ part, meetAt }, event, now));
};

/** The allowed time nearest to when people usually meet, or null if none is left. */
export const suggestMeetTime = (part, event, now) => {
  const usual =
    part === 'after' ? ms(event.endsAt) + STEP : ms(event.startsAt) - HOUR;
  const [nearest] = meetTimes(part, event, now).sort(
    (a, b) => apart(a, usual) - apart(b, usual),
  );
  return nearest ?? null;
};

export const findSimilarGroup = (groups, { part, meetAt }) =>
  groups.find(
    group =>
      group.status === 'open' &&
      !group.joinRefusal &&
      group.part === part &&
      apart(group.meetAt, meetAt) <= SIMILAR_WITHIN,
  );

/** The group that a plan would become, so that its terms can be shown before anyone pays. */
export const plannedGroup = (plan, event, now) => ({
  ...plan,
  event,
  status: 'open',
  memberCount: 0,
  deadlineAt: deadlineFor(plan.meetAt, event, now),
  joinsCloseAt: joinsCloseAt(plan.meetAt, event),
  refundUntil: refundUntil(plan.meetAt),
});
