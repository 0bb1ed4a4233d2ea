import { once } from 'node:events';
import { SEND_LIMIT } from '@genchi/domain/chat';
import { enter, formChat, storedTexts } from '../../support/chat.js';
import { signUpOperator } from '../../support/people.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();
const startPeer = () => startServerProcess(server);

describe('with a second process', () => {
  let peer;
  beforeAll(async () => {
    peer = await startPeer();
  });
  afterAll(() => peer.stop());

  const enterApart = ({ members, channelId }) =>
    Promise.all([
      enter(members[0], channelId),
      enter(members[1].via(peer.url), channelId),
    ]);

  test('messages cross once and in order', async () => {
    const [here, there] = await enterApart(await formChat(server, [{}, {}]));
    const lines = Array.from({ length: 40 }, (_, line) => String(line));
    await Promise.all(lines.map(line => here.say(line)));

    await there.hears(lines);
    await here.hears(lines);
  });

  test('the longest message crosses, though it is far past what NOTIFY carries', async () => {
    const [here, there] = await enterApart(await formChat(server, [{}, {}]));
    const text = '👨‍👩‍👧‍👦'.repeat(1000);
    await here.say(text);

    await there.hears([text]);
  });

  test('retries and the send limit are shared', async () => {
    const { members, channelId } = await formChat(server, [{}]);
    const [here, there] = await enterApart({
      members: [members[0], members[0]],
      channelId,
    });
    const replies = await Promise.all(
      [here, there].flatMap((socket, side) => [
        socket.say('retried', 'key'),
        ...Array.from({ length: SEND_LIMIT.max }, () =>
          socket.say(`from ${side}`),
        ),
      ]),
    );

    const stored = replies
      .filter(reply => reply.ok)
      .map(reply => reply.message.id);
    expect(stored).toHaveLength(SEND_LIMIT.max + 1);
    expect(new Set(stored).size).toBe(SEND_LIMIT.max);
  });

  test('a suspension closes the socket on the other server, and no new one opens', async () => {
    const chat = await formChat(server, [{}, {}]);
    const [, there] = await enterApart(chat);
    const operator = await signUpOperator(server);
    await Promise.all([
      once(there, 'disconnect'),
      operator.must.post(`/operator/users/${chat.members[1].id}/suspend`, {
        note: 'Recruiting',
      }),
    ]);

    await expect(chat.members[1].via(peer.url).connect()).rejects.toThrow(
      'suspended',
    );
  });

  test('after each lost database connection, clients are made to catch up and messages cross again', async () => {
    const chat = await formChat(server, [{}, {}]);
    let sockets = await enterApart(chat);
    for (const text of ['first outage', 'second outage']) {
      await Promise.all([
        ...sockets.map(socket => once(socket, 'disconnect')),
        server.db.run(
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE datname = current_database() AND application_name = 'genchi peer link'`,
        ),
      ]);
      sockets = await enterApart(chat);
      await sockets[0].say(text);
      await sockets[1].hears([text]);
    }
  });
});

test.each(['stop', 'kill'])(
  'after a %s, clients are free to reconnect and every acknowledged message is kept',
  async end => {
    const { members, channelId } = await formChat(server, [{}]);
    const peer = await startPeer();
    const socket = await enter(members[0].via(peer.url), channelId);
    const unreachable = await enter(members[0].via(peer.url), channelId);
    unreachable.io.engine.transport.ws.pause();
    await socket.say('kept');
    const [[reason]] = await Promise.all([
      once(socket, 'disconnect'),
      peer[end](),
    ]);

    expect(reason).toBe('transport close');
    expect(await storedTexts(members[0], channelId)).toEqual(['kept']);
    unreachable.io.engine.transport.ws.terminate();
  },
);
