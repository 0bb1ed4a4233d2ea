import { Refusal } from '@genchi/domain/errors';
import { PAGES_AT_ONCE, sharedSelect } from '../../platform/lookUps.js';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';
import { readableChannels } from './access.js';
import { MESSAGE_COLUMNS, presentMessage } from './messages.js';

export const MAX_SEQ = 2 ** 31 - 1;

/**
 * Given `channel`, everyone who has been in its group, split into `people` and `hidden_ids`. `revision` changes
 * whenever messages that a device may hold stop being right: on a removal, a block, an unblock or a deletion.
 */
export const rosterFor = viewerId => `LATERAL (
  SELECT json_agg(people) FILTER (WHERE hidden.user_id IS NULL) AS people,
    array_agg(people.id) FILTER (WHERE hidden.user_id IS NOT NULL) AS hidden_ids,
    left(md5(concat(channel.removed_count, array_agg(DISTINCT people.id)
      FILTER (WHERE hidden.user_id IS NOT NULL OR nickname IS NULL))), 8) AS revision
  FROM people LEFT JOIN hidden_people hidden ON hidden.viewer_id = ${viewerId} AND hidden.user_id = people.id
  WHERE people.id = ANY (ARRAY(SELECT user_id FROM memberships WHERE group_id = channel.id))) roster`;

// With nobody hidden there are no gaps, so a page is a known range of seqs whichever plan is chosen.
const REACH = `CASE WHEN hidden_ids IS NULL THEN ${PAGE_SIZE + 1} ELSE last_seq END`;

const pageWhere = range =>
  sharedSelect(
    ['uuid', 'uuid', 'timestamptz', 'bigint'],
    `
  SELECT last_seq, is_read_only, expires_at, revision, people,
    (SELECT coalesce(json_agg(page), '[]') FROM (
       SELECT ${MESSAGE_COLUMNS}, CASE WHEN user_id = $2 THEN client_id END AS "clientId"
       FROM messages WHERE channel_id = $1 AND (user_id = ANY (hidden_ids)) IS NOT TRUE
       AND ${range} LIMIT ${PAGE_SIZE + 1}) page) AS rows
  FROM ${readableChannels('$2', '$3')} channel, ${rosterFor('$2')} WHERE id = $1`,
    PAGES_AT_ONCE,
  );

const OLDER = pageWhere(
  `seq < $4 AND seq >= least($4, last_seq + 1) - ${REACH} ORDER BY seq DESC`,
);
const NEWER = pageWhere(`seq > $4 AND seq <= $4 + ${REACH} ORDER BY seq`);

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
  const [found] = await db.lookUp(isForward ? NEWER : OLDER, [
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
    ...toPage(messages, ({ seq }) => [isForward, seq]),
  };
};
