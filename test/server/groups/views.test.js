import { DAY } from '@genchi/domain/time';
import { listEvent } from '../../support/events.js';
import { eventually } from '../../support/eventually.js';
import {
  cancel,
  formGroup,
  join,
  shifted,
  startGroup,
  viewGroup,
} from '../../support/groups.js';
import { signUp } from '../../support/people.js';
import { block, readAll } from '../../support/safety.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

const idsAt = async (viewer, path, query) =>
  (await readAll(viewer, path, query)).map(item => item.id);
const listed = (viewer, event, query) =>
  idsAt(viewer, `/events/${event.id}/groups`, query);

test('only members see the meeting spot', async () => {
  const { event, group } = await formGroup(server, { size: 1 });
  const stranger = await signUp(server, { card: null });
  const outside = {
    meetSpot: null,
    seat: null,
    isMember: false,
    joinRefusal: null,
  };

  expect(group.meetSpot).toBe('Gate 3, by the clock');
  expect(await viewGroup(stranger, group)).toMatchObject(outside);
  expect(await readAll(stranger, `/events/${event.id}/groups`)).toMatchObject([
    outside,
  ]);
});

test('an event lists your group, then the closest to confirming, and no cancelled one', async () => {
  const event = await listEvent(server);
  const [full, confirmed, one, two, cancelled] = await Promise.all(
    [
      { capacity: 3 },
      { part: 'whole' },
      { size: 1 },
      { size: 2 },
      { size: 1 },
    ].map(options => formGroup(server, { event, ...options })),
  );
  await cancel(cancelled.members[0], cancelled.group);
  const ids = (...formed) => formed.map(({ group }) => group.id);

  expect(await listed(cancelled.members[0], event)).toEqual(
    ids(two, one, confirmed, full),
  );
  expect(await listed(full.members[1], event)).toEqual(
    ids(full, two, one, confirmed),
  );
  expect(await listed(full.members[1], event, { part: 'whole' })).toEqual(
    ids(confirmed),
  );
});

test("an event's groups page without skipping or repeating", async () => {
  const event = await listEvent(server);
  const formed = await Promise.all(
    Array.from({ length: 22 }, () => formGroup(server, { event, size: 1 })),
  );
  const [own, ...others] = formed.map(({ group }) => group.id);

  expect(await listed(formed[0].members[0], event)).toEqual([
    own,
    ...others.sort(),
  ]);
});

test('my groups and payments page in order, and a cancelled group is past', async () => {
  const member = await signUp(server);
  const groupIds = [];
  for (let day = 2; day < 24; day += 1) {
    const event = await listEvent(server, {
      startsAt: shifted(server.clock.now(), day * DAY),
    });
    groupIds.push((await startGroup(member, event)).id);
  }
  await cancel(member, { id: groupIds[0] });

  expect(await idsAt(member, '/me/groups')).toEqual(groupIds.slice(1));
  expect(await idsAt(member, '/me/groups', { when: 'past' })).toEqual([
    groupIds[0],
  ]);
  const payments = await readAll(member, '/me/payments');
  expect(payments.map(payment => payment.groupId).reverse()).toEqual(groupIds);
});

test('a block hides a group from outside, and only the two people from inside', async () => {
  const { event, group, members } = await formGroup(server);
  const outsider = await signUp(server, { card: null });
  await block(members[2], outsider);
  await block(members[0], members[1]);

  expect(await listed(outsider, event)).toEqual([]);
  expect((await outsider.get(`/groups/${group.id}`)).code).toBe('not_found');
  const inside = await viewGroup(members[1], group);
  expect(inside).toMatchObject({
    memberCount: 3,
    members: [{ id: members[1].id }, { id: members[2].id }],
  });
  expect(JSON.stringify(inside)).not.toContain(members[0].id);
});

test('members and onlookers hear when a group changes', async () => {
  const { group, members } = await formGroup(server, { size: 1 });
  const onlooker = await signUp(server, { card: null });
  const sockets = await Promise.all([members[0].connect(), onlooker.connect()]);
  await sockets[1].emitWithAck('watch_group', { groupId: group.id });

  await join(await signUp(server), group);

  for (const socket of sockets) {
    await eventually(() =>
      expect(socket.heard('changed').flatMap(({ topics }) => topics)).toContain(
        'group',
      ),
    );
    socket.close();
  }
});
