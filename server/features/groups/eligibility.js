import { isLive, seatProblem, startProblem } from '@genchi/domain/groups';
import { GROUP_TIMES, meetTimeProblem } from '@genchi/domain/groupTimes';

const STATUS_PROBLEMS = {
  warned: 'warning_unread',
  suspended: 'suspended',
  banned: 'banned',
  deleted: 'unauthorized',
};

const readStanding = ({ db }, { member, event, group }) =>
  db.one(
    `WITH seated AS (SELECT user_id FROM memberships WHERE group_id = $3 AND state = 'joined')
     SELECT
       EXISTS (SELECT FROM blocks JOIN seated ON blocked_id = user_id WHERE blocker_id = $1) AS has_blocked,
       EXISTS (SELECT FROM blocks JOIN seated ON blocker_id = user_id WHERE blocked_id = $1) AS is_blocked,
       seat.group_id AS seat_group_id,
       (SELECT state FROM payments WHERE id = seat.payment_id AND goal = 'return') AS closed_fee
     FROM (SELECT) one_row LEFT JOIN memberships seat
       ON user_id = $1 AND event_id = $2 AND state = 'joined' AND NOT group_cancelled`,
    [member.id, event.id, group?.id],
  );

const PROBLEMS = {
  // The event can move while a hold is placed; the time that the hold takes is not counted against it.
  start: ({ event, draft }, { seatGroupId }, now) =>
    startProblem(event, now) ||
    (seatGroupId && 'already_in_group') ||
    meetTimeProblem(draft, event, now - GROUP_TIMES.reservationLifetime),
  // Blocks come first, so that nothing else gives away a group that one hides.
  join: ({ group }, { hasBlocked, isBlocked, seatGroupId }, now) =>
    (hasBlocked && 'blocked') ||
    (isBlocked && 'not_found') ||
    (seatGroupId && 'already_in_group') ||
    seatProblem(group, now, group.reservedCount),
  pay: ({ group }, { seatGroupId, closedFee }) =>
    (seatGroupId !== group.id && 'not_found') ||
    ((!isLive(group) || closedFee !== 'failed') && 'nothing_to_pay'),
};

/**
 * Judges a member's wish to start, join or pay, given the locked member, event and group (or its draft).
 * `problem` is the error code that stands in the way, if any.
 */
export const judge = async (tx, purpose, locked) => {
  const { member, group } = locked;
  const standing = await readStanding(tx, locked);
  return {
    isSeated: Boolean(group) && standing.seatGroupId === group.id,
    problem:
      STATUS_PROBLEMS[member.status] ||
      PROBLEMS[purpose](locked, standing, tx.clock.now()) ||
      (member.cardId ? null : 'card_required'),
  };
};
