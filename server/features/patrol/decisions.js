import { Refusal } from '@genchi/domain/errors';
import { parseInput } from '@genchi/domain/fields';
import {
  availableActions,
  decisionInput,
  SANCTION_STATUS,
  SANCTIONS,
} from '@genchi/domain/safety';
import { recordAudit } from '../../platform/audit.js';
import { inTransaction } from '../../platform/database.js';
import { announceChange, closeSockets, userRoom } from '../../platform/live.js';
import { closeEverySession } from '../auth/sessions.js';
import { removeFromFutureGroups } from '../groups/removal.js';
import { notify } from '../notices/notify.js';
import { settleNow } from '../payments/settle.js';
import { lockAccounts } from '../safety/accountLocks.js';
import { refreshCase } from '../safety/cases.js';
import { readSanction } from '../safety/sanctions.js';
import { findMember } from './members.js';
import { refuseOwnCase } from './oversight.js';

const STATUS_AFTER = { ...SANCTION_STATUS, lift: 'active' };

/** Adds to the account's history and to the audit log. */
export const recordDecision = async (
  tx,
  { operatorId, userId, action, note = '', reportIds },
) => {
  await recordAudit(tx, {
    operatorId,
    action,
    subjectType: 'user',
    subjectId: userId,
    details: { note, reportIds },
  });
  return tx.db.one(
    `INSERT INTO decisions (user_id, operator_id, action, note, in_force, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id, action, created_at`,
    [
      userId,
      operatorId,
      action,
      note,
      SANCTIONS.includes(action),
      tx.clock.now(),
    ],
  );
};

// `seenIds` are the reports that the operator judged. Any that came in since stay open.
const findReportsToClose = async ({ db }, userId, seenIds) => {
  const reports = await db.all(
    `SELECT id, reporter_id FROM reports
     WHERE target_user_id = $1 AND state = 'open' AND ($2::uuid[] IS NULL OR id = ANY ($2))`,
    [userId, seenIds],
  );
  if (seenIds && reports.length < new Set(seenIds).size) {
    throw new Refusal('already_handled');
  }
  return reports;
};

const closeReports = async (tx, reports, decision) => {
  const state = decision.action === 'dismiss' ? 'dismissed' : 'actioned';
  await tx.db.run(
    'UPDATE reports SET state = $2, decision_id = $3, closed_at = $4 WHERE id = ANY ($1)',
    [reports.map(({ id }) => id), state, decision.id, decision.createdAt],
  );
  await notify(
    tx,
    reports.map(({ reporterId }) => reporterId),
    `report_${state}`,
  );
};

const reviewCardMatches = ({ db }, userId) =>
  db.run(
    'UPDATE card_matches SET is_reviewed = true WHERE user_id = $1 AND NOT is_reviewed',
    [userId],
  );

// Gives the payments that the change sends back.
const changeStatus = async (tx, userId, status, note) => {
  await tx.db.run('UPDATE users SET status = $2 WHERE id = $1', [
    userId,
    status,
  ]);
  // Sent ahead of closing the sockets, so that an open app shows why at once.
  await notify(
    tx,
    [userId],
    `account_${status}`,
    status === 'active' ? {} : { note },
  );
  announceChange(tx, [userId], ['me', 'group', 'event']);
  if (status === 'active' || status === 'warned') {
    return [];
  }
  if (status === 'banned') {
    await closeEverySession(tx, userId);
  } else {
    closeSockets(tx, [userRoom(userId)]);
  }
  return removeFromFutureGroups(tx, userId, status);
};

const applyDecision = async (
  tx,
  { operatorId, userId, action, note, reportIds },
) => {
  const [account] = await lockAccounts(tx, [userId]);
  if (!account) {
    throw new Refusal('not_found');
  }

  const closesCase = action !== 'lift';
  const reports = closesCase
    ? await findReportsToClose(tx, userId, reportIds)
    : [];
  const cardMatches = closesCase ? await reviewCardMatches(tx, userId) : 0;
  const available = availableActions({
    sanction: (await readSanction(tx, userId))?.action,
    hasOpenCase: reports.length + cardMatches > 0,
  });
  if (!available.includes(action)) {
    throw new Refusal('already_handled');
  }

  const status = STATUS_AFTER[action];
  if (status) {
    await tx.db.run(
      'UPDATE decisions SET in_force = false WHERE user_id = $1 AND in_force',
      [userId],
    );
  }
  const decision = await recordDecision(tx, {
    operatorId,
    userId,
    action,
    note,
    reportIds: reports.map(({ id }) => id),
  });
  await closeReports(tx, reports, decision);
  await refreshCase(tx, userId);
  // A deleted account's sanction takes effect if its owner comes back.
  return status && account.status !== 'deleted'
    ? changeStatus(tx, userId, status, note)
    : [];
};

/** Warns, suspends, bans, dismisses or lifts. All but lifting close the person's case. */
export const decide = async (services, request) => {
  refuseOwnCase(request.operatorId, request.userId);
  const decision = { ...request, ...parseInput(decisionInput, request) };
  const paymentIds = await inTransaction(services, tx =>
    applyDecision(tx, decision),
  );
  await settleNow(services, paymentIds);
  return findMember(services, request.userId);
};
