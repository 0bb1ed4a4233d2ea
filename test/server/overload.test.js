import { signUp } from '../support/people.js';
import { serverForFile } from '../support/testServer.js';

const server = serverForFile({ settings: { databaseConnections: 1 } });

test('past its capacity the server refuses requests, sockets and their events, finishes what it took, and recovers', async () => {
  const member = await signUp(server, { card: null });
  const socket = await member.connect();
  const leaveChat = () =>
    socket.emitWithAck('leave_channel', { channelId: member.id });
  await leaveChat();
  const onlyConnection = await server.db.pool.connect();
  const requests = Array.from({ length: 60 }, () => member.get('/me'));

  const refused = await Promise.race(requests);
  expect([
    refused.status,
    refused.code,
    refused.headers.get('retry-after'),
  ]).toEqual([503, 'unavailable', '1']);
  expect((await member.get('/health/live')).status).toBe(200);
  expect((await leaveChat()).error.code).toBe('unavailable');
  await expect(member.connect()).rejects.toThrow('unavailable');

  onlyConnection.release();
  const statuses = (await Promise.all(requests)).map(reply => reply.status);
  expect(new Set(statuses)).toEqual(new Set([200, 503]));
  expect((await member.get('/me')).status).toBe(200);
  expect(await leaveChat()).toEqual({ ok: true });
});
