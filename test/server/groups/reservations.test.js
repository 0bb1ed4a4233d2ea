import { DAY, MINUTE } from '@genchi/domain/time';
import { retryJobsNow } from '../../../dev/settle.js';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { checkedServerForFile } from '../../support/checkedServer.js';
import { listEvent } from '../../support/events.js';
import {
  cancel,
  formGroup,
  groupInput,
  intentStates,
  join,
  leave,
  mailSubjects,
  paymentsOf,
  shifted,
  viewGroup,
} from '../../support/groups.js';
import { signUp, signUpOperator } from '../../support/people.js';
import { block } from '../../support/safety.js';

const server = checkedServerForFile();

const lastSeat = async card => {
  const [formed, member] = await Promise.all([
    formGroup(server, { size: 2, capacity: 3 }),
    signUp(server, { card }),
  ]);
  return { ...formed, member };
};

describe('3-D Secure', () => {
  const challenged = async () => {
    const scene = await lastSeat(TEST_CARDS.asksFor3DSecure);
    const { status, body } = await join(scene.member, scene.group);
    expect(status).toBe(202);
    return { ...scene, challenge: body };
  };
  const pathOf = challenge => `/reservations/${challenge.reservationId}`;
  const answer = async (member, challenge, passes = true) => {
    await server.provider.answerChallenge(challenge.actionToken, passes);
    return member.post(`${pathOf(challenge)}/complete`);
  };

  test('keeps the place without counting toward three, then seats the member', async () => {
    const { group, member, challenge } = await challenged();
    const rival = await signUp(server);

    expect(await viewGroup(rival, group)).toMatchObject({
      status: 'open',
      memberCount: 2,
      joinRefusal: 'group_full',
    });
    expect((await viewGroup(member, group)).joinRefusal).toBeNull();
    expect((await join(rival, group)).code).toBe('group_full');
    expect((await rival.post(`${pathOf(challenge)}/complete`)).code).toBe(
      'not_found',
    );
    expect((await join(member, group)).body).toEqual(challenge);

    expect((await answer(member, challenge)).body.status).toBe('full');
    expect((await answer(member, challenge)).body.memberCount).toBe(3);
    expect(await intentStates(server, member)).toEqual(['captured']);
  });

  test.each([
    [
      'failed',
      'card_declined',
      (member, challenge) => answer(member, challenge, false),
    ],
    [
      'given up',
      'reservation_expired',
      (member, challenge) => member.must.delete(pathOf(challenge)),
    ],
    [
      'left for ten minutes',
      'reservation_expired',
      () => server.advanceClock(10 * MINUTE),
    ],
  ])('frees the place when the challenge is %s', async (_name, code, end) => {
    const { group, member, challenge } = await challenged();

    await end(member, challenge);

    expect((await answer(member, challenge)).code).toBe(code);
    expect((await join(await signUp(server), group)).body.status).toBe('full');
  });

  test('gives way when the member chooses another group', async () => {
    const { event, member, challenge } = await challenged();
    const other = await formGroup(server, { size: 1, event });

    const second = await join(member, other.group);

    expect((await answer(member, second.body)).body.id).toBe(other.group.id);
    expect((await answer(member, challenge)).code).toBe('reservation_expired');
    await server.drainJobs();
    expect(await intentStates(server, member)).toEqual([
      'released',
      'authorized',
    ]);
  });

  const starting = async () => {
    const event = await listEvent(server);
    const member = await signUp(server, { card: TEST_CARDS.asksFor3DSecure });
    return {
      event,
      member,
      challenge: await member.must.post('/groups', groupInput(event)),
    };
  };

  test("makes a starter's group only once it is passed", async () => {
    const { event, member, challenge } = await starting();

    expect((await member.must.get(`/events/${event.id}/groups`)).items).toEqual(
      [],
    );
    expect((await answer(member, challenge)).body).toMatchObject({
      status: 'open',
      starterId: member.id,
    });
  });

  test.each([
    ['start', starting],
    ['join', challenged],
  ])(
    'ends a %s whose event moved to another day meanwhile',
    async (_name, begin) => {
      const { event, member, challenge } = await begin();
      const operator = await signUpOperator(server);
      await operator.must.patch(`/operator/events/${event.id}`, {
        startsAt: shifted(event.startsAt, -3 * DAY),
        endsAt: shifted(event.endsAt, -3 * DAY),
      });

      expect((await answer(member, challenge)).code).toBe('event_changed');
      await server.drainJobs();
      expect(await intentStates(server, member)).toEqual(['released']);
    },
  );
});

