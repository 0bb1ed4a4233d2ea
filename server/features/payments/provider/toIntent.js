/** What `toIntent` needs Stripe to include. */
export const INTENT_DETAIL = 'latest_charge.refunds';

const STATES = {
  requires_action: 'requires_action',
  requires_capture: 'authorized',
  succeeded: 'captured',
  canceled: 'released',
  // Every intent is made with a card, so it needs one again only after a decline.
  requires_payment_method: 'failed',
};

const afterRefunds = (amount, refunds) => {
  const having = (...statuses) =>
    refunds.filter(({ status }) => statuses.includes(status));
  const returned = having('succeeded').reduce(
    (sum, refund) => sum + refund.amount,
    0,
  );
  if (returned >= amount) {
    return { state: 'refunded' };
  }
  if (having('pending', 'requires_action').length > 0) {
    return { refund: 'pending' };
  }
  return having('failed', 'canceled').length > 0 ? { refund: 'failed' } : {};
};

export const refundsOf = paymentIntent =>
  paymentIntent.latest_charge?.refunds?.data ?? [];

/** A Stripe PaymentIntent in the payments interface's terms; null if Genchi did not make it. */
export const toIntent = paymentIntent => {
  if (!paymentIntent?.metadata.genchi_key) {
    return null;
  }
  const { id, amount, status, latest_charge: charge } = paymentIntent;
  const state = STATES[status] ?? 'processing';
  const captureBefore = charge?.payment_method_details?.card?.capture_before;
  return {
    id,
    key: paymentIntent.metadata.genchi_key,
    customerId: paymentIntent.customer,
    amountYen: amount,
    state,
    actionToken:
      state === 'requires_action' ? paymentIntent.client_secret : null,
    holdExpiresAt:
      state === 'authorized' && captureBefore
        ? new Date(captureBefore * 1000)
        : null,
    refund: null,
    disputed: charge?.disputed ?? false,
    ...(state === 'captured' && afterRefunds(amount, refundsOf(paymentIntent))),
  };
};
