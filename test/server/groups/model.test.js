import { runModel } from '../../model/runModel.js';

test('random histories of joins, leaves, faults and sanctions break no invariant', async () => {
  const tally = await runModel({ seed: 1, steps: 300 });

  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      'payment captured',
      'payment refunded left_in_time',
      'payment released hold_lapsed',
      'payment failed card_declined',
    ]),
  );
}, 120_000);
