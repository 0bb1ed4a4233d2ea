import Stripe from 'stripe';
import { findCardOwner } from './stripeCards.js';
import {
  isRefusal,
  nullIfMissing,
  send,
  WAITS_FOR_ISSUER,
} from './stripeClient.js';
import { INTENT_DETAIL, refundsOf, toIntent } from './toIntent.js';

const LONG_LIST = { timeout: 30_000 };

const expand = [INTENT_DETAIL];

const retrieve = (stripe, id) =>
  send(() => stripe.paymentIntents.retrieve(id, { expand })).catch(
    nullIfMissing,
  );

const readIntent = async (stripe, id) => toIntent(await retrieve(stripe, id));

async function* list(stripe, filter, options) {
  const paymentIntents = stripe.paymentIntents.list(
    { ...filter, expand: [`data.${INTENT_DETAIL}`] },
    options,
  );
  for await (const paymentIntent of paymentIntents) {
    const intent = toIntent(paymentIntent);
    if (intent) {
      yield intent;
    }
  }
}

// Stripe's search lags behind its writes; its lists do not.
const findIntent = async (stripe, { customerId, key }) => {
  for await (const intent of list(stripe, { customer: customerId })) {
    if (intent.key === key) {
      return intent;
    }
  }
  return null;
};

/** What a request for a hold came to, when Stripe answered it with an error. */
const explainError = async (stripe, request, error) => {
  if (error.payment_intent && isRefusal(error)) {
    return toIntent(error.payment_intent);
  }
  const { key, customerId, cardId, amountYen } = request;
  const isKeyTaken = error instanceof Stripe.errors.StripeIdempotencyError;
  const earlier = isKeyTaken && (await findIntent(stripe, request));
  if (earlier) {
    return earlier;
  }
  if (
    isRefusal(error) &&
    (await findCardOwner(stripe, cardId)) !== customerId
  ) {
    return toIntent({
      id: null,
      metadata: { genchi_key: key },
      customer: customerId,
      amount: amountYen,
      status: 'requires_payment_method',
    });
  }
  throw error;
};

const authorize = (stripe, request) =>
  send(() =>
    stripe.paymentIntents.create(
      {
        amount: request.amountYen,
        currency: 'jpy',
        description: 'Genchi meetup fee',
        customer: request.customerId,
        payment_method: request.cardId,
        allowed_payment_method_types: ['card'],
        capture_method: 'manual',
        confirm: true,
        ...(request.offSession
          ? { off_session: true }
          : { use_stripe_sdk: true }),
        metadata: { genchi_key: request.key },
        expand,
      },
      { ...WAITS_FOR_ISSUER, idempotencyKey: request.key },
    ),
  ).then(
    // A replay tells how things stood at the first request.
    created =>
      created.lastResponse.headers['idempotent-replayed']
        ? readIntent(stripe, created.id)
        : toIntent(created),
    error => explainError(stripe, request, error),
  );

/** Stripe also refuses a move that has already been made, so only a fresh read tells the outcome. */
const move = (stripe, id, request) =>
  send(request).then(toIntent, error => {
    if (!isRefusal(error)) {
      throw error;
    }
    return readIntent(stripe, id);
  });

// These moves need no idempotency key of ours, which would replay a 500 for a day:
// an intent can be captured, cancelled or refunded in full only once.

const capture = (stripe, id) =>
  move(stripe, id, () =>
    stripe.paymentIntents.capture(id, { expand }, WAITS_FOR_ISSUER),
  );

const release = async (stripe, id) => {
  const intent = await readIntent(stripe, id);
  return ['authorized', 'requires_action'].includes(intent?.state)
    ? move(stripe, id, () =>
        stripe.paymentIntents.cancel(id, { expand }, WAITS_FOR_ISSUER),
      )
    : intent;
};

const refund = async (stripe, id, key) => {
  const paymentIntent = await retrieve(stripe, id);
  const before = toIntent(paymentIntent);
  const isDue =
    before?.state === 'captured' &&
    before.refund !== 'pending' &&
    !refundsOf(paymentIntent).some(made => made.metadata?.genchi_key === key);
  if (!isDue) {
    return before;
  }
  const after = await move(stripe, id, async () => {
    const made = await stripe.refunds.create(
      {
        payment_intent: id,
        metadata: { genchi_key: key },
        expand: [`payment_intent.${INTENT_DETAIL}`],
      },
      WAITS_FOR_ISSUER,
    );
    return made.payment_intent;
  });
  const wasRefused = after.state === 'captured' && !after.refund;
  return wasRefused ? { ...after, refund: 'failed' } : after;
};

export const stripeIntents = stripe => ({
  authorize: request => authorize(stripe, request),
  findIntent: request =>
    send(() => findIntent(stripe, request)).catch(nullIfMissing),
  readIntent: id => readIntent(stripe, id),
  capture: id => capture(stripe, id),
  release: id => release(stripe, id),
  refund: (id, key) => refund(stripe, id, key),
  listIntents: ({ createdSince, afterId }) =>
    list(
      stripe,
      {
        created: { gte: Math.floor(createdSince / 1000) },
        starting_after: afterId,
        limit: 100,
      },
      LONG_LIST,
    ),
});
