import { once } from 'node:events';
import { createServer } from 'node:http';
import { Refusal } from '@genchi/domain/errors';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  queryOnce,
} from '../../dev/databases.js';
import { createDatabase } from '../../server/platform/database.js';
import { userRoom } from '../../server/platform/live.js';
import { migrate } from '../../server/platform/migrate.js';
import { SOCKET_LIMITS } from '../../server/platform/socketLimits.js';
import {
  createSocketServer,
  serveSocketEvents,
} from '../../server/platform/sockets.js';
import { createClient } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { newDatabaseUrl } from '../support/testServer.js';

const settings = { databaseUrl: newDatabaseUrl() };
const log = { warn: () => {}, error: () => {} };
const times = (count, make) => Array.from({ length: count }, make);
let stop;

beforeAll(async () => {
  await createDatabaseIfMissing(settings.databaseUrl);
  await migrate(settings.databaseUrl);
});
afterEach(() => stop?.());
afterAll(() => dropDatabase(settings.databaseUrl));

/** The socket layer alone, with one event, where a token is its holder's id. */
const serve = async ({
  handle = () => {},
  authenticate = async token => ({ id: token, sessionId: token }),
} = {}) => {
  const http = createServer();
  const { io, dropClients, close } = createSocketServer(http, {
    settings,
    log,
  });
  serveSocketEvents(
    { io, log, db: createDatabase(new pg.Pool()) },
    { authenticate, events: { work: { schema: { type: 'object' }, handle } } },
  );
  await once(http.listen(0, '127.0.0.1'), 'listening');
  stop = async () => {
    stop = null;
    dropClients();
    await Promise.all([once(http.close(), 'close'), close()]);
  };
  const url = `http://127.0.0.1:${http.address().port}`;
  return { io, connect: token => createClient(url, token).connect() };
};

test('unknown events and odd payloads are refused, and the socket lives on', async () => {
  const socket = await (await serve()).connect('a');

  for (const event of [
    ['constructor', {}],
    [7],
    ['work', 'text'],
    ['work', []],
  ]) {
    expect((await socket.emitWithAck(...event)).error.code).toBe(
      'invalid_request',
    );
  }
  expect(await socket.emitWithAck('work', {})).toEqual({ ok: true });
});

test('a flooding socket gets one turn at a time, is refused, then dropped and kept out, while others are served', async () => {
  let started = 0;
  const { connect } = await serve({
    handle: (_services, _socket, { hangs }) =>
      hangs && new Promise(() => started++),
  });
  const [flooder, other] = await Promise.all([connect('a'), connect('b')]);
  const flood = count =>
    times(count, () => flooder.emit('work', { hangs: true }));

  flood(SOCKET_LIMITS.waitingEvents);
  expect((await flooder.emitWithAck('work', {})).error.code).toBe(
    'rate_limited',
  );
  flood(SOCKET_LIMITS.packetsPerWindow);
  await once(flooder, 'disconnect');

  expect(started).toBe(1);
  await expect(connect('a')).rejects.toThrow('rate_limited');
  expect(await other.emitWithAck('work', {})).toEqual({ ok: true });
});

test('a few very large packets are a flood too', async () => {
  const socket = await (await serve()).connect('a');
  const text = 'x'.repeat(SOCKET_LIMITS.charactersPerWindow / 20);
  times(18, () => socket.emit('work', { text }));
  expect(await socket.emitWithAck('work', { text })).toEqual({ ok: true });

  socket.emit('work', { text });
  await once(socket, 'disconnect');
});

test('a socket that stops reading is dropped, and its neighbour misses nothing', async () => {
  const { io, connect } = await serve();
  const [stalled, reader] = await Promise.all([connect('a'), connect('a')]);
  stalled.io.engine.transport.ws.pause();

  let sent = 0;
  while (io.of('/').sockets.has(stalled.id) && sent < 5000) {
    times(100, () =>
      io.local.to(userRoom('a')).emit('news', 'x'.repeat(20_000)),
    );
    sent += 100;
    await reader.emitWithAck('work', {});
  }

  expect([...io.of('/').sockets.keys()]).toEqual([reader.id]);
  expect(reader.heard('news')).toHaveLength(sent);
  stalled.io.engine.transport.ws.terminate();
});

test("a member's oldest socket gives way past the limit", async () => {
  const { io, connect } = await serve();
  const oldest = await connect('a');
  await Promise.all([
    once(oldest, 'disconnect'),
    ...times(SOCKET_LIMITS.socketsPerMember, () => connect('a')),
  ]);

  expect(io.of('/').sockets.size).toBe(SOCKET_LIMITS.socketsPerMember);
});

test('a session revoked during the handshake keeps no socket', async () => {
  let isRevoked = false;
  const { io, connect } = await serve({
    authenticate: async token => {
      if (isRevoked) {
        throw new Refusal('unauthorized');
      }
      isRevoked = true;
      return { id: token, sessionId: token };
    },
  });
  const socket = await connect('a');

  await eventually(() => expect(socket.connected).toBe(false));
  expect(io.of('/').sockets.size).toBe(0);
});

test("a peer's payloads arrive at every size around NOTIFY's limit", async () => {
  const socket = await (await serve()).connect('a');
  const peer = createSocketServer(createServer(), { settings, log });
  const payloads = times(300, (_, extra) => 'x'.repeat(7750 + extra));
  payloads.forEach(payload => peer.io.to(userRoom('a')).emit('news', payload));

  await eventually(() =>
    expect(socket.heard('news').length).toBe(payloads.length),
  ).finally(peer.close);
});

test('closing straight after starting leaves no database connection', async () => {
  await createSocketServer(createServer(), { settings, log }).close();

  await eventually(async () =>
    expect(
      await queryOnce(
        settings.databaseUrl,
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'genchi peer link'`,
      ),
    ).toEqual([]),
  );
});
