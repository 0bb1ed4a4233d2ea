import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@genchi/domain/time';
import { retryJobsNow } from '../../../dev/settle.js';
import { grantOperatorRole } from '../../../server/features/auth/operatorRole.js';
import { checkPayment } from '../../../server/features/payments/answers.js';
import { withIntent } from '../../../server/features/payments/intents.js';
import { readPayment } from '../../../server/features/payments/ledger.js';
import { awaitProviderTurn } from '../../../server/features/payments/pace.js';
import {
  RECENT,
  reconcile,
} from '../../../server/features/payments/reconcile.js';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { checkedServerForFile } from '../../support/checkedServer.js';
import {
  feeStates,
  formGroup,
  intentsOf,
  intentStates,
  join,
  leave,
  mailSubjects,
  paymentsOf,
} from '../../support/groups.js';
import { signUp, signUpOperator } from '../../support/people.js';
import { readAll } from '../../support/safety.js';

const server = checkedServerForFile();

let operator;
beforeAll(async () => {
  operator = await signUpOperator(server);
});

/** The last member of a new group of `size`, with their payment and its intent. */
const payer = async ({ size = 3, card } = {}) => {
  const [{ group }, member] = await Promise.all([
    formGroup(server, { size: size - 1 }),
    signUp(server, { card }),
  ]);
  await join(member, group);
  const [[payment], [intent]] = await Promise.all([
    paymentsOf(member),
    intentsOf(server, member),
  ]);
  return { group, member, payment, intent };
};

const attentionFor = async member =>
  (await readAll(operator, '/operator/payments')).filter(
    payment => payment.userId === member.id,
  );

const act = (action, payment, note = 'Asked by mail') =>
  operator.post(`/operator/payments/${payment.id}/${action}`, { note });

const hearOf = async intent => {
  await server.provider.sendWebhook(server.url, intent.id);
  await server.drainJobs();
};

const reconcileNow = async () => {
  await reconcile(server.services, RECENT);
  await server.drainJobs();
};

describe('when the provider does not answer', () => {
  test.each([
    ['release', 'before', 2, 'authorized', 'released'],
    ['release', 'after', 2, 'authorized', 'released'],
    ['refund', 'before', 3, 'captured', 'refunded'],
    ['refund', 'after', 3, 'captured', 'refunded'],
  ])(
    'a %s lost %s its effect shows as in flight until its job succeeds',
    async (move, moment, size, from, to) => {
      const { group, member } = await payer({ size });
      server.provider.failNext(move, moment, Infinity);

      expect((await leave(member, group)).status).toBe(200);
      await server.drainJobs();
      expect(await paymentsOf(member)).toMatchObject([
        { state: from, inFlight: move },
      ]);

      server.provider.clearFaults();
      await retryJobsNow(server.services);
      await server.drainJobs();
      expect(await paymentsOf(member)).toMatchObject([
        { state: to, inFlight: null },
      ]);
    },
  );

  test('captures go before an operator after an hour, and are then tried every 15 minutes, even with their jobs lost', async () => {
    server.provider.failNext('capture', 'before', Infinity);
    const { member } = await payer();
    await server.advanceClock(HOUR);
    expect(await attentionFor(member)).toMatchObject([
      { attention: 'stuck', inFlight: 'capture' },
    ]);

    await server.db.run(
      'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
    );
    server.provider.clearFaults();
    await server.advanceClock(MINUTE);
    expect(await feeStates([member])).toEqual(['authorized']);

    await server.advanceClock(15 * MINUTE);
    expect(await feeStates([member])).toEqual(['captured']);
    expect(await attentionFor(member)).toEqual([]);
  });
});

test('an answer that was slow does not replace a newer one', async () => {
  const { group, member, payment } = await payer({ size: 2 });
  const paused = server.provider.pauseNext('readIntent', 'after');
  const checking = checkPayment(
    server.services,
    await readPayment(server.services, payment.id),
  );
  const resume = await paused;

  await leave(member, group);
  resume();

  expect((await checking).state).toBe('released');
});

test("jobs' calls are given turns no closer than the provider's rate allows", async () => {
  const services = { db: server.db, payments: { callsPerSecond: 50 } };
  const lastTurn = async () =>
    (await server.db.one('SELECT turn_at FROM provider_pace')).turnAt;
  await awaitProviderTurn(services);
  const first = await lastTurn();

  await Promise.all(
    Array.from({ length: 10 }, () => awaitProviderTurn(services)),
  );

  expect((await lastTurn()) - first).toBeGreaterThanOrEqual(200);
});

