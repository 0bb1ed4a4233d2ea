import { Refusal } from '@genchi/domain/errors';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';
import { recordReading } from './oversight.js';

export const LISTED_COLUMNS = 'people.*, email, status, role, signed_up_at';

export const findMember = async ({ db }, userId) => {
  const member = await db.one(
    `SELECT ${LISTED_COLUMNS}, language, favourite_artists, card_last4 IS NOT NULL AS card_registered,
       seats.*,
       (SELECT count(*) FROM blocks WHERE blocked_id = $1) AS blocked_by_count,
       (SELECT count(*) FROM reports WHERE reporter_id = $1) AS reports_made,
       cases.user_id IS NOT NULL AS has_open_case, coalesce(flagged, false) AS flagged,
       waiting_since, coalesce(report_count, 0) AS report_count,
       (SELECT json_build_object('id', id::text, 'action', action, 'note', note, 'createdAt', created_at)
        FROM decisions WHERE user_id = $1 AND in_force) AS sanction,
       ARRAY(
         SELECT json_build_object('id', earlier.id, 'nickname', earlier.nickname, 'status', earlier.status)
         FROM card_matches JOIN users earlier ON earlier.id = earlier_user_id
         WHERE card_matches.user_id = $1 AND NOT is_reviewed
       ) AS same_card_as
     FROM people JOIN users USING (id) LEFT JOIN cases ON cases.user_id = users.id,
       (SELECT count(*) FILTER (WHERE status = 'completed') AS meetups_completed,
          count(*) FILTER (WHERE closed_at IS NULL) AS current_groups
        FROM memberships JOIN groups ON groups.id = group_id WHERE user_id = $1 AND state = 'joined') seats
     WHERE users.id = $1`,
    [userId],
  );
  if (!member) {
    throw new Refusal('not_found');
  }
  return member;
};

export const readMember = async (services, operatorId, userId) => {
  await recordReading(services, { operatorId, userId, action: 'read_member' });
  return findMember(services, userId);
};

export const readHistory = async (services, { operatorId, userId, cursor }) => {
  await recordReading(services, { operatorId, userId, action: 'read_history' });
  const [before] = readCursor(cursor, ['bigint']);
  const rows = await services.db.all(
    `SELECT id, action, note, in_force, created_at,
       (SELECT email FROM users WHERE id = operator_id) AS operator_email,
       ARRAY(
         SELECT json_build_object('id', id, 'reason', reason)
         FROM reports WHERE decision_id = decisions.id ORDER BY created_at
       ) AS reports
     FROM decisions WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT ${PAGE_SIZE + 1}`,
    [userId, before ?? Number.MAX_SAFE_INTEGER],
  );
  return toPage(rows, decision => [decision.id]);
};
