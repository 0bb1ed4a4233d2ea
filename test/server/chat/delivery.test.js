import { SEND_LIMIT } from '@genchi/domain/chat';
import { postSystemMessage } from '../../../server/features/chat/systemMessages.js';
import { inTransaction } from '../../../server/platform/database.js';
import { enter, fillChat, formChat, storedTexts } from '../../support/chat.js';
import { eventually } from '../../support/eventually.js';
import { signUp } from '../../support/people.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

const range = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, at) => from + at);
const seqs = messages => messages.map(message => message.seq);

const enterAll = async profiles => {
  const chat = await formChat(server, profiles);
  const sockets = await Promise.all(
    chat.members.map(member => enter(member, chat.channelId)),
  );
  return { ...chat, sockets };
};

const readEveryPage = async (person, channelId, query = '') => {
  const { items, nextCursor } = await person.must.get(
    `/channels/${channelId}/messages?${query}`,
  );
  return nextCursor
    ? [
        ...items,
        ...(await readEveryPage(person, channelId, `cursor=${nextCursor}`)),
      ]
    : items;
};

test('a message is stored by the time it is acknowledged, and reaches every member', async () => {
  const { channelId, members, sockets } = await enterAll();
  const reply = await sockets[0].say('  こんにちは\r\n<b>よろしく</b>\0 ');
  const text = 'こんにちは\n<b>よろしく</b>';

  expect(reply).toMatchObject({
    ok: true,
    message: { channelId, senderId: members[0].id, kind: 'user', text },
  });
  expect(await storedTexts(members[1], channelId)).toEqual([text]);
  await Promise.all(sockets.map(socket => socket.hears([text])));
  expect(sockets[2].heard('message')).toEqual([reply.message]);
});

test('a repeated client id gives one message, even from several sockets at once', async () => {
  const { channelId, members, sockets } = await enterAll();
  const devices = await Promise.all(
    range(1, 5).map(() => enter(members[0], channelId)),
  );
  const replies = await Promise.all(
    devices.map(device => device.say('once', 'key')),
  );
  await sockets[1].say('mine', 'key');

  expect(new Set(replies.map(reply => reply.message.id)).size).toBe(1);
  await sockets[2].hears(['once', 'mine']);
  expect(await storedTexts(members[2], channelId)).toEqual(['once', 'mine']);
});

test("simultaneous senders fill every seq, and each one's order is kept", async () => {
  const { channelId, members, sockets } = await enterAll();
  const lines = range(1, 25).map(String);
  await Promise.all(
    sockets.flatMap(socket => lines.map(line => socket.say(line))),
  );

  const stored = await readEveryPage(members[0], channelId, 'after=0');
  expect(seqs(stored)).toEqual(range(1, stored.length));
  for (const { id } of members) {
    expect(
      stored.filter(message => message.senderId === id).map(({ text }) => text),
    ).toEqual(lines);
  }
});

test('history pages back to the start, and forward from any seq', async () => {
  const { channelId, members } = await formChat(server, [{}]);
  await fillChat(server, channelId, members, 70);
  const all = seqs(await readEveryPage(members[0], channelId));

  expect(all).toEqual(range(1, all[0]).reverse());
  expect(seqs(await readEveryPage(members[0], channelId, 'after=20'))).toEqual(
    range(21, all[0]),
  );
  expect(seqs(await readEveryPage(members[0], channelId, 'before=4'))).toEqual([
    3, 2, 1,
  ]);
  expect(
    (await members[0].get(`/channels/${channelId}/messages?after=1e12`)).code,
  ).toBe('invalid_request');
});

test('text is counted as people see it, and bad input is refused with its cause', async () => {
  const { sockets } = await enterAll([{}]);
  const refusal = async (...input) =>
    (await sockets[0].say(...input)).error?.code;

  expect(await refusal('👩‍🎤'.repeat(1000))).toBeUndefined();
  expect(await refusal('あ'.repeat(1001))).toBe('too_long');
  expect(await refusal(' \u200b\n\ud800')).toBe('required');
  expect(await refusal({ text: 1 })).toBe('invalid_request');
  expect(await refusal('hi', 'a\0')).toBe('invalid_request');
});

test('the send limit lifts with time, and never refuses a retry', async () => {
  const { sockets } = await enterAll([{}]);
  const [socket] = sockets;
  await Promise.all(
    range(1, SEND_LIMIT.max).map(line => socket.say('hi', `key-${line}`)),
  );

  expect((await socket.say('more')).error.code).toBe('rate_limited');
  expect((await socket.say('hi', 'key-1')).ok).toBe(true);
  await server.advanceClock(SEND_LIMIT.windowMs);
  expect((await socket.say('more')).ok).toBe(true);
});

test("a system message is worded in each reader's language, and a newcomer reads what came before", async () => {
  const { group, channelId, sockets } = await enterAll([
    { language: 'en' },
    { language: 'ja' },
  ]);
  await sockets[0].say('before');
  const newcomer = await signUp(server, { nickname: 'Mio' });
  await newcomer.must.post(`/groups/${group.id}/join`);

  const heard = socket => socket.heard('message').map(({ text }) => text);
  await eventually(() =>
    expect(sockets.map(heard)).toEqual([
      ['before', 'Mio joined', 'The group is confirmed. See you at the venue!'],
      [
        'before',
        'Mioさんが参加しました',
        'グループが成立しました！当日は現地で会いましょう',
      ],
    ]),
  );
  expect(await storedTexts(newcomer, channelId)).toEqual(['before']);
});

test('a rolled-back system message is neither stored nor heard', async () => {
  const { channelId, members, sockets } = await enterAll([{}]);
  const before = await readEveryPage(members[0], channelId);
  await expect(
    inTransaction(server.services, async tx => {
      await postSystemMessage(tx, channelId, 'group_confirmed');
      throw new Error('rolled back');
    }),
  ).rejects.toThrow('rolled back');

  const { message } = await sockets[0].say('after');
  expect(message.seq).toBe(before.length + 1);
  expect(sockets[0].heard('message')).toEqual([message]);
});

test('outside the channel, a member hears activity and has unread messages until they read', async () => {
  const { channelId, members, sockets } = await enterAll([{}, {}]);
  const summary = async member =>
    (await member.must.get('/me/channels')).items[0];
  const read = seq =>
    sockets[1].emitWithAck('read_channel', { channelId, seq });
  expect(await sockets[1].emitWithAck('leave_channel', { channelId })).toEqual({
    ok: true,
  });
  const first = await sockets[0].say('one');
  await sockets[0].say('two');

  await eventually(() =>
    expect(sockets[1].heard('channel_activity')).toHaveLength(2),
  );
  expect(sockets[1].heard('message')).toEqual([]);
  expect(sockets[0].heard('channel_activity')).toEqual([]);
  expect((await summary(members[0])).unreadCount).toBe(0);
  expect(await summary(members[1])).toMatchObject({
    unreadCount: 2,
    lastMessage: { text: 'two' },
  });

  await read(first.message.seq);
  await read(0);
  expect((await summary(members[1])).unreadCount).toBe(1);
  await read(1_000_000);
  await sockets[0].say('three');
  expect((await summary(members[1])).unreadCount).toBe(1);
});
