import { inTransaction } from '../../platform/database.js';
import { announceChange } from '../../platform/live.js';
import { agreesWith, withIntent } from './intents.js';
import { PAYMENT_COLUMNS, readPayment } from './ledger.js';
import { notifyPayer } from './notices.js';

/** The payment's intent as the provider has it, or null if its request never got there. */
export const lookUpIntent = async ({ payments }, payment) => {
  const { id, customerId, providerIntentId } = payment;
  if (!providerIntentId) {
    return customerId && payments.findIntent({ customerId, key: id });
  }
  const intent = await payments.readIntent(providerIntentId);
  if (!intent) {
    throw new Error(`The provider has no intent for payment ${id}.`);
  }
  return intent;
};

/** Gives undefined if the payment was written to after it was read. */
const save = ({ db }, payment) =>
  db.one(
    `UPDATE payments SET version = version + 1, provider_intent_id = $2, state = $3, refund = $4,
       disputed = $5, never_arrived = $6, refunds_sent = $7, reason = $8, check_at = $9,
       attention = $10, attention_at = $11, updated_at = $12
     WHERE id = $1 AND xmin = $13 RETURNING ${PAYMENT_COLUMNS}`,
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
      payment.revision,
    ],
  );

const noticeFor = (before, after) => {
  const became = (field, value) =>
    after[field] === value && before[field] !== value && value;
  return (
    (after.goal === 'hold' && became('reason', 'hold_lapsed')) ||
    became('attention', 'refund_failed')
  );
};

const saveAndTell = (services, before, after) => {
  const notice = after.eventId && noticeFor(before, after);
  // A hold that has no seat yet is announced when its join ends.
  const isNews =
    (after.membershipId || after.goal !== 'hold') &&
    (after.state !== before.state || after.refund !== before.refund);
  const write = async tx => {
    const saved = await save(tx, after);
    if (saved && isNews) {
      announceChange(tx, [saved.userId], ['payments', 'group']);
    }
    if (saved && notice) {
      await notifyPayer(tx, saved, notice);
    }
    return saved;
  };
  return notice ? inTransaction(services, write) : write(services);
};

/**
 * Records what the provider answered about a payment, given as it was read before asking,
 * and returns the payment as it now stands.
 */
export const recordAnswer = async (services, asked, intent, latest = asked) => {
  const before = {
    ...latest,
    refundsSent: Math.max(latest.refundsSent, asked.refundsSent),
  };
  const isOvertaken = before.version !== asked.version;
  if (isOvertaken && !(intent && agreesWith(before, intent))) {
    // Two answers crossed, and only the provider knows which is the newer.
    return checkPayment(services, before);
  }
  const after = withIntent(before, intent, services.clock.now());
  return (
    (await saveAndTell(services, before, after)) ??
    recordAnswer(services, asked, intent, await readPayment(services, asked.id))
  );
};

export const checkPayment = async (services, payment) =>
  recordAnswer(services, payment, await lookUpIntent(services, payment));
