import { DAY } from '@genchi/domain/time';
import { addJobs, PRIORITY } from '../../platform/jobs.js';
import { id as idSchema } from '../../platform/schemas.js';
import { agreesWith } from './intents.js';
import { settleLater } from './settle.js';

export const RECENT = 2 * DAY;
// Card networks take disputes for about four months after the service.
export const DISPUTABLE = 180 * DAY;

// A job that runs for minutes is taken for abandoned, and started again.
const INTENTS_PER_JOB = 500;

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

const listBatch = async ({ payments }, { createdSince, afterId }) => {
  const intents = [];
  const listing = payments.listIntents({
    createdSince: new Date(createdSince),
    afterId,
  });
  for await (const intent of listing) {
    if (intents.push(intent) === INTENTS_PER_JOB) {
      break;
    }
  }
  return intents;
};

/** Compares the provider's newest intents after `afterId` with ours, in both directions, and queues the rest. */
export const reconcileBatch = async (services, batch) => {
  const { db } = services;
  const { createdSince, createdBefore } = batch;
  const intents = await listBatch(services, batch);
  const intentIds = intents.map(intent => intent.id);
  const known = await db.all(
    'SELECT * FROM payments WHERE provider_intent_id = ANY ($1)',
    [intentIds],
  );
  const byIntent = new Map(known.map(each => [each.providerIntentId, each]));
  for (const intent of intents) {
    if (!agreesWith(byIntent.get(intent.id) ?? {}, intent)) {
      await compare(services, intent);
    }
  }

  const hasMore = intents.length === INTENTS_PER_JOB;
  const afterId = intentIds.at(-1);
  const reached = hasMore
    ? Math.min(createdBefore, byIntent.get(afterId)?.createdAt ?? Infinity)
    : createdSince;
  const unlisted = await db.all(
    `SELECT id FROM payments WHERE created_at >= $1 AND created_at < $2
       AND provider_intent_id IS NOT NULL AND provider_intent_id <> ALL ($3)`,
    [new Date(reached), new Date(createdBefore), intentIds],
  );
  await settleLater(
    services,
    unlisted.map(payment => payment.id),
  );
  if (hasMore) {
    const rest = { createdSince, createdBefore: reached, afterId };
    await addJobs(services, 'reconcile_batch', [rest], {
      priority: PRIORITY.later,
    });
  }
};

/** Compares the latest `period` of the provider's books with ours. */
export const reconcile = (services, period) => {
  const now = services.clock.now().getTime();
  return reconcileBatch(services, {
    createdSince: now - period,
    createdBefore: now,
  });
};
