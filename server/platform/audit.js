/** Call it in the transaction of the action, so that neither stands without the other. */
export const recordAudit = (
  { db, clock },
  { operatorId, action, subjectType, subjectId, details = {} },
) =>
  db.run(
    `INSERT INTO audit_entries (operator_id, action, subject_type, subject_id, details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [operatorId, action, subjectType, subjectId, details, clock.now()],
  );
