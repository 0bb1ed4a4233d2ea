// What features use to reach open apps on any server process. Inside a transaction, each waits for the commit.

export const userRoom = userId => `user:${userId}`;
export const sessionRoom = sessionId => `session:${sessionId}`;

const unrelayed = new WeakMap();

// A broadcast encodes its payload even when it reaches nobody, as most do on any one process.
const emitHere = (io, { payload, audiences }) => {
  const { rooms: socketsIn } = io.sockets.adapter;
  const served = [];
  for (const { event, rooms } of audiences) {
    const socketIds = rooms
      .flatMap(room => [...(socketsIn.get(room) ?? [])])
      .filter(socketId => !served.includes(socketId));
    if (socketIds.length > 0) {
      io.local.to(socketIds).emit(event, payload);
      served.push(...socketIds);
    }
  }
};

const relayNow = io => {
  if (unrelayed.has(io)) {
    // As text, since the adapter would pack a large object in a way that turns undefined into null.
    io.serverSideEmit('relay', JSON.stringify(unrelayed.get(io)));
    unrelayed.delete(io);
  }
};

// All that one commit announces reaches the other processes as one notification.
const relay = (io, emission) => {
  if (!unrelayed.has(io)) {
    unrelayed.set(io, []);
    process.nextTick(relayNow, io);
  }
  unrelayed.get(io).push(emission);
};

export const serveRelays = io =>
  io.on('relay', emissions =>
    JSON.parse(emissions).forEach(emission => emitHere(io, emission)),
  );

/**
 * Sends a payload to each socket once, as the `event` of the first audience whose `rooms` hold it.
 * Unlike a broadcast, it serves this process's sockets without waiting for PostgreSQL to tell the others.
 */
export const emitToAudiences = ({ db, io }, payload, audiences) => {
  // Socket.IO reads an empty list of rooms as "everyone".
  const addressed = audiences.filter(({ rooms }) => rooms.length > 0);
  if (addressed.length > 0) {
    const emission = { payload, audiences: addressed };
    db.afterCommit(() => {
      emitHere(io, emission);
      relay(io, emission);
    });
  }
};

export const emitTo = (services, rooms, event, payload) =>
  emitToAudiences(services, payload, [{ event, rooms }]);

export const closeSockets = ({ db, io }, rooms) => {
  if (rooms.length > 0) {
    db.afterCommit(() => {
      // Whatever explains the closing has to arrive first.
      relayNow(io);
      io.to(rooms).disconnectSockets(true);
    });
  }
};

/** Has these members' apps fetch again whatever they hold under the given topics. */
export const announceChange = (services, userIds, topics) =>
  emitTo(services, userIds.map(userRoom), 'changed', { topics });
