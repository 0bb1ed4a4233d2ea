import { Refusal } from '@genchi/domain/errors';
import { inTransaction } from '../../platform/database.js';
import { placeHold } from '../payments/holds.js';
import { readPayment } from '../payments/ledger.js';
import { isProviderSlow } from '../payments/pace.js';
import { settleLater, settleNow } from '../payments/settle.js';
import { findObstacle } from './eligibility.js';
import { lockAll } from './locks.js';
import {
  closeReservations,
  hasExpired,
  readReservation,
  reserve,
} from './reservations.js';
import { fulfil } from './seating.js';
import { lockSituation } from './situation.js';

// Starting, joining and paying again take the same three steps: reserve, hold the fee, conclude.
// No lock is held while the provider works.

const refusalFor = (tx, reservation, { group, ...situation }) => {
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
  return findObstacle(
    reservation.purpose,
    { ...situation, group: group && { ...group, reservedCount: 0 } },
    tx.clock.now(),
  );
};

const conclude = async (tx, reserved) => {
  const situation = await lockSituation(tx, reserved);
  const [pending] = situation.reservations;
  const paymentIds = [reserved.paymentId];
  if (pending?.id !== reserved.id) {
    return { ...(await readReservation(tx, reserved.id)), paymentIds };
  }
  const refusal = refusalFor(tx, pending, situation);
  await closeReservations(tx, [pending.id], refusal);
  return refusal ? { refusal, paymentIds } : fulfil(tx, pending, situation);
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
  const settling = settleNow(services, outcome.paymentIds);
  // A new seat needs only its hold, so nobody waits for a slow provider twice to get one.
  const isNewSeat = !outcome.refusal && reservation.purpose !== 'pay';
  if (!isNewSeat || !isProviderSlow()) {
    await settling;
  }
  return resultOf(outcome);
};

/** Gives the ids of the payments to settle. */
export const dropReservation = async (tx, reservation) => {
  await lockAll(tx, reservation);
  return closeReservations(tx, [reservation.id], 'reservation_expired');
};

/**
 * Takes `{ purpose, userId, key }` with `groupId`, or with `eventId` and `input` to start a group.
 * Gives `{ groupId }`, or `{ challenge }` when the bank asks for 3-D Secure.
 */
export const requestSeat = async (services, request) => {
  const reservation = await inTransaction(services, tx => reserve(tx, request));
  if (!reservation.abandoned) {
    return carryOn(services, reservation);
  }
  await inTransaction(services, async tx =>
    settleLater(tx, await dropReservation(tx, reservation.abandoned)),
  );
  return requestSeat(services, request);
};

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

export const giveUpReservation = async (services, userId, reservationId) => {
  const reservation = await readOwnReservation(services, userId, reservationId);
  await settleNow(
    services,
    await inTransaction(services, tx => dropReservation(tx, reservation)),
  );
};
