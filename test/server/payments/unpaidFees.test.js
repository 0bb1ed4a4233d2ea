import { DAY, HOUR, MINUTE } from '@genchi/domain/time';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { checkedServerForFile } from '../../support/checkedServer.js';
import { eveningIn, listEvent } from '../../support/events.js';
import {
  feeStates,
  formGroup,
  intentsOf,
  intentStates,
  join,
  mailSubjects,
  payAgain,
  paymentsOf,
  shifted,
  viewGroup,
} from '../../support/groups.js';
import { addCard, signUp } from '../../support/people.js';
import { noticeKindsOf } from '../../support/safety.js';

const server = checkedServerForFile();

const latestIntentId = async member =>
  (await intentsOf(server, member)).at(-1).id;

/** A group confirmed after `befall` has happened to its second member's hold. */
const confirmAfter = async befall => {
  const { group, members } = await formGroup(server, { size: 2 });
  const [starter, member] = members;
  await befall(await latestIntentId(member), member);
  await join(await signUp(server), group);
  return { group: await viewGroup(member, group), starter, member };
};

describe('a hold that lapses', () => {
  test('shows as released, keeps the seat, and is charged anew at confirmation', async () => {
    const event = await listEvent(server, { startsAt: eveningIn(server, 20) });
    const { group, members } = await formGroup(server, { size: 2, event });

    await server.advanceClock(7 * DAY);

    expect(await paymentsOf(members[0])).toMatchObject([
      { state: 'released', reason: 'hold_lapsed' },
    ]);
    expect(await viewGroup(members[0], group)).toMatchObject({
      memberCount: 2,
      seat: { leaveOutcome: 'nothing_paid' },
    });
    expect(await noticeKindsOf(members[0])).toEqual(['hold_lapsed']);

    await join(await signUp(server), group);

    expect(await feeStates(members)).toEqual(['captured', 'captured']);
    expect(await intentStates(server, members[0])).toEqual([
      'released',
      'captured',
    ]);
  });

  test('unnoticed is charged anew too', async () => {
    const { member } = await confirmAfter(server.provider.lapseHold);

    expect(await intentStates(server, member)).toEqual([
      'released',
      'captured',
    ]);
  });

  test('on a card that needs 3-D Secure has its member come and pay', async () => {
    const { group, member } = await confirmAfter(async (intentId, holder) => {
      await server.provider.lapseHold(intentId);
      await addCard(server, holder, TEST_CARDS.asksFor3DSecure);
    });
    expect(group.seat.paymentState).toBe('failed');

    const { actionToken, reservationId } = (await payAgain(member, group)).body;
    await server.provider.answerChallenge(actionToken, true);
    await member.must.post(`/reservations/${reservationId}/complete`);

    expect(await intentStates(server, member)).toEqual([
      'released',
      'failed',
      'captured',
    ]);
  });
});

describe('a capture that fails', () => {
  test('leaves the group confirmed, and its member can pay again, once', async () => {
    const { group, starter, member } = await confirmAfter(
      server.provider.failCapture,
    );

    expect(group).toMatchObject({
      status: 'confirmed',
      memberCount: 3,
      seat: { paymentState: 'failed' },
    });
    expect(
      Math.round((new Date(group.seat.payBy) - server.clock.now()) / HOUR),
    ).toBe(24);
    expect(await feeStates([starter])).toEqual(['captured']);
    expect(await mailSubjects(server, member)).toContain(
      "Genchi: Your meetup fee couldn't be charged",
    );

    expect((await payAgain(member, group)).body.seat).toMatchObject({
      paymentState: 'captured',
      payBy: null,
    });
    expect((await payAgain(member, group)).code).toBe('nothing_to_pay');
    await server.moveClock(group.seat.payBy);
    expect((await viewGroup(member, group)).isMember).toBe(true);
    expect(await intentStates(server, member)).toEqual(['failed', 'captured']);
  });

  test('costs the seat after 24 hours, which failing again does not extend', async () => {
    const { group, member } = await confirmAfter(server.provider.failCapture);
    await server.moveClock(shifted(group.seat.payBy, -MINUTE));
    const paused = server.provider.pauseNext('authorize', 'after');
    const paying = payAgain(member, group);
    const resume = await paused;
    await server.provider.failCapture(await latestIntentId(member));
    resume();
    expect((await paying).body.seat).toEqual(group.seat);

    await server.moveClock(group.seat.payBy);

    expect(await viewGroup(member, group)).toMatchObject({
      status: 'confirmed',
      memberCount: 2,
      isMember: false,
    });
    expect(await noticeKindsOf(member)).toContain('seat_lost');
  });
});
