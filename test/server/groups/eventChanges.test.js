import { DAY, HOUR } from '@genchi/domain/time';
import { countEventImpact } from '../../../server/features/groups/eventChanges.js';
import { checkedServerForFile } from '../../support/checkedServer.js';
import {
  feeStates,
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
import { decide, noticeKindsOf } from '../../support/safety.js';

const server = checkedServerForFile();

let operator;
beforeAll(async () => {
  operator = await signUpOperator(server);
});

const edit = (event, changes) =>
  operator.must.patch(`/operator/events/${event.id}`, changes);
const later = (event, ms) => ({
  startsAt: shifted(event.startsAt, ms),
  endsAt: shifted(event.endsAt, ms),
});

test('cancelling an event cancels its groups and returns every fee, even inside 48 hours', async () => {
  const { event, group, members } = await formGroup(server);
  const open = await formGroup(server, { size: 2, event });
  await server.moveClock(group.refundUntil);
  expect(await countEventImpact(server.services, event.id)).toEqual({
    groups: 2,
    members: 5,
    heldPayments: 2,
    capturedPayments: 3,
  });

  await operator.must.post(`/operator/events/${event.id}/cancel`, {
    note: 'Typhoon',
  });

  expect(await mailSubjects(server, members[1])).toContain(
    'Genchi: Your group was cancelled',
  );
  expect(await feeStates(members)).toEqual(Array(3).fill('refunded'));
  expect(await feeStates(open.members)).toEqual(Array(2).fill('released'));
  expect((await viewGroup(members[0], group)).cancelReason).toBe(
    'event_cancelled',
  );
  expect((await members[0].post('/groups', groupInput(event))).code).toBe(
    'event_cancelled',
  );
});

test('a new time on the same day moves the meetup and tells members, under the usual refund rule', async () => {
  const { event, group, members } = await formGroup(server);

  await edit(event, later(event, HOUR));

  expect(await viewGroup(members[0], group)).toMatchObject({
    meetAt: shifted(group.meetAt, HOUR),
    deadlineAt: shifted(group.deadlineAt, HOUR),
    joinsCloseAt: shifted(group.joinsCloseAt, HOUR),
    refundUntil: shifted(group.refundUntil, HOUR),
  });
  expect(await mailSubjects(server, members[2])).toContain(
    'Genchi: Your event has changed',
  );
});

test.each([
  ['day', event => later(event, -DAY)],
  ['venue', () => ({ venueName: 'Hilltop Hall' })],
])(
  'a new %s lets those already in leave with a refund, and not those who join later',
  async (_name, changeOf) => {
    const { event, group, members } = await formGroup(server);
    await server.moveClock(group.refundUntil);
    await edit(event, changeOf(event));
    const newcomer = await signUp(server);
    await join(newcomer, group);

    await leave(members[1], group, { expectedOutcome: 'refund' });
    await leave(newcomer, group);

    expect(await paymentsOf(members[1])).toMatchObject([
      { state: 'refunded', reason: 'left_after_change' },
    ]);
    expect(await paymentsOf(newcomer)).toMatchObject([
      { state: 'captured', reason: 'left_late' },
    ]);
  },
);

test('a corrected title troubles nobody', async () => {
  const { event, members } = await formGroup(server, { size: 1 });

  await edit(event, { title: 'Blue Comet Dome Tour' });

  expect(await noticeKindsOf(members[0])).toEqual([]);
});

test('postponing a show on the night gives no future seat to someone suspended since the meetup', async () => {
  const { event, group, members } = await formGroup(server);
  await server.moveClock(group.meetAt);
  await decide(operator, 'suspend', members[2]);
  expect((await viewGroup(members[0], group)).memberCount).toBe(3);

  await edit(event, later(event, 3 * DAY));

  await server.drainJobs();
  expect((await viewGroup(members[0], group)).memberCount).toBe(2);
  expect(await intentStates(server, members[2])).toEqual(['refunded']);
});
