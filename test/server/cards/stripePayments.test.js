import { randomUUID } from 'node:crypto';
import { toIntent } from '../../../server/features/payments/provider/toIntent.js';
import { newHoldRequest, openStripeOnDouble } from './providers.js';

let provider;
let payments;
let double;

beforeEach(async () => {
  provider = await openStripeOnDouble();
  ({ payments, double } = provider);
});
afterEach(() => provider.close());

const sentTo = wanted =>
  double.requests
    .filter(({ route }) => route === wanted)
    .map(({ params }) => params);

test('a hold asks for 500 yen, on a card, to be captured later', async () => {
  await payments.authorize(await newHoldRequest(provider));
  expect(sentTo('post /payment_intents')).toMatchObject([
    {
      amount: '500',
      currency: 'jpy',
      capture_method: 'manual',
      confirm: 'true',
      allowed_payment_method_types: ['card'],
    },
  ]);
});

test('a card is saved for use while its owner is away', async () => {
  const { customerId } = await newHoldRequest(provider);
  await payments.createCardSetup(customerId);
  expect(sentTo('post /setup_intents')).toMatchObject([
    { customer: customerId, usage: 'off_session' },
  ]);
});

test.each([
  ['error', 'StripeAPIError'],
  ['silence', 'StripeConnectionError'],
])(
  'a hold answered with %s is no decline, and can be found',
  async (fault, type) => {
    const request = await newHoldRequest(provider);
    double.queueFaults(fault);
    await expect(payments.authorize(request)).rejects.toMatchObject({ type });
    expect((await payments.findIntent(request)).state).toBe('authorized');
    expect(sentTo('post /payment_intents')).toHaveLength(1);
  },
);

test('an intent is found behind a page of newer ones', async () => {
  const request = await newHoldRequest(provider);
  const oldest = await payments.authorize(request);
  for (let count = 0; count < 12; count += 1) {
    await payments.authorize({ ...request, key: randomUUID() });
  }
  expect(await payments.findIntent(request)).toEqual(oldest);
});

test('a passing rate limit is waited out; a lasting one is no decline', async () => {
  const request = await newHoldRequest(provider);
  double.queueFaults('rate limit', 'rate limit', 'rate limit');
  await expect(payments.authorize(request)).rejects.toMatchObject({
    statusCode: 429,
  });
  double.queueFaults('rate limit');
  expect((await payments.authorize(request)).state).toBe('authorized');
});

test('a capture and a refund that were made but answered with an error are not made again', async () => {
  const { id } = await payments.authorize(await newHoldRequest(provider));
  double.queueFaults('error');
  await expect(payments.capture(id)).rejects.toMatchObject({ statusCode: 500 });
  expect((await payments.capture(id)).state).toBe('captured');

  double.queueFaults(null, 'error');
  await expect(payments.refund(id, 'one')).rejects.toMatchObject({
    statusCode: 500,
  });
  expect((await payments.refund(id, 'one')).state).toBe('refunded');
  expect(sentTo('post /refunds')).toHaveLength(1);
});

test("the account's other payments are left alone", async () => {
  const { customerId, cardId } = await newHoldRequest(provider);
  const { id } = await provider.stripe.paymentIntents.create({
    amount: 9000,
    customer: customerId,
    payment_method: cardId,
  });
  expect(await payments.release(id)).toBeNull();
  const listed = payments.listIntents({ createdSince: new Date(0) });
  expect((await listed.next()).done).toBe(true);
});

describe('reading what Stripe may leave out or add', () => {
  const read = fields =>
    toIntent({ metadata: { genchi_key: 'key' }, amount: 500, ...fields });

  test('a hold with no stated end', () => {
    expect(read({ status: 'requires_capture' })).toMatchObject({
      state: 'authorized',
      holdExpiresAt: null,
    });
  });

  test('a status from a later API is neither success nor failure', () => {
    expect(read({ status: 'under_review' }).state).toBe('processing');
  });

  test("a part refunded from Stripe's dashboard is not the fee refunded", () => {
    const refunds = { data: [{ status: 'succeeded', amount: 200 }] };
    expect(
      read({ status: 'succeeded', latest_charge: { refunds } }),
    ).toMatchObject({ state: 'captured', refund: null });
  });
});
