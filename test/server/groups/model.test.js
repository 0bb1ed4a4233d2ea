import { runModel } from '../../model/runModel.js';

const MUST_HAPPEN = [
  'payment captured',
  'payment refunded left_in_time',
  'payment released hold_lapsed',
  'payment failed card_declined',
];
const MOST_SEEDS = 5;

test('random histories of joins, leaves, faults and sanctions break no invariant', async () => {
  const tally = {};
  const unseen = () => MUST_HAPPEN.filter(outcome => !tally[outcome]);

  // Moves that race may take a seed's history past a rare outcome, so further histories are played until it comes.
  for (let seed = 1; seed <= MOST_SEEDS && unseen().length > 0; seed += 1) {
    await runModel({ seed, steps: 300, tally });
  }

  expect(unseen()).toEqual([]);
}, 120_000);
