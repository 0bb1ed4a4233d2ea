import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';
import {
  groupColumns,
  IS_VISIBLE,
  MY_SEAT,
  presentGroups,
  reservationAt,
  seatAt,
} from './groupViews.js';

// In every query here, $1 is the viewer, $2 the event and $3 now.

const eventGroupsAfter = ({ part, rank, meetAt, id }) => `(
  SELECT *, xmin AS written_by, true AS is_own FROM groups
  WHERE id = (${seatAt('$2')}) AND part = coalesce(${part}, part) AND ${id}::uuid IS NULL
  UNION ALL (
    SELECT *, xmin, false FROM groups
    WHERE event_id = $2 AND (list_rank, meet_at, id) > (${rank}, ${meetAt}, ${id}) AND status <> 'cancelled'
      AND part = coalesce(${part}, part) AND id IS DISTINCT FROM (${seatAt('$2')}) AND ${IS_VISIBLE}
    ORDER BY list_rank, meet_at, id LIMIT ${PAGE_SIZE + 1})) groups`;

// The view of someone with a place at the event is theirs alone.
const IS_ONLOOKER = `NOT EXISTS (${seatAt('$2')}) AND NOT EXISTS (${reservationAt('$2')})`;

// All that an onlooker's view of a group is made from: its row, its members' rows, and which of
// its moments have passed. A row's xmin changes with every write to it.
const GROUP_VERSION = `hashtextextended(concat_ws(' ',
  groups.id, written_by, deadline_at <= $3, joins_close_at <= $3, ARRAY(
    SELECT (SELECT xmin FROM users WHERE users.id = user_id) FROM memberships
    WHERE group_id = groups.id AND state = 'joined' ORDER BY join_order)), 0)`;

const FIRST_PAGE = eventGroupsAfter({
  part: 'NULL',
  rank: 0,
  meetAt: 'NULL',
  id: 'NULL',
});

/** Onlookers who get the same value get the same first page. It is null for anyone else, and for no groups. */
export const FIRST_PAGE_VERSION = `(SELECT sum(${GROUP_VERSION}) FROM ${FIRST_PAGE} WHERE ${IS_ONLOOKER})`;

const EVENT_GROUPS = `
  SELECT ${groupColumns('$2')}, sum(${GROUP_VERSION}) FILTER (WHERE $8 AND ${IS_ONLOOKER}) OVER () AS page_version
  FROM ${eventGroupsAfter({ part: '$4', rank: '$5', meetAt: '$6', id: '$7' })}
  LEFT JOIN ${MY_SEAT} AND mine.event_id = $2 AND NOT mine.group_cancelled
  ORDER BY is_own DESC, list_rank, meet_at, groups.id`;

/** The viewer's own group first, then those closest to confirming. Cancelled groups are left out. */
export const listEventGroups = async (
  { db, clock },
  { viewerId, eventId, part, cursor, withVersion = false },
) => {
  const [rank, meetAt, id] = readCursor(cursor, ['integer', 'instant', 'id']);
  const now = clock.now();
  const rows = await db.all(EVENT_GROUPS, [
    viewerId,
    eventId,
    now,
    part,
    rank ?? 0,
    meetAt,
    id,
    withVersion,
  ]);
  return {
    ...toPage(presentGroups(rows, now), group => [
      group.listRank,
      group.meetAt,
      group.id,
    ]),
    version: rows[0]?.pageVersion,
  };
};
