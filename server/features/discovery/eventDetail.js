import { Refusal } from '@genchi/domain/errors';
import { LruMap } from 'toad-cache';
import { PAGES_AT_ONCE, sharedSelect } from '../../platform/lookUps.js';
import { FIRST_PAGE_VERSION, listEventGroups } from '../groups/eventGroups.js';
import { EVENT_COLUMNS } from '../search/eventViews.js';

const KEPT_REPLIES = 2000;

const EVENT = sharedSelect(
  ['uuid', 'uuid', 'timestamptz'],
  `SELECT ${EVENT_COLUMNS}, xmin AS written_by, ${FIRST_PAGE_VERSION} AS groups_version,
     EXISTS (SELECT FROM event_watches WHERE event_id = $2 AND user_id = $1) AS is_watching
   FROM events WHERE id = $2`,
  PAGES_AT_ONCE,
);

/**
 * Gives what reads an event with its first groups, as the bytes that `serialize` makes of them.
 * When a tour is announced thousands get the same reply, so it is made once. Every request
 * still asks PostgreSQL whether the kept reply is exactly what this viewer would get now.
 */
export const createEventDetailReader = services => {
  const replies = new LruMap(KEPT_REPLIES);

  return async (viewerId, eventId, serialize) => {
    const [event] = await services.db.lookUp(EVENT, [
      viewerId,
      eventId,
      services.clock.now(),
    ]);
    if (!event) {
      throw new Refusal('not_found');
    }
    const key = `${eventId} ${event.writtenBy} ${event.isWatching}`;
    const kept = replies.get(key);
    if (kept?.version === event.groupsVersion) {
      return kept.body;
    }

    const { items, nextCursor, version } = await listEventGroups(services, {
      viewerId,
      eventId,
      withVersion: true,
    });
    const body = Buffer.from(
      serialize({ ...event, groups: items, groupsCursor: nextCursor }),
    );
    if (version) {
      replies.set(key, { version, body });
    }
    return body;
  };
};
