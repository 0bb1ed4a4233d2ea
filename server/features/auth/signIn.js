import { Refusal } from '@genchi/domain/errors';
import { findOrCreateAccount, presentAccount } from '../profile/account.js';
import { spendCode } from './codes.js';
import { openSession } from './sessions.js';

export const signIn = async (services, { email, code, ip, language }) => {
  await spendCode(services, { email, code, ip });
  const account = await findOrCreateAccount(services, { email, language });
  if (account.status === 'banned') {
    throw new Refusal('banned');
  }
  return {
    token: await openSession(services, account.id),
    user: account.signedUpAt ? presentAccount(account) : null,
  };
};
