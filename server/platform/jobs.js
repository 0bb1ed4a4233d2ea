import { once } from 'node:events';
import { Logger, parseCronItems, run } from 'graphile-worker';
import pRetry from 'p-retry';
import { createPool } from './database.js';

const CONCURRENT_JOBS = 10;
const QUEUE_CONNECTIONS = CONCURRENT_JOBS;
const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '17 * * * *';

/** Lower runs first. Sweeps and jobs that name no priority come before them all. */
export const PRIORITY = { money: 5, soon: 10, later: 20 };

/**
 * Adds one durable job per payload. Inside a transaction they commit or roll back with it.
 * `keyOf` names a job, so that adding it again replaces the waiting one.
 */
export const addJobs = ({ db }, task, payloads, { keyOf, priority = 0 } = {}) =>
  db.run(
    `SELECT FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1::json)))`,
    [
      JSON.stringify(
        payloads.map(payload => ({
          identifier: task,
          payload,
          priority,
          job_key: keyOf?.(payload),
        })),
      ),
    ],
  );

// The queue would otherwise keep a killed process's jobs locked for four hours.
const freeAbandonedJobs = ({ db }) =>
  db.run(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs WHERE locked_at < now() - interval '5 minutes'`,
  );

// The queue keeps a job that has used up its attempts for ever. A week is time enough to look into it.
const forgetFailedJobs = ({ db, clock }) =>
  db.run(
    `SELECT FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs
       WHERE attempts >= max_attempts AND updated_at < $1::timestamptz - interval '7 days'))`,
    [clock.now()],
  );

// One failing step must not hold up the deadlines behind it.
const runEach = async (services, steps) => {
  const failures = [];
  for (const step of steps) {
    await step(services).catch(error => failures.push(error));
  }
  if (failures.length > 0) {
    throw failures[0];
  }
};

/** Handles every deadline that the clock has passed. */
export const sweep = (services, features) =>
  runEach(services, [
    freeAbandonedJobs,
    ...features.flatMap(feature => feature.sweeps ?? []),
  ]);

/** Deletes whatever has outlived its retention. */
export const purge = (services, features) =>
  runEach(services, [
    forgetFailedJobs,
    ...features.flatMap(feature => feature.purges ?? []),
  ]);

const queueLogger = log =>
  new Logger(() => (level, message, meta) => {
    if (level === 'error' || level === 'warning') {
      log.warn(
        {
          err: meta?.error ?? new Error(message),
          task: meta?.job?.task_identifier,
        },
        'job failed',
      );
    }
  });

// A runner that loses the database stops for good, so another takes its place.
const keepRunning = async options => {
  const stopping = new AbortController();
  const { signal } = stopping;
  const stopAsked = once(signal, 'abort');
  const supervise = async runner => {
    await Promise.race([runner.promise, stopAsked]);
    return signal.aborted
      ? runner.stop()
      : supervise(
          await pRetry(() => run(options), {
            forever: true,
            factor: 1,
            signal,
          }),
        );
  };
  const ended = Promise.allSettled([supervise(await run(options))]);
  return async () => {
    stopping.abort();
    await ended;
  };
};

/** Starts this process's share of the job queue, and returns what stops it. */
export const startJobs = async (services, features) => {
  const { settings, log } = services;
  const merged = (part, own) =>
    Object.entries(
      Object.assign(own, ...features.map(feature => feature[part])),
    );
  const tasks = merged('tasks', {
    sweep: () => sweep(services, features),
    purge: () => purge(services, features),
  });
  const schedule = merged('schedule', {
    sweep: EVERY_MINUTE,
    purge: EVERY_HOUR,
  });

  const pgPool = createPool(settings.databaseUrl, {
    size: QUEUE_CONNECTIONS,
    log,
  });
  const stopRunning = await keepRunning({
    pgPool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    // Unbatched, a job that ends while the database is away would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: queueLogger(log),
    taskList: Object.fromEntries(
      tasks.map(([name, task]) => [name, payload => task(services, payload)]),
    ),
    parsedCronItems: parseCronItems(
      schedule.map(([task, match]) => ({
        task,
        match,
        options: { jobKey: task, backfillPeriod: 0 },
      })),
    ),
  });
  await addJobs(services, 'sweep', [{}], { keyOf: () => 'sweep' });

  return async () => {
    await stopRunning();
    await pgPool.end();
  };
};
