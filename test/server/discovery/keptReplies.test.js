import { jest } from '@jest/globals';
import { HOUR } from '@genchi/domain/time';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { eveningIn, listEvent } from '../../support/events.js';
import {
  cancel,
  formGroup,
  join,
  leave,
  startGroup,
} from '../../support/groups.js';
import { signUp, signUpOperator } from '../../support/people.js';
import { block } from '../../support/safety.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

const open = (viewer, event) => viewer.must.get(`/events/${event.id}`);
const groupsFor = async (viewer, event) => (await open(viewer, event)).groups;

/** A group of two at an event whose reply the server already keeps. */
const seenByOnlooker = async options => {
  const formed = await formGroup(server, { size: 2, ...options });
  const onlooker = await signUp(server);
  return { ...formed, onlooker, before: await open(onlooker, formed.event) };
};

test('onlookers share one reading of the groups', async () => {
  const { event, before } = await seenByOnlooker();
  const another = await signUp(server, { card: null });
  const reading = jest.spyOn(server.db, 'all');

  const reply = await another.get(`/events/${event.id}`);

  expect(
    reading.mock.calls.filter(([text]) => text.includes('AS members')),
  ).toEqual([]);
  reading.mockRestore();
  expect(reply.body).toEqual(before);
  expect(reply.headers.get('content-type')).toBe(
    'application/json; charset=utf-8',
  );
});

const newcomer = options => signUp(server, options);

test.each([
  [
    'a join',
    async ({ group }) => join(await newcomer(), group),
    [{ memberCount: 3, status: 'full' }],
  ],
  [
    'a leave',
    ({ group, members }) => leave(members[1], group),
    [{ memberCount: 1, members: [{}] }],
  ],
  ['a cancellation', ({ group, members }) => cancel(members[0], group), []],
  [
    'a new group',
    async ({ event }) => startGroup(await newcomer(), event),
    [{ memberCount: 2 }, { memberCount: 1 }],
  ],
  [
    'a place kept for 3-D Secure',
    async ({ group }) =>
      join(await newcomer({ card: TEST_CARDS.asksFor3DSecure }), group),
    [{ joinRefusal: 'group_full' }],
  ],
  [
    'a new nickname',
    ({ members }) => members[1].must.patch('/me', { nickname: 'Renamed' }),
    [{ members: [{}, { nickname: 'Renamed' }] }],
  ],
  [
    'a deleted account',
    ({ members }) => members[1].must.delete('/me'),
    [{ memberCount: 1 }],
  ],
  [
    'a block by the onlooker',
    ({ onlooker, members }) => block(onlooker, members[1]),
    [],
  ],
  [
    'a block of the onlooker',
    ({ onlooker, members }) => block(members[1], onlooker),
    [],
  ],
])('%s shows at once', async (_name, change, groups) => {
  const situation = await seenByOnlooker({ capacity: 3 });
  await change(situation);
  expect(await groupsFor(situation.onlooker, situation.event)).toMatchObject(
    groups,
  );
});

test("one member's block hides nothing from the next", async () => {
  const { event, members, onlooker } = await seenByOnlooker();
  await formGroup(server, { event, size: 1 });
  const blocker = await newcomer();
  await block(blocker, members[0]);

  for (const [viewer, count] of [
    [blocker, 1],
    [onlooker, 2],
    [blocker, 1],
  ]) {
    expect(await groupsFor(viewer, event)).toHaveLength(count);
  }
});

test("a member's own view is neither given to an onlooker nor replaced by theirs", async () => {
  const { event, members, onlooker, before } = await seenByOnlooker();
  expect(await groupsFor(members[0], event)).toMatchObject([
    { isMember: true, meetSpot: 'Gate 3, by the clock' },
  ]);
  expect(await open(onlooker, event)).toEqual(before);
});

test('the last place shows as free only to the one it is kept for', async () => {
  const { event, group, onlooker } = await seenByOnlooker({ capacity: 3 });
  const challenged = await newcomer({ card: TEST_CARDS.asksFor3DSecure });
  await join(challenged, group);

  for (const [viewer, joinRefusal] of [
    [onlooker, 'group_full'],
    [challenged, null],
    [onlooker, 'group_full'],
  ]) {
    expect(await groupsFor(viewer, event)).toMatchObject([{ joinRefusal }]);
  }
});

test("an edit of the event and the viewer's own watch show at once", async () => {
  const { event, onlooker } = await seenByOnlooker();
  const operator = await signUpOperator(server);
  await operator.must.patch(`/operator/events/${event.id}`, {
    title: 'Encore',
  });
  expect(await open(onlooker, event)).toMatchObject({
    title: 'Encore',
    isWatching: false,
  });

  await onlooker.must.put(`/events/${event.id}/watch`);
  expect((await open(onlooker, event)).isWatching).toBe(true);
  expect((await open(await newcomer(), event)).isWatching).toBe(false);
});

test.each([
  ['deadlineAt', 2],
  ['joinsCloseAt', 3],
])('joins close at %s before any sweep has run', async (moment, size) => {
  const event = await listEvent(server, { startsAt: eveningIn(server, 3) });
  const { group, onlooker } = await seenByOnlooker({ event, size });
  const closesAt = new Date(group[moment]).getTime();

  await server.clock.set(closesAt - HOUR);
  expect(await groupsFor(onlooker, event)).toMatchObject([
    { joinRefusal: null },
  ]);
  await server.clock.set(closesAt);
  expect(await groupsFor(onlooker, event)).toMatchObject([
    { joinRefusal: 'joins_closed' },
  ]);
});
