import { HOUR } from '@genchi/domain/time';
import { listEvent } from './events.js';
import { eventually } from './eventually.js';
import { startGroup } from './groups.js';
import { signUp } from './people.js';

/** A group of new members, its starter first, that meets two hours before its show. */
export const formChat = async (server, profiles = [{}, {}, {}], listing) => {
  const [event, ...members] = await Promise.all([
    listEvent(server, listing),
    ...profiles.map(profile => signUp(server, profile)),
  ]);
  const group = await startGroup(members[0], event, {
    meetAt: new Date(new Date(event.startsAt) - 2 * HOUR),
    meetSpot: 'Gate 2, by the clock',
  });
  for (const member of members.slice(1)) {
    await member.must.post(`/groups/${group.id}/join`);
  }
  return { event, group, members, channelId: group.chatChannelId };
};

/** A socket that has joined a channel. `say` gives the acknowledgement; `texts` is what members were heard to say. */
export const enter = async (person, channelId) => {
  const socket = await person.connect();
  const texts = () =>
    socket
      .heard('message')
      .filter(message => message.kind === 'user')
      .map(message => message.text);
  return Object.assign(socket, {
    joined: await socket.emitWithAck('join_channel', { channelId }),
    say: (text, clientId) =>
      socket.emitWithAck('message', { channelId, text, clientId }),
    texts,
    hears: expected => eventually(() => expect(texts()).toEqual(expected)),
  });
};

/** The latest that members said, as this person reads it, oldest first. */
export const storedTexts = async (person, channelId) =>
  (await person.must.get(`/channels/${channelId}/messages`)).items
    .filter(message => message.kind === 'user')
    .map(message => message.text)
    .reverse();

/** Appends "Line 1" to "Line <count>", faster than the send limit would allow. */
export const fillChat = (server, channelId, senders, count) =>
  server.db.run(
    `WITH channel AS (UPDATE channels SET last_seq = last_seq + $3 WHERE id = $1 RETURNING last_seq)
     INSERT INTO messages (channel_id, seq, kind, user_id, text, sent_at)
     SELECT $1, last_seq - $3 + line, 'user', ($2::uuid[])[1 + line / 2 % cardinality($2::uuid[])],
       'Line ' || line, $4::timestamptz - interval '2 minutes'
     FROM channel, generate_series(1, $3) line`,
    [channelId, senders.map(sender => sender.id), count, server.clock.now()],
  );
