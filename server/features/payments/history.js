import { PAYMENT_MOVES } from '@genchi/domain/payments';
import { isoTime } from '../../platform/isoTime.js';
import { PAGES_AT_ONCE, sharedSelect } from '../../platform/lookUps.js';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';

const paymentsWith = (...columns) => `
  SELECT payments.id, user_id, event_id, group_id, amount_yen, state, reason, next_step, refund,
    provider_intent_id, ${isoTime('payments.created_at')} AS created_at, ${isoTime('updated_at')} AS updated_at,
    ${['title, venue_name', `${isoTime('starts_at')} AS starts_at`, ...columns]}
  FROM payments LEFT JOIN events ON events.id = event_id`;

const FOR_MEMBER = paymentsWith();

const FOR_OPERATOR = paymentsWith(
  'disputed, attention, attention_at',
  '(SELECT to_json(people) FROM people WHERE people.id = user_id) AS member',
);

const inFlight = ({ nextStep, refund }) => {
  if (PAYMENT_MOVES.includes(nextStep)) {
    return nextStep;
  }
  return refund === 'pending' ? 'refund' : null;
};

export const isRefundable = payment =>
  payment.state === 'captured' && !payment.disputed && !inFlight(payment);

const present = row => ({
  id: row.id,
  userId: row.userId,
  member: row.member,
  groupId: row.groupId,
  event: row.eventId && {
    id: row.eventId,
    title: row.title,
    venueName: row.venueName,
    startsAt: row.startsAt,
  },
  amountYen: row.amountYen,
  providerIntentId: row.providerIntentId,
  state: row.state,
  reason: row.reason,
  inFlight: inFlight(row),
  refundFailed: row.refund === 'failed' && !row.nextStep,
  disputed: row.disputed,
  isRefundable: isRefundable(row),
  attention: row.attentionAt && row.attention,
  attentionAt: row.attentionAt,
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
});

export const readPaymentView = async ({ db }, paymentId) =>
  present(await db.one(`${FOR_OPERATOR} WHERE payments.id = $1`, [paymentId]));

const historyFrom = payments => {
  const page = sharedSelect(
    ['uuid', 'timestamptz', 'uuid'],
    `${payments}
    WHERE user_id = $1 AND state IS NOT NULL AND event_id IS NOT NULL
      AND (payments.created_at, payments.id) < ($2, $3)
    ORDER BY payments.created_at DESC, payments.id DESC LIMIT ${PAGE_SIZE + 1}`,
    PAGES_AT_ONCE,
  );
  return async ({ db }, userId, cursor) => {
    const [createdAt, id] = readCursor(cursor, ['instant', 'id']);
    const rows = await db.lookUp(page, [userId, createdAt ?? 'infinity', id]);
    return toPage(rows.map(present), row => [row.createdAt, row.id]);
  };
};

// A member's fees that the provider has confirmed, newest first.
export const listOwnPayments = historyFrom(FOR_MEMBER);
export const listMemberPayments = historyFrom(FOR_OPERATOR);

/** The longest waiting first. */
export const listPaymentsNeedingAttention = async ({ db }, cursor) => {
  const [attentionAt, id] = readCursor(cursor, ['instant', 'id']);
  const rows = await db.all(
    `${FOR_OPERATOR}
     WHERE attention_at IS NOT NULL AND (attention_at, payments.id) > ($1, $2)
     ORDER BY attention_at, payments.id LIMIT ${PAGE_SIZE + 1}`,
    [attentionAt ?? '-infinity', id],
  );
  return toPage(rows.map(present), row => [row.attentionAt, row.id]);
};
