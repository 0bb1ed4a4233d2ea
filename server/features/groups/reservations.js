import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@genchi/domain/errors';
import { parseInput } from '@genchi/domain/fields';
import { startGroupInput, startProblem } from '@genchi/domain/groups';
import { GROUP_TIMES } from '@genchi/domain/groupTimes';
import { DAY } from '@genchi/domain/time';
import { refuseListedWords } from '../../platform/refusedWords.js';
import { openPayment, returnPayments } from '../payments/ledger.js';
import { findObstacle } from './eligibility.js';
import { lockSituation } from './situation.js';

const RETRY_KEY_RETENTION = 7 * DAY;

export const readReservation = ({ db }, reservationId) =>
  db.one('SELECT * FROM reservations WHERE id = $1', [reservationId]);

export const hasExpired = ({ clock }, reservation) =>
  reservation.expiresAt <= clock.now();

/** Ends those of the reservations that are pending, frees their places, and gives their payment ids. */
export const closeReservations = async (tx, reservationIds, refusal) => {
  const closed = await tx.db.all(
    `WITH closed AS (
       UPDATE reservations SET state = $2, refusal = $3, draft = NULL
       WHERE id = ANY ($1) AND state = 'pending' RETURNING purpose, group_id, payment_id),
     freed AS (
       UPDATE groups SET reserved_count = reserved_count - places
       FROM (SELECT group_id, count(*) AS places FROM closed WHERE purpose = 'join' GROUP BY 1) held
       WHERE groups.id = held.group_id)
     SELECT payment_id FROM closed`,
    [reservationIds, refusal ? 'refused' : 'fulfilled', refusal],
  );
  const paymentIds = closed.map(reservation => reservation.paymentId);
  if (refusal) {
    await returnPayments(tx, paymentIds, 'join_not_completed');
  }
  return paymentIds;
};

const readDraft = async (tx, input, event) => {
  const now = tx.clock.now();
  const problem = startProblem(event, now);
  if (problem) {
    throw new Refusal(problem);
  }
  const draft = parseInput(startGroupInput, input, { event, now });
  await refuseListedWords(tx, { note: draft.note });
  return { ...draft, meetAt: draft.meetAt.toISOString() };
};

const addReservation = async (tx, { purpose, key, draft, ...place }) => {
  const payment = await openPayment(tx, place);
  const reservation = await tx.db.one(
    `WITH held AS (UPDATE groups SET reserved_count = reserved_count + 1 WHERE id = $4 AND $1 = 'join')
     INSERT INTO reservations (purpose, user_id, event_id, group_id, draft, payment_id, request_keys, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING *`,
    [
      purpose,
      place.userId,
      place.eventId,
      place.groupId,
      draft,
      payment.id,
      key ? [key] : [],
      new Date(tx.clock.now().getTime() + GROUP_TIMES.reservationLifetime),
    ],
  );
  return { ...reservation, newPayment: payment };
};

const rememberKey = ({ db }, reservation, key) =>
  db.run(
    'UPDATE reservations SET request_keys = request_keys || $2 WHERE id = $1',
    [reservation.id, key ? [key] : []],
  );

/**
 * Keeps a place while the member's hold is placed. A repeated request gets the first one's
 * reservation, whether it is known by its key or only by asking for the same thing.
 * Gives `{ abandoned }` if one that the member walked away from is in the way.
 */
export const reserve = async (tx, request) => {
  const { purpose, groupId, key } = request;
  const situation = await lockSituation(tx, request);
  const { member, event, reservations: earlier } = situation;
  const asksTheSame = other =>
    other.purpose === purpose && (!groupId || other.groupId === groupId);
  const repeated = earlier.find(
    other => asksTheSame(other) && other.requestKeys.includes(key),
  );
  if (repeated) {
    return repeated;
  }

  const draft =
    purpose === 'start' ? await readDraft(tx, request.input, event) : null;
  const pending = earlier.find(other => other.state === 'pending');
  if (pending) {
    // Spreading makes a join's missing draft comparable too.
    const isSame =
      asksTheSame(pending) &&
      isDeepStrictEqual({ ...pending.draft }, { ...draft });
    const isOutdated =
      hasExpired(tx, pending) || pending.cardId !== member.cardId;
    if (isSame && !isOutdated) {
      await rememberKey(tx, pending, key);
      return pending;
    }
    if (!isOutdated && !pending.isStalled) {
      throw new Refusal('join_in_progress');
    }
    return { abandoned: pending };
  }

  if (purpose === 'join' && situation.seatGroupId === groupId) {
    return { state: 'fulfilled', groupId };
  }
  const obstacle = findObstacle(purpose, situation, tx.clock.now());
  if (obstacle) {
    throw new Refusal(obstacle);
  }
  return addReservation(tx, { ...request, eventId: event.id, draft });
};

export const purgeReservations = ({ db, clock }) =>
  db.run(
    "DELETE FROM reservations WHERE expires_at < $1 AND state <> 'pending'",
    [new Date(clock.now() - RETRY_KEY_RETENTION)],
  );
