import { once } from 'node:events';
import http from 'node:http';
import { eventually } from '../support/eventually.js';
import { signUp } from '../support/people.js';
import { serverForFile } from '../support/testServer.js';

const server = serverForFile({ settings: { databaseConnections: 1 } });

test("a stopping server answers what it took, then lets go of the proxy's kept-alive connection", async () => {
  const { token } = await signUp(server, { card: null });
  const onlyConnection = await server.db.pool.connect();
  const request = http.get(`${server.url}/me`, {
    agent: new http.Agent({ keepAlive: true }),
    headers: { authorization: `Bearer ${token}` },
  });
  await once(server.app.server, 'request');

  const stopped = server.app.close();
  await eventually(() => expect(server.app.server.listening).toBe(false));
  onlyConnection.release();
  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(200);
  response.resume();
  await Promise.all([once(request.socket, 'close'), stopped]);
});
