import assert from 'node:assert/strict';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../../dev/databases.js';
import {
  createDatabase,
  createPool,
} from '../../../server/platform/database.js';
import { addJobs } from '../../../server/platform/jobs.js';
import { openMailbox } from '../../stand-ins/mailbox.js';
import { createMovableClock } from '../../stand-ins/movableClock.js';
import { openPaymentsStandIn } from '../../stand-ins/paymentsStandIn.js';
import { eventually } from '../../support/eventually.js';
import { newDatabaseUrl } from '../../support/testServer.js';
import { settleAndAudit } from './audit.js';
import { startFleet } from './fleet.js';
import { prepareStories } from './stories.js';

const PROVIDER_LATENCY_MS = 150;

const purge = site => addJobs(site, 'purge', [{}]);

// Members' requests alone would not bring these calls about.
const PROMPTS = {
  findIntent: ({ provider }) => provider.failNext('authorize', 'after'),
  detachCard: purge,
  deleteCustomer: purge,
  listIntents: site => addJobs(site, 'reconcile_recent', [{}]),
};
const PROMPT_EVERY_MS = 1000;

const killAt = async (site, fleet, { call, moment }) => {
  const prompts = setInterval(() => PROMPTS[call]?.(site), PROMPT_EVERY_MS);
  await fleet.killAt(call, moment);
  clearInterval(prompts);
};

const expectJobsToRun = async site => {
  await addJobs(site, 'purge', [{}], { keyOf: () => 'probe' });
  await eventually(async () =>
    assert.equal(
      await site.db.run("SELECT FROM graphile_worker.jobs WHERE key = 'probe'"),
      0,
      'No server runs jobs after the restart.',
    ),
  );
};

const strike = async (site, fleet, blows, onBlow) => {
  for (const blow of blows) {
    // Every member here signs in from one address.
    await site.db.run('DELETE FROM rate_limits');
    if (blow.call) {
      await killAt(site, fleet, blow);
    } else {
      await blow.restartDatabase();
      await expectJobsToRun(site);
    }
    await fleet.replenish();
    onBlow?.(blow);
  }
};

const underLoad = async (stories, work) => {
  let isWorking = true;
  await Promise.all([
    work().finally(() => {
      isWorking = false;
    }),
    ...stories.map(async story => {
      while (isWorking) {
        await story();
      }
    }),
  ]);
};

/**
 * Deals each blow, `{ call, moment }` or `{ restartDatabase }`, while members join and leave.
 * The provider's books are in a database of their own, and it sends no webhook.
 */
export const runCrashes = async ({ databaseUrl, blows, onBlow }) => {
  const booksUrl = newDatabaseUrl();
  await Promise.all([booksUrl, databaseUrl].map(createDatabaseIfMissing));
  const clock = createMovableClock();
  const provider = await openPaymentsStandIn({ databaseUrl: booksUrl, clock });
  const mailbox = await openMailbox();
  const pool = createPool(databaseUrl, { size: 1, log: { warn: () => {} } });
  const db = createDatabase(pool);
  let fleet;
  try {
    fleet = await startFleet({ databaseUrl, provider, ...mailbox });
    const site = {
      databaseUrl,
      clock,
      provider,
      mailbox,
      db,
      services: { db, clock },
      get url() {
        return fleet.anyUrl();
      },
    };
    const { stories, seats } = await prepareStories(site);
    provider.setLatency(PROVIDER_LATENCY_MS);
    await underLoad(stories, () => strike(site, fleet, blows, onBlow));
    await fleet.killAll();
    provider.setLatency(0);
    provider.clearFaults();

    const report = await settleAndAudit(site, seats);
    report.violations.push(...fleet.unaskedExits);
    return report;
  } finally {
    await fleet?.killAll();
    await Promise.all([pool.end(), mailbox.close(), provider.close()]);
    await Promise.all([booksUrl, databaseUrl].map(dropDatabase));
  }
};
