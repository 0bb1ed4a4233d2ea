import { Refusal } from '@genchi/domain/errors';
import { inTransaction } from '../../platform/database.js';
import { announceChange } from '../../platform/live.js';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';
import { listFutureSeats } from '../groups/removal.js';
import { lockAccounts } from './accountLocks.js';

/** Locks a member and the person they block or report. */
export const lockPair = async (tx, userId, otherId) => {
  if (userId === otherId) {
    throw new Refusal('own_account');
  }
  const accounts = await lockAccounts(tx, [userId, otherId]);
  if (!accounts.some(({ id, signedUpAt }) => id === otherId && signedUpAt)) {
    throw new Refusal('not_found');
  }
};

// Only the blocker's app hears of it: a refresh on the other phone would give the block away.
export const block = (services, blockerId, blockedId) =>
  inTransaction(services, async tx => {
    await lockPair(tx, blockerId, blockedId);
    await tx.db.run(
      'INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
      [blockerId, blockedId, tx.clock.now()],
    );
    announceChange(tx, [blockerId], ['blocks']);
  });

export const unblock = async (services, blockerId, blockedId) => {
  await services.db.run(
    'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
    [blockerId, blockedId],
  );
  announceChange(services, [blockerId], ['blocks']);
};

/** The blocker's coming meetups that the blocked person is in too. */
export const listSharedSeats = async (services, blockerId, blockedId) => {
  const [mine, theirs] = await Promise.all(
    [blockerId, blockedId].map(userId => listFutureSeats(services, userId)),
  );
  return mine.filter(({ groupId }) =>
    theirs.some(seat => seat.groupId === groupId),
  );
};

/** Someone who blocked first is left out like a deleted account, or blocking back would be a way to watch them. */
export const listBlocks = async ({ db }, blockerId, cursor) => {
  const [blockedAt, id] = readCursor(cursor, ['instant', 'id']);
  const rows = await db.all(
    `SELECT people.*, created_at AS blocked_at FROM blocks JOIN people ON people.id = blocked_id
     WHERE blocker_id = $1 AND nickname IS NOT NULL
       AND NOT EXISTS (
         SELECT FROM blocks theirs
         WHERE theirs.blocker_id = people.id AND theirs.blocked_id = $1 AND theirs.created_at < blocks.created_at)
       AND ($2::timestamptz IS NULL OR (created_at, blocked_id) < ($2, $3))
     ORDER BY created_at DESC, blocked_id DESC LIMIT ${PAGE_SIZE + 1}`,
    [blockerId, blockedAt, id],
  );
  return toPage(rows, row => [row.blockedAt, row.id]);
};

/**
 * A deleted account's blocks stay while they still do something:
 * hide its messages in a chat, or wait for its remembered owner to return.
 */
export const purgeBlocks = ({ db }) =>
  db.run(
    `WITH forgotten AS (
       SELECT id FROM users WHERE status = 'deleted'
         AND NOT EXISTS (SELECT FROM identity_hashes WHERE user_id = users.id)
         AND NOT EXISTS (
           SELECT FROM memberships JOIN channels ON channels.id = group_id WHERE user_id = users.id))
     DELETE FROM blocks WHERE blocker_id IN (TABLE forgotten) OR blocked_id IN (TABLE forgotten)`,
  );
