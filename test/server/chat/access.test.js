import { CHAT_RETENTION } from '@genchi/domain/chat';
import { DAY, MINUTE } from '@genchi/domain/time';
import {
  readExcerpt,
  removeMessage,
} from '../../../server/features/chat/moderation.js';
import { removeFromFutureGroups } from '../../../server/features/groups/removal.js';
import { inTransaction } from '../../../server/platform/database.js';
import { enter, fillChat, formChat, storedTexts } from '../../support/chat.js';
import { eventually } from '../../support/eventually.js';
import { signUp } from '../../support/people.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

const history = (person, channelId) =>
  person.get(`/channels/${channelId}/messages`);
const channelsOf = async person =>
  (await person.must.get('/me/channels')).items;

test('a stranger can neither join, send nor read', async () => {
  const { channelId } = await formChat(server, [{}]);
  const stranger = await signUp(server);
  const socket = await enter(stranger, channelId);

  expect(socket.joined.error.code).toBe('not_found');
  expect((await socket.say('hi')).error.code).toBe('not_found');
  expect((await history(stranger, channelId)).code).toBe('not_found');
});

test('a leaver loses access at once, though their socket stays open', async () => {
  const { group, channelId, members } = await formChat(server);
  const [stayer, leaver] = await Promise.all(
    members.map(member => enter(member, channelId)),
  );
  await members[1].must.post(`/groups/${group.id}/leave`);
  await stayer.say('after');

  expect((await leaver.say('hi')).error.code).toBe('not_found');
  expect([
    ...leaver.heard('message'),
    ...leaver.heard('channel_activity'),
  ]).toEqual([]);
  expect((await history(members[1], channelId)).code).toBe('not_found');
  expect(await channelsOf(members[1])).toEqual([]);
});

test('a message that waited behind a leave does not reach the leaver', async () => {
  const { channelId, members } = await formChat(server, [{}, {}]);
  const [stayer, leaver] = await Promise.all(
    members.map(member => enter(member, channelId)),
  );
  const userId = members[1].id;
  let sending;
  await inTransaction(server.services, async tx => {
    await removeFromFutureGroups(tx, userId, 'deleted');
    sending = stayer.say('after');
    await eventually(async () =>
      expect(
        await server.db.all(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        ),
      ).not.toEqual([]),
    );
  });

  expect((await sending).ok).toBe(true);
  await leaver.emitWithAck('leave_channel', { channelId });
  expect(leaver.texts()).toEqual([]);
});

test('a block inside a group hides each from the other, live, in history and in summaries', async () => {
  const { channelId, members } = await formChat(server);
  const [blocker, blocked] = members;
  const sockets = await Promise.all(
    members.map(member => enter(member, channelId)),
  );
  const { revision } = (await history(blocker, channelId)).body;
  await blocker.must.post('/blocks', { blockedId: blocked.id });
  await sockets[2].say('third');
  await sockets[0].say('blocker');
  await sockets[1].say('blocked');

  await sockets[2].hears(['third', 'blocker', 'blocked']);
  await sockets[0].hears(['third', 'blocker']);
  await sockets[1].hears(['third', 'blocked']);
  for (const [viewer, other] of [
    [blocker, blocked],
    [blocked, blocker],
  ]) {
    const replies = [
      (await history(viewer, channelId)).body,
      await channelsOf(viewer),
      await viewer.must.get(`/groups/${channelId}/meetup`),
    ];
    expect(JSON.stringify(replies)).not.toMatch(
      new RegExp(`${other.id}|${other.user.nickname}`),
    );
    expect(replies[1][0].unreadCount).toBe(1);
  }
  expect((await history(blocker, channelId)).body.revision).not.toBe(revision);
});

test('being blocked by someone outside the group changes nothing that a member can read', async () => {
  const { channelId, members } = await formChat(server, [{}]);
  const before = (await history(members[0], channelId)).body;
  const outsider = await signUp(server);
  await outsider.must.post('/blocks', { blockedId: members[0].id });

  expect((await history(members[0], channelId)).body).toEqual(before);
});

