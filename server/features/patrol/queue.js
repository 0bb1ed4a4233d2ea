import { recordAudit } from '../../platform/audit.js';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';
import { REPORT_COLUMNS } from '../safety/reports.js';

const PLACE = 'rank, waiting_since, user_id';
const PLACE_KINDS = ['integer', 'instant', 'id'];
const CURSOR_PLACE = '(coalesce($2::integer, -1), $3::timestamptz, $4::uuid)';

const placeOf = row => [row.rank, row.waitingSince, row.userId];

/** Reported people, flagged first and then the longest waiting. It shows nothing that a reporter wrote. */
export const listCases = async ({ db }, operatorId, cursor) =>
  toPage(
    await db.all(
      `SELECT cases.*, status, to_json(people) AS person
       FROM cases JOIN people ON people.id = user_id JOIN users ON users.id = user_id
       WHERE user_id <> $1 AND (${PLACE}) > ${CURSOR_PLACE}
       ORDER BY ${PLACE} LIMIT ${PAGE_SIZE + 1}`,
      [operatorId, ...readCursor(cursor, PLACE_KINDS)],
    ),
    placeOf,
  );

/** The same queue, a report at a time. */
export const listOpenReports = async (services, operatorId, cursor) => {
  const rows = await services.db.all(
    `SELECT ${REPORT_COLUMNS}, flagged, ${PLACE}
     FROM cases JOIN reports ON target_user_id = user_id AND state = 'open'
     WHERE user_id <> $1 AND (${PLACE}) >= ${CURSOR_PLACE}
       AND (user_id IS DISTINCT FROM $4 OR (reports.created_at, reports.id) > ($5, $6))
     ORDER BY ${PLACE}, reports.created_at, reports.id LIMIT ${PAGE_SIZE + 1}`,
    [operatorId, ...readCursor(cursor, [...PLACE_KINDS, 'instant', 'id'])],
  );
  const page = toPage(rows, row => [...placeOf(row), row.createdAt, row.id]);
  await recordAudit(services, {
    operatorId,
    action: 'list_reports',
    subjectType: 'report',
    details: { reportIds: page.items.map(({ id }) => id) },
  });
  return page;
};
