import { isLive, leaveOutcome } from '@genchi/domain/groups';
import {
  EVENT_SUMMARY_COLUMNS,
  eventSummaryOf,
} from '../../platform/eventSummaries.js';
import { settleLater } from '../payments/settle.js';
import { announceToSeats } from './announce.js';
import { reasonForLeaving, vacateSeat } from './leaving.js';
import { closeReservations } from './reservations.js';
import { lockSeat, readSeats } from './seats.js';

/**
 * Takes a member out of a group that has yet to meet, and gives the ids of the payments to settle.
 * A sanction always returns the fee; deleting one's account is leaving, under the usual rule.
 */
export const removeFromGroup = async (tx, groupId, userId, cause) => {
  const now = tx.clock.now();
  const { group, seat } = await lockSeat(tx, groupId, userId);
  if (!seat || !isLive(group) || group.meetAt <= now) {
    return [];
  }
  return vacateSeat(
    tx,
    group,
    seat,
    cause === 'deleted'
      ? { state: 'left', reason: reasonForLeaving(group, seat, now) }
      : { state: 'removed', reason: 'removed' },
  );
};

/** The caller has locked the member. `cause` is 'suspended', 'banned' or 'deleted'. Gives the payments that it queued. */
export const removeFromFutureGroups = async (tx, userId, cause) => {
  const places = await tx.db.all(
    `SELECT groups.event_id, group_id, NULL AS reservation_id
     FROM memberships JOIN groups ON groups.id = group_id
     WHERE user_id = $1 AND state = 'joined' AND closed_at IS NULL
     UNION ALL
     SELECT event_id, group_id, id FROM reservations WHERE user_id = $1 AND state = 'pending'`,
    [userId],
  );
  const every = field => places.map(place => place[field]).filter(Boolean);
  await tx.db.run(
    'SELECT FROM events WHERE id = ANY ($1) ORDER BY id FOR SHARE',
    [every('eventId')],
  );
  await tx.db.run(
    'SELECT FROM groups WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [every('groupId')],
  );
  const paymentIds = await closeReservations(
    tx,
    every('reservationId'),
    'reservation_expired',
  );
  for (const groupId of every('groupId')) {
    paymentIds.push(...(await removeFromGroup(tx, groupId, userId, cause)));
  }
  await settleLater(tx, paymentIds);
  return paymentIds;
};

/** The seats that deleting an account would give up, and what would become of each fee. */
export const listFutureSeats = async ({ db, clock }, userId) => {
  const now = clock.now();
  const rows = await db.all(
    `SELECT group_id, groups.event_id, meet_at, confirmed_at, plans_changed, ${EVENT_SUMMARY_COLUMNS},
       (SELECT state FROM payments WHERE payments.id = payment_id) AS payment_state
     FROM memberships JOIN groups ON groups.id = group_id JOIN events ON events.id = groups.event_id
     WHERE user_id = $1 AND state = 'joined' AND closed_at IS NULL AND meet_at > $2
     ORDER BY meet_at`,
    [userId, now],
  );
  return rows.map(row => ({
    groupId: row.groupId,
    event: eventSummaryOf(row),
    meetAt: row.meetAt,
    leaveOutcome: leaveOutcome(row, row, now),
  }));
};

export const clearGroupNote = async (tx, groupId) => {
  await tx.db.run("UPDATE groups SET note = '' WHERE id = $1", [groupId]);
  announceToSeats(tx, groupId, await readSeats(tx, groupId));
};

/** For account deletion: the notes of groups that have met or closed, where the member keeps their seat. */
export const eraseGroupNotes = ({ db }, userId) =>
  db.run(
    `UPDATE groups SET note = '' WHERE starter_id = $1 AND note <> ''
       AND id IN (SELECT group_id FROM memberships WHERE user_id = $1)`,
    [userId],
  );
