import { DAY, HOUR, japanDay, startOfJapanDay } from '@genchi/domain/time';
import { listEvent } from '../../support/events.js';
import { formGroup, groupInput } from '../../support/groups.js';
import { signUp, signUpOperator } from '../../support/people.js';
import { readAll, say, signUpSeveral } from '../../support/safety.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();
let operator;
beforeAll(async () => {
  operator = await signUpOperator(server);
});

const lookUp = async q =>
  (await readAll(operator, '/operator/users', { q })).map(({ id }) => id);

test('a member is found by id, or the start of their nickname or address, however it is typed', async () => {
  const { id } = await signUp(server, {
    nickname: 'ミナトRock',
    email: 'harbour@genchi.test',
  });
  for (const typed of [
    id,
    id.toUpperCase(),
    'みな',
    'ﾐﾅﾄｒｏｃｋ',
    ' HARBOUR@genchi.test ',
    'ｈａｒｂ',
  ]) {
    expect(await lookUp(typed)).toEqual([id]);
  }
  for (const typed of ['%', '_', '\\', 'zz\0']) {
    expect(await lookUp(typed)).toEqual([]);
  }
});

test('look-up pages through nicknames and then addresses, listing each member once', async () => {
  const named = await signUpSeveral(server, 22, { nickname: 'Fan' });
  const addressed = await signUpSeveral(server, 21, { nickname: 'Other' });
  const everyone = [operator, ...named, ...addressed].map(({ id }) => id);
  expect((await lookUp('fan')).sort()).toEqual(everyone.sort());
  expect(await lookUp('')).toEqual(expect.arrayContaining(everyone));
});

test('a refused word is kept out of public text in any spelling, and chat is not scanned', async () => {
  const {
    group,
    members: [member],
  } = await formGroup(server, { size: 1 });
  const add = word => operator.post('/operator/refused-words', { word });
  const { body: entry } = await add('パパ活');
  expect((await add('ぱぱ 活')).body).toEqual(entry);
  expect((await add('!?')).code).toBe('word_without_letters');
  expect(await readAll(operator, '/operator/refused-words')).toEqual([entry]);

  const event = await listEvent(server, { title: 'Another night' });
  const replies = await Promise.all([
    member.patch('/me', { nickname: 'ﾊﾟﾊﾟ・活' }),
    member.patch('/me', { favouriteArtists: ['ぱぱ活中'] }),
    member.post('/groups', groupInput(event, { note: 'パ パ 活' })),
  ]);
  expect(replies.map(({ body }) => body.error)).toMatchObject(
    ['nickname', 'favouriteArtists', 'note'].map(field => ({
      code: 'refused_word',
      field,
    })),
  );
  expect(await say(member, group, 'パパ活')).toBeDefined();

  await operator.must.delete(`/operator/refused-words/${entry.id}`);
  expect((await member.patch('/me', { nickname: 'パパ活' })).status).toBe(200);
});

test("the overview counts groups by Japan's days", async () => {
  const midnight =
    startOfJapanDay(japanDay(server.clock.now())).getTime() + 2 * DAY;
  await server.moveClock(midnight - HOUR);
  const { group, members } = await formGroup(server, { size: 1 });
  await server.moveClock(midnight);
  await members[0].must.post(`/groups/${group.id}/cancel`);
  await formGroup(server);

  const { days } = await operator.must.get('/operator/overview');
  expect(days).toHaveLength(30);
  expect(days.slice(-2)).toEqual([
    { day: japanDay(midnight - HOUR), started: 1, confirmed: 0, cancelled: 0 },
    { day: japanDay(midnight), started: 1, confirmed: 1, cancelled: 1 },
  ]);

  await formGroup(server, { size: 1 });
  await server.moveClock(midnight + 2 * DAY);
  const counted = await operator.must.get('/operator/overview');
  expect(counted.days.slice(-4, -2)).toEqual([
    days.at(-2),
    { ...days.at(-1), started: 2 },
  ]);
  expect(await operator.must.get('/operator/overview')).toEqual(counted);
});

test('the overview stops counting a payment once it is dealt with', async () => {
  const { members } = await formGroup(server);
  await server.drainJobs();
  const {
    items: [payment],
  } = await members[0].must.get('/me/payments');
  const countWaiting = async () =>
    (await operator.must.get('/operator/overview')).paymentsNeedingAttention;

  await server.provider.dispute(payment.providerIntentId);
  await server.provider.sendWebhook(server.url, payment.providerIntentId);
  await server.drainJobs();
  expect(await countWaiting()).toBe(1);

  await operator.must.post(`/operator/payments/${payment.id}/resolve`, {
    note: 'Accepted.',
  });
  expect(await countWaiting()).toBe(0);
});
