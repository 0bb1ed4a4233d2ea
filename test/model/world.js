import { randomUUID } from 'node:crypto';
import { HOUR } from '@genchi/domain/time';
import { Logger, runMigrations, runOnce } from 'graphile-worker';
import { Server } from 'socket.io';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { cards } from '../../server/features/cards/index.js';
import {
  confirmCardSetup,
  startCardSetup,
} from '../../server/features/cards/saveCard.js';
import { groups } from '../../server/features/groups/index.js';
import { FEATURES } from '../../server/features/index.js';
import { payments } from '../../server/features/payments/index.js';
import { createDatabase, createPool } from '../../server/platform/database.js';
import { sweep } from '../../server/platform/jobs.js';
import { migrate } from '../../server/platform/migrate.js';
import { openPaymentsStandIn } from '../stand-ins/paymentsStandIn.js';
import { TEST_CARDS } from '../stand-ins/testCards.js';
import { newDatabaseUrl } from '../support/testServer.js';

const PEOPLE = 9;
const FIRST_MOMENT = Date.parse('2027-03-01T00:00:00Z');
const PLANTED_FAULT = /did not answer/;

/**
 * The server's features on a real database, without HTTP. Time passes, and jobs and sweeps run,
 * only when the model says so, which lets it play downtime and replay a failure from its seed.
 */
export const openWorld = async () => {
  const databaseUrl = newDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrate(databaseUrl);

  const world = { time: FIRST_MOMENT, surprises: [] };
  const note = error => {
    if (!PLANTED_FAULT.test(error.message)) {
      world.surprises.push(error.stack);
    }
  };
  const clock = { now: () => new Date((world.time += 1)) };
  const log = { warn: ({ err }) => note(err) };
  const pool = createPool(databaseUrl, { size: 8, log });
  const db = createDatabase(pool);
  const provider = await openPaymentsStandIn({ databaseUrl, clock });
  const services = {
    db,
    clock,
    log,
    payments: provider.payments,
    settings: { hashSecret: 'model' },
    io: Object.assign(new Server(), { serverSideEmit: () => {} }),
    noticeKinds: Object.assign({}, ...FEATURES.map(each => each.noticeKinds)),
  };

  const queue = {
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => () => {}),
  };
  await runMigrations(queue);
  const tasks = Object.fromEntries(
    Object.entries({ ...payments.tasks, ...cards.tasks }).map(
      ([name, task]) => [
        name,
        payload =>
          task(services, payload).catch(error => {
            note(error);
            throw error;
          }),
      ],
    ),
  );

  const giveCard = async (person, number) => {
    const token = await startCardSetup(services, person.id);
    await provider.enterCard(token, number);
    await confirmCardSetup(services, person.id, token);
    return Object.assign(person, { card: number });
  };

  const addPerson = async () =>
    giveCard(
      await db.one(
        `INSERT INTO users (email, nickname, signed_up_at, created_at)
         VALUES ($1, 'fan', $2, $2) RETURNING id`,
        [`${randomUUID()}@genchi.test`, clock.now()],
      ),
      TEST_CARDS.works,
    );

  const addEvent = hoursAhead =>
    db.one(
      `INSERT INTO events (title, artist_names, category, venue_name, area, starts_at, ends_at, created_by, created_at)
       VALUES ('Tour', '{}', 'concert', 'Arena', 'tokyo', $1, $1::timestamptz + interval '3 hours', $2, $3)
       RETURNING *`,
      [
        new Date(world.time + hoursAhead * HOUR),
        world.operator.id,
        clock.now(),
      ],
    );

  const reset = async () => {
    provider.clearFaults();
    await pool.query(`
      TRUNCATE users, stand_in.intents, stand_in.setups CASCADE;
      SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);
    world.time = FIRST_MOMENT;
    const [operator, ...people] = await Promise.all(
      Array.from({ length: PEOPLE + 1 }, addPerson),
    );
    Object.assign(world, {
      operator,
      people,
      requests: [],
      challenges: [],
      // Intents whose webhook has yet to come.
      unheard: [],
      // What each membership that ended was owed: 'returned' or 'kept'.
      promises: new Map(),
      surprises: [],
    });
  };

  return Object.assign(world, {
    services,
    db,
    clock,
    provider,
    giveCard,
    addPerson,
    addEvent,
    reset,
    runJobs: () => runOnce(queue, tasks),
    sweep: () => sweep(services, [groups, payments]),
    close: async () => {
      await Promise.all([pool.end(), provider.close()]);
      await dropDatabase(databaseUrl);
    },
  });
};

/** All that the model's expectations are worked out from. Times are in milliseconds. */
export const snapshot = async ({ db }) => {
  const { state } = await db.one(`
    SELECT json_build_object(
      'events', ARRAY(SELECT events FROM events ORDER BY created_at),
      'groups', ARRAY(SELECT groups FROM groups ORDER BY created_at),
      'seats', ARRAY(
        SELECT seat FROM (
          SELECT memberships.*, payments.state AS payment_state, provider_intent_id
          FROM memberships JOIN payments ON payments.id = payment_id
          WHERE memberships.state = 'joined' ORDER BY join_order) seat),
      'reservations', ARRAY(SELECT reservations FROM reservations WHERE state = 'pending'),
      'blocks', ARRAY(SELECT blocks FROM blocks ORDER BY created_at),
      'activeIds', ARRAY(SELECT id FROM users WHERE status = 'active'))::text AS state`);
  return JSON.parse(state, (key, value) =>
    key.endsWith('_at') && value ? Date.parse(value) : value,
  );
};
