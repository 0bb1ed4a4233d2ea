/**
 * Locks accounts in id order and returns them. Joining a group takes the same lock first,
 * so a block, sanction or deletion falls wholly before a join or wholly after it.
 */
export const lockAccounts = ({ db }, userIds) =>
  db.all(
    `SELECT id, email, status, signed_up_at FROM users
     WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
    [userIds],
  );
