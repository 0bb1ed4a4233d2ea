import { messageInput, SEND_LIMIT } from '@genchi/domain/chat';
import { Refusal } from '@genchi/domain/errors';
import { parseInput } from '@genchi/domain/fields';
import { audienceOf, readableChannels } from './access.js';
import { deliver, MESSAGE_COLUMNS, presentMessage } from './messages.js';

// The next seq is taken only if the channel is still as this statement saw it. Every join, leave and
// closing takes a seq too, so a stored message was checked against all that comes before it.
const SEND = `
  WITH audience AS ${audienceOf('$1', '$2')},
  earlier AS (
    SELECT ${MESSAGE_COLUMNS} FROM messages WHERE channel_id = $1 AND user_id = $2 AND client_id = $4),
  channel AS (
    SELECT last_seq, CASE
      WHEN is_read_only THEN 'chat_read_only'
      WHEN (SELECT count(*) FROM messages WHERE kind = 'user' AND user_id = $2 AND sent_at BETWEEN $6 AND $7)
        >= ${SEND_LIMIT.max} THEN 'rate_limited'
      END AS refusal
    FROM ${readableChannels('$2', '$5')} readable
    WHERE id = $1 AND $2 IN (SELECT id FROM audience)),
  turn AS (
    INSERT INTO channels (id, last_seq)
    SELECT $1, last_seq + 1 FROM channel WHERE refusal IS NULL AND NOT EXISTS (SELECT FROM earlier)
    ON CONFLICT (id) DO UPDATE SET last_seq = excluded.last_seq
    WHERE channels.last_seq = excluded.last_seq - 1
    RETURNING last_seq),
  stored AS (
    INSERT INTO messages (channel_id, seq, kind, user_id, text, client_id, sent_at)
    SELECT $1, last_seq, 'user', $2, $3, $4, $5 FROM turn
    RETURNING ${MESSAGE_COLUMNS}, ARRAY(SELECT id::text FROM audience) AS reader_ids)
  SELECT refusal, message.*, (SELECT to_json(people) FROM people WHERE id = $2) AS person
  FROM channel LEFT JOIN (TABLE stored UNION ALL SELECT *, '{}' FROM earlier) message ON true`;

/** Stores a member's message, then sends it on. A repeated `clientId` gives the first message again. */
export const sendMessage = async (services, userId, input) => {
  const { channelId, clientId } = input;
  const { text } = parseInput(messageInput, input);
  const now = services.clock.now();
  const row = await services.db.one(SEND, [
    channelId,
    userId,
    text,
    clientId,
    now,
    new Date(now.getTime() - SEND_LIMIT.windowMs),
    // Another server's clock may be ahead of this one's.
    new Date(now.getTime() + SEND_LIMIT.windowMs),
  ]);
  if (row?.id) {
    const message = {
      ...presentMessage({ ...row, clientId }, { channelId }),
      person: row.person,
    };
    deliver(services, message, row.readerIds);
    return message;
  }
  if (!row || row.refusal) {
    throw new Refusal(row?.refusal ?? 'not_found');
  }
  // Another message took the turn.
  return sendMessage(services, userId, input);
};
