import { DAY, HOUR } from '@genchi/domain/time';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { checkedServerForFile } from '../../support/checkedServer.js';
import {
  feeStates,
  formGroup,
  intentsOf,
  intentStates,
  join,
  leave,
  payAgain,
  shifted,
  viewGroup,
} from '../../support/groups.js';
import { addCard, signUp, signUpOperator } from '../../support/people.js';
import { block, decide, noticeKindsOf } from '../../support/safety.js';

const server = checkedServerForFile();

let operator;
beforeAll(async () => {
  operator = await signUpOperator(server);
});

/** Makes a request, and has `interruption` happen while the provider is at `moment` of a call. */
const interrupt = async (request, [call, moment], interruption) => {
  const paused = server.provider.pauseNext(call, moment);
  const reply = request();
  const resume = await paused;
  await interruption();
  resume();
  await reply;
  await server.settle();
  return reply;
};

const cancelEvent = event =>
  operator.must.post(`/operator/events/${event.id}/cancel`, {
    note: 'Typhoon',
  });

describe.each([
  ['deletion', member => member.must.delete('/me')],
  ['suspension', member => decide(operator, 'suspend', member)],
])('%s', (_name, bar) => {
  test.each(['before', 'after'])(
    '%s a hold is placed leaves no seat and no hold',
    async moment => {
      const { group, members } = await formGroup(server, { size: 2 });
      const member = await signUp(server);

      const reply = await interrupt(
        () => join(member, group),
        ['authorize', moment],
        () => bar(member),
      );

      expect(reply.status).toBe(409);
      expect(await viewGroup(members[0], group)).toMatchObject({
        status: 'open',
        memberCount: 2,
      });
    },
  );

  test('during 3-D Secure releases the hold that the bank allowed', async () => {
    const { group } = await formGroup(server, { size: 2 });
    const member = await signUp(server, { card: TEST_CARDS.asksFor3DSecure });
    const { actionToken } = (await join(member, group)).body;
    const { id } = await server.provider.answerChallenge(actionToken, true);

    await bar(member);
    await server.drainJobs();

    expect((await server.provider.payments.readIntent(id)).state).toBe(
      'released',
    );
  });

  test.each([
    ['capture', 'before'],
    ['capture', 'after'],
    ['refund', 'before'],
  ])(
    'with a %s held up %s its effect returns the fee',
    async (call, moment) => {
      const { group } = await formGroup(server);
      const member = await signUp(server);
      let intent;

      await interrupt(
        () => join(member, group).then(() => leave(member, group)),
        [call, moment],
        async () => {
          [intent] = await intentsOf(server, member);
          await bar(member);
        },
      );

      expect(
        (await server.provider.payments.readIntent(intent.id)).state,
      ).toMatch(/released|refunded/);
    },
  );
});

test('of two people across a block who join at once, only one is seated', async () => {
  const { group } = await formGroup(server, { size: 1 });
  const [blocker, blocked] = await Promise.all([
    signUp(server),
    signUp(server),
  ]);
  await block(blocker, blocked);

  const reply = await interrupt(
    () => join(blocked, group),
    ['authorize', 'after'],
    () => join(blocker, group),
  );

  expect(reply.code).toBe('not_found');
  expect(await feeStates([blocker, blocked])).toEqual([
    'authorized',
    'released',
  ]);
});

test('a hold on a card that was since replaced is the one that is charged', async () => {
  const { group, members } = await formGroup(server, { size: 2 });
  await addCard(server, members[0], TEST_CARDS.declinesAtJoin);
  await server.settle();

  await join(await signUp(server), group);

  expect(await intentStates(server, members[0])).toEqual(['captured']);
});

describe('an event that is cancelled', () => {
  test('refunds its members, and not someone who had left late', async () => {
    const { event, group, members } = await formGroup(server);
    await server.moveClock(group.refundUntil);
    await leave(members[2], group);

    await cancelEvent(event);

    await server.drainJobs();
    expect(await feeStates(members)).toEqual([
      'refunded',
      'refunded',
      'captured',
    ]);
  });

  test('while a failed fee is paid again takes nothing, and stops asking', async () => {
    const {
      event,
      group,
      members: [member],
    } = await formGroup(server, { size: 2 });
    await server.provider.failCapture((await intentsOf(server, member))[0].id);
    await join(await signUp(server), group);

    const reply = await interrupt(
      () => payAgain(member, group),
      ['authorize', 'after'],
      () => cancelEvent(event),
    );

    await server.advanceClock(DAY);
    expect(reply.code).toBe('group_closed');
    expect(await intentStates(server, member)).toEqual(['failed', 'released']);
    expect(await noticeKindsOf(member)).not.toContain('seat_lost');
  });
});

test('a fee still owed by a member who deleted their account asks the provider for no charge', async () => {
  const {
    group,
    members: [member],
  } = await formGroup(server, { size: 2 });
  const third = await signUp(server);
  await server.provider.lapseHold((await intentsOf(server, member))[0].id);
  server.provider.failNext('capture', 'before', Infinity);
  await join(third, group);
  await server.moveClock(shifted(group.meetAt, HOUR));
  await member.must.delete('/me');
  const asked = server.provider.countCalls('authorize');

  server.provider.clearFaults();
  await server.advanceClock(HOUR);

  expect(server.provider.countCalls('authorize')).toBe(asked);
});
