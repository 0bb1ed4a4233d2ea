import { HOUR, MINUTE } from './time.js';

// Instants may be Dates, ISO strings or milliseconds. Results are Dates.

export const GROUP_TIMES = {
  earliestMeetBeforeStart: 12 * HOUR,
  latestMeetAfterEnd: 3 * HOUR,
  deadlineBeforeMeet: 24 * HOUR,
  sameDayDeadlineBeforeMeet: HOUR,
  shortestNotice: 2 * HOUR,
  refundBeforeMeet: 48 * HOUR,
  completionAfterEnd: 24 * HOUR,
  reservationLifetime: 10 * MINUTE,
  timeToPayAgain: 24 * HOUR,
};

const ms = instant => new Date(instant).getTime();
const shift = (instant, by) => new Date(ms(instant) + by);
const earlier = (a, b) => new Date(Math.min(ms(a), ms(b)));
const later = (a, b) => new Date(Math.max(ms(a), ms(b)));

/** When a group for this part of an event may meet, both ends included. */
export const meetWindow = (part, { startsAt, endsAt }) =>
  part === 'after'
    ? {
        from: new Date(startsAt),
        until: shift(endsAt, GROUP_TIMES.latestMeetAfterEnd),
      }
    : {
        from: shift(startsAt, -GROUP_TIMES.earliestMeetBeforeStart),
        until: new Date(startsAt),
      };

/** The error code for a meeting time that a new group cannot have, or null. */
export const meetTimeProblem = ({ part, meetAt }, event, now) => {
  const { from, until } = meetWindow(part, event);
  if (ms(meetAt) < ms(from) || ms(meetAt) > ms(until)) {
    return part === 'after' ? 'meet_time_after' : 'meet_time_before';
  }
  return ms(meetAt) - ms(now) < GROUP_TIMES.shortestNotice
    ? 'meet_time_too_soon'
    : null;
};

const usualDeadline = meetAt => shift(meetAt, -GROUP_TIMES.deadlineBeforeMeet);

const sameDayDeadline = (meetAt, event) =>
  earlier(
    shift(meetAt, -GROUP_TIMES.sameDayDeadlineBeforeMeet),
    event.startsAt,
  );

/** When a group started `now` is cancelled unless it has three members. */
export const deadlineFor = (meetAt, event, now) =>
  ms(now) < ms(usualDeadline(meetAt))
    ? usualDeadline(meetAt)
    : sameDayDeadline(meetAt, event);

export const joinsCloseAt = (meetAt, event) => earlier(meetAt, event.startsAt);

export const completesAt = event =>
  shift(event.endsAt, GROUP_TIMES.completionAfterEnd);

/** Leaving a confirmed group is refunded before this moment, and not at it. */
export const refundUntil = (meetAt, seat) =>
  shift(meetAt, seat?.plansChanged ? 0 : -GROUP_TIMES.refundBeforeMeet);

/** When a member whose fee could not be taken `now` loses the seat. */
export const payBy = (meetAt, now) =>
  earlier(shift(now, GROUP_TIMES.timeToPayAgain), meetAt);

/** A group's times once its event has moved. After-show groups follow the end, others the start. */
export const movedTimes = (group, { before, after }, now) => {
  const anchor = group.part === 'after' ? 'endsAt' : 'startsAt';
  const moved = shift(group.meetAt, ms(after[anchor]) - ms(before[anchor]));
  const meetAt = later(moved, meetWindow(group.part, after).from);
  const wasSameDay = ms(group.deadlineAt) !== ms(usualDeadline(group.meetAt));
  return {
    meetAt,
    deadlineAt: wasSameDay
      ? sameDayDeadline(meetAt, after)
      : deadlineFor(meetAt, after, now),
    joinsCloseAt: joinsCloseAt(meetAt, after),
  };
};
