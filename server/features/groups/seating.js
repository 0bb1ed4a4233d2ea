import { deadlineFor, joinsCloseAt } from '@genchi/domain/groupTimes';
import { postSystemMessage } from '../chat/systemMessages.js';
import { assignPayment, chargePayments } from '../payments/ledger.js';
import { announceNewGroup, announceToSeats } from './announce.js';
import { notifySeats } from './notices.js';
import { addSeat, readSeats, recount } from './seats.js';

const seatMember = async (tx, { userId, paymentId }, { group }) => {
  const seats = await addSeat(tx, group, { userId, paymentId });
  const status = await recount(tx, group, seats);
  await postSystemMessage(tx, group.id, 'member_joined', { userId });
  announceToSeats(tx, group.id, seats);
  if (status === 'open') {
    return { groupId: group.id, paymentIds: [] };
  }

  const confirmsNow = group.status === 'open';
  const paymentIds = confirmsNow
    ? seats.map(seat => seat.paymentId)
    : [paymentId];
  await chargePayments(tx, paymentIds);
  if (confirmsNow) {
    await postSystemMessage(tx, group.id, 'group_confirmed');
  }
  await notifySeats(
    tx,
    group,
    confirmsNow ? seats : [{ userId }],
    'group_confirmed',
  );
  return { groupId: group.id, paymentIds };
};

const createGroup = async (tx, reservation, { event }) => {
  const { part, meetAt, meetSpot, note, capacity } = reservation.draft;
  const now = tx.clock.now();
  const group = await tx.db.one(
    `WITH created AS (
       INSERT INTO groups (event_id, starter_id, part, meet_at, meet_spot, note, capacity,
         deadline_at, joins_close_at, created_at)
       VALUES ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11) RETURNING *),
     linked AS (UPDATE reservations SET group_id = (SELECT id FROM created) WHERE id = $1)
     SELECT * FROM created`,
    [
      reservation.id,
      event.id,
      reservation.userId,
      part,
      meetAt,
      meetSpot,
      note,
      capacity,
      deadlineFor(meetAt, event, now),
      joinsCloseAt(meetAt, event),
      now,
    ],
  );
  await announceNewGroup(tx, group.id);
  return seatMember(tx, reservation, { group: { ...group, event } });
};

const payForSeat = async (tx, { userId, paymentId }, { group }) => {
  const seats = await readSeats(tx, group.id);
  const own = seats.find(seat => seat.userId === userId);
  await assignPayment(tx, paymentId, own.id);
  await chargePayments(tx, [paymentId]);
  announceToSeats(tx, group.id, [own]);
  return { groupId: group.id, paymentIds: [paymentId] };
};

const FULFILMENTS = { start: createGroup, join: seatMember, pay: payForSeat };

/** Does what a reservation was for, now that its fee is held. Gives the group's id and the payments to settle. */
export const fulfil = (tx, reservation, situation) =>
  FULFILMENTS[reservation.purpose](tx, reservation, situation);
