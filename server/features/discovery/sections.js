import { GROUP_SIZE } from '@genchi/domain/limits';
import { DAY } from '@genchi/domain/time';
import { readGroups } from '../groups/groupViews.js';
import { isOpenTo, listedEventColumns } from '../search/eventViews.js';
import { listStartingSoon } from '../search/searchEvents.js';

const SECTION_SIZE = 10;
// Keeps one long tour from crowding out the member's other artists.
const DATES_PER_ARTIST = 3;
const MOST_URGENT_GROUPS = 200;
const SOON = 30 * DAY;

// In every query here, $1 is the viewer and $2 is now.

const FAVOURITE_KEYS = `ARRAY(
  SELECT DISTINCT synonym FROM artist_synonyms
  WHERE key = ANY ((SELECT favourite_keys FROM users WHERE id = $1)::text[]))`;

const FAVOURITES = `
  SELECT ${listedEventColumns('$1', '$2')} FROM events
  WHERE id = ANY (ARRAY(
    SELECT event_id FROM unnest(${FAVOURITE_KEYS}) favourite, LATERAL (
      SELECT event_id FROM event_artists billed
      WHERE key = favourite AND starts_at > $2
        AND NOT (SELECT is_cancelled FROM event_search WHERE event_id = billed.event_id)
      ORDER BY starts_at LIMIT ${DATES_PER_ARTIST}) dates))
  ORDER BY starts_at, id LIMIT ${SECTION_SIZE}`;

// The planner would expect few groups to pass, and sort them all. Unable to see into
// coalesce() and the limit's subquery, it reads the deadline index and stops early.
const NEEDING_ONE_MORE = `
  SELECT id FROM (
    SELECT id, event_id, deadline_at FROM groups
    WHERE status = 'open' AND deadline_at > $2 AND coalesce(
      member_count = ${GROUP_SIZE.min - 1} AND ${isOpenTo('$1', '$2')}
      AND event_id NOT IN (
        SELECT event_id FROM memberships WHERE user_id = $1 AND state = 'joined' AND NOT group_cancelled),
      false)
    ORDER BY deadline_at LIMIT (SELECT ${MOST_URGENT_GROUPS})) urgent
  ORDER BY
    ARRAY(SELECT key FROM event_artists WHERE event_id = urgent.event_id) && ${FAVOURITE_KEYS} DESC,
    (SELECT area = $3 FROM events WHERE events.id = event_id) DESC,
    deadline_at, id
  LIMIT ${SECTION_SIZE}`;

/** Groups for a favourite artist first, then those in the home area, then the nearest deadline. */
const listNeedingOneMore = async (services, { id, homeArea }) => {
  const groups = await services.db.all(NEEDING_ONE_MORE, [
    id,
    services.clock.now(),
    homeArea,
  ]);
  return readGroups(
    services,
    id,
    groups.map(group => group.id),
  );
};

/** What Search leads with when nothing is typed. */
export const readSections = async (services, viewer) => {
  const [favourites, needOneMore, soon] = await Promise.all([
    services.db.all(FAVOURITES, [viewer.id, services.clock.now()]),
    listNeedingOneMore(services, viewer),
    listStartingSoon(services, viewer.id, {
      area: viewer.homeArea,
      within: SOON,
    }),
  ]);
  return { favourites, needOneMore, nearby: soon.items.slice(0, SECTION_SIZE) };
};
