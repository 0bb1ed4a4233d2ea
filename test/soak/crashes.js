import { parseArgs } from 'node:util';
import { startCluster } from './crashes/cluster.js';
import { runCrashes } from './crashes/runCrashes.js';

const MOVES = ['authorize', 'capture', 'release', 'refund'];
const READS = ['findIntent', 'readIntent', 'listIntents'];
const CARD_CALLS = [
  'createCustomer',
  'createCardSetup',
  'readCardSetup',
  'detachCard',
  'deleteCustomer',
];
// The calls that move money get twice the kills.
const ROUND = [...MOVES, ...READS, ...MOVES, ...CARD_CALLS].flatMap(call =>
  ['before', 'during', 'after'].map(moment => ({ call, moment })),
);
const KILLS_PER_RESTART = 20;

const { values } = parseArgs({
  options: { kills: { type: 'string', default: '200' } },
});
const kills = Number(values.kills);
if (!(Number.isInteger(kills) && kills > 0)) {
  throw new Error('--kills takes a whole number above zero.');
}

const cluster = await startCluster();
const blows = [];
for (let count = 0; count < kills; count += 1) {
  blows.push(ROUND[count % ROUND.length]);
  if (count % KILLS_PER_RESTART === 0) {
    const mode = count % (2 * KILLS_PER_RESTART) ? 'fast' : 'immediate';
    blows.push({ restartDatabase: () => cluster.restart(mode) });
  }
}

const { joins, intents, yen, violations } = await runCrashes({
  databaseUrl: cluster.databaseUrl,
  blows,
  onBlow: ({ call }) => process.stdout.write(call ? '.' : 'R'),
});
console.log(`
${kills} servers killed and ${blows.length - kills} PostgreSQL restarts, over ${joins} joins and ${intents} intents.
Charged: ¥${yen.provider} at the provider, ¥${yen.ledger} in our ledger, ¥${yen.seats} due for confirmed seats.
${violations.join('\n') || 'No violations.'}`);
process.exitCode = violations.length > 0 ? 1 : 0;
