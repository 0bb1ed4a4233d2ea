import { MAX_UNREAD_COUNT, MEETUP_MESSAGE_KINDS } from '@genchi/domain/chat';
import { Refusal } from '@genchi/domain/errors';
import { EXPIRES_AT, isVisibleTo, readableChannels } from './access.js';
import { rosterFor } from './history.js';
import { MESSAGE_COLUMNS, presentMessage } from './messages.js';

const PURGE_BATCH = 200;

const FIND = `SELECT * FROM ${readableChannels('$1', '$3')} channel WHERE id = $2`;

/** A stranger, a former member and a deleted chat all get the same answer. */
export const findChannel = async ({ db, clock }, userId, channelId) => {
  const channel = await db.one(FIND, [userId, channelId, clock.now()]);
  if (!channel) {
    throw new Refusal('not_found');
  }
  return channel;
};

const SHOWN_MESSAGES = `
  messages WHERE messages.channel_id = channel.id AND ${isVisibleTo('$1', 'messages.user_id')}
    AND (messages.kind = 'system' OR messages.text IS NOT NULL)`;

const LIST = `
  SELECT channel.id, last_seq, meet_at, is_read_only, expires_at, revision,
    (SELECT count(*) FROM (
       SELECT FROM ${SHOWN_MESSAGES} AND messages.seq > coalesce(read_marks.seq, 0)
         AND messages.user_id IS DISTINCT FROM $1 AND (kind = 'user' OR system_kind = ANY ($3))
       LIMIT ${MAX_UNREAD_COUNT}) unread) AS unread_count,
    (SELECT to_json(latest) FROM (
       SELECT ${MESSAGE_COLUMNS},
         (SELECT to_json(subject) FROM people subject WHERE subject.id = messages.user_id) AS person
       FROM ${SHOWN_MESSAGES} ORDER BY messages.seq DESC LIMIT 1) latest) AS latest
  FROM ${readableChannels('$1', '$2')} channel CROSS JOIN ${rosterFor('$1')}
  LEFT JOIN read_marks ON read_marks.channel_id = channel.id AND read_marks.user_id = $1
  ORDER BY meet_at`;

/** Always one page: devices delete whatever it leaves out, and retention keeps it short. */
export const listChannels = async ({ db, clock }, { id, language }) => {
  const rows = await db.all(LIST, [id, clock.now(), MEETUP_MESSAGE_KINDS]);
  return {
    items: rows.map(({ latest, ...channel }) => ({
      ...channel,
      lastMessage: latest && {
        ...presentMessage(latest, {
          channelId: channel.id,
          nickname: latest.person?.nickname,
          language,
        }),
        person: latest.person,
      },
    })),
    nextCursor: null,
  };
};

/** A mark never moves back, nor past the last message. */
export const markRead = async (services, userId, { channelId, seq }) => {
  await findChannel(services, userId, channelId);
  await services.db.run(
    `INSERT INTO read_marks (channel_id, user_id, seq)
     SELECT id, $2, least($3, last_seq) FROM channels WHERE id = $1
     ON CONFLICT (channel_id, user_id) DO UPDATE SET seq = excluded.seq WHERE read_marks.seq < excluded.seq`,
    [channelId, userId, seq],
  );
};

export const purgeChannels = async services => {
  const purged = await services.db.run(
    `DELETE FROM channels WHERE id IN (
       SELECT channels.id FROM channels
       JOIN groups ON groups.id = channels.id JOIN events ON events.id = groups.event_id
       WHERE ${EXPIRES_AT} <= $1 LIMIT ${PURGE_BATCH})`,
    [services.clock.now()],
  );
  if (purged === PURGE_BATCH) {
    await purgeChannels(services);
  }
};
