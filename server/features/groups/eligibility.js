import { isLive, seatProblem, startProblem } from '@genchi/domain/groups';

const STATUS_PROBLEMS = {
  warned: 'warning_unread',
  suspended: 'suspended',
  banned: 'banned',
  deleted: 'unauthorized',
};

const PROBLEMS = {
  start: ({ event, seatGroupId }, now) =>
    startProblem(event, now) || (seatGroupId && 'already_in_group'),
  // Blocks come first, so that nothing else gives away a group that one hides.
  join: ({ group, hasBlocked, isBlocked, seatGroupId }, now) =>
    (hasBlocked && 'blocked') ||
    (isBlocked && 'not_found') ||
    (seatGroupId && 'already_in_group') ||
    seatProblem(group, now, group.reservedCount),
  pay: ({ group, seatGroupId, closedFee }) =>
    (seatGroupId !== group.id && 'not_found') ||
    ((!isLive(group) || closedFee !== 'failed') && 'nothing_to_pay'),
};

/** The error code, if any, that keeps a member in this situation from starting, joining or paying. */
export const findObstacle = (purpose, situation, now) =>
  STATUS_PROBLEMS[situation.member.status] ||
  PROBLEMS[purpose](situation, now) ||
  (situation.member.cardId ? null : 'card_required');
