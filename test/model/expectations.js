import assert from 'node:assert/strict';
import { HOUR } from '@genchi/domain/time';
import { syncIntent } from '../../server/features/payments/reconcile.js';
import { findSettledViolations } from '../support/invariants.js';

// The rules, stated a second time without domain/, over a snapshot.

export const pick = (list, index) => list[index % list.length];

export const seatsIn = (state, group) =>
  state.seats.filter(seat => seat.group_id === group.id);

export const areBlocked = (state, ...pair) =>
  state.blocks.some(
    block => pair.includes(block.blocker_id) && pair.includes(block.blocked_id),
  );

export const groupOf = (state, seat) =>
  state.groups.find(group => group.id === seat.group_id);

const eventOf = (state, group) =>
  state.events.find(event => event.id === group.event_id);

export const mayJoin = (state, userId, group, now) => {
  const seats = seatsIn(state, group);
  return (
    state.activeIds.includes(userId) &&
    (group.status === 'confirmed' ||
      (group.status === 'open' && now < group.deadline_at)) &&
    now < Math.min(group.meet_at, eventOf(state, group).starts_at) &&
    seats.length < group.capacity &&
    !seats.some(seat => areBlocked(state, userId, seat.user_id)) &&
    !state.seats.some(
      seat =>
        seat.user_id === userId &&
        seat.event_id === group.event_id &&
        groupOf(state, seat).status !== 'cancelled',
    )
  );
};

export const feeOnLeaving = (group, seat, now) =>
  !group.confirmed_at ||
  group.meet_at - now > (seat.plans_changed ? 0 : 48 * HOUR)
    ? 'returned'
    : 'kept';

export const assertNothingWentBack = (before, after) => {
  for (const was of before.groups) {
    const is = after.groups.find(group => group.id === was.id);
    assert.ok(
      !was.closed_at || is.status === was.status,
      'a closed group changed',
    );
    assert.ok(
      !was.confirmed_at || is.confirmed_at === was.confirmed_at,
      'a group confirmed twice',
    );
  }
};

export const assertNothingOverdue = (state, now) => {
  for (const group of state.groups.filter(each => !each.closed_at)) {
    assert.ok(
      group.status !== 'open' || now < group.deadline_at,
      'a short group outlived its deadline',
    );
    assert.ok(
      now < eventOf(state, group).ends_at + 24 * HOUR,
      'a past group was not completed',
    );
  }
};

/** Lets the provider recover and every wait run out, then checks the money. */
export const assertSettles = async world => {
  for (const intentId of world.unheard.splice(0)) {
    await syncIntent(world.services, { intentId });
  }
  for (let round = 0; round < 2; round += 1) {
    world.time += 1.1 * HOUR;
    await world.sweep();
    await world.runJobs();
  }
  assert.deepEqual(await findSettledViolations(world), []);

  const fees = await world.db.all(
    `SELECT membership_id, state, refund, attention, reason FROM payments
     WHERE state IN ('authorized', 'captured', 'refunded')`,
  );
  for (const fee of fees) {
    const promised = world.promises.get(fee.membershipId);
    if (
      promised &&
      fee.reason !== 'operator_refund' &&
      !fee.attention &&
      !fee.refund
    ) {
      assert.equal(fee.state, promised === 'kept' ? 'captured' : 'refunded');
    }
  }
};
