import { FEE_YEN } from '@genchi/domain/limits';
import { HOUR } from '@genchi/domain/time';
import { retryJobsNow } from '../../../dev/settle.js';
import { startStandInServer } from '../../../dev/standInServer.js';
import { findSettledViolations } from '../../support/invariants.js';

const SETTLING_STEPS = 3;
const SETTLING_STEP = 1.5 * HOUR;

/**
 * Does at once what the sweep does five minutes after a kill. Reconciliation is dropped,
 * since it would cover for any payment that cannot recover by itself.
 */
const freeJobsOfKilledServers = async db => {
  await db.run(
    'SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs',
  );
  await db.run(
    `SELECT graphile_worker.complete_jobs(array_agg(id))
     FROM graphile_worker.jobs WHERE task_identifier = 'reconcile_recent'`,
  );
};

const findLostSeats = (db, seats) =>
  db.all(
    `SELECT * FROM json_to_recordset($1) AS seat ("userId" uuid, "groupId" uuid)
     WHERE (SELECT count(*) FROM memberships WHERE user_id = "userId" AND group_id = "groupId") <> 1`,
    [JSON.stringify(seats)],
  );

const countYen = async (db, intents) => ({
  provider: intents
    .filter(({ state }) => state === 'captured')
    .reduce((sum, { amountYen }) => sum + amountYen, 0),
  ...(await db.one(
    `SELECT (SELECT coalesce(sum(amount_yen), 0) FROM payments WHERE state = 'captured') AS ledger,
       count(*) * $1 AS seats
     FROM memberships JOIN groups ON groups.id = group_id
     WHERE state = 'joined' AND status IN ('confirmed', 'full')`,
    [FEE_YEN],
  )),
});

/** Lets one healthy server catch up for a few hours of its clock, then compares the books. */
export const settleAndAudit = async (site, seats) => {
  const { databaseUrl, clock, provider, db } = site;
  await freeJobsOfKilledServers(db);
  const server = await startStandInServer({
    databaseUrl,
    clock,
    wrapPayments: () => provider.payments,
  });
  try {
    for (let step = 0; step < SETTLING_STEPS; step += 1) {
      await retryJobsNow(site);
      await server.moveClock(clock.now().getTime() + SETTLING_STEP);
    }
  } finally {
    await server.close();
  }

  const intents = await provider.ledger();
  const yen = await countYen(db, intents);
  const violations = [
    ...(await findSettledViolations(site)),
    ...(await findLostSeats(db, seats)).map(
      seat => `an acknowledged join has one seat: ${JSON.stringify(seat)}`,
    ),
    ...(new Set(Object.values(yen)).size > 1 ? ['the totals differ'] : []),
  ];
  return { joins: seats.length, intents: intents.length, yen, violations };
};
