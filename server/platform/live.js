// What features use to reach open apps on any server process. Inside a transaction, each waits for the commit.

export const userRoom = userId => `user:${userId}`;
export const sessionRoom = sessionId => `session:${sessionId}`;

// Socket.IO reads an empty list of rooms as "everyone".
const inRooms = ({ db, io }, rooms, act) => {
  if (rooms.length > 0) {
    db.afterCommit(() => act(io.to(rooms)));
  }
};

export const emitTo = (services, rooms, event, payload) =>
  inRooms(services, rooms, sockets => sockets.emit(event, payload));

export const closeSockets = (services, rooms) =>
  inRooms(services, rooms, sockets => sockets.disconnectSockets(true));

/** Has these members' apps fetch again whatever they hold under the given topics. */
export const announceChange = (services, userIds, topics) =>
  emitTo(services, userIds.map(userRoom), 'changed', { topics });
