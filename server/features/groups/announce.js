import { emitTo, userRoom } from '../../platform/live.js';
import { readSeats } from './seats.js';

const TOPICS = ['group', 'myGroups', 'event', 'meetup'];

export const WATCH_ROOM_PREFIX = 'group:';

export const announceToSeats = (services, groupId, seats) =>
  emitTo(
    services,
    [WATCH_ROOM_PREFIX + groupId, ...seats.map(seat => userRoom(seat.userId))],
    'changed',
    { topics: TOPICS },
  );

/** Has a group's members, and anyone looking at it, fetch it again. */
export const announceGroupChange = async (services, groupId) =>
  announceToSeats(services, groupId, await readSeats(services, groupId));
