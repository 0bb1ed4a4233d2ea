import { Refusal } from '@genchi/domain/errors';
import { startProblem } from '@genchi/domain/groups';
import { inTransaction } from '../../platform/database.js';
import { announceChange } from '../../platform/live.js';
import { eventDetails, tellMembers } from './tellMembers.js';

export const watchEvent = async ({ db, clock }, userId, eventId) => {
  const event = await db.one(
    'SELECT starts_at, cancelled_at FROM events WHERE id = $1',
    [eventId],
  );
  if (!event) {
    throw new Refusal('not_found');
  }
  const problem = startProblem(event, clock.now());
  if (problem) {
    throw new Refusal(problem);
  }
  await db.run(
    'INSERT INTO event_watches (event_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [eventId, userId],
  );
};

export const unwatchEvent = ({ db }, userId, eventId) =>
  db.run('DELETE FROM event_watches WHERE event_id = $1 AND user_id = $2', [
    eventId,
    userId,
  ]);

/**
 * A watch is used up by one notice, and waits on if a block hides the group.
 * The notice leads to the event, so that a later block leaves no link to a hidden group.
 */
export const tellWatchers = (services, { groupId }) =>
  inTransaction(services, async tx => {
    const event = await tx.db.one(
      `WITH used AS (
         DELETE FROM event_watches watch USING groups
         WHERE groups.id = $1 AND groups.status IN ('open', 'confirmed') AND watch.event_id = groups.event_id
           AND NOT EXISTS (SELECT FROM hidden_groups WHERE viewer_id = watch.user_id AND group_id = $1)
         RETURNING watch.*)
       SELECT events.id, title, venue_name, starts_at, array_agg(used.user_id) AS watcher_ids
       FROM used JOIN events ON events.id = used.event_id
       WHERE NOT EXISTS (
         SELECT FROM memberships
         WHERE user_id = used.user_id AND event_id = used.event_id AND state = 'joined' AND NOT group_cancelled)
       GROUP BY events.id`,
      [groupId],
    );
    if (event) {
      await tellMembers(
        tx,
        event.watcherIds,
        'watched_group_started',
        eventDetails(event),
      );
      announceChange(tx, event.watcherIds, ['event']);
    }
  });

export const purgeLapsedWatches = ({ db, clock }) =>
  db.run(
    `DELETE FROM event_watches USING events
     WHERE events.id = event_id AND (starts_at < $1 OR cancelled_at IS NOT NULL)`,
    [clock.now()],
  );
