import { Refusal } from '@genchi/domain/errors';
import { readExcerpt } from '../chat/moderation.js';

const readProfile = ({ db }, userId, withPhoto) =>
  db.one(
    `SELECT nickname, favourite_artists,
       (SELECT 'data:image/jpeg;base64,' || translate(encode(image, 'base64'), E'\\n', '')
        FROM avatars WHERE user_id = $1 AND $2) AS photo
     FROM users WHERE id = $1`,
    [userId, withPhoto],
  );

/** The reported group, with who wrote its note and how the two people stand to it. */
export const readReportedGroup = async (
  { db },
  { groupId, reporterId, targetUserId },
) => {
  const group = await db.one(
    `SELECT title AS event_title, meet_at, note,
       (SELECT user_id FROM memberships WHERE group_id = $1 ORDER BY join_order LIMIT 1) AS note_author_id,
       (SELECT count(DISTINCT user_id) = 2 FROM memberships WHERE group_id = $1 AND user_id IN ($2, $3))
         AS was_shared,
       (SELECT left_at FROM memberships WHERE group_id = $1 AND user_id = $2 ORDER BY left_at DESC LIMIT 1)
         AS reporter_left_at
     FROM groups JOIN events ON events.id = event_id WHERE groups.id = $1`,
    [groupId, reporterId, targetUserId],
  );
  if (!group) {
    throw new Refusal('not_found');
  }
  return group;
};

// Operators get only what the reporter could have read: a chat both were in, up to when the reporter left.
const copyChat = async (tx, report, group) => {
  const { groupId, messageId, reporterId, targetUserId } = report;
  const messages = group?.wasShared
    ? await readExcerpt(tx, {
        groupId,
        messageId,
        until: group.reporterLeftAt,
      })
    : [];
  const parties = { [targetUserId]: 'target', [reporterId]: 'reporter' };
  return messages.map(({ id, senderId, nickname, text, system, sentAt }) => ({
    id,
    nickname,
    party: parties[senderId] ?? 'other',
    text,
    system,
    sentAt,
  }));
};

/** A copy of what is reported, which no later edit, purge or deletion changes. */
export const copyEvidence = async (tx, report, group) => {
  const { subject, messageId, targetUserId } = report;
  const messages = subject === 'note' ? [] : await copyChat(tx, report, group);
  const isTheirs = {
    profile: true,
    note: group?.noteAuthorId === targetUserId,
    message: messages.some(
      ({ id, party }) => id === messageId && party === 'target',
    ),
  };
  if (!isTheirs[subject]) {
    throw new Refusal('not_found');
  }
  return {
    profile: await readProfile(tx, targetUserId, subject === 'profile'),
    group: group && {
      eventTitle: group.eventTitle,
      meetAt: group.meetAt,
      note: isTheirs.note ? group.note : '',
    },
    messages,
  };
};
