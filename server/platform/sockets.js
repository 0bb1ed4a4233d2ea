import { Refusal } from '@genchi/domain/errors';
import { createAdapter } from '@socket.io/postgres-adapter';
import Ajv from 'ajv';
import { Server } from 'socket.io';
import { createPool } from './database.js';
import { sessionRoom, userRoom } from './live.js';
import { toRefusal } from './refusals.js';

const ADAPTER_CONNECTIONS = 4;
const MAX_PACKET_BYTES = 64 * 1024;

const emitHere = (io, payload, audiences) => {
  const served = [];
  for (const { event, rooms } of audiences) {
    io.local.to(rooms).except(served).emit(event, payload);
    served.push(...rooms);
  }
};

/**
 * Sends a payload to each socket once, as the `event` of the first audience whose `rooms` hold it.
 * Unlike a broadcast, it serves this process's sockets without waiting for PostgreSQL to tell the others.
 */
export const emitAtOnce = ({ db, io }, payload, audiences) => {
  // Socket.IO reads an empty list of rooms as "everyone".
  const addressed = audiences.filter(({ rooms }) => rooms.length > 0);
  if (addressed.length > 0) {
    db.afterCommit(() => {
      emitHere(io, payload, addressed);
      io.serverSideEmit('relay', payload, addressed);
    });
  }
};

export const createSocketServer = (httpServer, { settings, log }) => {
  const pool = createPool(settings.databaseUrl, {
    size: ADAPTER_CONNECTIONS,
    log,
  });
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: err => log.warn({ err }, 'broadcast failed'),
    }),
  });
  io.on('relay', (payload, audiences) => emitHere(io, payload, audiences));
  return {
    io,
    // Dropping the transport, unlike a disconnect, makes clients try another server.
    dropClients: () => {
      io.engine.close();
    },
    close: async () => {
      await io.of('/').adapter.close();
      await pool.end();
    },
  };
};

/** `events` maps a name to `{ schema, handle(services, socket, payload) }`. Each is acknowledged with `{ ok }` or `{ error }`. */
export const serveSocketEvents = (services, { authenticate, events }) => {
  const { io, log } = services;
  const ajv = new Ajv({ removeAdditional: true });
  const handlers = new Map(
    Object.entries(events).map(([name, { schema, handle }]) => [
      name,
      { isValid: ajv.compile(schema), handle },
    ]),
  );

  const answer = async (socket, name, payload) => {
    try {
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
      const account = await authenticate(socket.handshake.auth.token);
      socket.data = { userId: account.id, sessionId: account.sessionId };
      next();
    } catch (error) {
      const refusal = toRefusal(error, log);
      next(Object.assign(new Error(refusal.code), { data: refusal.toJSON() }));
    }
  });

  io.on('connection', socket => {
    socket.join([
      userRoom(socket.data.userId),
      sessionRoom(socket.data.sessionId),
    ]);
    socket.onAny(async (name, ...parts) => {
      const acknowledge =
        typeof parts.at(-1) === 'function' ? parts.pop() : null;
      const reply = await answer(socket, name, parts[0] ?? {});
      acknowledge?.(reply);
    });
  });
};
