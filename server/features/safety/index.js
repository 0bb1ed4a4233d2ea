import { purgeBlocks } from './blocks.js';
import { purgeIdentities } from './identities.js';
import { purgeReports } from './reports.js';
import { routes } from './routes.js';

export const safety = {
  routes,
  // In this order, since each keeps what the one before it still needs.
  purges: [purgeReports, purgeIdentities, purgeBlocks],
};
