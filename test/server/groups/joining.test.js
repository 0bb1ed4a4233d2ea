import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@genchi/domain/time';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { checkedServerForFile } from '../../support/checkedServer.js';
import { listEvent } from '../../support/events.js';
import {
  feeStates,
  formGroup,
  groupInput,
  intentStates,
  join,
  mailSubjects,
  paymentsOf,
  shifted,
  startGroup,
  systemKinds,
  viewGroup,
} from '../../support/groups.js';
import { addCard, signUp, signUpOperator } from '../../support/people.js';
import { block, decide } from '../../support/safety.js';

const server = checkedServerForFile();

describe('starting a group', () => {
  test('seats the starter, holds the fee, and sets its dates', async () => {
    const { group, members } = await formGroup(server, { size: 1 });

    expect(group).toMatchObject({
      status: 'open',
      memberCount: 1,
      starterId: members[0].id,
      deadlineAt: shifted(group.meetAt, -DAY),
      refundUntil: shifted(group.meetAt, -2 * DAY),
      seat: { paymentState: 'authorized', leaveOutcome: 'release' },
    });
    expect(await paymentsOf(members[0])).toMatchObject([
      { amountYen: 500, state: 'authorized', groupId: group.id },
    ]);
  });

  test.each([
    ['card_declined', TEST_CARDS.declinesAtJoin],
    ['card_required', null],
  ])('leaves no group after %s', async (code, card) => {
    const [event, member] = await Promise.all([
      listEvent(server),
      signUp(server, { card }),
    ]);

    expect((await member.post('/groups', groupInput(event))).code).toBe(code);
    expect(
      await server.db.all('SELECT id FROM groups WHERE event_id = $1', [
        event.id,
      ]),
    ).toEqual([]);
  });

  test('names the field at fault, and asks nothing of the provider', async () => {
    const [event, member] = await Promise.all([
      listEvent(server),
      signUp(server),
    ]);
    const refusal = async changes =>
      (await member.post('/groups', groupInput(event, changes))).body.error;

    expect(await refusal({ meetAt: event.endsAt })).toMatchObject({
      field: 'meetAt',
      code: 'meet_time_before',
    });
    expect(await refusal({ meetAt: '2027-02-30T10:00:00Z' })).toMatchObject({
      field: 'meetAt',
    });
    expect(await refusal({ capacity: 2 })).toMatchObject({ field: 'capacity' });
    expect(await refusal({ eventId: randomUUID() })).toMatchObject({
      code: 'not_found',
    });
    await server.moveClock(event.startsAt);
    expect(
      await refusal({ part: 'after', meetAt: event.endsAt }),
    ).toMatchObject({ code: 'event_started' });
    expect(await intentStates(server, member)).toEqual([]);
  });
});

describe('joining', () => {
  test('as the third confirms the group, captures three fees, and tells each in their language', async () => {
    const { group, members } = await formGroup(server, { size: 2 });
    const third = await signUp(server, { language: 'ja' });
    expect(await feeStates(members)).toEqual(['authorized', 'authorized']);

    const { body } = await join(third, group);

    expect(body).toMatchObject({ status: 'confirmed', memberCount: 3 });
    expect(await feeStates([...members, third])).toEqual(
      Array(3).fill('captured'),
    );
    expect((await systemKinds(third, group)).at(-1)).toBe('group_confirmed');
    expect(await mailSubjects(server, members[0])).toEqual([
      'Genchi: Your group is confirmed',
    ]);
    expect(await mailSubjects(server, third)).toEqual([
      '【Genchi】グループが成立しました',
    ]);
  });

  test.each([3, 4])(
    'fills a group of %i, charging everyone and confirming once',
    async capacity => {
      const { group, members } = await formGroup(server, {
        size: capacity,
        capacity,
      });

      expect(group.status).toBe('full');
      expect(await feeStates(members)).toEqual(
        Array(capacity).fill('captured'),
      );
      expect(
        (await systemKinds(members[0], group)).indexOf('group_confirmed'),
      ).toBe(3);
      expect((await join(await signUp(server), group)).code).toBe('group_full');
    },
  );

  test('with a declined card takes no seat, and works with another', async () => {
    const { group } = await formGroup(server, { size: 2, capacity: 3 });
    const member = await signUp(server, { card: TEST_CARDS.declinesAtJoin });

    const declined = await join(member, group, 'first');

    expect(declined.body.error.message).toBe(
      'Card declined — update your card.',
    );
    expect(await viewGroup(member, group)).toMatchObject({
      memberCount: 2,
      isMember: false,
      joinRefusal: null,
    });
    expect(await paymentsOf(member)).toMatchObject([
      { state: 'failed', reason: 'card_declined' },
    ]);

    await addCard(server, member);
    expect((await join(member, group, 'first')).code).toBe('card_declined');
    expect((await join(member, group, 'second')).body.status).toBe('full');
  });

  test('is refused to someone with a seat at the same event', async () => {
    const { event, members } = await formGroup(server, { size: 1 });
    const { group } = await formGroup(server, { size: 1, event });

    expect((await viewGroup(members[0], group)).joinRefusal).toBe(
      'already_in_group',
    );
    expect((await join(members[0], group)).code).toBe('already_in_group');
    expect((await members[0].post('/groups', groupInput(event))).code).toBe(
      'already_in_group',
    );
  });

  test('tells a blocker why, and a blocked member nothing, even of a full group', async () => {
    const { group, members } = await formGroup(server, { capacity: 3 });
    const [blocker, blocked] = await Promise.all([
      signUp(server),
      signUp(server),
    ]);
    await block(blocker, members[1]);
    await block(members[2], blocked);

    expect((await join(blocker, group)).code).toBe('blocked');
    expect((await join(blocked, group)).code).toBe('not_found');
  });

  test('waits until a warning is acknowledged', async () => {
    const { group } = await formGroup(server, { size: 1 });
    const member = await signUp(server);
    await decide(await signUpOperator(server), 'warn', member);

    expect((await join(member, group)).code).toBe('warning_unread');
    await member.must.post('/me/sanction/acknowledge');
    expect((await join(member, group)).status).toBe(200);
  });

  test('ends at the deadline, before any sweep has run', async () => {
    const { group } = await formGroup(server, { size: 2 });
    const member = await signUp(server);
    server.clock.set(group.deadlineAt);

    expect((await join(member, group)).code).toMatch(/^(joins|group)_closed$/);
  });

  test('an after-show group ends when the event starts', async () => {
    const event = await listEvent(server);
    const { group } = await formGroup(server, {
      event,
      part: 'after',
      meetAt: event.endsAt,
    });

    await server.moveClock(shifted(event.startsAt, -MINUTE));
    expect(
      (await join(await signUp(server), group)).body.seat.leaveOutcome,
    ).toBe('no_refund');
    await server.moveClock(event.startsAt);
    expect((await join(await signUp(server), group)).code).toBe('joins_closed');
  });

  test('a same-day group is possible until an hour before it meets', async () => {
    const event = await listEvent(server, {
      startsAt: shifted(server.clock.now(), 6 * HOUR),
    });
    const starter = await signUp(server);
    const group = await startGroup(starter, event);
    expect(group.deadlineAt).toBe(shifted(group.meetAt, -HOUR));

    await server.moveClock(shifted(group.deadlineAt, -MINUTE));
    expect((await join(await signUp(server), group)).body.status).toBe('open');
    await server.moveClock(group.deadlineAt);
    expect((await viewGroup(starter, group)).status).toBe('cancelled');
  });
});
