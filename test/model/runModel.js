import assert from 'node:assert/strict';
import fc from 'fast-check';
import { findViolations } from '../support/invariants.js';
import { assertNothingWentBack, assertSettles } from './expectations.js';
import { MEMBER_MOVES, orRefusal } from './memberMoves.js';
import { OUTSIDE_MOVES } from './outsideMoves.js';
import { openWorld, snapshot } from './world.js';

const STEPS_PER_RUN = 100;

const WEIGHTED_MOVES = [...MEMBER_MOVES, ...OUTSIDE_MOVES];
const MOVES = Object.fromEntries(
  WEIGHTED_MOVES.map(([move]) => [move.name, move]),
);

const anyMove = fc.record({
  name: fc.oneof(
    ...WEIGHTED_MOVES.map(([move, weight]) => ({
      arbitrary: fc.constant(move.name),
      weight,
    })),
  ),
  who: fc.nat(359),
  which: fc.nat(359),
  how: fc.nat(359),
});

const anyFault = fc.record({
  calls: fc.subarray(
    ['authorize', 'findIntent', 'readIntent', 'capture', 'release', 'refund'],
    { minLength: 2 },
  ),
  moment: fc.constantFrom('before', 'after'),
});

const mostly = (usual, rare) =>
  fc.oneof({ arbitrary: usual, weight: 6 }, { arbitrary: rare, weight: 1 });

// The moves of one step run at the same time.
const anyStep = fc.record({
  moves: mostly(
    fc.tuple(anyMove),
    fc.array(anyMove, { minLength: 2, maxLength: 4 }),
  ),
  fault: mostly(fc.constant(null), anyFault),
});

const takeStep = async (world, state, { moves, fault }) => {
  fault?.calls.forEach(call =>
    world.provider.failNext(call, fault.moment, Infinity),
  );
  const context = {
    state,
    isAlone: moves.length === 1,
    hasFault: Boolean(fault),
  };
  const play = async move => MOVES[move.name](world, { ...context, ...move });
  const results = await Promise.allSettled(
    moves.map(move => orRefusal(play(move))),
  );
  world.provider.clearFaults();
  assert.ifError(results.find(result => result.reason)?.reason);

  const [after, violations] = await Promise.all([
    snapshot(world),
    findViolations(world),
  ]);
  assert.deepEqual([...violations, ...world.surprises], []);
  assertNothingWentBack(state, after);
  return after;
};

const OUTCOMES = `
  SELECT concat_ws(' ', 'payment', state, reason) AS name, count(*) FROM payments GROUP BY 1
  UNION ALL SELECT concat_ws(' ', 'group', status, cancel_reason), count(*) FROM groups GROUP BY 1`;

/** Plays random histories, checking the invariants after every step. Gives a tally of what happened in them. */
export const runModel = async ({ seed, steps, tally = {} }) => {
  const world = await openWorld();
  const add = ({ name, count }) => {
    tally[name] = (tally[name] ?? 0) + count;
  };
  const playHistory = async history => {
    await world.reset();
    let state = await snapshot(world);
    for (const step of history) {
      state = await takeStep(world, state, step).catch(cause => {
        throw new Error(`At ${JSON.stringify(step)}`, { cause });
      });
      add({ name: 'operations', count: step.moves.length });
    }
    await assertSettles(world);
    assert.deepEqual(world.surprises, []);
    (await world.db.all(OUTCOMES)).forEach(add);
  };
  try {
    await fc.assert(
      fc.asyncProperty(
        fc.array(anyStep, {
          minLength: STEPS_PER_RUN,
          maxLength: STEPS_PER_RUN,
        }),
        playHistory,
      ),
      {
        seed,
        numRuns: Math.ceil(steps / STEPS_PER_RUN),
        unbiased: true,
        endOnFailure: true,
      },
    );
    return tally;
  } finally {
    await world.close();
  }
};
