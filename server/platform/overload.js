import { Refusal } from '@genchi/domain/errors';
import { sendRefusal } from './refusals.js';

const MAX_WAITING_PER_CONNECTION = 40;
// Without it, a few clients that retry instantly would leave the server time for nothing but refusing them.
const REFUSAL_PAUSE_MS = 100;
const UNAVAILABLE = new Refusal('unavailable');

export const isOverloaded = db =>
  db.countWaiting() >= db.pool.options.max * MAX_WAITING_PER_CONNECTION;

/** Past its capacity the server refuses new requests, so that those it has taken still finish in time. */
export const refuseWhenOverloaded = db => (request, reply, done) => {
  if (!isOverloaded(db) || request.routeOptions.config.servedWhenOverloaded) {
    return done();
  }
  reply.header('retry-after', 1);
  setTimeout(sendRefusal, REFUSAL_PAUSE_MS, UNAVAILABLE, request, reply);
};
