import { Refusal } from '@genchi/domain/errors';

// Locks are always taken in this order: member, event, group, payment; several of a kind by id.
// The event's is shared: joins pass each other, and a change to the event waits for them.
// A group's lock covers its memberships and reservations.

// Each subquery refers to the one before it, which makes PostgreSQL run them in order.
const LOCK_ALL = `
  SELECT locked_group.*, member.status AS member_status, card_id, event.*
  FROM (SELECT) one_row
  LEFT JOIN (SELECT id, status, card_id FROM users WHERE id = $1 FOR NO KEY UPDATE) member ON true
  CROSS JOIN LATERAL (
    SELECT id AS event_id, title, starts_at, ends_at, cancelled_at FROM events
    WHERE id = coalesce($2, (SELECT event_id FROM groups WHERE id = $3))
      AND member.id IS NOT DISTINCT FROM $1 FOR SHARE) event
  LEFT JOIN LATERAL (
    SELECT * FROM groups WHERE id = $3 AND event.event_id IS NOT NULL FOR NO KEY UPDATE) locked_group ON true`;

/** Locks an event, named by its id or its group's, with any member and group. The group carries its `event`. */
export const lockAll = async ({ db }, { userId, eventId, groupId }) => {
  const row = await db.one(LOCK_ALL, [userId, eventId, groupId]);
  if (!row) {
    throw new Refusal('not_found');
  }
  const { memberStatus, cardId, ...place } = row;
  const { title, startsAt, endsAt, cancelledAt, ...group } = place;
  const event = { id: row.eventId, title, startsAt, endsAt, cancelledAt };
  return {
    member: { id: userId, status: memberStatus, cardId },
    event,
    group: group.id && { ...group, event },
  };
};

export const lockGroup = async (tx, groupId) =>
  (await lockAll(tx, { groupId })).group;

/** The live groups of an event that is already locked. */
export const lockLiveGroups = async ({ db }, event) => {
  const groups = await db.all(
    'SELECT * FROM groups WHERE event_id = $1 AND closed_at IS NULL ORDER BY id FOR NO KEY UPDATE',
    [event.id],
  );
  return groups.map(group => ({ ...group, event }));
};
