import { SANCTION_STATUS } from '@genchi/domain/safety';
import { keyedHash } from '../../platform/keyedHash.js';
import { lockAccounts } from './accountLocks.js';
import { refreshCase } from './cases.js';
import { readSanction } from './sanctions.js';

// How Genchi recognises someone who deleted a reported or sanctioned account, or opens a second one.

const IS_ON_RECORD = `(
  EXISTS (SELECT FROM reports WHERE target_user_id = users.id)
  OR EXISTS (SELECT FROM decisions WHERE decisions.user_id = users.id AND in_force))`;

const hashEmail = (services, email) =>
  keyedHash(services, 'retained email', email);

/** Flags the account for review if a suspended, banned or remembered deleted account used this card. */
export const noteCardFingerprint = async (tx, userId, fingerprint) => {
  await lockAccounts(tx, [userId]);
  const matches = await tx.db.run(
    `WITH noted AS (INSERT INTO identity_hashes (hash, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING)
     INSERT INTO card_matches (user_id, earlier_user_id, created_at)
     SELECT $2, users.id, $3 FROM identity_hashes JOIN users ON users.id = user_id
     WHERE hash = $1 AND users.id <> $2 AND status IN ('suspended', 'banned', 'deleted')
     ON CONFLICT DO NOTHING`,
    [keyedHash(tx, 'card fingerprint', fingerprint), userId, tx.clock.now()],
  );
  if (matches > 0) {
    await refreshCase(tx, userId);
  }
};

/** On deletion: remembers an account that is on record, and forgets any other. */
export const retainIdentity = async (tx, { id, email }) => {
  const isRetained = await tx.db.run(
    `INSERT INTO identity_hashes (hash, user_id) SELECT $1, id FROM users WHERE id = $2 AND ${IS_ON_RECORD}`,
    [hashEmail(tx, email), id],
  );
  if (!isRetained) {
    await tx.db.run('DELETE FROM identity_hashes WHERE user_id = $1', [id]);
  }
  await tx.db.run('DELETE FROM card_matches WHERE user_id = $1', [id]);
  await refreshCase(tx, id);
};

/** The remembered account that had this address, locked, with the sanction still in force on it. */
export const findEarlierAccount = async (tx, email) => {
  const retained = await tx.db.one(
    'SELECT user_id FROM identity_hashes WHERE hash = $1',
    [hashEmail(tx, email)],
  );
  if (!retained) {
    return null;
  }
  await lockAccounts(tx, [retained.userId]);
  const sanction = await readSanction(tx, retained.userId);
  return { id: retained.userId, sanction: sanction?.action };
};

const INHERITANCE = [
  'UPDATE decisions SET user_id = $2 WHERE user_id = $1',
  'UPDATE reports SET target_user_id = $2 WHERE target_user_id = $1',
  'UPDATE identity_hashes SET user_id = $2 WHERE user_id = $1',
  'UPDATE card_matches SET earlier_user_id = $2 WHERE earlier_user_id = $1',
  `INSERT INTO blocks (blocker_id, blocked_id, created_at)
   SELECT blocker_id, $2, created_at FROM blocks WHERE blocked_id = $1`,
];

/** Hands an earlier account's reports, history, sanction and blocks on to its owner's new one. */
export const inheritRecord = async (tx, earlier, account) => {
  await tx.db.run('DELETE FROM identity_hashes WHERE hash = $1', [
    hashEmail(tx, account.email),
  ]);
  for (const statement of INHERITANCE) {
    await tx.db.run(statement, [earlier.id, account.id]);
  }
  await tx.db.run('UPDATE users SET status = $2 WHERE id = $1', [
    account.id,
    SANCTION_STATUS[earlier.sanction] ?? 'active',
  ]);
  await refreshCase(tx, earlier.id);
  await refreshCase(tx, account.id);
};

/** Forgets deleted accounts whose reports have been purged and on which no sanction stands. */
export const purgeIdentities = ({ db }) =>
  db.run(
    `DELETE FROM identity_hashes USING users
     WHERE users.id = identity_hashes.user_id AND status = 'deleted' AND NOT ${IS_ON_RECORD}`,
  );
