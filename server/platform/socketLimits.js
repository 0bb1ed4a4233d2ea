import { Refusal } from '@genchi/domain/errors';

// These guard this process's own memory and event loop, so they are counted here and not in the database.

export const SOCKET_LIMITS = {
  packetBytes: 64 * 1024,
  packetsPerWindow: 300,
  charactersPerWindow: 250_000,
  windowMs: 10_000,
  waitingEvents: 100,
  unsentPackets: 500,
  socketsPerMember: 10,
  signInMs: 15_000,
};

const FLOODED = Symbol('flooded');

/** Dropping the transport, unlike a disconnect, makes a client reconnect and fetch what it missed. */
export const drop = connection => connection.close(true);

/** Drops a connection that floods the server, or that has stopped reading. */
export const policeConnection = connection => {
  let windowEndsAt = 0;
  let received = 0;
  let characters = 0;
  let unsent = 0;
  connection.on('packet', ({ data = '' }) => {
    if (performance.now() > windowEndsAt) {
      windowEndsAt = performance.now() + SOCKET_LIMITS.windowMs;
      received = 0;
      characters = 0;
    }
    characters += data.length;
    if (
      ++received > SOCKET_LIMITS.packetsPerWindow ||
      characters > SOCKET_LIMITS.charactersPerWindow
    ) {
      connection.emit(FLOODED);
      drop(connection);
    }
  });
  connection.on('packetCreate', () => {
    if (++unsent > SOCKET_LIMITS.unsentPackets) {
      drop(connection);
    }
  });
  connection.on('flush', () => {
    unsent = 0;
  });
};

/** Gives what admits a member's connection. One who floods stays out for a window, or reconnecting would renew their allowance. */
export const createFloodBar = () => {
  const barred = new Set();
  return (userId, connection) => {
    if (barred.has(userId)) {
      throw new Refusal('rate_limited');
    }
    connection.once(FLOODED, () => {
      barred.add(userId);
      setTimeout(() => barred.delete(userId), SOCKET_LIMITS.windowMs).unref();
    });
  };
};

/** The oldest gives way: after a change of network it is usually a dead one. */
export const trimRoom = (namespace, room) => {
  const socketIds = namespace.adapter.rooms.get(room);
  if (socketIds.size > SOCKET_LIMITS.socketsPerMember) {
    const [oldest] = socketIds;
    namespace.sockets.get(oldest).disconnect(true);
  }
};
