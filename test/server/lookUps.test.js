import { findSessionAccount } from '../../server/features/auth/sessions.js';
import { signUp } from '../support/people.js';
import { serverForFile } from '../support/testServer.js';

const server = serverForFile();

const DIVIDE = `
  SELECT place, 12 / n AS quotient, cardinality($1) AS sharing
  FROM unnest($1::integer[]) WITH ORDINALITY AS asked (n, place) WHERE n >= 0 ORDER BY n`;

const divideBy = n => server.db.lookUp(DIVIDE, [n]);

test('look-ups made together share a query, and each gets its own row', async () => {
  expect(await Promise.all([4, -1, 2, 4].map(divideBy))).toMatchObject([
    { quotient: 3, sharing: 4 },
    undefined,
    { quotient: 6 },
    { quotient: 3 },
  ]);
  expect(await divideBy(4)).toMatchObject({ quotient: 3, sharing: 1 });
});

test('look-ups count as waiting until they are answered or fail', async () => {
  const asked = Promise.allSettled([0, 1].map(divideBy));
  expect(server.db.countWaiting()).toBe(2);
  expect(await asked).toMatchObject(Array(2).fill({ status: 'rejected' }));
  expect(server.db.countWaiting()).toBe(0);
});

test('sessions checked together each find their own account', async () => {
  const first = await signUp(server, { card: null });
  const second = await signUp(server, { card: null });
  const accounts = await Promise.all(
    [second.token, 'unknown', first.token].map(token =>
      findSessionAccount(server.services, token),
    ),
  );
  expect(accounts.map(account => account?.id)).toEqual([
    second.id,
    undefined,
    first.id,
  ]);
});
