import { parseInput } from '@genchi/domain/fields';
import { EVIDENCE_RETENTION, reportInput } from '@genchi/domain/safety';
import { inTransaction } from '../../platform/database.js';
import { block, listSharedSeats, lockPair } from './blocks.js';
import { refreshCase } from './cases.js';
import { copyEvidence, readReportedGroup } from './evidence.js';

export const REPORT_COLUMNS = `reports.id, reporter_id, target_user_id, subject, group_id, message_id,
  reason, details, state, reports.created_at`;

const findGroupOf = async ({ db }, messageId) =>
  (await db.one('SELECT channel_id FROM messages WHERE id = $1', [messageId]))
    ?.channelId;

// A client that sends no key is recognised by saying the same thing again.
const findRepeat = ({ db }, report) =>
  db.one(
    `SELECT ${REPORT_COLUMNS} FROM reports
     WHERE reporter_id = $1 AND (client_key = $2 OR (state = 'open'
       AND (target_user_id, subject, group_id, message_id, reason, details)
         IS NOT DISTINCT FROM ($3, $4, $5, $6, $7, $8)))`,
    report,
  );

const store = async (tx, report, group) => {
  const values = [
    report.reporterId,
    report.clientKey,
    report.targetUserId,
    report.subject,
    report.groupId,
    report.messageId,
    report.reason,
    report.details,
  ];
  return (
    (await findRepeat(tx, values)) ??
    tx.db.one(
      `INSERT INTO reports (reporter_id, client_key, target_user_id, subject, group_id, message_id,
         reason, details, evidence, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING ${REPORT_COLUMNS}`,
      [...values, await copyEvidence(tx, report, group), tx.clock.now()],
    )
  );
};

export const fileReport = async (services, request) => {
  const { alsoBlock, ...statement } = parseInput(reportInput, request);
  const { reporterId, targetUserId, messageId } = request;
  const subject = messageId ? 'message' : (request.subject ?? 'profile');
  const groupId = messageId
    ? await findGroupOf(services, messageId)
    : request.groupId;
  const group = groupId
    ? await readReportedGroup(services, { ...request, groupId })
    : null;

  const report = await inTransaction(services, async tx => {
    await lockPair(tx, reporterId, targetUserId);
    const stored = await store(
      tx,
      { ...request, ...statement, subject, groupId },
      group,
    );
    await refreshCase(tx, targetUserId);
    if (alsoBlock) {
      await block(tx, reporterId, targetUserId);
    }
    return stored;
  });
  return {
    ...report,
    sharedSeats: alsoBlock
      ? await listSharedSeats(services, reporterId, targetUserId)
      : [],
  };
};

export const purgeReports = async ({ db, clock }) => {
  const cutoff = [new Date(clock.now() - EVIDENCE_RETENTION)];
  await db.run('DELETE FROM reports WHERE closed_at <= $1', cutoff);
  await db.run(
    `DELETE FROM decisions USING users
     WHERE users.id = user_id AND status = 'deleted' AND NOT in_force AND decisions.created_at <= $1`,
    cutoff,
  );
};
