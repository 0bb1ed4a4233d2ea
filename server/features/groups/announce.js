import { addJobs, PRIORITY } from '../../platform/jobs.js';
import { emitTo, userRoom } from '../../platform/live.js';

const TOPICS = ['group', 'myGroups', 'event', 'meetup', 'payments'];

export const WATCH_ROOM_PREFIX = 'group:';

/** Has these members, and anyone looking at the group, fetch it again. */
export const announceToSeats = (services, groupId, seats) =>
  emitTo(
    services,
    [WATCH_ROOM_PREFIX + groupId, ...seats.map(seat => userRoom(seat.userId))],
    'changed',
    { topics: TOPICS },
  );

/** Has the event's watchers told of a group, once its starter has a seat. */
export const announceNewGroup = (services, groupId) =>
  addJobs(services, 'tell_watchers', [{ groupId }], {
    priority: PRIORITY.later,
  });
