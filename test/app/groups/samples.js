import { DAY, HOUR } from '@genchi/domain/time';
import { listedEvent } from '../support/listedEvent';
import { ME } from '../support/render';

const iso = ms => new Date(ms).toISOString();

export const MIO = {
  id: 'mio',
  nickname: 'Mio',
  avatarUrl: null,
  avatarPreset: 0,
};

export const sampleEvent = (startsAt = Date.now() + 5 * DAY) =>
  listedEvent('Blue Comet Arena Tour', {
    id: 'e1',
    startsAt: iso(startsAt),
    endsAt: iso(startsAt + 3 * HOUR),
    groups: [],
  });

/** Mio's open group, which meets an hour before the event, as a stranger sees it. */
export const sampleGroup = ({ event = sampleEvent(), ...overrides } = {}) => {
  const meetAt = Date.parse(event.startsAt) - HOUR;
  return {
    id: 'g1',
    eventId: event.id,
    event,
    starterId: MIO.id,
    starter: MIO,
    part: 'before',
    meetAt: iso(meetAt),
    meetSpot: null,
    note: '',
    capacity: 6,
    status: 'open',
    memberCount: 1,
    members: [MIO],
    deadlineAt: iso(meetAt - DAY),
    joinsCloseAt: iso(meetAt),
    refundUntil: iso(meetAt - 2 * DAY),
    confirmedAt: null,
    isMember: false,
    joinRefusal: null,
    seat: null,
    ...overrides,
  };
};

export const seated = paymentState => ({
  isMember: true,
  members: [MIO, ME],
  memberCount: 2,
  meetSpot: 'Gate 3',
  joinRefusal: 'already_in_group',
  seat: { paymentState, payBy: null },
});

export const CONFIRMED = {
  status: 'confirmed',
  memberCount: 3,
  confirmedAt: iso(Date.now()),
};
