import { randomUUID } from 'node:crypto';
import { DAY } from '@genchi/domain/time';
import { block as blockIn } from '../../../server/features/safety/blocks.js';
import { inTransaction } from '../../../server/platform/database.js';
import { enter, storedTexts } from '../../support/chat.js';
import { eventually } from '../../support/eventually.js';
import { formGroup } from '../../support/groups.js';
import { signUp } from '../../support/people.js';
import {
  block,
  noticeKindsOf,
  readAll,
  say,
  signUpSeveral,
} from '../../support/safety.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

const idsOf = items => items.map(({ id }) => id);

test('a block hides a group both ways, and only the blocker is told why they cannot join', async () => {
  const {
    event,
    group,
    members: [member],
  } = await formGroup(server, { size: 1 });
  const [blocker, blocked] = await Promise.all([
    signUp(server),
    signUp(server),
  ]);
  await block(blocker, member);
  await block(member, blocked);

  for (const person of [blocker, blocked]) {
    expect(await person.must.get(`/events/${event.id}`)).toMatchObject({
      groups: [],
    });
    expect((await person.get(`/users/${member.id}`)).code).toBe('not_found');
  }
  expect((await blocker.post(`/groups/${group.id}/join`)).code).toBe('blocked');
  expect((await blocked.post(`/groups/${group.id}/join`)).body).toEqual(
    (await blocked.post(`/groups/${randomUUID()}/join`)).body,
  );

  await blocker.must.delete(`/blocks/${member.id}`);
  expect(
    (await blocker.must.post(`/groups/${group.id}/join`)).memberCount,
  ).toBe(2);
});

test('inside a shared group both keep their seats, and the blocked person gets no sign of it', async () => {
  const {
    group,
    members: [aoi, ben, chie],
  } = await formGroup(server);
  await say(ben, group, 'from Ben');
  const sockets = await Promise.all(
    [aoi, ben].map(member => enter(member, group.id)),
  );
  const noticesBefore = await noticeKindsOf(ben);

  expect((await block(aoi, ben)).sharedSeats).toMatchObject([
    { groupId: group.id, leaveOutcome: 'refund' },
  ]);
  const topicsHeard = socket =>
    socket.heard('changed').flatMap(({ topics }) => topics);
  await eventually(() => expect(topicsHeard(sockets[0])).toContain('blocks'));
  await say(aoi, group, 'from Aoi');
  await say(chie, group, 'from Chie');
  await sockets[1].hears(['from Chie']);
  sockets.forEach(socket => socket.close());

  expect(topicsHeard(sockets[1])).not.toContain('blocks');
  expect(await noticeKindsOf(ben)).toEqual(noticesBefore);
  expect(await readAll(ben, '/blocks')).toEqual([]);
  expect(await storedTexts(aoi, group.id)).toEqual(['from Aoi', 'from Chie']);
  for (const viewer of [aoi, ben]) {
    const { isMember, members } = await viewer.must.get(`/groups/${group.id}`);
    expect([isMember, idsOf(members)]).toEqual([true, [viewer.id, chie.id]]);
  }
});

test('a join waits for a block that is being made, and is then refused', async () => {
  const {
    group,
    members: [member],
  } = await formGroup(server, { size: 1 });
  const joiner = await signUp(server);
  let join;
  await inTransaction(server.services, async tx => {
    await blockIn(tx, member.id, joiner.id);
    join = joiner.post(`/groups/${group.id}/join`);
    await eventually(async () =>
      expect(
        await server.db.run(
          `SELECT FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%FROM users%'`,
        ),
      ).toBe(1),
    );
  });
  expect((await join).code).toBe('not_found');
});

test('two people can block each other at once, and each lifts only their own block', async () => {
  const [aoi, ben] = await signUpSeveral(server, 2);
  await Promise.all([block(aoi, ben), block(ben, aoi), block(aoi, ben)]);
  await ben.must.delete(`/blocks/${aoi.id}`);
  expect(idsOf(await readAll(aoi, '/blocks'))).toEqual([ben.id]);
  expect((await ben.get(`/users/${aoi.id}`)).code).toBe('not_found');
});

test('blocking back shows no more of the blocker than of a deleted account', async () => {
  const [blocker, deleted, blocked] = await signUpSeveral(server, 3);
  await block(blocker, blocked);
  await deleted.must.delete('/me');

  expect(await block(blocked, blocker)).toEqual(await block(blocked, deleted));

  expect(await readAll(blocked, '/blocks')).toEqual([]);
  expect(idsOf(await readAll(blocker, '/blocks'))).toEqual([blocked.id]);
});

test('the blocked list pages, newest first', async () => {
  const [blocker, ...others] = await signUpSeveral(server, 23);
  for (const other of others) {
    await block(blocker, other);
  }
  const listed = await readAll(blocker, '/blocks');
  const times = listed.map(({ blockedAt }) => blockedAt);
  expect(idsOf(listed).sort()).toEqual(idsOf(others).sort());
  expect(times).toEqual(times.toSorted().reverse());
});

test('nobody blocks themselves, or someone who does not exist', async () => {
  const [member] = await signUpSeveral(server, 1);
  const codeFor = async blockedId =>
    (await member.post('/blocks', { blockedId })).code;
  expect(await codeFor(member.id)).toBe('own_account');
  expect(await codeFor(randomUUID())).toBe('not_found');
});

test('a member card marks artists in common and counts completed meetups', async () => {
  const {
    members: [aoi, ben],
  } = await formGroup(server);
  await aoi.must.patch('/me', {
    favouriteArtists: ['ＢＬＵＥ ＣＯＭＥＴ', 'よるしか'],
  });
  await ben.must.patch('/me', {
    favouriteArtists: ['嵐', 'ヨルシカ', 'Blue Comet'],
  });
  expect((await aoi.must.get(`/users/${ben.id}`)).meetupsCompleted).toBe(0);

  await server.advanceClock(8 * DAY);
  expect(await aoi.must.get(`/users/${ben.id}`)).toEqual({
    id: ben.id,
    nickname: ben.user.nickname,
    avatarUrl: null,
    avatarPreset: ben.user.avatarPreset,
    favouriteArtists: ['嵐', 'ヨルシカ', 'Blue Comet'],
    artistsInCommon: ['ヨルシカ', 'Blue Comet'],
    meetupsCompleted: 1,
  });
});
