import { Refusal } from '@genchi/domain/errors';
import { limitRate } from '../../platform/rateLimit.js';
import { findSessionAccount } from './sessions.js';

const suspension = account => account.status === 'suspended' && 'suspended';

/** Why a signed-in account falls short of each access level, if it does. */
const OBSTACLES = {
  session: () => null,
  account: account => !account.signedUpAt && 'signup_required',
  member: account => OBSTACLES.account(account) || suspension(account),
  operator: account =>
    (account.role !== 'operator' && 'forbidden') || suspension(account),
};

export const admit = async (services, token, level) => {
  const account =
    typeof token === 'string' && (await findSessionAccount(services, token));
  const obstacle = account ? OBSTACLES[level](account) : 'unauthorized';
  if (obstacle) {
    throw new Refusal(obstacle);
  }
  return account;
};

/** A route is for members unless its `config.access` says otherwise. `config.rateLimit` counts per account. */
export const guardRoute = async (services, request) => {
  const { access = 'member', rateLimit, url } = request.routeOptions.config;
  if (access === 'public' || request.is404) {
    return;
  }
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  request.user = await admit(services, token, access);
  if (rateLimit) {
    await limitRate(
      services,
      `${request.method} ${url} ${request.user.id}`,
      rateLimit,
    );
  }
};
