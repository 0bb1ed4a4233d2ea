import { statusFor } from '@genchi/domain/groups';
import { lockGroup } from './locks.js';

/** A group's current members, the earliest first. */
export const readSeats = ({ db }, groupId) =>
  db.all(
    `SELECT id, user_id, payment_id, plans_changed,
       (SELECT state FROM payments WHERE payments.id = payment_id) AS payment_state
     FROM memberships WHERE group_id = $1 AND state = 'joined' ORDER BY join_order`,
    [groupId],
  );

/** Locks a group, and gives it with the member's seat in it, if they have one. */
export const lockSeat = async (tx, groupId, userId) => {
  const group = await lockGroup(tx, groupId);
  const seats = await readSeats(tx, groupId);
  return { group, seat: seats.find(seat => seat.userId === userId) };
};

/** Seats a member in a locked group, with the payment for it, and gives every seat's member and payment in order. */
export const addSeat = ({ db, clock }, group, { userId, paymentId }) =>
  db.all(
    `WITH added AS (
       INSERT INTO memberships (group_id, event_id, user_id, payment_id, joined_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING *),
     assigned AS (UPDATE payments SET membership_id = (SELECT id FROM added), group_id = $1 WHERE id = $4)
     SELECT user_id, payment_id FROM (TABLE memberships UNION ALL TABLE added) seats
     WHERE group_id = $1 AND state = 'joined' ORDER BY join_order`,
    [group.id, group.eventId, userId, paymentId, clock.now()],
  );

/**
 * Brings a locked, live group's count, status and starter in line with its seats, and gives the status.
 * The note goes with its author, or it would read as the next starter's.
 */
export const recount = async ({ db, clock }, group, seats) => {
  const status = statusFor({ ...group, memberCount: seats.length });
  await db.run(
    `UPDATE groups SET member_count = $2, status = $3, confirmed_at = $4,
       starter_id = coalesce($5, starter_id), note = CASE WHEN starter_id = $5 THEN note ELSE '' END
     WHERE id = $1`,
    [
      group.id,
      seats.length,
      status,
      status === 'open' ? null : (group.confirmedAt ?? clock.now()),
      seats[0]?.userId,
    ],
  );
  return status;
};
