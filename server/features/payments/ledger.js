import { FEE_YEN } from '@genchi/domain/limits';
import { announceChange } from '../../platform/live.js';

// The rules say here what should become of a fee. settle.js then has the provider do it.

/** `revision` changes with every write to the row. */
export const PAYMENT_COLUMNS = `payments.*, payments.xmin AS revision,
  (SELECT title FROM events WHERE events.id = event_id) AS event_title`;

const PAYMENT = `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = $1`;

export const readPayment = ({ db }, paymentId) => db.one(PAYMENT, [paymentId]);

export const lockPayment = ({ db }, paymentId) =>
  db.one(`${PAYMENT} FOR NO KEY UPDATE`, [paymentId]);

/** Notes a fee on the member's saved card. One for an existing seat is charged; any other is only held. */
export const openPayment = (
  { db, clock },
  { userId, eventId, groupId, membershipId },
) =>
  db.one(
    `INSERT INTO payments (user_id, customer_id, card_id, event_id, group_id, membership_id,
       goal, amount_yen, created_at, updated_at)
     SELECT id, payment_customer_id, card_id, $2, $3, $4, $5, $6, $7, $7 FROM users WHERE id = $1
     RETURNING ${PAYMENT_COLUMNS}`,
    [
      userId,
      eventId,
      groupId,
      membershipId,
      membershipId ? 'charge' : 'hold',
      FEE_YEN,
      clock.now(),
    ],
  );

/** Makes a payment the one that pays for a seat. The caller holds the group's lock. */
export const assignPayment = ({ db }, paymentId, membershipId) =>
  db.run(
    `WITH seat AS (UPDATE memberships SET payment_id = $1 WHERE id = $2 RETURNING id, group_id)
     UPDATE payments SET membership_id = seat.id, group_id = seat.group_id
     FROM seat WHERE payments.id = $1`,
    [paymentId, membershipId],
  );

/** A charge that came early, as after a restore from backup, stops being unexpected. */
export const chargePayments = ({ db, clock }, paymentIds) =>
  db.run(
    `UPDATE payments SET goal = 'charge', updated_at = $2, attention = nullif(attention, 'unexpected_charge'),
       attention_at = CASE WHEN attention <> 'unexpected_charge' THEN attention_at END
     WHERE id = ANY ($1) AND goal = 'hold'`,
    [paymentIds, clock.now()],
  );

/** Gives fees back, by release or refund as each needs. One that already ended keeps its own reason. */
export const returnPayments = async (tx, paymentIds, reason) => {
  const payers = await tx.db.all(
    `UPDATE payments SET goal = 'return', reason = coalesce(reason, $2), updated_at = $3
     WHERE id = ANY ($1) AND goal <> 'return' RETURNING user_id`,
    [paymentIds, reason, tx.clock.now()],
  );
  announceChange(
    tx,
    payers.map(payer => payer.userId),
    ['payments'],
  );
};

export const keepPayment = ({ db }, paymentId, reason) =>
  db.run("UPDATE payments SET reason = $2 WHERE id = $1 AND goal = 'charge'", [
    paymentId,
    reason,
  ]);

/** Whether the provider may still need this member's card or customer. */
export const hasUnsettledPayments = async ({ db }, userId) =>
  Boolean(
    await db.one(
      `SELECT id FROM payments WHERE user_id = $1 AND (
         next_step IS NOT NULL OR state = 'authorized' OR refund = 'pending'
         OR (state IS NULL AND goal = 'hold')) LIMIT 1`,
      [userId],
    ),
  );
