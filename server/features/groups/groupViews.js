import { Refusal } from '@genchi/domain/errors';
import { isLive, leaveOutcome, seatProblem } from '@genchi/domain/groups';
import { refundUntil } from '@genchi/domain/groupTimes';
import {
  EVENT_SUMMARY_COLUMNS,
  eventSummaryOf,
} from '../../platform/eventSummaries.js';
import { PAGES_AT_ONCE, sharedSelect } from '../../platform/lookUps.js';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';

// In every query here, $1 is the viewer.

export const IS_VISIBLE =
  'groups.id NOT IN (SELECT group_id FROM hidden_groups WHERE viewer_id = $1)';

export const seatAt = eventId => `
  SELECT group_id FROM memberships
  WHERE user_id = $1 AND event_id = ${eventId} AND state = 'joined' AND NOT group_cancelled`;

export const reservationAt = eventId => `
  SELECT group_id FROM reservations WHERE user_id = $1 AND event_id = ${eventId} AND state = 'pending'`;

export const groupColumns = eventId => `
  groups.id, groups.event_id, starter_id, part, meet_at, meet_spot, note, capacity, member_count,
  reserved_count, status, cancel_reason, deadline_at, joins_close_at, confirmed_at, closed_at,
  groups.created_at, list_rank,
  to_json(ARRAY(
    SELECT (SELECT people FROM people WHERE people.id = user_id) FROM memberships
    WHERE group_id = groups.id AND state = 'joined'
      AND user_id <> ALL (ARRAY(SELECT user_id FROM hidden_people WHERE viewer_id = $1))
    ORDER BY join_order)) AS members,
  (${seatAt(eventId)}) AS seat_group_id,
  (${reservationAt(eventId)}) AS reserved_group_id,
  mine.plans_changed, mine.pay_by, mine.id IS NOT NULL AS is_member,
  (SELECT state FROM payments WHERE payments.id = mine.payment_id) AS payment_state`;

export const MY_SEAT = `memberships mine
  ON mine.group_id = groups.id AND mine.user_id = $1 AND mine.state = 'joined'`;

const GROUPS_WITH_EVENTS = `
  SELECT ${groupColumns('groups.event_id')}, ${EVENT_SUMMARY_COLUMNS}
  FROM groups JOIN events ON events.id = groups.event_id LEFT JOIN ${MY_SEAT}`;

const joinRefusal = (row, now) =>
  row.seatGroupId && isLive(row)
    ? 'already_in_group'
    : seatProblem(
        row,
        now,
        row.reservedCount - (row.reservedGroupId === row.id ? 1 : 0),
      );

const seatOf = (row, now) => ({
  paymentState: row.paymentState,
  payBy: row.paymentState === 'failed' ? row.payBy : null,
  plansChanged: row.plansChanged,
  leaveOutcome: leaveOutcome(row, row, now),
});

const presentGroup = (row, now) => {
  const starter = row.members.find(member => member.id === row.starterId);
  return {
    id: row.id,
    eventId: row.eventId,
    event: row.title && eventSummaryOf(row),
    starter: starter ?? null,
    starterId: starter?.id ?? null,
    part: row.part,
    meetAt: row.meetAt,
    meetSpot: row.isMember ? row.meetSpot : null,
    // The note is the starter's, and a block hides it with them.
    note: starter ? row.note : '',
    capacity: row.capacity,
    status: row.status,
    cancelReason: row.cancelReason,
    chatChannelId: row.id,
    memberCount: row.memberCount,
    members: row.members,
    deadlineAt: row.deadlineAt,
    joinsCloseAt: row.joinsCloseAt,
    refundUntil: refundUntil(row.meetAt, row),
    confirmedAt: row.confirmedAt,
    closedAt: row.closedAt,
    createdAt: row.createdAt,
    isMember: row.isMember,
    joinRefusal: joinRefusal(row, now),
    seat: row.isMember ? seatOf(row, now) : null,
    listRank: row.listRank,
  };
};

export const presentGroups = (rows, now) =>
  rows.map(row => presentGroup(row, now));

const readViews = async ({ db, clock }, query, values) =>
  presentGroups(await db.all(query, values), clock.now());

const ANY_GROUP = `${GROUPS_WITH_EVENTS} WHERE groups.id = $2`;
const ONE_GROUP = `${ANY_GROUP} AND ${IS_VISIBLE}`;

/** A group as one member sees it. One that a block hides is not found. */
export const readGroup = async (services, viewerId, groupId) => {
  const [group] = await readViews(services, ONE_GROUP, [viewerId, groupId]);
  if (!group) {
    throw new Refusal('not_found');
  }
  return group;
};

/** For the reply to leaving, even if a block hides the group from then on. */
export const readGroupJustLeft = async (services, viewerId, groupId) => {
  const [group] = await readViews(services, ANY_GROUP, [viewerId, groupId]);
  return group;
};

/** Those of the groups that the viewer may see, in the order given. */
export const readGroups = (services, viewerId, groupIds) =>
  readViews(
    services,
    `${GROUPS_WITH_EVENTS} WHERE groups.id = ANY ($2) AND ${IS_VISIBLE}
     ORDER BY array_position($2, groups.id)`,
    [viewerId, groupIds],
  );

const myGroupsWhere = range =>
  sharedSelect(
    ['uuid', 'timestamptz', 'uuid'],
    `${GROUPS_WITH_EVENTS} WHERE mine.id IS NOT NULL AND ${range} LIMIT ${PAGE_SIZE + 1}`,
    PAGES_AT_ONCE,
  );

const MY_GROUPS = {
  upcoming: myGroupsWhere(`closed_at IS NULL
    AND (meet_at, groups.id) > (coalesce($2, '-infinity'), $3) ORDER BY meet_at, groups.id`),
  past: myGroupsWhere(`closed_at IS NOT NULL
    AND (meet_at, groups.id) < (coalesce($2, 'infinity'), $3) ORDER BY meet_at DESC, groups.id DESC`),
};

/** A group is past once it is cancelled or completed. */
export const listMyGroups = async ({ db, clock }, userId, { when, cursor }) => {
  const rows = await db.lookUp(MY_GROUPS[when], [
    userId,
    ...readCursor(cursor, ['instant', 'id']),
  ]);
  return toPage(presentGroups(rows, clock.now()), group => [
    group.meetAt,
    group.id,
  ]);
};
