import { Refusal } from '@genchi/domain/errors';
import Stripe from 'stripe';
import { stripeCards } from './stripeCards.js';
import { createStripeClient } from './stripeClient.js';
import { stripeIntents } from './stripeIntents.js';

// Stripe allows 25 a second on each endpoint.
const CALLS_PER_SECOND = 20;

const verifyEvent = (rawBody, signature, secret) => {
  try {
    return Stripe.webhooks.constructEvent(rawBody, signature, secret);
  } catch (error) {
    throw error instanceof Stripe.errors.StripeSignatureVerificationError
      ? new Refusal('invalid_signature')
      : error;
  }
};

/**
 * The payments interface, on Stripe. docs/payments.md describes each call.
 * `address` is the SDK's `{ host, port, protocol }`, for an API that is not at Stripe's own.
 */
export const createStripePayments = ({
  secretKey,
  publishableKey,
  webhookSecret,
  address,
}) => {
  const stripe = createStripeClient(secretKey, address);
  return {
    publishableKey,
    callsPerSecond: CALLS_PER_SECOND,
    ...stripeCards(stripe),
    ...stripeIntents(stripe),
    readWebhook: (rawBody, headers) => {
      const subject = verifyEvent(
        rawBody,
        headers['stripe-signature'],
        webhookSecret,
      ).data?.object;
      // Charges, refunds and disputes each name their intent.
      const intentId =
        subject?.object === 'payment_intent'
          ? subject.id
          : subject?.payment_intent;
      return intentId ? { intentId } : null;
    },
  };
};
