import { CHAT_RETENTION } from '@genchi/domain/chat';
import { GROUP_TIMES } from '@genchi/domain/groupTimes';

// Who may read and write, as SQL that each statement builds in. Nothing about access is remembered
// in a process, so a leave, block or suspension holds everywhere from the moment it commits.
// Arguments are SQL expressions, never values.

const interval = ms => `interval '${ms} milliseconds'`;

// Worked out from the deadlines too, so that a late sweep keeps no chat open.
const CLOSES_AT = `least(
  groups.closed_at,
  events.ends_at + ${interval(GROUP_TIMES.completionAfterEnd)},
  CASE WHEN groups.confirmed_at IS NULL THEN groups.deadline_at END)`;

/** When the chat is deleted, given `groups` and `events`. */
export const EXPIRES_AT = `${CLOSES_AT} + ${interval(CHAT_RETENTION)}`;

/** A row for each channel that a member may read. */
export const readableChannels = (userId, now) => `(
  SELECT groups.id, memberships.id AS membership_id, ${EXPIRES_AT} AS expires_at,
    groups.closed_at IS NOT NULL OR ${CLOSES_AT} <= ${now} AS is_read_only,
    groups.starter_id, groups.meet_at, groups.meet_spot, groups.status, groups.part,
    events.title, events.venue_name, events.starts_at, events.ends_at,
    coalesce(channels.last_seq, 0) AS last_seq, coalesce(channels.removed_count, 0) AS removed_count
  FROM memberships
  JOIN groups ON groups.id = memberships.group_id
  JOIN events ON events.id = groups.event_id
  LEFT JOIN channels ON channels.id = groups.id
  WHERE memberships.user_id = ${userId} AND memberships.state = 'joined' AND ${EXPIRES_AT} > ${now})`;

export const isVisibleTo = (viewerId, userId) => `NOT EXISTS (
  SELECT FROM hidden_people hidden WHERE hidden.viewer_id = ${viewerId} AND hidden.user_id = ${userId})`;

/** The `id` and `language` of everyone who hears a message from, or about, a member. */
export const audienceOf = (channelId, userId) => `(
  SELECT users.id, users.language
  FROM memberships JOIN users ON users.id = memberships.user_id
  WHERE memberships.group_id = ${channelId} AND memberships.state = 'joined'
    AND users.status IN ('active', 'warned') AND ${isVisibleTo(userId, 'users.id')})`;