describe('a refund', () => {
  test('that is slow shows as refunded only once it lands', async () => {
    const { group, member, payment } = await payer({
      card: TEST_CARDS.refundIsSlow,
    });
    await leave(member, group);
    expect(await paymentsOf(member)).toMatchObject([
      { state: 'captured', inFlight: 'refund' },
    ]);

    const pending = await readPayment(server.services, payment.id);
    const [intent] = await intentsOf(server, member);
    const attentionAfter = days =>
      withIntent(
        pending,
        intent,
        new Date(pending.updatedAt.getTime() + days * DAY),
      ).attention;
    expect([2, 3].map(attentionAfter)).toEqual([null, 'refund_slow']);

    await server.advanceClock(HOUR);
    expect(await feeStates([member])).toEqual(['refunded']);
  });

  test('that fails later is told to its member, and an operator can try it again', async () => {
    const { group, member, payment, intent } = await payer({
      card: TEST_CARDS.refundFails,
    });
    await leave(member, group);
    await hearOf(intent);

    await server.advanceClock(HOUR);

    expect(await paymentsOf(member)).toMatchObject([
      { state: 'captured', refundFailed: true },
    ]);
    expect(await mailSubjects(server, member)).toContain(
      "Genchi: Your refund hasn't gone through",
    );
    expect(await attentionFor(member)).toMatchObject([
      { attention: 'refund_failed', isRefundable: true },
    ]);
    expect((await act('refund', payment)).body).toMatchObject({
      state: 'refunded',
      reason: 'left_in_time',
      attention: null,
    });
  });

  test("by hand is never of the operator's own fee", async () => {
    const { member, payment } = await payer();
    await grantOperatorRole(server.services, member.email);

    const reply = await member.post(`/operator/payments/${payment.id}/refund`, {
      note: 'Goodwill',
    });

    expect(reply.code).toBe('own_case');
  });

  test('by hand needs a reason, happens once, and is audited', async () => {
    const { member, payment } = await payer();
    expect((await act('refund', payment, ' ')).code).toBe('required');

    const replies = await Promise.all([
      act('refund', payment),
      act('refund', payment),
    ]);

    expect(replies.map(reply => reply.code).sort()).toEqual([
      'not_refundable',
      undefined,
    ]);
    expect(
      await readAll(operator, `/operator/users/${member.id}/payments`),
    ).toMatchObject([{ state: 'refunded', reason: 'operator_refund' }]);
    expect(
      await server.db.all(
        'SELECT action, details FROM audit_entries WHERE subject_id = $1',
        [payment.id],
      ),
    ).toMatchObject([
      { action: 'refund_payment', details: { note: 'Asked by mail' } },
    ]);
  });
});

test('a dispute waits for an operator, and stays resolved when it is heard of again', async () => {
  const { member, payment, intent } = await payer();
  await server.provider.dispute(intent.id);
  await hearOf(intent);
  expect(await attentionFor(member)).toMatchObject([{ attention: 'disputed' }]);
  expect((await act('refund', payment)).code).toBe('not_refundable');

  await act('resolve', payment);
  await hearOf(intent);

  expect(await attentionFor(member)).toEqual([]);
  expect((await act('resolve', payment)).code).toBe('already_handled');
});

describe('reconciliation', () => {
  test('records a refund made at the provider whose webhook never came', async () => {
    const { member, intent } = await payer();
    await server.provider.payments.refund(intent.id, 'from the dashboard');

    await reconcileNow();

    expect(await paymentsOf(member)).toMatchObject([
      { state: 'refunded', reason: 'operator_refund' },
    ]);
  });

  test('goes through a long ledger in several jobs, and reads again only what differs', async () => {
    const { member, intent } = await payer();
    await server.provider.payments.refund(intent.id, 'from the dashboard');
    await server.db.run(
      `WITH theirs AS (
         INSERT INTO stand_in.intents (id, "amountYen", state, "createdAt")
         SELECT 'pi_' || n, 500, 'released', $1::timestamptz + n * interval '1 ms'
         FROM generate_series(1, 1100) n RETURNING *)
       INSERT INTO payments (provider_intent_id, amount_yen, goal, state, created_at, updated_at)
       SELECT id, 500, 'return', state, "createdAt", "createdAt" FROM theirs`,
      [server.clock.now()],
    );
    await server.advanceClock(MINUTE);
    const reads = server.provider.countCalls('readIntent');

    await reconcileNow();

    expect(await feeStates([member])).toEqual(['refunded']);
    expect(server.provider.countCalls('readIntent') - reads).toBeLessThan(10);
  });

  test('takes back its report of an early charge once the group confirms', async () => {
    const { group, member, intent } = await payer({ size: 2 });
    await server.provider.payments.capture(intent.id);
    await reconcileNow();
    expect(await attentionFor(member)).toMatchObject([
      { attention: 'unexpected_charge' },
    ]);

    await join(await signUp(server), group);
    await server.settle();

    expect(await attentionFor(member)).toEqual([]);
    expect(await intentStates(server, member)).toEqual(['captured']);
  });

  test('releases a hold that we never recorded, and reports such a charge', async () => {
    const member = await signUp(server);
    const card = await server.db.one(
      'SELECT payment_customer_id AS customer_id, card_id FROM users WHERE id = $1',
      [member.id],
    );
    const { authorize, capture } = server.provider.payments;
    await authorize({ ...card, key: randomUUID(), amountYen: 500 });
    await capture(
      (await authorize({ ...card, key: 'by hand', amountYen: 500 })).id,
    );

    await reconcileNow();

    expect((await intentStates(server, member)).sort()).toEqual([
      'captured',
      'released',
    ]);
    const [charge] = await attentionFor(member);
    expect(charge).toMatchObject({
      attention: 'unexpected_charge',
      event: null,
      member: { id: member.id },
    });
    expect((await act('refund', charge)).body.state).toBe('refunded');
  });
});
