import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { MINUTE } from '@genchi/domain/time';
import { runModel } from '../model/runModel.js';

// A history mostly waits for its database, so several are played side by side.
const DATABASES = 4;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(2 ** 31)) },
    steps: { type: 'string', default: '80000' },
  },
});

console.log(`Playing ${values.steps} steps from seed ${values.seed}.`);
const tally = { operations: 0 };
setInterval(
  () => console.log(`${tally.operations} operations so far.`),
  MINUTE,
).unref();
await Promise.all(
  Array.from({ length: DATABASES }, (_, at) =>
    runModel({
      seed: Number(values.seed) + at,
      steps: values.steps / DATABASES,
      tally,
    }).catch(error => {
      console.error(error);
      process.exitCode = 1;
    }),
  ),
);
console.table(Object.fromEntries(Object.entries(tally).sort()));
console.log(
  `${process.exitCode ? 'A' : 'No'} violation in ${tally.operations} operations.`,
);
