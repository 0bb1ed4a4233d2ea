import { Refusal } from '@genchi/domain/errors';
import { inTransaction } from '../../platform/database.js';
import { placeHold } from '../payments/holds.js';
import { readPayment } from '../payments/ledger.js';
import { settleNow } from '../payments/settle.js';
import { judge } from './eligibility.js';
import { lockEvent, lockGroupsOf, lockMember } from './locks.js';
import {
  closeReservations,
  hasExpired,
  readReservation,
  reserve,
} from './reservations.js';
import { fulfil } from './seating.js';

// Starting, joining and paying again take the same three steps: reserve, hold the fee, conclude.
// No lock is held while the provider works.

const lockAround = async (tx, { userId, eventId, groupId }) => {
  const member = await lockMember(tx, userId);
  const event = await lockEvent(tx, { eventId });
  const [group] = await lockGroupsOf(tx, event, [groupId]);
  return { member, event, group };
};

const refusalFor = async (tx, reservation, { group, ...locked }) => {
  if (reservation.paymentState === 'failed') {
    return 'card_declined';
  }
  if (
    reservation.paymentState !== 'authorized' ||
    hasExpired(tx, reservation)
  ) {
    return 'reservation_expired';
  }
  // This member's place is already kept, so others' reservations are no obstacle.
  const { problem } = await judge(tx, reservation.purpose, {
    ...locked,
    draft: reservation.draft,
    group: group && { ...group, reservedCount: 0 },
  });
  return problem;
};

const conclude = async (tx, reserved) => {
  const locked = await lockAround(tx, reserved);
  const reservation = await readReservation(tx, reserved.id);
  const paymentIds = [reservation.paymentId];
  if (reservation.state !== 'pending') {
    return { ...reservation, paymentIds };
  }
  const refusal = await refusalFor(tx, reservation, locked);
  await closeReservations(tx, [reservation.id], refusal);
  return refusal ? { refusal, paymentIds } : fulfil(tx, reservation, locked);
};

const holdFee = async (services, { paymentId, newPayment }) => {
  const payment = newPayment ?? (await readPayment(services, paymentId));
  const held = await placeHold(services, payment, {
    isFirstTry: Boolean(newPayment),
  }).catch(err => services.log.warn({ err, paymentId }, 'hold unconfirmed'));
  if (!held?.state && !held?.actionToken) {
    throw new Refusal('payment_unconfirmed');
  }
  return held;
};

const resultOf = ({ refusal, groupId }) => {
  if (refusal) {
    throw new Refusal(refusal);
  }
  return { groupId };
};

const carryOn = async (services, reservation) => {
  if (reservation.state !== 'pending') {
    return resultOf(reservation);
  }
  if (!hasExpired(services, reservation)) {
    const { state, actionToken } = await holdFee(services, reservation);
    if (!state) {
      return { challenge: { reservationId: reservation.id, actionToken } };
    }
  }
  const outcome = await inTransaction(services, tx =>
    conclude(tx, reservation),
  );
  await settleNow(services, outcome.paymentIds);
  return resultOf(outcome);
};

/**
 * Takes `{ purpose, userId, key }` with `groupId`, or with `eventId` and `input` to start a group.
 * Gives `{ groupId }`, or `{ challenge }` when the bank asks for 3-D Secure.
 */
export const requestSeat = async (services, request) =>
  carryOn(services, await inTransaction(services, tx => reserve(tx, request)));

const readOwnReservation = async (services, userId, reservationId) => {
  const reservation = await readReservation(services, reservationId);
  if (reservation?.userId !== userId) {
    throw new Refusal('not_found');
  }
  return reservation;
};

/** Goes on after a 3-D Secure challenge. */
export const completeReservation = async (services, userId, reservationId) =>
  carryOn(services, await readOwnReservation(services, userId, reservationId));

/** Gives the ids of the payments to settle. */
export const dropReservation = async (tx, reservation) => {
  await lockAround(tx, reservation);
  return closeReservations(tx, [reservation.id], 'reservation_expired');
};

export const giveUpReservation = async (services, userId, reservationId) => {
  const reservation = await readOwnReservation(services, userId, reservationId);
  await settleNow(
    services,
    await inTransaction(services, tx => dropReservation(tx, reservation)),
  );
};
