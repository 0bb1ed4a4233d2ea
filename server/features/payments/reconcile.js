import { DAY } from '@genchi/domain/time';
import { id as idSchema } from '../../platform/schemas.js';
import { agreesWith } from './intents.js';
import { settleLater } from './settle.js';

export const RECENT = 2 * DAY;
// Card networks take disputes for about four months after the service.
export const DISPUTABLE = 180 * DAY;

const PAYMENT_ID = new RegExp(idSchema.pattern);

const findPayment = ({ db }, { id, key }) =>
  db.one(
    `SELECT * FROM payments
     WHERE provider_intent_id = $1 OR (id = $2 AND provider_intent_id IS NULL)`,
    [id, PAYMENT_ID.test(key) ? key : null],
  );

/** An intent with no payment of ours has no seat: a hold is released, and a charge is left for an operator. */
const adopt = ({ db, clock }, intent) =>
  db.one(
    `INSERT INTO payments (user_id, customer_id, provider_intent_id, amount_yen, goal, created_at, updated_at)
     VALUES ((SELECT id FROM users WHERE payment_customer_id = $1), $1, $2, $3, $4, $5, $5)
     ON CONFLICT (provider_intent_id) DO UPDATE SET updated_at = $5 RETURNING *`,
    [
      intent.customerId,
      intent.id,
      intent.amountYen,
      intent.state === 'captured' ? 'hold' : 'return',
      clock.now(),
    ],
  );

// What was heard may be old by now, so the payment's job asks again before recording anything.
const compare = async (services, intent) => {
  const payment =
    (await findPayment(services, intent)) ?? (await adopt(services, intent));
  if (!agreesWith(payment, intent)) {
    await settleLater(services, [payment.id]);
  }
};

/** Follows up a webhook. */
export const syncIntent = async (services, { intentId }) => {
  const intent = await services.payments.readIntent(intentId);
  if (intent) {
    await compare(services, intent);
  }
};

/** Compares a period of the provider's books with ours, in both directions. */
export const reconcile = async (services, period) => {
  const now = services.clock.now();
  const createdSince = new Date(now - period);
  const listed = [];
  for await (const intent of services.payments.listIntents({ createdSince })) {
    await compare(services, intent);
    listed.push(intent.id);
  }
  const unlisted = await services.db.all(
    `SELECT id FROM payments WHERE updated_at >= $1 AND provider_intent_id IS NOT NULL
       AND NOT EXISTS (SELECT FROM unnest($2::text[]) listed WHERE listed = provider_intent_id)`,
    [createdSince, listed],
  );
  await settleLater(
    services,
    unlisted.map(payment => payment.id),
  );
};
