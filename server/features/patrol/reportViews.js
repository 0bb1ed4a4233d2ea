import { Refusal } from '@genchi/domain/errors';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';
import { REPORT_COLUMNS } from '../safety/reports.js';
import { recordReading } from './oversight.js';

// "Live" is what the evidence shows of the reported person that members can still see.
const SELECT_REPORTS = `
  SELECT ${REPORT_COLUMNS}, evidence,
    (SELECT to_json(people) FROM people WHERE id = reporter_id) AS reporter,
    (SELECT note FROM decisions WHERE id = decision_id) AS operator_note,
    ARRAY(
      SELECT messages.id::text
      FROM jsonb_to_recordset(evidence -> 'messages') AS copied (id uuid, party text)
      JOIN messages USING (id) WHERE party = 'target' AND messages.text IS NOT NULL
    ) AS live_message_ids,
    EXISTS (
      SELECT FROM groups WHERE id = group_id AND note <> '' AND note = evidence #>> '{group,note}'
    ) AS is_note_live
  FROM reports`;

const recordReportsRead = (services, operatorId, userId, reports) =>
  recordReading(services, {
    operatorId,
    userId,
    action: 'read_reports',
    details: { reportIds: reports.map(({ id }) => id) },
  });

export const findReport = async ({ db }, reportId) => {
  const report = await db.one(`${SELECT_REPORTS} WHERE id = $1`, [reportId]);
  if (!report) {
    throw new Refusal('not_found');
  }
  return report;
};

export const readReport = async (services, operatorId, reportId) => {
  const report = await findReport(services, reportId);
  await recordReportsRead(services, operatorId, report.targetUserId, [report]);
  return report;
};

export const readOpenReports = async (
  services,
  { operatorId, userId, cursor },
) => {
  const rows = await services.db.all(
    `${SELECT_REPORTS}
     WHERE target_user_id = $1 AND state = 'open'
       AND (created_at, id) > (coalesce($2::timestamptz, '-infinity'), $3)
     ORDER BY created_at, id LIMIT ${PAGE_SIZE + 1}`,
    [userId, ...readCursor(cursor, ['instant', 'id'])],
  );
  const page = toPage(rows, report => [report.createdAt, report.id]);
  await recordReportsRead(services, operatorId, userId, page.items);
  return page;
};
