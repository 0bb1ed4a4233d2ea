import { PAYMENT_STATES } from '@genchi/domain/payments';
import { DAY, HOUR } from '@genchi/domain/time';

// What the provider's answer means for a payment. Nothing here reads or writes.

const RECHECK_AFTER = HOUR;
const SLOW_REFUND = 3 * DAY;

const factsOf = intent => ({
  providerIntentId: intent.id,
  state: PAYMENT_STATES.includes(intent.state) ? intent.state : null,
  refund: intent.refund,
  disputed: intent.disputed,
});

export const agreesWith = (payment, intent) =>
  Object.entries(factsOf(intent)).every(
    ([fact, value]) => payment[fact] === value,
  );

const reasonFor = ({ goal, state, reason, membershipId }) => {
  const unasked = {
    failed: 'card_declined',
    released: membershipId ? 'hold_lapsed' : 'join_not_completed',
    refunded: 'operator_refund',
  };
  return goal === 'return' ? reason : (unasked[state] ?? reason);
};

const attentionFor = (payment, now) => {
  const { state, goal, refund, refundsSent, refundsWanted } = payment;
  if (payment.disputed) {
    return 'disputed';
  }
  if (state !== 'captured') {
    return null;
  }
  if (refund === 'pending') {
    return now - payment.updatedAt >= SLOW_REFUND ? 'refund_slow' : null;
  }
  if (goal === 'return' ? refundsSent >= refundsWanted : refund === 'failed') {
    return 'refund_failed';
  }
  return goal === 'hold' ? 'unexpected_charge' : null;
};

// Holds lapse, slow refunds land, and a refund can fail after it seemed to succeed.
const nextCheck = (before, after, intent, now) => {
  if (intent?.holdExpiresAt > now) {
    return intent.holdExpiresAt;
  }
  if (before.state === 'refunded' && before.checkAt > now) {
    return before.checkAt;
  }
  const mayChange =
    after.state === 'authorized' ||
    after.refund === 'pending' ||
    (after.state === 'refunded' && before.state !== 'refunded') ||
    (!intent && !before.neverArrived);
  return mayChange ? new Date(now.getTime() + RECHECK_AFTER) : null;
};

/** A payment as it stands after an answer. A null intent says that the provider never got the request. */
export const withIntent = (before, intent, now) => {
  const isNews = intent && !agreesWith(before, intent);
  const after = isNews
    ? { ...before, ...factsOf(intent), updatedAt: now }
    : before;
  const attention = attentionFor(after, now);
  return {
    ...after,
    neverArrived: !after.providerIntentId,
    reason: reasonFor(after),
    checkAt: nextCheck(before, after, intent, now),
    attention,
    attentionAt:
      attention === before.attention ? before.attentionAt : attention && now,
  };
};
