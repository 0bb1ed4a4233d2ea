import { LANGUAGES } from '@genchi/domain/languages';
import { announceChange } from '../../platform/live.js';
import { audienceOf } from './access.js';
import { deliver, MESSAGE_COLUMNS, presentMessage } from './messages.js';

const CHANGES_ACCESS = ['member_joined', 'member_left'];

const POST = `
  WITH channel AS (
    INSERT INTO channels (id, last_seq) VALUES ($1, 1)
    ON CONFLICT (id) DO UPDATE SET last_seq = channels.last_seq + 1 RETURNING id, last_seq)
  INSERT INTO messages (channel_id, seq, kind, user_id, system_kind, system_values, sent_at)
  SELECT id, last_seq, 'system', $2, $3, $4, $5 FROM channel
  RETURNING ${MESSAGE_COLUMNS},
    (SELECT to_json(people) FROM people WHERE people.id = $2) AS person,
    (SELECT coalesce(json_agg(reader), '[]') FROM ${audienceOf('$1', '$2')} reader) AS readers`;

/** `userId` is the member it is about; their name is looked up on reading, never stored. */
export const postSystemMessage = async (
  services,
  channelId,
  kind,
  { userId, values = {} } = {},
) => {
  const { person, readers, ...row } = await services.db.one(POST, [
    channelId,
    userId,
    kind,
    values,
    services.clock.now(),
  ]);
  const nickname = person?.nickname;
  for (const language of LANGUAGES) {
    const readerIds = readers
      .filter(reader => reader.language === language)
      .map(reader => reader.id);
    const message = presentMessage(row, { channelId, nickname, language });
    deliver(services, { ...message, person }, readerIds);
  }
  if (CHANGES_ACCESS.includes(kind)) {
    announceChange(services, [userId], ['channels', 'chat', 'meetup']);
  }
};
