import { randomBytes } from 'node:crypto';
import { dropDatabase, siblingDatabaseUrl } from '../../dev/databases.js';
import { drainJobs, settle } from '../../dev/settle.js';
import { startStandInServer } from '../../dev/standInServer.js';
import { createClient } from './client.js';

// Several servers run at once, and PostgreSQL allows 100 connections unless told otherwise.
export const DATABASE_CONNECTIONS = 5;

export const newDatabaseUrl = () =>
  siblingDatabaseUrl(`genchi_test_${randomBytes(6).toString('hex')}`);

/** A server on a database of its own, which closing it drops. */
export const startTestServer = async ({
  databaseUrl = newDatabaseUrl(),
  settings,
  ...options
} = {}) => {
  const server = await startStandInServer({
    databaseUrl,
    settings: { databaseConnections: DATABASE_CONNECTIONS, ...settings },
    ...options,
  });
  return {
    ...server,
    databaseUrl,
    db: server.services.db,
    visitor: createClient(server.url),
    drainJobs: () => drainJobs(server.services),
    settle: () => settle(server.services),
    advanceClock: ms => server.moveClock(server.clock.now().getTime() + ms),
    close: async () => {
      await server.close();
      await dropDatabase(databaseUrl);
    },
  };
};

/** One server for a Jest file; the returned object is filled before the first test. */
export const serverForFile = options => {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close?.());
  return server;
};
