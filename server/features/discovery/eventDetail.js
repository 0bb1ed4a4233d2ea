import { Refusal } from '@genchi/domain/errors';
import { listEventGroups } from '../groups/groupViews.js';
import { EVENT_COLUMNS } from '../search/eventViews.js';

const EVENT = `
  SELECT ${EVENT_COLUMNS},
    EXISTS (SELECT FROM event_watches WHERE event_id = $1 AND user_id = $2) AS is_watching
  FROM events WHERE id = $1`;

export const readEventDetail = async (services, viewerId, eventId) => {
  const [event, { items, nextCursor }] = await Promise.all([
    services.db.one(EVENT, [eventId, viewerId]),
    listEventGroups(services, { viewerId, eventId }),
  ]);
  if (!event) {
    throw new Refusal('not_found');
  }
  return { ...event, groups: items, groupsCursor: nextCursor };
};
