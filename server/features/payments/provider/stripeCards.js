import { nullIfMissing, send } from './stripeClient.js';

const SETUP_TOKEN = /^(?<id>seti_[A-Za-z0-9]+)_secret_/;

/** The customer that a card is attached to, if any. */
export const findCardOwner = async (stripe, cardId) =>
  (
    await send(() => stripe.paymentMethods.retrieve(cardId)).catch(
      nullIfMissing,
    )
  )?.customer;

const savedCard = ({ status, customer, payment_method: method }) =>
  status === 'succeeded' && method?.card && method.customer === customer
    ? {
        id: method.id,
        brand: method.card.brand,
        last4: method.card.last4,
        fingerprint: method.card.fingerprint ?? method.id,
      }
    : null;

export const stripeCards = stripe => ({
  createCustomer: async ({ userId }) =>
    (
      await send(() =>
        stripe.customers.create({ metadata: { genchi_user_id: userId } }),
      )
    ).id,

  deleteCustomer: async customerId => {
    await send(() => stripe.customers.del(customerId)).catch(nullIfMissing);
  },

  createCardSetup: async customerId =>
    (
      await send(() =>
        stripe.setupIntents.create({
          customer: customerId,
          allowed_payment_method_types: ['card'],
          // Authenticates the card now, so that it can be charged after a hold has lapsed.
          usage: 'off_session',
        }),
      )
    ).client_secret,

  readCardSetup: async token => {
    const id = token.match(SETUP_TOKEN)?.groups.id;
    const setup =
      id &&
      (await send(() =>
        stripe.setupIntents.retrieve(id, { expand: ['payment_method'] }),
      ).catch(nullIfMissing));
    return setup?.client_secret === token
      ? { customerId: setup.customer, card: savedCard(setup) }
      : null;
  },

  detachCard: async cardId => {
    if (await findCardOwner(stripe, cardId)) {
      await send(() => stripe.paymentMethods.detach(cardId));
    }
  },
});
