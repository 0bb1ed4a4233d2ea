import { randomUUID } from 'node:crypto';
import { FEE_YEN } from '@genchi/domain/limits';
import Stripe from 'stripe';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../../dev/databases.js';
import { createStripePayments } from '../../../server/features/payments/provider/stripePayments.js';
import { createMovableClock } from '../../stand-ins/movableClock.js';
import { openPaymentsStandIn } from '../../stand-ins/paymentsStandIn.js';
import { REFUND_SETTLING_TIME } from '../../stand-ins/standInIntents.js';
import { TEST_METHODS } from '../../stand-ins/stripe/stripeBooks.js';
import { openStripeDouble } from '../../stand-ins/stripe/stripeDouble.js';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { newDatabaseUrl } from '../../support/testServer.js';

// Each implementation of the payments interface, with the means to play the member's and the issuer's part.

export const WEBHOOK_SECRET = 'whsec_for_tests';

export const openStandIn = async () => {
  const databaseUrl = newDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const clock = createMovableClock();
  const standIn = await openPaymentsStandIn({ databaseUrl, clock });
  const { payments } = standIn;
  const enterCard = (token, name) => standIn.enterCard(token, TEST_CARDS[name]);
  return {
    ...standIn,
    enterCard,
    attachCard: async (customerId, name) => {
      const token = await payments.createCardSetup(customerId);
      await enterCard(token, name);
      return (await payments.readCardSetup(token)).card.id;
    },
    settleRefunds: () =>
      clock.set(clock.now().getTime() + REFUND_SETTLING_TIME),
    close: async () => {
      await standIn.close();
      await dropDatabase(databaseUrl);
    },
  };
};

export const openStripe = (secretKey, address) => {
  if (!secretKey.startsWith('sk_test_')) {
    throw new Error('These tests take only a sandbox key: sk_test_…');
  }
  const stripe = new Stripe(secretKey, address);
  return {
    stripe,
    payments: createStripePayments({
      secretKey,
      publishableKey: 'pk_test_for_tests',
      webhookSecret: WEBHOOK_SECRET,
      address,
    }),
    enterCard: (token, name) =>
      stripe.setupIntents
        .confirm(token.split('_secret_')[0], {
          payment_method: TEST_METHODS[name],
        })
        .then(
          () => true,
          error => (error.statusCode === 402 ? false : Promise.reject(error)),
        ),
    attachCard: async (customer, name) =>
      (await stripe.paymentMethods.attach(TEST_METHODS[name], { customer })).id,
  };
};

export const openStripeOnDouble = async () => {
  const double = await openStripeDouble();
  return {
    ...openStripe('sk_test_for_tests', double.address),
    ...double.controls,
    double,
    close: double.close,
  };
};

/** A request for one fee, on a new customer's test card. */
export const newHoldRequest = async (provider, cardName = 'works') => {
  const customerId = await provider.payments.createCustomer({
    userId: randomUUID(),
  });
  const cardId = await provider.attachCard(customerId, cardName);
  return { key: randomUUID(), customerId, cardId, amountYen: FEE_YEN };
};