describe('a hold that comes back after', () => {
  test.each([
    [
      'the group was cancelled',
      'group_closed',
      ({ members, group }) => cancel(members[0], group),
    ],
    [
      'a member blocked the joiner',
      'not_found',
      ({ members, member }) => block(members[1], member),
    ],
    [
      'its reservation expired',
      'reservation_expired',
      () => server.advanceClock(10 * MINUTE),
    ],
  ])('%s is released', async (_name, code, meanwhile) => {
    const scene = await lastSeat();
    const paused = server.provider.pauseNext('authorize', 'before');
    const joining = join(scene.member, scene.group);
    const resume = await paused;

    await meanwhile(scene);
    await server.drainJobs();
    resume();

    expect((await joining).code).toBe(code);
    expect(await paymentsOf(scene.member)).toMatchObject([
      { state: 'released', reason: 'join_not_completed' },
    ]);
  });
});

describe('a join whose reply is lost', () => {
  test('gives one seat and one fee when it is sent again', async () => {
    const { group, member } = await lastSeat();
    const connection = new AbortController();
    const paused = server.provider.pauseNext('authorize', 'after');
    const lost = fetch(`${server.url}/groups/${group.id}/join`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${member.token}`,
        'idempotency-key': 'tap',
      },
      signal: connection.signal,
    });
    const resume = await paused;
    connection.abort();
    await expect(lost).rejects.toMatchObject({ name: 'AbortError' });
    resume();

    expect((await join(member, group, 'tap')).body).toMatchObject({
      isMember: true,
      memberCount: 3,
    });
    await server.settle();
    expect(await intentStates(server, member)).toEqual(['captured']);
  });

  test('does not rejoin when it arrives again after leaving', async () => {
    const { group, member } = await lastSeat();
    await join(member, group, 'tap');
    await leave(member, group);

    expect((await join(member, group, 'tap')).body.isMember).toBe(false);
    expect(await intentStates(server, member)).toEqual(['refunded']);
  });
});

describe('when the provider does not answer a hold', () => {
  const goSilent = moment => {
    server.provider.failNext('authorize', moment);
    server.provider.failNext('findIntent', 'before', Infinity);
  };

  test('it is asked what happened, and the join goes on', async () => {
    const { group, member } = await lastSeat();
    server.provider.failNext('authorize', 'after');

    expect((await join(member, group)).body.status).toBe('full');
    expect(await intentStates(server, member)).toEqual(['captured']);
  });

  test.each(['before', 'after'])(
    '%s acting, that is no decline, and a retry pays once',
    async moment => {
      const { group, member } = await lastSeat();
      goSilent(moment);

      expect(await join(member, group, 'first')).toMatchObject({
        status: 503,
        code: 'payment_unconfirmed',
      });
      expect(await paymentsOf(member)).toEqual([]);

      server.provider.clearFaults();
      expect((await join(member, group, 'second')).body.status).toBe('full');
      expect(await intentStates(server, member)).toEqual(['captured']);
    },
  );

  test('and the member never returns, the hold is found and released', async () => {
    const { group, member } = await lastSeat();
    goSilent('after');
    await join(member, group);
    server.provider.clearFaults();

    await server.advanceClock(10 * MINUTE);

    expect(await intentStates(server, member)).toEqual(['released']);
  });
});

test('a mail outage fails no join, and the mail follows', async () => {
  const { group, member } = await lastSeat();
  server.mailbox.setDown(true);

  expect((await join(member, group)).body.status).toBe('full');
  expect(await mailSubjects(server, member)).toEqual([]);

  server.mailbox.setDown(false);
  await retryJobsNow(server.services);
  expect(await mailSubjects(server, member)).toEqual([
    'Genchi: Your group is confirmed',
  ]);
});
