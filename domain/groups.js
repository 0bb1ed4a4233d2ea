import { date, number, object } from 'yup';
import { choiceField, problem, textField } from './fields.js';
import { meetTimeProblem, refundUntil } from './groupTimes.js';
import { GROUP_SIZE, TEXT_LIMITS } from './limits.js';

export const PARTS = ['before', 'after', 'whole'];

const LIVE_STATUSES = ['open', 'confirmed', 'full'];
export const GROUP_STATUSES = [...LIVE_STATUSES, 'cancelled', 'completed'];

export const CANCEL_REASONS = [
  'starter_cancelled',
  'too_few_members',
  'everyone_left',
  'event_cancelled',
];

export const LEAVE_OUTCOMES = [
  'release',
  'refund',
  'no_refund',
  'nothing_paid',
];

export const isLive = group => LIVE_STATUSES.includes(group.status);

/** A live group's status. Once confirmed, it never reopens. */
export const statusFor = ({ memberCount, capacity, confirmedAt }) => {
  if (memberCount === capacity) {
    return 'full';
  }
  return confirmedAt || memberCount >= GROUP_SIZE.min ? 'confirmed' : 'open';
};

export const membersToConfirm = group =>
  group.status === 'open' ? GROUP_SIZE.min - group.memberCount : 0;

const hasCome = (instant, now) => new Date(now) >= new Date(instant);

/** The error code for a group that takes nobody now, or null. */
export const seatProblem = (group, now, reservedByOthers = 0) => {
  if (!isLive(group)) {
    return 'group_closed';
  }
  if (
    hasCome(group.joinsCloseAt, now) ||
    (group.status === 'open' && hasCome(group.deadlineAt, now))
  ) {
    return 'joins_closed';
  }
  return group.memberCount + reservedByOthers >= group.capacity
    ? 'group_full'
    : null;
};

/** The error code for an event that takes no new group, or null. */
export const startProblem = (event, now) => {
  if (event.cancelledAt) {
    return 'event_cancelled';
  }
  return hasCome(event.startsAt, now) ? 'event_started' : null;
};

/** What leaving now would do to a seat's fee. */
export const leaveOutcome = (group, seat, now) => {
  if (['released', 'refunded', 'failed'].includes(seat.paymentState)) {
    return 'nothing_paid';
  }
  if (!group.confirmedAt) {
    return 'release';
  }
  return hasCome(refundUntil(group.meetAt, seat), now) ? 'no_refund' : 'refund';
};

const meetAt = date()
  .typeError(problem('invalid_date'))
  .required(problem('required'))
  .test('window', (value, { createError, options, parent }) => {
    const { event, now } = options.context;
    const fault =
      value &&
      meetTimeProblem({ part: parent.part, meetAt: value }, event, now);
    return !fault || createError({ message: problem(fault) });
  });

const capacityProblem = problem('invalid_capacity', GROUP_SIZE);

/** Takes `{ event, now }` as its validation context. */
export const startGroupInput = object({
  part: choiceField(PARTS),
  meetAt,
  meetSpot: textField(TEXT_LIMITS.meetSpot),
  capacity: number()
    .typeError(capacityProblem)
    .integer(capacityProblem)
    .min(GROUP_SIZE.min, capacityProblem)
    .max(GROUP_SIZE.max, capacityProblem)
    .default(GROUP_SIZE.max),
  note: textField(TEXT_LIMITS.groupNote),
});
