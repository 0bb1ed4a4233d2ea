import pRetry from 'p-retry';
import Stripe from 'stripe';

// The app waits 15 s. A join may need a hold and then, if its reply is lost, one read.
const READ_TIMEOUT_MS = 4000;
export const WAITS_FOR_ISSUER = { timeout: 8000 };

const { StripeCardError, StripeInvalidRequestError, StripeRateLimitError } =
  Stripe.errors;

/** The SDK's own retries would outlast the app's patience; durable jobs do the retrying. */
export const createStripeClient = (secretKey, address) =>
  new Stripe(secretKey, {
    timeout: READ_TIMEOUT_MS,
    maxNetworkRetries: 0,
    telemetry: false,
    ...address,
  });

/** A 429 is answered at once and has had no effect, so it is worth two quick repeats. */
export const send = request =>
  pRetry(request, {
    retries: 2,
    minTimeout: 150,
    randomize: true,
    shouldRetry: error => error instanceof StripeRateLimitError,
  });

/** Stripe read the request and said no. After any other error, the outcome is unknown. */
export const isRefusal = error =>
  error instanceof StripeCardError ||
  error instanceof StripeInvalidRequestError;

export const nullIfMissing = error => {
  if (error.code === 'resource_missing') {
    return null;
  }
  throw error;
};
