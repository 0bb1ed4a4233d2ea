import { once } from 'node:events';
import { SEND_LIMIT } from '@genchi/domain/chat';
import { inTransaction } from '../../../server/platform/database.js';
import { emitTo, userRoom } from '../../../server/platform/live.js';
import { enter, formChat, storedTexts } from '../../support/chat.js';
import { eventually } from '../../support/eventually.js';
import { newEmail, signUpOperator } from '../../support/people.js';
import { block } from '../../support/safety.js';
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

  test('signing out on one server ends the session and its socket on the other', async () => {
    const chat = await formChat(server, [{}, {}]);
    const [, there] = await enterApart(chat);
    const member = chat.members[1];
    await member.via(peer.url).must.get('/me');
    await Promise.all([
      once(there, 'disconnect'),
      member.must.post('/auth/sign-out'),
    ]);

    expect((await member.via(peer.url).get('/me')).code).toBe('unauthorized');
  });

  test('a block made on one server holds on the other from the next message', async () => {
    const chat = await formChat(server);
    const [blocker, blocked] = await enterApart(chat);
    const bystander = await enter(chat.members[2], chat.channelId);
    await blocked.say('before');
    await blocker.hears(['before']);

    await block(...chat.members);
    await blocked.say('hidden');
    await bystander.hears(['before', 'hidden']);
    await blocker.say('also hidden');
    await bystander.say('last');

    await blocker.hears(['before', 'also hidden', 'last']);
    await blocked.hears(['before', 'hidden', 'last']);
    expect(
      await storedTexts(chat.members[0].via(peer.url), chat.channelId),
    ).toEqual(['also hidden', 'last']);
  });

  test('taking turns between servers earns no more requests than staying on one', async () => {
    const countCodesSent = async urls => {
      const email = newEmail();
      const replies = await Promise.all(
        Array.from({ length: 8 }, (_, turn) =>
          server.visitor
            .via(urls[turn % urls.length])
            .post('/auth/code', { email }),
        ),
      );
      return replies.filter(reply => reply.code !== 'rate_limited').length;
    };
    const onOne = await countCodesSent([server.url]);

    expect(onOne).toBeGreaterThan(0);
    expect(onOne).toBeLessThan(8);
    expect(await countCodesSent([server.url, peer.url])).toBe(onOne);
  });

  test('all that one commit announces crosses, in order, however much it is', async () => {
    const chat = await formChat(server, [{}, {}]);
    const [, there] = await enterApart(chat);
    const news = Array.from({ length: 200 }, (_, at) => ({
      at: new Date(at),
      left: undefined,
    }));
    await inTransaction(server.services, async tx =>
      news.forEach(item =>
        emitTo(tx, [userRoom(chat.members[1].id)], 'news', item),
      ),
    );

    await eventually(() =>
      expect(there.heard('news')).toEqual(JSON.parse(JSON.stringify(news))),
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
