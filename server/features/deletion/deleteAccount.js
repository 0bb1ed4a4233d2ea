import { inTransaction } from '../../platform/database.js';
import { closeEverySession } from '../auth/sessions.js';
import { retireCustomer } from '../cards/customers.js';
import { eraseChatIdentity } from '../chat/moderation.js';
import { eraseDiscoveryData } from '../discovery/erasure.js';
import { eraseGroupNotes, removeFromFutureGroups } from '../groups/removal.js';
import { removeAvatar } from '../profile/avatars.js';
import { lockAccounts } from '../safety/accountLocks.js';
import { retainIdentity } from '../safety/identities.js';

// The row stays, holding nothing personal, because payments and messages point at it.
const eraseProfile = async (tx, userId) => {
  await removeAvatar(tx, userId);
  await tx.db.run(
    `UPDATE users SET status = 'deleted', role = 'member', email = NULL, nickname = NULL,
       birth_date = NULL, home_area = NULL, favourite_artists = DEFAULT, favourite_keys = DEFAULT,
       avatar_preset = DEFAULT, language = DEFAULT
     WHERE id = $1`,
    [userId],
  );
  await tx.db.run('DELETE FROM notices WHERE user_id = $1', [userId]);
};

export const deleteAccount = (services, userId) =>
  inTransaction(services, async tx => {
    const [account] = await lockAccounts(tx, [userId]);
    if (account.status === 'deleted') {
      return;
    }
    await removeFromFutureGroups(tx, userId, 'deleted');
    await eraseGroupNotes(tx, userId);
    await retireCustomer(tx, userId);
    await retainIdentity(tx, account);
    await eraseChatIdentity(tx, userId);
    await eraseDiscoveryData(tx, userId);
    await eraseProfile(tx, userId);
    await closeEverySession(tx, userId);
  });
