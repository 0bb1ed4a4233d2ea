import { movedTimes } from '@genchi/domain/groupTimes';
import { japanDay } from '@genchi/domain/time';
import { postSystemMessage } from '../chat/systemMessages.js';
import { settleLater } from '../payments/settle.js';
import { announceToSeats } from './announce.js';
import { cancelGroup } from './closing.js';
import { lockLiveGroups } from './locks.js';
import { notifySeats } from './notices.js';
import { removeFromGroup } from './removal.js';
import { closeReservations } from './reservations.js';
import { readSeats } from './seats.js';

// The caller has locked and updated the event, in the transaction that it hands in.

export const cancelEventGroups = async (tx, event) => {
  const paymentIds = [];
  for (const group of await lockLiveGroups(tx, event)) {
    paymentIds.push(...(await cancelGroup(tx, group, 'event_cancelled')));
  }
  await settleLater(tx, paymentIds);
};

const moveGroup = async (tx, group, change, plansChanged) => {
  const times = movedTimes(group, change, tx.clock.now());
  await tx.db.run(
    `WITH seats AS (
       UPDATE memberships SET plans_changed = plans_changed OR $5,
         pay_by = CASE WHEN pay_by > $2 THEN $2 ELSE pay_by END
       WHERE group_id = $1 AND state = 'joined')
     UPDATE groups SET meet_at = $2, deadline_at = $3, joins_close_at = $4 WHERE id = $1`,
    [
      group.id,
      times.meetAt,
      times.deadlineAt,
      times.joinsCloseAt,
      plansChanged,
    ],
  );
  const values = { meetAt: times.meetAt, venueName: change.after.venueName };
  const seats = await readSeats(tx, group.id);
  await postSystemMessage(tx, group.id, 'event_changed', { values });
  await notifySeats(tx, group, seats, 'event_changed', {
    ...values,
    startsAt: change.after.startsAt,
    plansChanged,
  });
  announceToSeats(tx, group.id, seats);
};

// A postponement can put a past meetup in the future again, with members who have since been barred.
const removeBarredMembers = async (tx, eventId) => {
  const barred = await tx.db.all(
    `SELECT group_id, user_id, users.status FROM groups
     JOIN memberships ON group_id = groups.id AND state = 'joined' JOIN users ON users.id = user_id
     WHERE groups.event_id = $1 AND users.status IN ('suspended', 'banned', 'deleted')`,
    [eventId],
  );
  const paymentIds = [];
  for (const { groupId, userId, status } of barred) {
    paymentIds.push(...(await removeFromGroup(tx, groupId, userId, status)));
  }
  return paymentIds;
};

// Whoever is still with their bank agreed to a time, place and refund date that no longer hold.
const refuseUnfinishedJoins = async (tx, eventId) => {
  const pending = await tx.db.all(
    "SELECT id FROM reservations WHERE event_id = $1 AND state = 'pending' AND purpose <> 'pay'",
    [eventId],
  );
  const ids = pending.map(reservation => reservation.id);
  return closeReservations(tx, ids, 'event_changed');
};

/** Does nothing unless the event's times or place changed. */
export const moveEventGroups = async (tx, change) => {
  const differs = read => read(change.before) !== read(change.after);
  const plansChanged =
    differs(event => japanDay(event.startsAt)) ||
    differs(event => event.venueName) ||
    differs(event => event.area);
  const timesChanged =
    differs(event => event.startsAt.getTime()) ||
    differs(event => event.endsAt.getTime());
  if (plansChanged || timesChanged) {
    for (const group of await lockLiveGroups(tx, change.after)) {
      await moveGroup(tx, group, change, plansChanged);
    }
    await settleLater(tx, [
      ...(await refuseUnfinishedJoins(tx, change.after.id)),
      ...(await removeBarredMembers(tx, change.after.id)),
    ]);
  }
};

/** What cancelling or moving an event would touch. */
export const countEventImpact = ({ db }, eventId) =>
  db.one(
    `SELECT groups, members, held_payments, captured_payments
     FROM (
       SELECT count(*) AS groups, coalesce(sum(member_count), 0) AS members
       FROM groups WHERE event_id = $1 AND closed_at IS NULL) live,
     LATERAL (
       SELECT count(*) FILTER (WHERE state = 'authorized') AS held_payments,
         count(*) FILTER (WHERE state = 'captured') AS captured_payments
       FROM payments WHERE event_id = $1 AND live.groups > 0
         AND membership_id IS NOT NULL AND goal <> 'return' AND reason IS DISTINCT FROM 'left_late') fees`,
    [eventId],
  );
