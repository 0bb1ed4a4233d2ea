import { auth } from './auth/index.js';
import { cards } from './cards/index.js';
import { chat } from './chat/index.js';
import { company } from './company/index.js';
import { operatorConsole } from './console/index.js';
import { deletion } from './deletion/index.js';
import { discovery } from './discovery/index.js';
import { groups } from './groups/index.js';
import { health } from './health/index.js';
import { listings } from './listings/index.js';
import { meetup } from './meetup/index.js';
import { notices } from './notices/index.js';
import { patrol } from './patrol/index.js';
import { payments } from './payments/index.js';
import { profile } from './profile/index.js';
import { safety } from './safety/index.js';
import { search } from './search/index.js';

/**
 * A feature gives any of:
 * - routes(app, services)
 * - socketEvents: { name: { schema, handle } }
 * - tasks: { name(services, payload) }, and schedule: { name: cron pattern }
 * - sweeps, run each minute, and purges, run each hour: [step(services)]
 * - noticeKinds: { kind: { mail, ja, en } }
 * - gauges: { metric name: { help, read(services) } }
 */
export const FEATURES = [
  health,
  company,
  auth,
  profile,
  notices,
  search,
  discovery,
  groups,
  cards,
  payments,
  chat,
  meetup,
  safety,
  deletion,
  patrol,
  listings,
  operatorConsole,
];
