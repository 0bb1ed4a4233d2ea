import { Refusal } from '@genchi/domain/errors';

/**
 * Locks accounts in id order and returns them. Joining a group takes the same lock first,
 * so a block, sanction or deletion falls wholly before a join or wholly after it.
 */
export const lockAccounts = ({ db }, userIds) =>
  db.all(
    `SELECT id, email, status, signed_up_at, card_brand, card_last4 FROM users
     WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
    [userIds],
  );

/** For a member's own request, which may have been overtaken by the account's deletion. */
export const lockOwnAccount = async (tx, userId) => {
  const [account] = await lockAccounts(tx, [userId]);
  if (account.status === 'deleted') {
    throw new Refusal('unauthorized');
  }
  return account;
};
