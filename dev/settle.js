import { setTimeout as sleep } from 'node:timers/promises';
import { FEATURES } from '../server/features/index.js';
import { purge, sweep } from '../server/platform/jobs.js';

const POLL_MS = 10;
const PATIENCE_MS = 60_000;

/** Waits until no job is running or due. Jobs that wait for a later retry are left waiting. */
export const drainJobs = async ({ db }) => {
  const giveUpAt = Date.now() + PATIENCE_MS;
  const isBusy = () =>
    db.one(`SELECT 1 FROM graphile_worker.jobs
            WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts) LIMIT 1`);
  while (await isBusy()) {
    if (Date.now() > giveUpAt) {
      throw new Error('The job queue did not drain.');
    }
    await sleep(POLL_MS);
  }
};

/** Brings forward every job that is waiting for a retry. */
export const retryJobsNow = async ({ db }) => {
  await db.run(
    'SELECT FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())',
  );
};

/** Does at once what the scheduled jobs would do in their own time. */
export const settle = async services => {
  await drainJobs(services);
  await sweep(services, FEATURES);
  await drainJobs(services);
  await purge(services, FEATURES);
  await drainJobs(services);
};
