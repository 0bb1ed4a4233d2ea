import { DAY } from '@genchi/domain/time';
import { retryJobsNow } from '../../../dev/settle.js';
import { SETUPS_PER_DAY } from '../../../server/features/cards/routes.js';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { formGroup, paymentsOf } from '../../support/groups.js';
import { addCard, signIn, signUp } from '../../support/people.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

const VISA = { brand: 'visa', last4: '4242' };

const cardOf = async person => (await person.must.get('/me/card')).card;

const confirm = (person, setupToken) =>
  person.post('/me/card/confirm', { setupToken });

const enterCard = async (person, number = TEST_CARDS.works) => {
  const { setupToken } = await person.must.post('/me/card/setup');
  await server.provider.enterCard(setupToken, number);
  return setupToken;
};

const saveCard = async (person, number) => {
  const setupToken = await enterCard(person, number);
  await confirm(person, setupToken);
  return setupToken;
};

const providerKeeps = async setupToken =>
  (await server.provider.payments.readCardSetup(setupToken)).card !== null;

describe('saving a card', () => {
  test('works before sign-up ends, and shows only the brand and last four digits', async () => {
    const person = await signIn(server);
    const setupToken = await enterCard(person);
    expect(await cardOf(person)).toBeNull();
    expect((await confirm(person, setupToken)).body).toEqual({ card: VISA });
    expect(await person.must.get('/me/card')).toEqual({
      card: VISA,
      publishableKey: server.provider.payments.publishableKey,
    });
  });

  test('needs the provider to have taken it', async () => {
    const member = await signUp(server, { card: null });
    const setupToken = await enterCard(member, TEST_CARDS.refusedWhenSaved);
    expect((await confirm(member, setupToken)).code).toBe('card_not_saved');
    expect((await member.must.get('/me')).cardRegistered).toBe(false);
  });

  test("refuses another member's setup", async () => {
    const setupToken = await enterCard(await signIn(server));
    for (const other of [await signIn(server), await signUp(server)]) {
      expect((await confirm(other, setupToken)).code).toBe('card_not_saved');
    }
  });

  test('refuses a made-up or malformed token', async () => {
    const person = await signIn(server);
    expect((await confirm(person, 'seti_1')).code).toBe('card_not_saved');
    for (const token of [undefined, '', '\0', '../x', 'x'.repeat(300)]) {
      expect((await confirm(person, token)).code).toBe('invalid_request');
    }
  });

  test('can be confirmed again after the provider did not answer', async () => {
    const person = await signIn(server);
    const setupToken = await enterCard(person);
    server.provider.failNext('readCardSetup', 'before');
    expect(await confirm(person, setupToken)).toMatchObject({
      status: 503,
      code: 'card_provider_unavailable',
    });
    expect((await confirm(person, setupToken)).body).toEqual({ card: VISA });
  });

  test('is limited to a few tries a day', async () => {
    const person = await signIn(server);
    for (let count = 0; count < SETUPS_PER_DAY; count += 1) {
      await person.must.post('/me/card/setup');
    }
    expect((await person.post('/me/card/setup')).code).toBe('rate_limited');
    await server.advanceClock(DAY);
    expect((await person.post('/me/card/setup')).status).toBe(200);
  });
});

describe('replacing a card', () => {
  test('is not undone by a late repeat of the earlier confirmation', async () => {
    const person = await signIn(server);
    const earlier = await saveCard(person);
    await addCard(server, person, TEST_CARDS.refundIsSlow);
    expect((await confirm(person, earlier)).body.card.last4).toBe('7726');
    expect((await cardOf(person)).last4).toBe('7726');
  });

  test('twice at once leaves the provider with the card in use, and no other', async () => {
    const person = await signIn(server);
    const tokens = {
      4242: await enterCard(person),
      7726: await enterCard(person, TEST_CARDS.refundIsSlow),
    };
    await Promise.all(Object.values(tokens).map(each => confirm(person, each)));
    await server.settle();
    const inUse = await cardOf(person);
    for (const [last4, token] of Object.entries(tokens)) {
      expect(await providerKeeps(token)).toBe(last4 === inUse.last4);
    }
  });

  test('keeps the old one until the fee held on it is charged', async () => {
    const { group } = await formGroup(server, { size: 1 });
    const member = await signUp(server, { card: null });
    const oldToken = await saveCard(member);
    await member.must.post(`/groups/${group.id}/join`);
    await addCard(server, member, TEST_CARDS.declinesAtJoin);
    await server.settle();
    expect(await providerKeeps(oldToken)).toBe(true);

    await (await signUp(server)).must.post(`/groups/${group.id}/join`);
    await server.settle();
    expect(await paymentsOf(member)).toMatchObject([{ state: 'captured' }]);
    expect(await providerKeeps(oldToken)).toBe(false);
  });
});

describe("a deleted member's customer", () => {
  test('is removed from the provider, even after an outage there', async () => {
    const member = await signUp(server, { card: null });
    const setupToken = await saveCard(member);
    server.provider.failNext('deleteCustomer', 'before', Infinity);
    await member.must.delete('/me');
    await server.drainJobs();
    expect(await providerKeeps(setupToken)).toBe(true);

    server.provider.clearFaults();
    await retryJobsNow(server);
    await server.settle();
    expect(await providerKeeps(setupToken)).toBe(false);
  });

  test('stays until their refund has arrived', async () => {
    const { group } = await formGroup(server, { size: 2 });
    const member = await signUp(server, { card: null });
    const setupToken = await saveCard(member, TEST_CARDS.refundIsSlow);
    await member.must.post(`/groups/${group.id}/join`);
    await member.must.delete('/me');
    await server.settle();
    expect(await providerKeeps(setupToken)).toBe(true);

    await server.advanceClock(DAY);
    expect(await providerKeeps(setupToken)).toBe(false);
  });
});
