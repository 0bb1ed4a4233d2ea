import { DEFAULT_LANGUAGE } from '@genchi/domain/languages';
import { findOrCreateAccount } from '../profile/account.js';

const setRole = ({ db }, email, role) =>
  db.run('UPDATE users SET role = $2 WHERE email = $1 AND role <> $2', [
    email,
    role,
  ]);

/** An operator needs no member profile, so the address may be new to the service. */
export const grantOperatorRole = async (services, email) => {
  await findOrCreateAccount(services, { email, language: DEFAULT_LANGUAGE });
  await setRole(services, email, 'operator');
};

/** Gives false if the address was no operator's. */
export const revokeOperatorRole = async (services, email) =>
  (await setRole(services, email, 'member')) > 0;