test("a deleted member's messages stay, without their name", async () => {
  const { channelId, members } = await formChat(server, [
    {},
    { nickname: 'Haruka' },
  ]);
  await (await enter(members[1], channelId)).say('bye');
  const { revision } = (await history(members[0], channelId)).body;
  await members[1].must.delete('/me');

  const { body } = await history(members[0], channelId);
  expect(body.items.slice(0, 3).map(({ text }) => text)).toEqual([
    'Deleted user left',
    'bye',
    'Deleted user joined',
  ]);
  expect(JSON.stringify(body)).not.toContain('Haruka');
  expect(body.revision).not.toBe(revision);
});

test('a removed message loses its text, and devices are told to drop their copies', async () => {
  const { channelId, members } = await formChat(server, [{}, {}]);
  const [sender, reader] = await Promise.all(
    members.map(member => enter(member, channelId)),
  );
  const { message } = await sender.say('Join our seminar');
  const [before] = await channelsOf(members[1]);

  expect(await removeMessage(server.services, message.id)).toBe(true);
  expect(await removeMessage(server.services, message.id)).toBe(false);
  const [after] = await channelsOf(members[1]);
  expect(after).toMatchObject({
    unreadCount: 0,
    lastMessage: { kind: 'system' },
  });
  expect(after.revision).not.toBe(before.revision);
  expect((await history(members[1], channelId)).body.items[0]).toMatchObject({
    id: message.id,
    text: '',
    isRemoved: true,
  });
  await eventually(() =>
    expect(reader.heard('changed')).toContainEqual({
      topics: ['channels', 'chat'],
    }),
  );
});

test('an excerpt holds ten messages on either side, and none from after `until`', async () => {
  const { channelId, members } = await formChat(server, [{}]);
  await fillChat(server, channelId, members, 40);
  const { items } = (await history(members[0], channelId)).body;
  const { id, sentAt } = items.find(({ text }) => text === 'Line 25');
  const excerpt = until =>
    readExcerpt(server.services, { groupId: channelId, messageId: id, until });

  expect((await excerpt()).map(({ text }) => text)).toEqual(
    Array.from({ length: 21 }, (_, at) => `Line ${15 + at}`),
  );
  expect(await excerpt(new Date(new Date(sentAt) - 1))).toEqual([]);
});

test("a cancelled group's chat is read-only, though a retry still finds its message", async () => {
  const { group, channelId, members } = await formChat(server, [{}, {}]);
  const socket = await enter(members[1], channelId);
  await socket.say('hello', 'key');
  await members[0].must.post(`/groups/${group.id}/cancel`);

  expect((await socket.say('anyone?')).error.code).toBe('chat_read_only');
  expect((await socket.say('hello', 'key')).ok).toBe(true);
  expect(socket.heard('message').at(-1).text).toBe(
    'The starter cancelled the group',
  );
  expect(await storedTexts(members[1], channelId)).toEqual(['hello']);
});

test('a chat closes 24 hours after the event and goes 30 days later, even if no job has run', async () => {
  const { event, channelId, members } = await formChat(server);
  const socket = await enter(members[0], channelId);
  await members[0].must.put(`/groups/${channelId}/meetup/spot-me`, {
    spotMe: 'Red cap',
  });
  const closesAt = new Date(event.endsAt).getTime() + DAY;

  server.clock.set(closesAt - MINUTE);
  expect((await socket.say('thanks')).ok).toBe(true);
  server.clock.set(closesAt);
  expect((await socket.say('late')).error.code).toBe('chat_read_only');

  await server.moveClock(closesAt + CHAT_RETENTION - MINUTE);
  expect((await history(members[0], channelId)).body.isReadOnly).toBe(true);
  expect(await storedTexts(members[0], channelId)).toEqual(['thanks']);

  server.clock.set(closesAt + CHAT_RETENTION);
  expect((await history(members[0], channelId)).code).toBe('not_found');
  expect(await channelsOf(members[0])).toEqual([]);
  await server.settle();
  expect(
    await server.db.all('SELECT FROM messages WHERE channel_id = $1', [
      channelId,
    ]),
  ).toEqual([]);
  expect(
    await server.db.all("SELECT FROM meetup_seats WHERE spot_me <> ''"),
  ).toEqual([]);
});
