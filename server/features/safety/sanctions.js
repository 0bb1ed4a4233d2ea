import { inTransaction } from '../../platform/database.js';
import { announceChange } from '../../platform/live.js';
import { lockAccounts } from './accountLocks.js';

/** The warning, suspension or ban in force on an account, or null. */
export const readSanction = async ({ db }, userId) =>
  (await db.one(
    'SELECT id, action, note, created_at FROM decisions WHERE user_id = $1 AND in_force',
    [userId],
  )) ?? null;

/** With `sanctionId`, a newer warning that the member has not seen stays in force. */
export const acknowledgeWarning = (services, userId, sanctionId) =>
  inTransaction(services, async tx => {
    await lockAccounts(tx, [userId]);
    await tx.db.run(
      `WITH ended AS (
         UPDATE decisions SET in_force = false
         WHERE user_id = $1 AND in_force AND action = 'warn' AND id = coalesce($2, id) RETURNING user_id)
       UPDATE users SET status = 'active' WHERE id IN (TABLE ended) AND status = 'warned'`,
      [userId, sanctionId],
    );
    announceChange(tx, [userId], ['me', 'group', 'event']);
    return readSanction(tx, userId);
  });
