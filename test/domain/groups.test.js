import { parseInput } from '@genchi/domain/fields';
import {
  leaveOutcome,
  seatProblem,
  startGroupInput,
  statusFor,
} from '@genchi/domain/groups';
import {
  deadlineFor,
  joinsCloseAt,
  meetTimeProblem,
  movedTimes,
  payBy,
} from '@genchi/domain/groupTimes';

/** `at(8, '18:00')` is 18:00 on 8 August in Japan. */
const at = (day, time) =>
  new Date(`2027-08-${String(day).padStart(2, '0')}T${time}+09:00`);

const show = (day, from, to) => ({
  startsAt: at(day, from),
  endsAt: at(day, to),
});
const event = show(8, '18:00', '21:00');
const early = at(1, '12:00');

test.each([
  [2, 6, null, 'open'],
  [3, 6, null, 'confirmed'],
  [3, 3, null, 'full'],
  [2, 3, early, 'confirmed'],
])(
  '%i of %i, confirmed at %s, is %s',
  (memberCount, capacity, confirmedAt, status) => {
    expect(statusFor({ memberCount, capacity, confirmedAt })).toBe(status);
  },
);

test.each([
  ['before', 8, '05:59', 'meet_time_before'],
  ['before', 8, '06:00', null],
  ['whole', 8, '18:00', null],
  ['whole', 8, '18:01', 'meet_time_before'],
  ['after', 8, '17:59', 'meet_time_after'],
  ['after', 8, '18:00', null],
  ['after', 9, '00:00', null],
  ['after', 9, '00:01', 'meet_time_after'],
])(
  'meeting for the %s part on day %i at %s gives %s',
  (part, day, time, code) => {
    expect(meetTimeProblem({ part, meetAt: at(day, time) }, event, early)).toBe(
      code,
    );
  },
);

test('a group needs two hours of notice', () => {
  const draft = { part: 'before', meetAt: at(8, '17:00') };

  expect(meetTimeProblem(draft, event, at(8, '15:00'))).toBeNull();
  expect(meetTimeProblem(draft, event, at(8, '15:00:01'))).toBe(
    'meet_time_too_soon',
  );
});

test('the deadline is a day before, or an hour before for a group started later than that', () => {
  const meetAt = at(8, '17:00');

  expect(deadlineFor(meetAt, event, at(7, '16:59'))).toEqual(at(7, '17:00'));
  expect(deadlineFor(meetAt, event, at(7, '17:00'))).toEqual(at(8, '16:00'));
  expect(deadlineFor(at(8, '21:30'), event, at(8, '10:00'))).toEqual(
    event.startsAt,
  );
});

test("joins close at the meeting or the event's start, whichever is first", () => {
  expect(joinsCloseAt(at(8, '17:00'), event)).toEqual(at(8, '17:00'));
  expect(joinsCloseAt(at(8, '21:30'), event)).toEqual(event.startsAt);
});

test('the deadline closes an open group, and not a confirmed one', () => {
  const now = at(7, '17:00');
  const group = {
    memberCount: 2,
    capacity: 3,
    deadlineAt: now,
    joinsCloseAt: at(8, '17:00'),
  };

  expect(seatProblem({ ...group, status: 'open' }, now)).toBe('joins_closed');
  expect(seatProblem({ ...group, status: 'confirmed' }, now)).toBeNull();
  expect(seatProblem({ ...group, status: 'confirmed' }, now, 1)).toBe(
    'group_full',
  );
});

describe('leaving', () => {
  const group = { meetAt: at(8, '17:00'), confirmedAt: early };
  const paid = { paymentState: 'captured' };

  test('is refunded more than 48 hours before, and not at exactly 48', () => {
    expect(leaveOutcome(group, paid, at(6, '16:59:59.999'))).toBe('refund');
    expect(leaveOutcome(group, paid, at(6, '17:00'))).toBe('no_refund');
  });

  test('is refunded until the meetup once plans have changed', () => {
    const seat = { ...paid, plansChanged: true };

    expect(leaveOutcome(group, seat, at(8, '16:59'))).toBe('refund');
    expect(leaveOutcome(group, seat, at(8, '17:00'))).toBe('no_refund');
  });

  test('costs nothing before confirmation, or with nothing paid', () => {
    const open = { ...group, confirmedAt: null };
    const late = at(8, '12:00');

    expect(leaveOutcome(open, { paymentState: 'authorized' }, late)).toBe(
      'release',
    );
    expect(leaveOutcome(group, { paymentState: 'failed' }, late)).toBe(
      'nothing_paid',
    );
  });
});

test('a failed charge can be paid for a day, or until the meetup', () => {
  expect(payBy(at(8, '17:00'), early)).toEqual(at(2, '12:00'));
  expect(payBy(at(8, '17:00'), at(8, '09:00'))).toEqual(at(8, '17:00'));
});

describe('when an event moves', () => {
  const group = {
    part: 'before',
    meetAt: at(8, '17:00'),
    deadlineAt: at(7, '17:00'),
  };
  const moved = (changes, after, now = early) =>
    movedTimes({ ...group, ...changes }, { before: event, after }, now);

  test('a deadline that would already have passed becomes the same-day one', () => {
    expect(moved({}, show(1, '18:00', '21:00')).deadlineAt).toEqual(
      at(1, '16:00'),
    );
  });

  test('a same-day group keeps its late deadline', () => {
    const times = moved(
      { deadlineAt: at(8, '16:00') },
      show(8, '20:00', '23:00'),
      at(7, '18:00'),
    );

    expect(times.deadlineAt).toEqual(at(8, '18:00'));
  });

  test('an after-show group follows the end, but never to before the start', () => {
    const after = meetAt => ({ part: 'after', meetAt });

    expect(
      moved(after(at(8, '21:15')), show(8, '18:00', '22:00')).meetAt,
    ).toEqual(at(8, '22:15'));
    expect(
      moved(after(at(8, '18:30')), show(8, '18:00', '19:00')).meetAt,
    ).toEqual(at(8, '18:00'));
  });
});

describe('a new group', () => {
  const input = {
    part: 'before',
    meetAt: '2027-08-08T17:00:00+09:00',
    meetSpot: ' 東口 ',
  };
  const parse = changes =>
    parseInput(
      startGroupInput,
      { ...input, ...changes },
      { event, now: early },
    );

  test('takes six people unless told otherwise', () => {
    expect(parse()).toEqual({
      part: 'before',
      meetAt: at(8, '17:00'),
      meetSpot: '東口',
      capacity: 6,
      note: '',
    });
  });

  test.each([
    ['capacity', 2, 'invalid_capacity'],
    ['capacity', 7, 'invalid_capacity'],
    ['part', 'during', 'invalid_choice'],
    ['meetAt', 'soon', 'invalid_date'],
    ['meetAt', undefined, 'required'],
    ['meetSpot', '\u3000', 'required'],
  ])('refuses %s %p as %s', (field, value, code) => {
    expect(() => parse({ [field]: value })).toThrow(
      expect.objectContaining({ field, code }),
    );
  });

  test.each([
    ['meetSpot', 100],
    ['note', 300],
  ])('takes a %s of up to %i characters', (field, max) => {
    expect(parse({ [field]: '👩‍🎤'.repeat(max) })[field]).toBe('👩‍🎤'.repeat(max));
    expect(() => parse({ [field]: 'あ'.repeat(max + 1) })).toThrow(
      expect.objectContaining({ code: 'too_long' }),
    );
  });
});
