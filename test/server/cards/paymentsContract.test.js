import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@genchi/domain/time';
import {
  newHoldRequest,
  openStandIn,
  openStripe,
  openStripeOnDouble,
} from './providers.js';

const { STRIPE_SANDBOX_KEY } = process.env;

const LOCAL = [
  ['the stand-in', openStandIn],
  ['Stripe adapter on the double', openStripeOnDouble],
];
const SANDBOX = STRIPE_SANDBOX_KEY
  ? [['Stripe adapter on a sandbox', () => openStripe(STRIPE_SANDBOX_KEY)]]
  : [];

let provider;
let payments;

const providerForBlock = open => {
  beforeAll(async () => {
    provider = await open();
    ({ payments } = provider);
  });
  afterAll(() => provider.close?.());
};

const hold = async (cardName, extra) =>
  payments.authorize({
    ...(await newHoldRequest(provider, cardName)),
    ...extra,
  });
const charge = async cardName => payments.capture((await hold(cardName)).id);
const stateOf = async intent => (await intent).state;

const startSetup = async () => {
  const customerId = await payments.createCustomer({ userId: randomUUID() });
  return { customerId, token: await payments.createCardSetup(customerId) };
};

const listSince = async (time, afterId) => {
  const intents = [];
  for await (const intent of payments.listIntents({
    createdSince: new Date(time),
    afterId,
  })) {
    intents.push(intent);
  }
  return intents;
};

describe.each([...LOCAL, ...SANDBOX])('%s', (_, open) => {
  providerForBlock(open);

  test('a setup has a card only once one is entered', async () => {
    const { customerId, token } = await startSetup();
    expect(await payments.readCardSetup(token)).toEqual({
      customerId,
      card: null,
    });
    expect(await provider.enterCard(token, 'refusedWhenSaved')).toBe(false);
    expect((await payments.readCardSetup(token)).card).toBeNull();

    expect(await provider.enterCard(token, 'works')).toBe(true);
    expect((await payments.readCardSetup(token)).card).toEqual({
      id: expect.any(String),
      brand: 'visa',
      last4: '4242',
      fingerprint: expect.any(String),
    });
  });

  test('a made-up or altered setup token names no setup', async () => {
    const { token } = await startSetup();
    for (const wrong of ['nonsense', 'seti_1_secret_1', `${token}x`]) {
      expect(await payments.readCardSetup(wrong)).toBeNull();
    }
  });

  test('a detached card no longer shows on its setup', async () => {
    const { token } = await startSetup();
    await provider.enterCard(token, 'works');
    await payments.detachCard((await payments.readCardSetup(token)).card.id);
    expect((await payments.readCardSetup(token)).card).toBeNull();
  });

  test('a hold is for the amount asked, and says when it lapses', async () => {
    const request = await newHoldRequest(provider);
    const intent = await payments.authorize(request);
    expect(intent).toEqual({
      id: expect.any(String),
      key: request.key,
      customerId: request.customerId,
      amountYen: 500,
      state: 'authorized',
      actionToken: null,
      holdExpiresAt: expect.anything(),
      refund: null,
      disputed: false,
    });
    expect(intent.holdExpiresAt - Date.now()).toBeGreaterThan(4 * DAY);
    expect(await payments.readIntent(intent.id)).toEqual(intent);
    expect(await payments.findIntent(request)).toEqual(intent);
  });

  test('what was never made is not found', async () => {
    expect(
      await payments.findIntent(await newHoldRequest(provider)),
    ).toBeNull();
    expect(await payments.readIntent('pi_neverMade')).toBeNull();
  });

  test('a repeated key gives the first intent as it now stands, even with another card', async () => {
    const request = await newHoldRequest(provider);
    const { id } = await payments.authorize(request);
    const captured = await payments.capture(id);
    const cardId = await provider.attachCard(request.customerId, 'works');
    expect(await payments.authorize(request)).toEqual(captured);
    expect(await payments.authorize({ ...request, cardId })).toEqual(captured);
  });

  test('a decline is a failed intent, which no move changes', async () => {
    const { id, state } = await hold('declinesAtJoin');
    expect(state).toBe('failed');
    expect(await stateOf(payments.capture(id))).toBe('failed');
    expect(await stateOf(payments.release(id))).toBe('failed');
  });

  test.each([
    ['detachCard', 'cardId'],
    ['deleteCustomer', 'customerId'],
  ])('%s can be repeated, and the card then fails', async (call, field) => {
    const request = await newHoldRequest(provider);
    await payments[call](request[field]);
    await payments[call](request[field]);
    expect(await payments.authorize(request)).toMatchObject({
      id: null,
      state: 'failed',
    });
  });

  test('a hold outlives the detaching of its card', async () => {
    const request = await newHoldRequest(provider);
    const { id } = await payments.authorize(request);
    await payments.detachCard(request.cardId);
    expect(await stateOf(payments.capture(id))).toBe('captured');
    expect(await stateOf(payments.refund(id, 'one'))).toBe('refunded');
  });

  test('a captured fee cannot be captured again or released', async () => {
    const { id, state } = await charge();
    expect(state).toBe('captured');
    expect(await stateOf(payments.capture(id))).toBe('captured');
    expect(await stateOf(payments.release(id))).toBe('captured');
  });

  test('a hold cannot be refunded, nor captured once released', async () => {
    const { id } = await hold();
    expect(await stateOf(payments.refund(id, 'one'))).toBe('authorized');
    expect(await stateOf(payments.release(id))).toBe('released');
    expect(await stateOf(payments.release(id))).toBe('released');
    expect(await stateOf(payments.capture(id))).toBe('released');
  });

  test('a second refund changes nothing', async () => {
    const { id } = await charge();
    const refunded = await payments.refund(id, 'one');
    expect(refunded).toMatchObject({ state: 'refunded', refund: null });
    expect(await payments.refund(id, 'one')).toEqual(refunded);
    expect(await payments.refund(id, 'two')).toEqual(refunded);
  });

  test('a slow refund leaves the fee captured meanwhile', async () => {
    const { id } = await charge('refundIsSlow');
    expect(await payments.refund(id, 'one')).toMatchObject({
      state: 'captured',
      refund: 'pending',
    });
  });

  test('3-D Secure asks a member who is there, and fails one who is not', async () => {
    const intent = await hold('asksFor3DSecure');
    expect(intent).toMatchObject({
      state: 'requires_action',
      actionToken: expect.any(String),
    });
    expect(await stateOf(payments.release(intent.id))).toBe('released');
    expect(await stateOf(hold('asksFor3DSecure', { offSession: true }))).toBe(
      'failed',
    );
  });

  test('intents are listed from a given moment, as they now stand', async () => {
    const refunded = await payments.refund((await charge()).id, 'one');
    expect(await listSince(Date.now() - MINUTE)).toContainEqual(refunded);
    expect(await listSince(Date.now() + DAY)).toEqual([]);
  });

  test('a list goes on after a given intent', async () => {
    const since = Date.now() - MINUTE;
    await payments.authorize(await newHoldRequest(provider));
    await payments.authorize(await newHoldRequest(provider));
    const [newest, ...older] = await listSince(since);

    expect(await listSince(since, newest.id)).toEqual(older);
  });
});

