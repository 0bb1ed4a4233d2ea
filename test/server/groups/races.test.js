import { listEvent } from '../../support/events.js';
import {
  formGroup,
  groupInput,
  intentStates,
  join,
  leave,
  viewGroup,
} from '../../support/groups.js';
import { findSettledViolations } from '../../support/invariants.js';
import { signUp } from '../../support/people.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

describe('two server processes', () => {
  let other;
  beforeAll(async () => {
    other = await startServerProcess(server);
  });
  afterAll(() => other.stop());
  afterEach(async () => {
    await server.settle();
    expect(await findSettledViolations(server)).toEqual([]);
  });

  const times = (length, make) =>
    Promise.all(Array.from({ length }, (_, at) => make(at)));
  const either = (member, at) => member.via([server.url, other.url][at % 2]);
  const outcomes = replies => replies.map(reply => reply.code ?? 'ok').sort();

  test('give the last seat to one of 50 members, and hold nothing for the rest', async () => {
    const { group, members } = await formGroup(server, {
      size: 3,
      capacity: 4,
    });
    const crowd = await times(50, () => signUp(server));
    const intentsBefore = (await server.provider.ledger()).length;

    const replies = await times(50, at => join(either(crowd[at], at), group));

    expect(outcomes(replies)).toEqual([...Array(49).fill('group_full'), 'ok']);
    expect(await server.provider.ledger()).toHaveLength(intentsBefore + 1);
    expect(await viewGroup(members[0], group)).toMatchObject({
      status: 'full',
      memberCount: 4,
    });
  });

  test('give one seat to a member joining several groups of one event at once', async () => {
    const event = await listEvent(server);
    const formed = await times(4, () => formGroup(server, { size: 1, event }));

    for (const member of await times(4, () => signUp(server))) {
      const replies = await times(4, at =>
        join(either(member, at), formed[at].group),
      );

      expect(replies.map(reply => reply.status).sort()).toEqual([
        200, 409, 409, 409,
      ]);
      expect(await intentStates(server, member)).toHaveLength(1);
    }
  });

  test.each([
    ['one key', () => 'tap'],
    ['different keys', at => `tap-${at}`],
    ['no key', () => undefined],
  ])(
    'give one seat and one fee for a join sent six times at once with %s',
    async (_name, keyOf) => {
      const { group } = await formGroup(server, { size: 2 });
      const member = await signUp(server);

      const replies = await times(6, at =>
        join(either(member, at), group, keyOf(at)),
      );

      expect(replies.map(reply => reply.body.memberCount)).toEqual(
        Array(6).fill(3),
      );
      await server.settle();
      expect(await intentStates(server, member)).toEqual(['captured']);
    },
  );

  test('make one group of a start sent six times at once', async () => {
    const [event, member] = await Promise.all([
      listEvent(server),
      signUp(server),
    ]);

    const groups = await times(6, at =>
      either(member, at).must.post('/groups', groupInput(event), {
        'idempotency-key': 'tap',
      }),
    );

    expect(new Set(groups.map(group => group.id)).size).toBe(1);
    expect(await intentStates(server, member)).toEqual(['authorized']);
  });

  test('confirm once when five join a starter at once', async () => {
    const { group, members } = await formGroup(server, { size: 1 });
    const joiners = await times(5, () => signUp(server));

    const replies = await times(5, at => join(either(joiners[at], at), group));

    expect(outcomes(replies)).toEqual(Array(5).fill('ok'));
    await server.settle();
    for (const member of [...members, ...joiners]) {
      expect(await intentStates(server, member)).toEqual(['captured']);
    }
  });

  test('give the fee back to a member who leaves as the third joins', async () => {
    const { group, members } = await formGroup(server, { size: 2 });
    const third = await signUp(server);

    const replies = await Promise.all([
      join(third, group),
      leave(members[1].via(other.url), group),
    ]);

    expect(outcomes(replies)).toEqual(['ok', 'ok']);
    await server.settle();
    expect(await intentStates(server, members[1])).toEqual([
      expect.stringMatching(/^(released|refunded)$/),
    ]);
  });
});

describe('the database itself refuses', () => {
  test.each([
    ['more seats than the capacity', 'reserved_count = 4'],
    ['an open group of three', "status = 'open'"],
    ['a full group with a seat left', "status = 'full'"],
    [
      'a second confirmation',
      "confirmed_at = confirmed_at + interval '1 hour'",
    ],
  ])('%s', async (_name, change) => {
    const { group } = await formGroup(server);

    await expect(
      server.db.run(`UPDATE groups SET ${change} WHERE id = $1`, [group.id]),
    ).rejects.toMatchObject({ code: '23514' });
  });

  test('a second seat at one event', async () => {
    const { event, members } = await formGroup(server, { size: 1 });
    const { group } = await formGroup(server, { size: 1, event });

    await expect(
      server.db.run(
        'INSERT INTO memberships (group_id, event_id, user_id, joined_at) VALUES ($1, $2, $3, $4)',
        [group.id, event.id, members[0].id, server.clock.now()],
      ),
    ).rejects.toMatchObject({ constraint: 'one_seat_per_event' });
  });
});
