import { addJobs, PRIORITY } from '../../platform/jobs.js';
import { hasUnsettledPayments } from '../payments/ledger.js';

const queueClearOuts = (services, members) =>
  addJobs(services, 'clear_out_cards', members, {
    keyOf: ({ userId }) => `clear_out_cards:${userId}`,
    priority: PRIORITY.soon,
  });

/** On deletion: forgets the card now, and has the provider forget the member once their payments have settled. */
export const retireCustomer = async (tx, userId) => {
  await tx.db.run(
    'UPDATE users SET card_id = NULL, card_brand = NULL, card_last4 = NULL WHERE id = $1',
    [userId],
  );
  await queueClearOuts(tx, [{ userId }]);
};

const deleteCustomer = async ({ db, payments }, userId, customerId) => {
  await payments.deleteCustomer(customerId);
  await db.run(
    `WITH forgotten AS (DELETE FROM saved_cards WHERE user_id = $1)
     UPDATE users SET payment_customer_id = NULL WHERE id = $1`,
    [userId],
  );
};

const detachCard = async ({ db, payments }, cardId) => {
  await payments.detachCard(cardId);
  await db.run(`UPDATE saved_cards SET state = 'detached' WHERE card_id = $1`, [
    cardId,
  ]);
};

/** Removes from the provider what a member no longer uses, unless a payment may still need it. */
export const clearOutCards = async (services, { userId }) => {
  const { status, paymentCustomerId, replacedCardIds } = await services.db.one(
    `SELECT status, payment_customer_id,
       ARRAY(SELECT card_id FROM saved_cards WHERE user_id = $1 AND state = 'replaced') AS replaced_card_ids
     FROM users WHERE id = $1`,
    [userId],
  );
  if (!paymentCustomerId || (await hasUnsettledPayments(services, userId))) {
    return;
  }
  if (status === 'deleted') {
    await deleteCustomer(services, userId, paymentCustomerId);
    return;
  }
  for (const cardId of replacedCardIds) {
    await detachCard(services, cardId);
  }
};

export const purgeCards = async services =>
  queueClearOuts(
    services,
    await services.db.all(
      `SELECT user_id FROM saved_cards WHERE state = 'replaced'
       UNION SELECT id FROM users WHERE status = 'deleted' AND payment_customer_id IS NOT NULL`,
    ),
  );
