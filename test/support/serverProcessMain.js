import { startStandInServer } from '../../dev/standInServer.js';
import { createMovableClock } from '../stand-ins/movableClock.js';

const { clockOffsetMs, providerLatencyMs, ...options } = JSON.parse(
  process.argv[2],
);

// A test that dies must leave no server behind.
process.once('disconnect', () => process.exit(1));

const server = await startStandInServer({
  ...options,
  clock: createMovableClock(clockOffsetMs),
});
server.provider.setLatency(providerLatencyMs);

process.once('SIGTERM', async () => {
  await server.close();
  process.exit(0);
});
process.send(server.url);
