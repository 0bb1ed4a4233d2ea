import { runCrashes } from '../../soak/crashes/runCrashes.js';
import { newDatabaseUrl } from '../../support/testServer.js';

test("the ledger meets the provider's after servers are killed around each move of money", async () => {
  const { yen, violations } = await runCrashes({
    databaseUrl: newDatabaseUrl(),
    blows: [
      { call: 'authorize', moment: 'during' },
      { call: 'capture', moment: 'before' },
      { call: 'release', moment: 'after' },
      { call: 'refund', moment: 'during' },
    ],
  });
  expect(violations).toEqual([]);
  expect(yen.ledger).toBe(yen.provider);
  expect(yen.provider).toBeGreaterThan(0);
}, 180_000);
