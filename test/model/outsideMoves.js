import { HOUR, MINUTE } from '@genchi/domain/time';
import {
  cancelEventGroups,
  moveEventGroups,
} from '../../server/features/groups/eventChanges.js';
import { decide } from '../../server/features/patrol/decisions.js';
import { refundByHand } from '../../server/features/payments/operatorActions.js';
import { RECENT, reconcile } from '../../server/features/payments/reconcile.js';
import { inTransaction } from '../../server/platform/database.js';
import { assertNothingOverdue, assertSettles, pick } from './expectations.js';
import { snapshot } from './world.js';

// What time, the job queue, card issuers and operators do.

const WAITS = [MINUTE, 11 * MINUTE, 2 * HOUR, 9 * HOUR, 25 * HOUR, 60 * HOUR];

const passTime = (world, { how }) => {
  world.time += pick(WAITS, how);
};

const sweep = async (world, { isAlone }) => {
  const now = world.time;
  await world.sweep();
  if (isAlone) {
    assertNothingOverdue(await snapshot(world), now);
  }
};

const runJobs = world => world.runJobs();

const reconcileBooks = world => reconcile(world.services, RECENT);

const settle = (world, { isAlone, hasFault }) =>
  isAlone && !hasFault && assertSettles(world);

const pickPaid = ({ state, which }, paymentState) =>
  pick(
    state.seats.filter(seat => seat.payment_state === paymentState),
    which,
  );

const lapseHold = async ({ provider, unheard }, move) => {
  const seat = pickPaid(move, 'authorized');
  if (seat) {
    await provider.lapseHold(seat.provider_intent_id);
    unheard.push(seat.provider_intent_id);
  }
};

const failCapture = ({ provider }, move) => {
  const seat = pickPaid(move, 'authorized');
  return seat && provider.failCapture(seat.provider_intent_id);
};

const dispute = async ({ provider, unheard }, move) => {
  const seat = pickPaid(move, 'captured');
  if (seat) {
    await provider.dispute(seat.provider_intent_id);
    unheard.push(seat.provider_intent_id);
  }
};

const refund = ({ services, operator }, move) => {
  const seat = pickPaid(move, 'captured');
  return (
    seat &&
    refundByHand(services, {
      operatorId: operator.id,
      paymentId: seat.payment_id,
      input: { note: 'Goodwill' },
    })
  );
};

const changeEvent = ({ services }, { state, which }, change) =>
  inTransaction(services, async tx => {
    const event = await tx.db.one(
      'SELECT * FROM events WHERE id = $1 AND cancelled_at IS NULL FOR NO KEY UPDATE',
      [pick(state.events.slice(-3), which)?.id],
    );
    return event && change(tx, event);
  });

const moveEvent = (world, move) =>
  changeEvent(world, move, async (tx, before) => {
    const after = await tx.db.one(
      `UPDATE events SET starts_at = starts_at + $2, ends_at = ends_at + $2 WHERE id = $1 RETURNING *`,
      [before.id, `${pick([1, -2, 24, -24, 96], move.how)} hours`],
    );
    await moveEventGroups(tx, { before, after });
  });

const cancelEvent = (world, move) =>
  changeEvent(world, move, async (tx, event) => {
    await tx.db.run('UPDATE events SET cancelled_at = $2 WHERE id = $1', [
      event.id,
      tx.clock.now(),
    ]);
    await cancelEventGroups(tx, event);
  });

const judge = ({ services, operator }, person, action) =>
  person &&
  decide(services, {
    operatorId: operator.id,
    userId: person.id,
    action,
    note: 'Reviewed',
  });

const sanction = (world, { who, how }) =>
  judge(world, pick(world.people, who), pick(['suspend', 'ban', 'warn'], how));

const lift = (world, { state }) =>
  judge(
    world,
    world.people.find(person => !state.activeIds.includes(person.id)),
    'lift',
  );

/** Each with how often it is chosen. */
export const OUTSIDE_MOVES = [
  [passTime, 6],
  [sweep, 5],
  [runJobs, 5],
  [lapseHold, 3],
  [failCapture, 3],
  [lift, 3],
  [sanction, 2],
  [moveEvent, 2],
  [settle, 2],
  [cancelEvent, 1],
  [reconcileBooks, 1],
  [dispute, 1],
  [refund, 1],
];
