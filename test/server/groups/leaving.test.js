import { DAY, MINUTE } from '@genchi/domain/time';
import { inTransaction } from '../../../server/platform/database.js';
import { checkedServerForFile } from '../../support/checkedServer.js';
import { eventually } from '../../support/eventually.js';
import {
  cancel,
  feeStates,
  formGroup,
  intentStates,
  join,
  leave,
  mailSubjects,
  paymentsOf,
  shifted,
  startGroup,
  systemKinds,
  viewGroup,
} from '../../support/groups.js';
import { signUp, signUpOperator } from '../../support/people.js';
import { block, decide, noticeKindsOf } from '../../support/safety.js';

const server = checkedServerForFile();

describe('leaving', () => {
  test('before confirmation releases the hold, and hands the group to the earliest member', async () => {
    const { group, members } = await formGroup(server, { size: 2 });

    const { body } = await leave(members[0], group);

    expect(body).toMatchObject({
      status: 'open',
      memberCount: 1,
      starterId: members[1].id,
      meetSpot: null,
    });
    expect(await paymentsOf(members[0])).toMatchObject([
      { state: 'released', reason: 'left_before_confirmation' },
    ]);
    expect((await systemKinds(members[1], group)).slice(-2)).toEqual([
      'member_left',
      'starter_changed',
    ]);
  });

  test('last cancels the group', async () => {
    const { group, members } = await formGroup(server, { size: 1 });

    expect((await leave(members[0], group)).body).toMatchObject({
      status: 'cancelled',
      cancelReason: 'everyone_left',
    });
  });

  test('a full group in time reopens it and refunds once; rejoining is a new payment', async () => {
    const { group, members } = await formGroup(server, {
      size: 4,
      capacity: 4,
    });
    const leaver = members[3];

    expect((await leave(leaver, group)).body.status).toBe('confirmed');
    expect((await leave(leaver, group)).body.memberCount).toBe(3);
    expect(await paymentsOf(leaver)).toMatchObject([
      { state: 'refunded', reason: 'left_in_time' },
    ]);

    expect((await join(leaver, group)).body.status).toBe('full');
    expect(await intentStates(server, leaver)).toEqual([
      'refunded',
      'captured',
    ]);
  });

  test('48 hours before keeps the fee, after warning whoever expected it back', async () => {
    const { group, members } = await formGroup(server);
    await server.moveClock(group.refundUntil);

    expect(
      (await leave(members[2], group, { expectedOutcome: 'refund' })).code,
    ).toBe('refund_ended');
    const { body } = await leave(members[2], group, {
      expectedOutcome: 'no_refund',
    });

    expect(body).toMatchObject({ status: 'confirmed', memberCount: 2 });
    expect(await paymentsOf(members[2])).toMatchObject([
      { state: 'captured', reason: 'left_late' },
    ]);
    expect(await noticeKindsOf(members[0])).toContain('below_minimum');
  });

  test('is refunded by when the request arrived, however long it waited', async () => {
    const { group, members } = await formGroup(server);
    await server.moveClock(shifted(group.refundUntil, -MINUTE));

    const { leaving } = await inTransaction(server.services, async ({ db }) => {
      const { pid } = await db.one(
        'SELECT pg_backend_pid() AS pid FROM groups WHERE id = $1 FOR UPDATE',
        [group.id],
      );
      const sent = leave(members[1], group);
      await eventually(async () =>
        expect(
          await server.db.all(
            'SELECT pid FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))',
            [pid],
          ),
        ).not.toEqual([]),
      );
      server.clock.set(shifted(group.refundUntil, MINUTE));
      return { leaving: sent };
    });

    expect((await leaving).status).toBe(200);
    expect(await intentStates(server, members[1])).toEqual(['refunded']);
  });

  test('a group shared with a blocked member works, and hides it', async () => {
    const { group, members } = await formGroup(server);
    await block(members[1], members[0]);

    expect((await leave(members[1], group)).body).toMatchObject({
      isMember: false,
      memberCount: 2,
      members: [{ id: members[2].id }],
      meetSpot: null,
    });
    expect(await intentStates(server, members[1])).toEqual(['refunded']);
  });

  test('by suspension is refunded inside 48 hours, and by deletion is not', async () => {
    const { group, members } = await formGroup(server);
    await server.moveClock(group.refundUntil);

    await decide(await signUpOperator(server), 'suspend', members[0]);
    const [charge] = await paymentsOf(members[1]);
    await members[1].must.delete('/me');

    expect(await paymentsOf(members[0])).toMatchObject([
      { state: 'refunded', reason: 'removed' },
    ]);
    expect(
      await server.db.one(
        'SELECT state, next_step FROM payments WHERE id = $1',
        [charge.id],
      ),
    ).toEqual({ state: 'captured', nextStep: null });
    expect(await viewGroup(members[2], group)).toMatchObject({
      memberCount: 1,
      starterId: members[2].id,
    });
  });
});

describe('cancelling', () => {
  test('is for the starter alone, releases every hold, and frees members for another group', async () => {
    const { event, group, members } = await formGroup(server, { size: 2 });
    const stranger = await signUp(server);
    expect((await cancel(members[1], group)).code).toBe('not_starter');
    expect((await cancel(stranger, group)).code).toBe('not_in_group');

    expect((await cancel(members[0], group)).body.status).toBe('cancelled');

    expect((await cancel(members[0], group)).status).toBe(200);
    expect(await feeStates(members)).toEqual(['released', 'released']);
    expect((await join(stranger, group)).code).toBe('group_closed');
    expect((await startGroup(members[1], event)).status).toBe('open');
  });

  test('is refused once the group is confirmed', async () => {
    const { group, members } = await formGroup(server);

    expect((await cancel(members[0], group)).code).toBe('group_confirmed');
  });

  test('happens by itself to a group of two a day before it meets', async () => {
    const { group, members } = await formGroup(server, { size: 2 });
    await server.moveClock(shifted(group.meetAt, -DAY - MINUTE));
    expect((await viewGroup(members[0], group)).status).toBe('open');

    await server.moveClock(shifted(group.meetAt, -DAY));

    expect(await viewGroup(members[0], group)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'too_few_members',
    });
    for (const member of members) {
      expect(await paymentsOf(member)).toMatchObject([
        { state: 'released', reason: 'too_few_members' },
      ]);
      expect(await mailSubjects(server, member)).toEqual([
        'Genchi: Your group was cancelled',
      ]);
    }
  });
});

test('a group is completed a day after its event ends, and stays so', async () => {
  const { event, group, members } = await formGroup(server);
  await server.moveClock(shifted(event.endsAt, DAY - MINUTE));
  expect((await viewGroup(members[0], group)).status).toBe('confirmed');

  await server.moveClock(shifted(event.endsAt, DAY));

  expect((await viewGroup(members[0], group)).status).toBe('completed');
  expect((await leave(members[0], group)).code).toBe('group_closed');
  expect(await feeStates(members)).toEqual(Array(3).fill('captured'));
});
