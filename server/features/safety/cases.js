import { REPORTERS_TO_FLAG } from '@genchi/domain/safety';

/** Rebuilds a person's row in the queue from what is open. The caller holds their account's lock. */
export const refreshCase = async ({ db }, userId) => {
  await db.run('DELETE FROM cases WHERE user_id = $1', [userId]);
  await db.run(
    `INSERT INTO cases (user_id, rank, waiting_since, report_count, reporter_count, reasons, has_returning_card)
     SELECT $1,
       CASE WHEN count(DISTINCT reporter_id) >= $2 THEN 0 WHEN bool_or(is_card) THEN 1 ELSE 2 END,
       min(created_at), count(reporter_id), count(DISTINCT reporter_id),
       array_remove(array_agg(DISTINCT reason), NULL), bool_or(is_card)
     FROM (
       SELECT reporter_id, reason, created_at, false AS is_card
       FROM reports WHERE target_user_id = $1 AND state = 'open'
       UNION ALL
       SELECT NULL, NULL, created_at, true FROM card_matches WHERE user_id = $1 AND NOT is_reviewed
     ) waiting
     HAVING count(*) > 0`,
    [userId, REPORTERS_TO_FLAG],
  );
};
