import { findSettledViolations } from './invariants.js';
import { serverForFile } from './testServer.js';

/** A Jest file's server, whose groups and books must be in order after each test. */
export const checkedServerForFile = options => {
  const server = serverForFile(options);
  afterEach(async () => {
    server.provider.clearFaults();
    await server.settle();
    expect(await findSettledViolations(server)).toEqual([]);
  });
  return server;
};
