import { Refusal } from '@genchi/domain/errors';

// Locks are always taken in this order: member, event, group, payment; several of a kind by id.
// A group's lock covers its memberships and reservations.

const found = row => {
  if (!row) {
    throw new Refusal('not_found');
  }
  return row;
};

export const lockMember = ({ db }, userId) =>
  db.one(
    'SELECT id, status, card_id FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );

/** A shared lock: joins pass each other, and a change to the event waits for them. */
export const lockEvent = async ({ db }, { eventId, groupId }) =>
  found(
    await db.one(
      `SELECT id, title, starts_at, ends_at, cancelled_at FROM events
       WHERE id = coalesce($1, (SELECT event_id FROM groups WHERE id = $2)) FOR SHARE`,
      [eventId, groupId],
    ),
  );

/** Groups of an event that is already locked. Each carries that `event`. */
export const lockGroupsOf = async ({ db }, event, groupIds) => {
  const groups = await db.all(
    'SELECT * FROM groups WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [groupIds],
  );
  return groups.map(group => ({ ...group, event }));
};

export const lockGroup = async (tx, groupId) => {
  const event = await lockEvent(tx, { groupId });
  const [group] = await lockGroupsOf(tx, event, [groupId]);
  return group;
};
