import { purgeRateLimits } from '../../platform/rateLimit.js';
import { purgeCodes } from './codes.js';
import { routes } from './routes.js';
import { purgeSessions } from './sessions.js';

export const auth = {
  routes,
  purges: [purgeCodes, purgeSessions, purgeRateLimits],
};
