import { Refusal } from '@genchi/domain/errors';
import { listEventGroups } from '../groups/groupViews.js';
import { EVENT_COLUMNS } from '../search/eventViews.js';

const EVENT = `
  SELECT place, ${EVENT_COLUMNS},
    (SELECT true FROM event_watches WHERE event_id = id AND user_id = viewer_id) IS NOT NULL AS is_watching
  FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS asked (id, viewer_id, place) JOIN events USING (id)`;

export const readEventDetail = async (services, viewerId, eventId) => {
  const [event, { items, nextCursor }] = await Promise.all([
    services.db.lookUp(EVENT, [eventId, viewerId]),
    listEventGroups(services, { viewerId, eventId }),
  ]);
  if (!event) {
    throw new Refusal('not_found');
  }
  return { ...event, groups: items, groupsCursor: nextCursor };
};
