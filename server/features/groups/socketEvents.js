import { id, shape } from '../../platform/schemas.js';
import { WATCH_ROOM_PREFIX } from './announce.js';
import { readGroup } from './groupViews.js';

const MAX_WATCHED = 10;

const schema = shape({ groupId: id }, ['groupId']);

export const socketEvents = {
  watch_group: {
    summary: 'Hear `changed` while looking at a group',
    schema,
    handle: async (services, socket, { groupId }) => {
      await readGroup(services, socket.data.userId, groupId);
      socket.join(WATCH_ROOM_PREFIX + groupId);
      [...socket.rooms]
        .filter(room => room.startsWith(WATCH_ROOM_PREFIX))
        .slice(0, -MAX_WATCHED)
        .forEach(oldest => socket.leave(oldest));
    },
  },
  unwatch_group: {
    summary: 'Stop hearing about a group',
    schema,
    handle: (_services, socket, { groupId }) => {
      socket.leave(WATCH_ROOM_PREFIX + groupId);
    },
  },
};
