import { MAX_OPEN_REQUESTS } from '@genchi/domain/search';
import { listEvent } from '../../support/events.js';
import { signUp, signUpOperator } from '../../support/people.js';
import { newsFor, titlesFound } from '../../support/search.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();
let operator;

beforeAll(async () => {
  operator = await signUpOperator(server);
});

const newFan = () => signUp(server, { card: null });
const ask = (fan, wish) => fan.must.post('/listing-requests', wish);
const waiting = async () =>
  (await operator.must.get('/operator/listing-requests')).items;

test('listing a request tells everyone who asked for the same thing, once', async () => {
  const fans = [await newFan(), await newFan()];
  const wish = { title: 'ヨルシカ', area: 'miyagi', day: '2099-08-08' };
  const { id: requestId } = await ask(fans[0], wish);
  expect((await ask(fans[0], wish)).id).toBe(requestId);
  await ask(fans[1], { ...wish, title: 'よるしか' });
  expect(await waiting()).toMatchObject([{ ...wish, waitingCount: 2 }]);

  const event = await listEvent(server, { title: '月光', requestId });
  await expect(
    listEvent(server, { title: '月光 again', requestId }),
  ).rejects.toThrow('request_closed');

  expect(await waiting()).toEqual([]);
  expect(await titlesFound(fans[0], { q: '月光' })).toEqual(['月光']);
  for (const fan of fans) {
    expect(await newsFor(server, fan, 'request_listed')).toMatchObject([
      { eventId: event.id },
    ]);
  }
});

test('a declined request is answered too', async () => {
  const fan = await newFan();
  const { id } = await ask(fan, { title: 'My birthday' });
  const decline = () =>
    operator.post(`/operator/listing-requests/${id}/decline`);
  const replies = await Promise.all([decline(), decline()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect(await newsFor(server, fan, 'request_declined')).toMatchObject([
    { body: expect.stringContaining('My birthday') },
  ]);
});

test("deleting an account erases the member's requests and watches", async () => {
  const fan = await newFan();
  await ask(fan, { title: 'Secret gig' });
  await fan.must.put(`/events/${(await listEvent(server)).id}/watch`);
  await fan.must.delete('/me');
  expect(await waiting()).toEqual([]);
  expect(await server.db.all('SELECT * FROM event_watches')).toEqual([]);
});

test('refuses a blank request, and one more than may wait', async () => {
  const fan = await newFan();
  const refusalOf = async title =>
    (await fan.post('/listing-requests', { title })).code;
  expect(await refusalOf('　')).toBe('required');
  for (let count = 0; count < MAX_OPEN_REQUESTS; count += 1) {
    await ask(fan, { title: `Show ${count}` });
  }
  expect(await refusalOf('One more')).toBe('too_many_requests_open');
  expect(await waiting()).toHaveLength(MAX_OPEN_REQUESTS);
});
