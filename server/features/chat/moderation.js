import { announceChange } from '../../platform/live.js';
import { isVisibleTo } from './access.js';
import { MAX_SEQ } from './history.js';
import { MESSAGE_COLUMNS, presentMessage } from './messages.js';

const NEIGHBOURS = 10;
const LATEST = 30;
const CHAT_TOPICS = ['channels', 'chat'];

const READ_UNTIL = `
  SELECT ${MESSAGE_COLUMNS}, nickname FROM messages LEFT JOIN people ON people.id = messages.user_id
  WHERE channel_id = $1 AND sent_at <= $2`;

/**
 * Evidence for a report, oldest first: a message with its neighbours, or else the latest messages.
 * It is empty if the message is not in this chat. `until` is when a former member left.
 * Blocks are ignored, since people often block first and report afterwards: never show it to a member.
 */
export const readExcerpt = async ({ db }, { groupId, messageId, until }) => {
  const scope = [groupId, until ?? 'infinity'];
  const centre = messageId
    ? await db.one(`${READ_UNTIL} AND messages.id = $3`, [...scope, messageId])
    : { seq: MAX_SEQ };
  if (!centre) {
    return [];
  }
  const rows = await db.all(
    `(${READ_UNTIL} AND seq <= $3 ORDER BY seq DESC LIMIT $4)
     UNION ALL (${READ_UNTIL} AND seq > $3 ORDER BY seq LIMIT ${NEIGHBOURS}) ORDER BY seq`,
    [...scope, centre.seq, messageId ? NEIGHBOURS + 1 : LATEST],
  );
  return rows.map(({ nickname, ...row }) => ({
    ...presentMessage(row, { channelId: groupId, nickname, language: 'en' }),
    nickname,
  }));
};

/** Erases a member's message, leaving a mark in its place. Says whether there was one to erase. */
export const removeMessage = async (services, messageId) => {
  const removal = await services.db.one(
    `WITH removed AS (
       UPDATE messages SET text = NULL WHERE id = $1 AND text IS NOT NULL RETURNING channel_id)
     UPDATE channels SET removed_count = removed_count + 1 FROM removed WHERE id = channel_id
     RETURNING ARRAY(
       SELECT user_id FROM memberships WHERE group_id = channel_id AND state = 'joined') AS member_ids`,
    [messageId],
  );
  announceChange(services, removal?.memberIds ?? [], CHAT_TOPICS);
  return Boolean(removal);
};

/** For account deletion: erases how to spot the member, and has other devices forget their name. */
export const eraseChatIdentity = async (services, userId) => {
  const companions = await services.db.all(
    `WITH erased AS (
       DELETE FROM meetup_seats USING memberships WHERE memberships.id = membership_id AND user_id = $1)
     SELECT DISTINCT theirs.user_id FROM memberships mine
     JOIN channels ON channels.id = mine.group_id
     JOIN memberships theirs ON theirs.group_id = mine.group_id AND theirs.state = 'joined'
     WHERE mine.user_id = $1 AND ${isVisibleTo('$1', 'theirs.user_id')}`,
    [userId],
  );
  announceChange(
    services,
    companions.map(companion => companion.userId),
    [...CHAT_TOPICS, 'meetup'],
  );
};
