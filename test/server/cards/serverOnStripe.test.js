import Stripe from 'stripe';
import { formGroup, paymentsOf } from '../../support/groups.js';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { signUp } from '../../support/people.js';
import { startTestServer } from '../../support/testServer.js';
import { openStripeOnDouble, WEBHOOK_SECRET } from './providers.js';

// The whole server on the real adapter, with events signed by Stripe's own SDK.

let stripe;
let server;

const cardNamed = number =>
  Object.keys(TEST_CARDS).find(name => TEST_CARDS[name] === number);

beforeAll(async () => {
  stripe = await openStripeOnDouble();
  server = await startTestServer({ wrapPayments: () => stripe.payments });
  server.provider = {
    enterCard: (token, number) => stripe.enterCard(token, cardNamed(number)),
  };
});
afterAll(async () => {
  await server.close();
  await stripe.close();
});

// Indented and not ASCII, so that a body parsed and written again would fail its signature.
const eventAbout = object =>
  JSON.stringify({ object: 'event', note: '現地', data: { object } }, null, 2);

const sign = (payload, options) =>
  Stripe.webhooks.generateTestHeaderString({
    payload,
    secret: WEBHOOK_SECRET,
    ...options,
  });

const deliver = async (body, signature = sign(body)) => {
  const { status } = await fetch(`${server.url}/payments/webhook`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json; charset=utf-8',
      ...(signature && { 'stripe-signature': signature }),
    },
    body,
  });
  await server.drainJobs();
  return status;
};

/** A new member joins a group of `others`. */
const joinWith = async (card, others) => {
  const { group } = await formGroup(server, { size: others });
  const member = await signUp(server, { card });
  const reply = await member.post(`/groups/${group.id}/join`);
  await server.settle();
  const { intentId } = await server.db.one(
    'SELECT provider_intent_id AS intent_id FROM payments WHERE user_id = $1',
    [member.id],
  );
  return { group, member, reply, intentId };
};

const stateOf = async member => (await paymentsOf(member))[0].state;

test('a declined card fails the join', async () => {
  const { reply } = await joinWith(TEST_CARDS.declinesAtJoin, 1);
  expect(reply.code).toBe('card_declined');
});

test('a third member who passes 3-D Secure is charged', async () => {
  const { member, reply } = await joinWith(TEST_CARDS.asksFor3DSecure, 2);
  stripe.answerChallenge(reply.body.actionToken, true);
  await member.must.post(`/reservations/${reply.body.reservationId}/complete`);
  await server.settle();
  expect(await stateOf(member)).toBe('captured');
});

test('only a fresh, signed and unaltered event is followed up', async () => {
  const { member, intentId } = await joinWith(TEST_CARDS.works, 1);
  stripe.lapseHold(intentId);
  const event = eventAbout({ object: 'payment_intent', id: intentId });
  const anHourAgo = Math.floor(Date.now() / 1000) - 3600;
  for (const signature of [
    null,
    'nonsense',
    sign(event, { secret: 'whsec_another' }),
    sign(event, { timestamp: anHourAgo }),
    sign(`${event} `),
  ]) {
    expect(await deliver(event, signature)).toBe(400);
  }
  expect(await deliver(undefined, sign(event))).toBe(400);
  expect(await stateOf(member)).toBe('authorized');

  expect(await deliver(event)).toBe(204);
  expect(await stateOf(member)).toBe('released');
});

test('events that come twice and out of order leave the newest state', async () => {
  const { group, member, intentId } = await joinWith(
    TEST_CARDS.refundIsSlow,
    2,
  );
  await member.must.post(`/groups/${group.id}/leave`);
  await server.settle();
  stripe.settleRefunds();
  const refunded = eventAbout({ object: 'refund', payment_intent: intentId });
  const held = eventAbout({
    object: 'payment_intent',
    id: intentId,
    status: 'requires_capture',
  });
  expect(await stateOf(member)).toBe('captured');
  for (const event of [refunded, held, refunded]) {
    await deliver(event);
    expect(await stateOf(member)).toBe('refunded');
  }
});

test('events about anything else are accepted and leave no job behind', async () => {
  for (const object of [
    { object: 'customer', id: 'cus_1' },
    { object: 'payment_intent', id: 'pi_notOurs' },
  ]) {
    expect(await deliver(eventAbout(object))).toBe(204);
  }
  expect(
    await server.db.all(
      "SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'sync_intent'",
    ),
  ).toEqual([]);
});
