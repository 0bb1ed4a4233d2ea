import { lockAll } from './locks.js';

// A statement sees only what was committed when it began, so this one must follow the locks.
const STANDING = `
  WITH seated AS (SELECT user_id FROM memberships WHERE group_id = $3 AND state = 'joined')
  SELECT asked.*, seat.group_id AS seat_group_id,
    EXISTS (SELECT FROM blocks JOIN seated ON blocked_id = user_id WHERE blocker_id = $1) AS has_blocked,
    EXISTS (SELECT FROM blocks JOIN seated ON blocker_id = user_id WHERE blocked_id = $1) AS is_blocked,
    (SELECT state FROM payments WHERE id = seat.payment_id AND goal = 'return') AS closed_fee
  FROM (SELECT) one_row
  LEFT JOIN memberships seat
    ON user_id = $1 AND event_id = $2 AND state = 'joined' AND NOT group_cancelled
  LEFT JOIN (
    SELECT reservations.*, payments.state AS payment_state, card_id,
      provider_intent_id IS NOT NULL AND payments.state IS DISTINCT FROM 'authorized' AS is_stalled
    FROM reservations JOIN payments ON payments.id = payment_id
    WHERE reservations.user_id = $1 AND reservations.event_id = $2
      AND (reservations.state = 'pending' OR $4 = ANY (request_keys))) asked ON true`;

/**
 * Locks a member, an event and any group, and reads what a request for a seat is judged by.
 * `reservations` are the member's pending one at the event, and any that was asked for with `key`.
 */
export const lockSituation = async (tx, request) => {
  const { userId, groupId, key } = request;
  const locked = await lockAll(tx, request);
  const rows = await tx.db.all(STANDING, [
    userId,
    locked.event.id,
    groupId,
    key,
  ]);
  const [{ seatGroupId, hasBlocked, isBlocked, closedFee }] = rows;
  return {
    ...locked,
    seatGroupId,
    hasBlocked,
    isBlocked,
    closedFee,
    reservations: rows.filter(row => row.id),
  };
};
