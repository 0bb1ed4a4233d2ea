import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '@genchi/domain/time';
import { addJobs, PRIORITY } from '../../platform/jobs.js';
import { checkPayment, recordAnswer } from './answers.js';
import { placeHold } from './holds.js';
import { readPayment } from './ledger.js';
import { awaitProviderTurn } from './pace.js';
import { chaseFailedCharge, renewLapsedHold } from './unpaidFees.js';

const LONGEST_REPLY_DELAY = 2 * SECOND;
const STUCK_AFTER = HOUR;
const STUCK_REST = 15 * MINUTE;

/** One for each value of `payments.next_step`. Each gives the payment to go on with, if any. */
const STEPS = {
  check: checkPayment,
  authorize: placeHold,
  renew: renewLapsedHold,
  chase: chaseFailedCharge,
  capture: async (services, payment) => {
    const intent = await services.payments.capture(payment.providerIntentId);
    return recordAnswer(services, payment, intent);
  },
  release: async (services, payment) => {
    const intent = await services.payments.release(payment.providerIntentId);
    return recordAnswer(services, payment, intent);
  },
  refund: async (services, payment) => {
    const { id, providerIntentId, refundsWanted } = payment;
    const key = `${id}:refund:${refundsWanted}`;
    const intent = await services.payments.refund(providerIntentId, key);
    const sent = { ...payment, refundsSent: refundsWanted };
    return recordAnswer(services, sent, intent);
  },
};

const advance = async (services, payment) => {
  if (payment?.nextStep) {
    const next = await STEPS[payment.nextStep](services, payment);
    if (next?.nextStep === payment.nextStep) {
      throw new Error(`Payment ${payment.id} has yet to ${next.nextStep}.`);
    }
    await advance(services, next);
  }
};

/** Settles payments by durable jobs, which commit with the caller's transaction. */
export const settleLater = async (services, paymentIds) => {
  if (paymentIds.length > 0) {
    await addJobs(
      services,
      'settle_payment',
      // Jobs are rows too, and are locked in one order.
      [...new Set(paymentIds)].sort().map(paymentId => ({ paymentId })),
      {
        keyOf: ({ paymentId }) => `settle_payment:${paymentId}`,
        priority: PRIORITY.money,
      },
    );
  }
};

/** Settles payments after a commit, so that the reply normally shows the result. It never fails the request. */
export const settleNow = (services, paymentIds) => {
  const attempts = paymentIds.map(async paymentId => {
    try {
      await advance(services, await readPayment(services, paymentId));
    } catch (err) {
      services.log.warn({ err, paymentId }, 'payment left to its job');
      await settleLater(services, [paymentId]);
    }
  });
  return Promise.race([
    Promise.allSettled(attempts),
    sleep(LONGEST_REPLY_DELAY, null, { ref: false }),
  ]);
};

const flagIfStuck = ({ db, clock }, paymentId) => {
  const now = clock.now().getTime();
  return db.run(
    `UPDATE payments SET attention = coalesce(attention, 'stuck'), check_at = $3,
       attention_at = CASE WHEN attention IS NULL THEN $2 ELSE attention_at END
     WHERE id = $1 AND updated_at <= $4`,
    [
      paymentId,
      new Date(now),
      new Date(now + STUCK_REST),
      new Date(now - STUCK_AFTER),
    ],
  );
};

/** A payment's job: takes its next steps or, if it has none, asks the provider what has changed. */
export const settlePayment = async (services, { paymentId }) => {
  await awaitProviderTurn(services);
  const payment = await readPayment(services, paymentId);
  try {
    await advance(
      services,
      payment.nextStep ? payment : await checkPayment(services, payment),
    );
  } catch (error) {
    await flagIfStuck(services, paymentId);
    throw error;
  }
};

/**
 * Works from the payments themselves, so it also resumes what a killed server left undone.
 * Queueing a job again restarts its backoff, so a stuck payment waits for its `check_at`.
 */
export const resumePayments = async services => {
  const waiting = await services.db.all(
    `SELECT id FROM payments
     WHERE (next_step IS NOT NULL AND attention IS DISTINCT FROM 'stuck') OR check_at <= $1`,
    [services.clock.now()],
  );
  await settleLater(
    services,
    waiting.map(payment => payment.id),
  );
};
