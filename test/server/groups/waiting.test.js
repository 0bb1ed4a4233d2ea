import { inTransaction } from '../../../server/platform/database.js';
import { checkedServerForFile } from '../../support/checkedServer.js';
import { eventually } from '../../support/eventually.js';
import { feeStates, formGroup, join } from '../../support/groups.js';
import { signUp } from '../../support/people.js';

const server = checkedServerForFile();

const countWaiting = () =>
  server.db.run(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'",
  );

test.each([
  ['users', ['events', 'groups']],
  ['events', ['groups']],
])(
  'a join that waits for its row of %s holds none of %j',
  async (held, later) => {
    const { event, group } = await formGroup(server, { size: 1 });
    const member = await signUp(server);
    const rows = { users: member, events: event, groups: group };
    await server.drainJobs();
    let joining;

    await inTransaction(server.services, async ({ db }) => {
      const lock = table =>
        db.run(`SELECT FROM ${table} WHERE id = $1 FOR NO KEY UPDATE NOWAIT`, [
          rows[table].id,
        ]);
      await lock(held);
      joining = join(member, group);
      await eventually(async () => expect(await countWaiting()).toBe(1));
      for (const table of later) {
        expect(await lock(table)).toBe(1);
      }
    });

    expect((await joining).body.memberCount).toBe(2);
  },
);

test('reads are answered while more joins wait for a lock than there are connections', async () => {
  const { event, group, members } = await formGroup(server, { size: 1 });
  const { databaseConnections } = server.services.settings;
  const joiners = await Promise.all(
    Array.from({ length: databaseConnections + 2 }, () => signUp(server)),
  );
  let joining;

  await inTransaction(server.services, async ({ db }) => {
    await db.run('SELECT FROM events WHERE id = $1 FOR NO KEY UPDATE', [
      event.id,
    ]);
    joining = Promise.all(joiners.map(joiner => join(joiner, group)));
    await eventually(() =>
      expect(server.db.transactionPool.waitingCount).toBe(3),
    );
    expect((await members[0].must.get('/me/groups')).items).toMatchObject([
      { memberCount: 1 },
    ]);
  });

  expect((await joining).filter(reply => reply.status === 200)).toHaveLength(5);
});

test('with a slow provider, a seat is given once its fee is held, and the charges follow', async () => {
  const { group, members } = await formGroup(server, { size: 1 });
  const joiners = await Promise.all(
    Array.from({ length: 5 }, () => signUp(server)),
  );
  const last = joiners.pop();
  server.provider.setLatency(250);
  await Promise.all(joiners.map(joiner => join(joiner, group)));

  expect((await join(last, group)).body).toMatchObject({
    status: 'full',
    seat: { paymentState: 'authorized' },
  });

  server.provider.setLatency(0);
  await eventually(async () =>
    expect(await feeStates([...members, ...joiners, last])).toEqual(
      Array(6).fill('captured'),
    ),
  );
});
