import { once } from 'node:events';
import express from 'express';
import { createStripeBooks, StripeFault } from './stripeBooks.js';

const apiError = (status, type) => ({ status, body: { error: { type } } });

/** Stripe's HTTP API on loopback, as far as Genchi uses it, for the official SDK to talk to. */
export const openStripeDouble = async () => {
  const { endpoints, controls, get, where } = createStripeBooks();
  const replies = new Map();
  const requests = [];
  const faults = [];

  // Related objects come as ids, and a charge's refunds not at all, unless they are asked for.
  const expandPath = (object, [field, ...rest]) => {
    if (!field || !object) {
      return object;
    }
    const load = value =>
      expandPath(typeof value === 'string' ? get(value) : value, rest);
    const value =
      field === 'refunds'
        ? { data: where({ object: 'refund', charge: object.id }) }
        : object[field];
    return {
      ...object,
      [field]: Array.isArray(value) ? value.map(load) : load(value),
    };
  };

  const perform = (endpoint, { expand = [], ...params }) => {
    try {
      const body = expand.reduce(
        (object, path) => expandPath(object, path.split('.')),
        endpoint(params),
      );
      return structuredClone({ status: 200, body });
    } catch (error) {
      if (!(error instanceof StripeFault)) {
        throw error;
      }
      return structuredClone({ status: error.status, body: error.body });
    }
  };

  const answer = (endpoint, params, key, fault) => {
    if (fault === 'rate limit') {
      return apiError(429, 'invalid_request_error');
    }
    const asked = JSON.stringify(params);
    const first = replies.get(key);
    if (first) {
      return first.asked === asked
        ? { ...first, headers: { 'idempotent-replayed': 'true' } }
        : apiError(400, 'idempotency_error');
    }
    const outcome = perform(endpoint, params);
    const reply = fault === 'error' ? apiError(500, 'api_error') : outcome;
    if (key) {
      replies.set(key, { ...reply, asked });
    }
    return reply;
  };

  const app = express()
    .set('query parser', 'extended')
    .use(express.urlencoded({ extended: true }));
  for (const [route, endpoint] of Object.entries(endpoints)) {
    const [method, path] = route.split(' ');
    app[method](`/v1${path}`, (request, response) => {
      const params = { ...request.query, ...request.body, ...request.params };
      requests.push({ route, params });
      const fault = faults.shift();
      const key = request.get('idempotency-key');
      const reply = answer(endpoint, params, key, fault);
      if (fault !== 'silence') {
        response
          .status(reply.status)
          .set(reply.headers ?? {})
          .json(reply.body);
      }
    });
  }
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    address: {
      protocol: 'http',
      host: '127.0.0.1',
      port: server.address().port,
    },
    requests,
    controls,
    /** One for each coming request: a 'rate limit' has no effect; 'error' and 'silence' follow the effect. */
    queueFaults: (...kinds) => faults.push(...kinds),
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
