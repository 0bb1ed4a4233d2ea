import { Refusal } from '@genchi/domain/errors';
import { readCursor, toPage } from '../../platform/paging.js';
import { isVisibleTo, readableChannels } from './access.js';
import { MESSAGE_COLUMNS, presentMessage } from './messages.js';

export const HISTORY_PAGE_SIZE = 30;
export const MAX_SEQ = 2 ** 31 - 1;

/**
 * Given `channel`, changes whenever messages that a device may hold stop being right:
 * on a removal, and when someone who has been in the group is blocked, unblocked or deleted.
 */
export const revisionFor = viewerId => `(
  SELECT left(md5(concat(channel.removed_count, string_agg(memberships.id::text, '' ORDER BY memberships.id))), 8)
  FROM memberships JOIN users ON users.id = memberships.user_id
  WHERE memberships.group_id = channel.id
    AND (users.status = 'deleted' OR NOT ${isVisibleTo(viewerId, 'users.id')}))`;

const pageWhere = range => `
  SELECT last_seq, is_read_only, expires_at, ${revisionFor('$2')} AS revision,
    (SELECT json_agg(people) FROM people
     WHERE id = ANY (ARRAY(SELECT user_id FROM memberships WHERE group_id = $1))
       AND ${isVisibleTo('$2', 'people.id')}) AS people,
    (SELECT coalesce(json_agg(page), '[]') FROM (
       SELECT ${MESSAGE_COLUMNS}, CASE WHEN user_id = $2 THEN client_id END AS "clientId"
       FROM messages WHERE channel_id = $1 AND ${isVisibleTo('$2', 'messages.user_id')}
       AND ${range} LIMIT ${HISTORY_PAGE_SIZE + 1}) page) AS rows
  FROM ${readableChannels('$2', '$3')} channel WHERE id = $1`;

const OLDER = pageWhere('seq < $4 ORDER BY seq DESC');
const NEWER = pageWhere('seq > $4 ORDER BY seq');

/** Newest first, from the end or from `before`; or oldest first from `after`. A cursor goes on the same way. */
export const readHistory = async (
  { db, clock },
  { id: userId, language },
  channelId,
  { cursor, after, before = MAX_SEQ },
) => {
  const [isForward, fromSeq] = cursor
    ? readCursor(cursor, ['boolean', 'integer'])
    : [after !== undefined, after ?? before];
  const found = await db.one(isForward ? NEWER : OLDER, [
    channelId,
    userId,
    clock.now(),
    fromSeq,
  ]);
  if (!found) {
    throw new Refusal('not_found');
  }
  const { rows, ...channel } = found;
  const nicknames = new Map(
    channel.people.map(person => [person.id, person.nickname]),
  );
  const messages = rows.map(row =>
    presentMessage(row, {
      channelId,
      nickname: nicknames.get(row.userId),
      language,
    }),
  );
  return {
    ...channel,
    ...toPage(messages, ({ seq }) => [isForward, seq], HISTORY_PAGE_SIZE),
  };
};
