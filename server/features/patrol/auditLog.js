import { readCursor, toPage } from '../../platform/paging.js';

const LOG_PAGE_SIZE = 50;

// Each filter is its own statement, so that each gets a plan on its own index.
const only = (column, parameter, value) =>
  value ? `${column} = ${parameter}` : `${parameter} IS NULL`;

/** Newest first. Entries about the reader's own account are left out, since they would show its reports. */
export const listAuditEntries = async (
  { db },
  readerId,
  { operatorId, subjectId, cursor },
) => {
  const [before] = readCursor(cursor, ['bigint']);
  const rows = await db.all(
    `SELECT id, operator_id, action, subject_type, subject_id, details, created_at,
       (SELECT email FROM users WHERE id = operator_id) AS operator_email,
       CASE subject_type
         WHEN 'user' THEN (SELECT nickname FROM users WHERE id = subject_id::uuid)
         WHEN 'event' THEN (SELECT title FROM events WHERE id = subject_id::uuid)
       END AS subject_name
     FROM audit_entries
     WHERE id < $1 AND subject_id IS DISTINCT FROM $2
       AND ${only('operator_id', '$3::uuid', operatorId)} AND ${only('subject_id', '$4::text', subjectId)}
     ORDER BY id DESC LIMIT ${LOG_PAGE_SIZE + 1}`,
    [before ?? Number.MAX_SAFE_INTEGER, readerId, operatorId, subjectId],
  );
  return toPage(rows, entry => [entry.id], LOG_PAGE_SIZE);
};
