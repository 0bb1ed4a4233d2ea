import { Refusal } from '@genchi/domain/errors';
import { inTransaction } from '../../platform/database.js';
import { findOrCreateAccount, presentAccount } from '../profile/account.js';
import { findEarlierAccount, inheritRecord } from '../safety/identities.js';
import { spendCode } from './codes.js';
import { openSession } from './sessions.js';

export const signIn = async (services, { email, code, ip, language }) => {
  await spendCode(services, { email, code, ip });
  return inTransaction(services, async tx => {
    const earlier = await findEarlierAccount(tx, email);
    const account = await findOrCreateAccount(tx, { email, language });
    if (account.status === 'banned' || earlier?.sanction === 'ban') {
      throw new Refusal('banned');
    }
    if (earlier) {
      await inheritRecord(tx, earlier, account);
    }
    return {
      token: await openSession(tx, account.id),
      user: account.signedUpAt ? presentAccount(account) : null,
    };
  });
};
