import { completesAt } from '@genchi/domain/groupTimes';
import { postSystemMessage } from '../chat/systemMessages.js';
import { returnPayments } from '../payments/ledger.js';
import { announceToSeats } from './announce.js';
import { notifySeats } from './notices.js';
import { closeReservations } from './reservations.js';
import { readSeats } from './seats.js';

// Both take a locked, live group, and give the ids of the payments to settle.

export const cancelGroup = async (tx, group, reason) => {
  const seats = await readSeats(tx, group.id);
  const { reservationIds } = await tx.db.one(
    `WITH freed AS (UPDATE memberships SET group_cancelled = true, pay_by = NULL WHERE group_id = $1)
     UPDATE groups SET status = 'cancelled', cancel_reason = $2, closed_at = $3 WHERE id = $1
     RETURNING ARRAY(SELECT id FROM reservations WHERE group_id = $1 AND state = 'pending') AS reservation_ids`,
    [group.id, reason, tx.clock.now()],
  );
  const paymentIds = seats.map(seat => seat.paymentId);
  await returnPayments(tx, paymentIds, reason);
  if (reservationIds.length > 0) {
    paymentIds.push(
      ...(await closeReservations(tx, reservationIds, 'group_closed')),
    );
  }
  await postSystemMessage(tx, group.id, 'group_cancelled', {
    values: { reason },
  });
  await notifySeats(tx, group, seats, 'group_cancelled', {
    reason,
    wasConfirmed: Boolean(group.confirmedAt),
  });
  announceToSeats(tx, group.id, seats);
  return paymentIds;
};

export const completeGroup = async (tx, group) => {
  await tx.db.run(
    `WITH settled AS (UPDATE memberships SET pay_by = NULL WHERE group_id = $1 AND pay_by IS NOT NULL)
     UPDATE groups SET status = 'completed', closed_at = $2 WHERE id = $1`,
    [group.id, completesAt(group.event)],
  );
  await postSystemMessage(tx, group.id, 'group_completed');
  announceToSeats(tx, group.id, await readSeats(tx, group.id));
  return [];
};
