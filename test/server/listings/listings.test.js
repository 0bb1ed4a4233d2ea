import { DAY, HOUR } from '@genchi/domain/time';
import { eveningIn, listEvent } from '../../support/events.js';
import { feeStates, formGroup, viewGroup } from '../../support/groups.js';
import { signUpOperator } from '../../support/people.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

let operator;
beforeAll(async () => {
  operator = await signUpOperator(server);
});

const pathOf = event => `/operator/events/${event.id}`;
const later = (instant, ms) => new Date(Date.parse(instant) + ms).toJSON();
const cancel = event =>
  operator.must.post(`${pathOf(event)}/cancel`, { note: 'Typhoon' });
const idsAt = async path =>
  (await operator.must.get(path)).items.map(({ id }) => id);

test('a listing is stored cleaned, and found by its keywords', async () => {
  const event = await listEvent(server, {
    keywords: [' ブルコメ ', 'ぶるこめ', ''],
  });
  expect(event.keywords).toEqual(['ブルコメ']);
  expect(await idsAt('/events?q=ぶるこめ')).toEqual([event.id]);
});

test.each([
  ['title', 'required', () => ({ title: ' \u200b' })],
  ['area', 'invalid_choice', () => ({ area: 'atlantis' })],
  ['startsAt', 'invalid_request', () => ({ startsAt: '2031-02-30T18:00:00Z' })],
  ['startsAt', 'invalid_request', () => ({ startsAt: '2031-02-03T18:00:00' })],
  ['startsAt', 'invalid_date', () => ({ startsAt: '0001-01-01T00:00:00Z' })],
  ['endsAt', 'ends_before_start', ({ startsAt }) => ({ endsAt: startsAt })],
  [
    'endsAt',
    'event_too_long',
    ({ startsAt }) => ({ endsAt: later(startsAt, DAY + 1) }),
  ],
])('a bad %s is refused as %s', async (field, code, fault) => {
  const event = await listEvent(server);
  const created = await operator.post('/operator/events', {
    ...event,
    ...fault(event),
  });
  const edited = await operator.patch(pathOf(event), fault(event));
  expect(created.body.error).toMatchObject({ field, code });
  expect(edited.body.error).toMatchObject({ field, code });
});

test('unlessListed refuses a repeat, until the first is cancelled', async () => {
  const event = await listEvent(server, { title: 'Only once' });
  const repeat = () =>
    operator.post('/operator/events', { ...event, unlessListed: true });
  expect((await repeat()).code).toBe('already_listed');
  await cancel(event);
  expect((await repeat()).status).toBe(200);
});

test("a repeated Idempotency-Key gives that operator's first event", async () => {
  const listing = await listEvent(server, { title: 'Retried' });
  const send = (sender, key, overrides) =>
    sender.post(
      '/operator/events',
      { ...listing, ...overrides },
      { 'idempotency-key': key },
    );
  expect((await send(operator, 'one', { title: '' })).code).toBe('required');

  const [first, ...repeats] = await Promise.all(
    [1, 2, 3].map(() => send(operator, 'one')),
  );
  expect(repeats.map(({ body }) => body)).toEqual([first.body, first.body]);
  expect(await idsAt('/events?q=Retried')).toHaveLength(2);

  await send(operator, 'two');
  await send(await signUpOperator(server), 'one');
  expect(await idsAt('/events?q=Retried')).toHaveLength(4);
});

test('an edit moves groups and search with it', async () => {
  const { event, group, members } = await formGroup(server, { size: 1 });
  await operator.must.patch(pathOf(event), {
    title: 'Postponed',
    startsAt: later(event.startsAt, DAY),
    endsAt: later(event.endsAt, DAY),
  });
  expect((await viewGroup(members[0], group)).meetAt).toBe(
    later(group.meetAt, DAY),
  );
  expect(await idsAt('/events?q=postponed')).toEqual([event.id]);
});

test('cancelling returns the fees that it said it would touch, once', async () => {
  const { event, members: paid } = await formGroup(server);
  const { members: held } = await formGroup(server, { event, size: 1 });
  expect((await operator.must.get(pathOf(event))).impact).toEqual({
    groups: 2,
    members: 4,
    heldPayments: 1,
    capturedPayments: 3,
  });

  await Promise.all([cancel(event), cancel(event)]);
  await server.drainJobs();
  expect(await feeStates([...paid, ...held])).toEqual([
    'refunded',
    'refunded',
    'refunded',
    'released',
  ]);
  expect(
    (await operator.must.get(`/operator/audit?subjectId=${event.id}`)).items,
  ).toMatchObject([
    { action: 'cancel_event', details: { note: 'Typhoon' } },
    { action: 'create_event' },
  ]);
  expect((await operator.patch(pathOf(event), { title: 'Back on' })).code).toBe(
    'listing_cancelled',
  );
});

test('operators find past and cancelled listings, and members do not', async () => {
  const past = await listEvent(server, {
    title: 'Farewell',
    startsAt: eveningIn(server, -30),
  });
  const cancelled = await cancel(
    await listEvent(server, { title: 'Farewell' }),
  );
  expect(await idsAt('/operator/events?q=farewell')).toEqual([cancelled.id]);
  expect(await idsAt('/operator/events?q=farewell&when=past')).toEqual([
    past.id,
  ]);
  expect(await idsAt('/events?q=farewell')).toEqual([]);
});

test('copies keep the running time, and dates already listed are skipped', async () => {
  const event = await listEvent(server, { title: 'On tour' });
  const startsAt = later(event.startsAt, 2 * DAY);
  const inOsaka = { startsAt, venueName: 'Castle Hall', area: 'osaka' };
  expect(
    await operator.must.post(`${pathOf(event)}/copy`, {
      dates: [{ startsAt: event.startsAt }, inOsaka],
    }),
  ).toMatchObject({
    items: [
      { ...inOsaka, title: 'On tour', endsAt: later(startsAt, 3 * HOUR) },
    ],
    skipped: [{ id: event.id }],
  });
});
