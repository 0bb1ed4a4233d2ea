import { inTransaction } from '../../platform/database.js';
import { announceChange } from '../../platform/live.js';
import { agreesWith, withIntent } from './intents.js';
import { lockPayment } from './ledger.js';
import { notifyPayer } from './notices.js';

/** The payment's intent as the provider has it, or null if its request never got there. */
export const lookUpIntent = async ({ payments }, payment) => {
  const { id, customerId, providerIntentId } = payment;
  if (!providerIntentId) {
    return payments.findIntent({ customerId, key: id });
  }
  const intent = await payments.readIntent(providerIntentId);
  if (!intent) {
    throw new Error(`The provider has no intent for payment ${id}.`);
  }
  return intent;
};

const save = ({ db }, payment) =>
  db.one(
    `UPDATE payments SET version = version + 1, provider_intent_id = $2, state = $3, refund = $4,
       disputed = $5, never_arrived = $6, refunds_sent = $7, reason = $8, check_at = $9,
       attention = $10, attention_at = $11, updated_at = $12
     WHERE id = $1 RETURNING *`,
    [
      payment.id,
      payment.providerIntentId,
      payment.state,
      payment.refund,
      payment.disputed,
      payment.neverArrived,
      payment.refundsSent,
      payment.reason,
      payment.checkAt,
      payment.attention,
      payment.attentionAt,
      payment.updatedAt,
    ],
  );

const tellPayer = async (tx, before, after) => {
  const became = (field, value) =>
    after[field] === value && before[field] !== value;
  if (after.state !== before.state || after.refund !== before.refund) {
    announceChange(tx, [after.userId], ['payments', 'group']);
  }
  if (became('reason', 'hold_lapsed') && after.goal === 'hold') {
    await notifyPayer(tx, before, 'hold_lapsed');
  }
  if (became('attention', 'refund_failed')) {
    await notifyPayer(tx, before, 'refund_failed');
  }
};

/**
 * Records what the provider answered about a payment, given as it was read before asking,
 * and returns the payment as it now stands.
 */
export const recordAnswer = async (services, asked, intent) => {
  const { payment, isInDoubt } = await inTransaction(services, async tx => {
    const locked = await lockPayment(tx, asked.id);
    const before = {
      ...locked,
      refundsSent: Math.max(locked.refundsSent, asked.refundsSent),
    };
    const isOvertaken = before.version !== asked.version;
    if (isOvertaken && !(intent && agreesWith(before, intent))) {
      return { payment: before, isInDoubt: true };
    }
    const after = await save(tx, withIntent(before, intent, tx.clock.now()));
    if (after.eventId) {
      await tellPayer(tx, before, after);
    }
    return { payment: after };
  });
  // Two answers crossed, and only the provider knows which is the newer.
  return isInDoubt ? checkPayment(services, payment) : payment;
};

export const checkPayment = async (services, payment) =>
  recordAnswer(services, payment, await lookUpIntent(services, payment));
