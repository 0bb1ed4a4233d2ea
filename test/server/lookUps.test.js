import { findSessionAccount } from '../../server/features/auth/sessions.js';
import { sharedSelect } from '../../server/platform/lookUps.js';
import { signUp } from '../support/people.js';
import { serverForFile } from '../support/testServer.js';

const server = serverForFile();

const COUNT_DOWN = sharedSelect(
  ['integer'],
  `SELECT 12 / $1 AS quotient, n, txid_current() AS query
   FROM generate_series(1, abs($1) + ($1 = 0)::integer) n WHERE $1 >= 0 ORDER BY n DESC`,
  3,
);

const countDown = from => server.db.lookUp(COUNT_DOWN, [from]);

test('each look-up gets its own rows, in its own order', async () => {
  expect(await Promise.all([3, -1, 2].map(countDown))).toMatchObject([
    [{ n: 3, quotient: 4 }, { n: 2 }, { n: 1 }],
    [],
    [{ n: 2, quotient: 6 }, { n: 1 }],
  ]);
});

test('look-ups made together share a query, up to its limit', async () => {
  const found = await Promise.all([1, 1, 1, 1].map(countDown));
  const [first, ...rest] = found.map(([row]) => row.query);
  expect(rest.map(query => query === first)).toEqual([true, true, false]);
});

test('look-ups count as waiting until they are answered or fail', async () => {
  const asked = Promise.allSettled([0, 1].map(countDown));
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