// A sandbox cannot be made to do these on demand.
describe.each(LOCAL)('%s, when the issuer acts', (_, open) => {
  providerForBlock(open);

  test.each([
    [true, 'authorized'],
    [false, 'failed'],
  ])('a challenge passed (%s) leaves the intent %s', async (passes, state) => {
    const { id, actionToken } = await hold('asksFor3DSecure');
    await provider.answerChallenge(actionToken, passes);
    expect(await payments.readIntent(id)).toMatchObject({
      state,
      actionToken: null,
    });
  });

  test('a lapsed hold reads as released and cannot be captured', async () => {
    const { id } = await hold();
    await provider.lapseHold(id);
    expect(await stateOf(payments.capture(id))).toBe('released');
  });

  test('a slow refund arrives', async () => {
    const { id } = await charge('refundIsSlow');
    await payments.refund(id, 'one');
    provider.settleRefunds();
    expect(await stateOf(payments.readIntent(id))).toBe('refunded');
  });

  test('a refund can fail after succeeding, and only a new key tries again', async () => {
    const { id } = await charge('refundFails');
    expect(await stateOf(payments.refund(id, 'one'))).toBe('refunded');
    provider.settleRefunds();
    const failed = { state: 'captured', refund: 'failed' };
    expect(await payments.readIntent(id)).toMatchObject(failed);
    expect(await payments.refund(id, 'one')).toMatchObject(failed);
    expect(await stateOf(payments.refund(id, 'two'))).toBe('refunded');
  });

  test('a disputed charge says so, and its refund fails', async () => {
    const { id } = await charge();
    await provider.dispute(id);
    expect(await payments.refund(id, 'one')).toMatchObject({
      state: 'captured',
      refund: 'failed',
      disputed: true,
    });
  });
});
