import { randomUUID } from 'node:crypto';
import { newId } from '../standInCards.js';
import { TEST_CARDS } from '../testCards.js';

const HOLD_SECONDS = 7 * 24 * 60 * 60;

/** Stripe's ready-made payment method for each test card. */
export const TEST_METHODS = {
  works: 'pm_card_visa',
  refusedWhenSaved: 'pm_card_visa_chargeDeclined',
  declinesAtJoin: 'pm_card_chargeCustomerFail',
  asksFor3DSecure: 'pm_card_authenticationRequired',
  refundIsSlow: 'pm_card_pendingRefund',
  refundFails: 'pm_card_refundFail',
};

export class StripeFault extends Error {
  constructor(status, code, details) {
    super(code);
    this.status = status;
    const type = status === 402 ? 'card_error' : 'invalid_request_error';
    this.body = { error: { type, code, message: code, ...details } };
  }
}

const nowInSeconds = () => Math.floor(Date.now() / 1000);

const mustBe = (intent, ...statuses) => {
  if (!statuses.includes(intent.status)) {
    throw new StripeFault(400, 'payment_intent_unexpected_state');
  }
};

/** Stripe's objects and what its endpoints do to them, after its API reference and the SDK's types. */
export const createStripeBooks = () => {
  const objects = new Map();

  const add = (prefix, object, fields) => {
    const id = newId(prefix);
    const created = nowInSeconds();
    objects.set(id, { id, object, created, metadata: {}, ...fields });
    return objects.get(id);
  };
  const addWithSecret = (...args) => {
    const made = add(...args);
    made.client_secret = `${made.id}_secret_${randomUUID().slice(0, 8)}`;
    return made;
  };
  const get = id => {
    if (!objects.has(id)) {
      throw new StripeFault(404, 'resource_missing');
    }
    return objects.get(id);
  };
  const where = fields =>
    [...objects.values()].filter(each =>
      Object.entries(fields).every(([name, value]) => each[name] === value),
    );

  const attach = (testMethod, customer) => {
    const [name] = Object.entries(TEST_METHODS).find(
      ([, each]) => each === testMethod,
    );
    if (name === 'refusedWhenSaved') {
      throw new StripeFault(402, 'card_declined');
    }
    const last4 = TEST_CARDS[name].slice(-4);
    return add('pm', 'payment_method', {
      customer: get(customer).id,
      behaviour: name,
      card: { brand: 'visa', last4, fingerprint: `fp${last4}` },
    });
  };

  const hold = intent => {
    intent.status = 'requires_capture';
    intent.latest_charge = add('ch', 'charge', {
      payment_intent: intent.id,
      disputed: false,
      payment_method_details: {
        card: { capture_before: nowInSeconds() + HOLD_SECONDS },
      },
    }).id;
    return intent;
  };

  const createIntent = ({ amount, customer, metadata, ...params }) => {
    const method = get(params.payment_method);
    if (method.customer !== get(customer).id) {
      throw new StripeFault(400, 'payment_method_unexpected_state');
    }
    const intent = addWithSecret('pi', 'payment_intent', {
      amount: Number(amount),
      customer,
      metadata: metadata ?? {},
      payment_method: method.id,
      status: 'requires_payment_method',
      latest_charge: null,
    });
    const decline = code =>
      new StripeFault(402, code, { payment_intent: intent });
    if (method.behaviour === 'declinesAtJoin') {
      throw decline('card_declined');
    }
    if (method.behaviour !== 'asksFor3DSecure') {
      return hold(intent);
    }
    if (params.off_session) {
      throw decline('authentication_required');
    }
    return Object.assign(intent, { status: 'requires_action' });
  };

  const createRefund = ({ payment_intent: id, metadata }) => {
    const intent = get(id);
    mustBe(intent, 'succeeded');
    if (get(intent.latest_charge).disputed) {
      throw new StripeFault(400, 'charge_disputed');
    }
    const earlier = where({ object: 'refund', payment_intent: id });
    if (earlier.some(({ status }) => status !== 'failed')) {
      throw new StripeFault(400, 'charge_already_refunded');
    }
    const { behaviour } = get(intent.payment_method);
    return add('re', 'refund', {
      payment_intent: id,
      charge: intent.latest_charge,
      amount: intent.amount,
      metadata,
      status: behaviour === 'refundIsSlow' ? 'pending' : 'succeeded',
      finalStatus: behaviour === 'refundFails' ? 'failed' : 'succeeded',
    });
  };

  const listIntents = ({ customer, created, limit = 10, ...params }) => {
    const all = where({
      object: 'payment_intent',
      ...(customer && { customer }),
    })
      .filter(intent => intent.created >= (created?.gte ?? 0))
      .reverse();
    const start = all.findIndex(({ id }) => id === params.starting_after) + 1;
    const end = start + Number(limit);
    const data = all.slice(start, end);
    return { object: 'list', data, has_more: end < all.length };
  };

  const endpoints = {
    'post /customers': params => add('cus', 'customer', params),
    'delete /customers/:id': ({ id }) => {
      objects.delete(get(id).id);
      for (const method of where({ object: 'payment_method', customer: id })) {
        method.customer = null;
      }
      return { id, deleted: true };
    },
    'post /setup_intents': ({ customer }) =>
      addWithSecret('seti', 'setup_intent', {
        customer: get(customer).id,
        payment_method: null,
        status: 'requires_payment_method',
      }),
    'post /setup_intents/:id/confirm': ({ id, ...params }) =>
      Object.assign(get(id), {
        payment_method: attach(params.payment_method, get(id).customer).id,
        status: 'succeeded',
      }),
    'post /payment_methods/:id/attach': ({ id, customer }) =>
      attach(id, customer),
    'post /payment_methods/:id/detach': ({ id }) => {
      if (!get(id).customer) {
        throw new StripeFault(400, 'payment_method_unexpected_state');
      }
      return Object.assign(get(id), { customer: null });
    },
    'post /payment_intents': createIntent,
    'get /payment_intents': listIntents,
    'post /payment_intents/:id/capture': ({ id }) => {
      mustBe(get(id), 'requires_capture');
      return Object.assign(get(id), { status: 'succeeded' });
    },
    'post /payment_intents/:id/cancel': ({ id }) => {
      mustBe(
        get(id),
        'requires_capture',
        'requires_action',
        'requires_payment_method',
      );
      return Object.assign(get(id), { status: 'canceled' });
    },
    'post /refunds': createRefund,
    'get /:resource/:id': ({ id }) => get(id),
  };

  // What members and issuers do outside the API.
  const controls = {
    answerChallenge: (secret, passes) => {
      const [intent] = where({ client_secret: secret });
      return passes
        ? hold(intent)
        : Object.assign(intent, { status: 'requires_payment_method' });
    },
    lapseHold: id => Object.assign(get(id), { status: 'canceled' }),
    dispute: id =>
      Object.assign(get(get(id).latest_charge), { disputed: true }),
    settleRefunds: () => {
      for (const refund of where({ object: 'refund' })) {
        refund.status = refund.finalStatus;
      }
    },
  };

  return { endpoints, controls, get, where };
};
