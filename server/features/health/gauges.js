const countJobs =
  condition =>
  async ({ db }) =>
    (
      await db.one(
        `SELECT count(*) FROM graphile_worker.jobs WHERE ${condition}`,
      )
    ).count;

export const gauges = {
  jobs_due: {
    help: 'Jobs that are due and that no server has started',
    read: countJobs(
      'run_at <= now() AND locked_at IS NULL AND attempts < max_attempts',
    ),
  },
  jobs_failing: {
    help: 'Jobs that have failed at least once and have not yet succeeded',
    read: countJobs('last_error IS NOT NULL'),
  },
  database_queue: {
    help: 'Queries in this process that are waiting for a connection or a shared look-up',
    read: ({ db }) => db.countWaiting(),
  },
  sockets: {
    help: 'Sockets connected to this process',
    read: ({ io }) => io.engine.clientsCount,
  },
};
