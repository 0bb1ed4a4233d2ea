import { Refusal } from '@genchi/domain/errors';
import { createAdapter } from '@socket.io/postgres-adapter';
import Ajv from 'ajv';
import { Server } from 'socket.io';
import { serveRelays, sessionRoom, userRoom } from './live.js';
import { isOverloaded } from './overload.js';
import { createPeerLink } from './peerLink.js';
import { toRefusal } from './refusals.js';
import {
  createFloodBar,
  drop,
  policeConnection,
  SOCKET_LIMITS,
  trimRoom,
} from './socketLimits.js';

// NOTIFY takes fewer than 8,000 bytes; the adapter's default would lose a payload of exactly that size.
const MAX_NOTIFY_BYTES = 7999;

export const createSocketServer = (httpServer, { settings, log }) => {
  let isStopping = false;
  // While the link was down, sockets may have missed a message or their own revocation.
  const link = createPeerLink({ settings, log }, () =>
    io.of('/').sockets.forEach(socket => drop(socket.conn)),
  );
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: SOCKET_LIMITS.packetBytes,
    connectTimeout: SOCKET_LIMITS.signInMs,
    allowRequest: (_request, decide) =>
      link.firstListening.then(() => decide(null, !isStopping)),
    adapter: createAdapter(link, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler: err => log.warn({ err }, 'broadcast failed'),
    }),
  });
  serveRelays(io);
  io.engine.on('connection', policeConnection);

  // A phone without signal never answers a closing handshake, which would hold up the stop.
  const upgraded = new Set();
  httpServer.on('upgrade', (_request, stream) => {
    upgraded.add(stream.on('close', () => upgraded.delete(stream)));
  });

  return {
    io,
    /** Clients then reconnect, to another server. */
    dropClients: () => {
      isStopping = true;
      io.engine.close();
      upgraded.forEach(stream => stream.destroy());
    },
    close: async () => {
      await io.of('/').adapter.close();
      await link.close();
    },
  };
};

/** `events` maps a name to `{ schema, handle(services, socket, payload) }`. Each is acknowledged with `{ ok }` or `{ error }`. */
export const serveSocketEvents = (services, { authenticate, events }) => {
  const { db, io, log } = services;
  const passFloodBar = createFloodBar();
  const ajv = new Ajv({ removeAdditional: true });
  const handlers = new Map(
    Object.entries(events).map(([name, { schema, handle }]) => [
      name,
      { isValid: ajv.compile(schema), handle },
    ]),
  );

  const refuseIfOverloaded = () => {
    if (isOverloaded(db)) {
      throw new Refusal('unavailable');
    }
  };

  const answer = async (socket, name, payload) => {
    try {
      refuseIfOverloaded();
      const handler = handlers.get(name);
      if (!handler?.isValid(payload)) {
        throw new Refusal('invalid_request');
      }
      return { ok: true, ...(await handler.handle(services, socket, payload)) };
    } catch (error) {
      return { error: toRefusal(error, log).toJSON() };
    }
  };

  io.use(async (socket, next) => {
    try {
      refuseIfOverloaded();
      const account = await authenticate(socket.handshake.auth.token);
      passFloodBar(account.id, socket.conn);
      socket.data = { userId: account.id, sessionId: account.sessionId };
      next();
    } catch (error) {
      const refusal = toRefusal(error, log);
      next(Object.assign(new Error(refusal.code), { data: refusal.toJSON() }));
    }
  });

  io.on('connection', socket => {
    const { userId, sessionId } = socket.data;
    socket.join([userRoom(userId), sessionRoom(sessionId)]);
    trimRoom(socket.nsp, userRoom(userId));

    // A revocation during the handshake found the socket in no room, so the session is checked once more.
    let turn = authenticate(socket.handshake.auth.token).then(
      () => {},
      () => drop(socket.conn),
    );
    let waiting = 0;

    // One event at a time keeps a sender's order, and holds a socket to one database connection.
    socket.onAny((name, ...parts) => {
      const acknowledge =
        typeof parts.at(-1) === 'function' ? parts.pop() : () => {};
      if (waiting >= SOCKET_LIMITS.waitingEvents) {
        acknowledge({ error: new Refusal('rate_limited').toJSON() });
        return;
      }
      waiting += 1;
      turn = turn.then(async () => {
        if (socket.connected) {
          acknowledge(await answer(socket, name, parts[0] ?? {}));
        }
        waiting -= 1;
      });
    });
  });
};
