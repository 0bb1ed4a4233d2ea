import { lookUpIntent, recordAnswer } from './answers.js';
import { timeAnswer } from './pace.js';

const NO_CARD = { id: null, state: 'failed', refund: null, disputed: false };

const authorize = async (services, payment) => {
  const { id, customerId, cardId, amountYen, goal } = payment;
  try {
    return await services.payments.authorize({
      key: id,
      customerId,
      cardId,
      amountYen,
      // A fee that is due from the start replaces a lapsed hold, while the member is away.
      offSession: goal === 'charge',
    });
  } catch (error) {
    // An unknown outcome is not a decline.
    const intent = await lookUpIntent(services, payment);
    if (!intent) {
      throw error;
    }
    return intent;
  }
};

/**
 * Has the provider hold a fee, and throws if the outcome stays unknown. Gives the payment,
 * which has no state yet if the bank is still deciding or sent an `actionToken` for 3-D Secure.
 */
export const placeHold = async (services, payment, { isFirstTry } = {}) => {
  // The member deleted their account while the fee was still owed.
  if (!payment.cardId) {
    return recordAnswer(services, payment, NO_CARD);
  }
  const earlier = isFirstTry ? null : await lookUpIntent(services, payment);
  const intent =
    earlier ?? (await timeAnswer(() => authorize(services, payment)));
  return {
    ...(await recordAnswer(services, payment, intent)),
    actionToken: intent.actionToken,
  };
};
