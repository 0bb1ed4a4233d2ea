import { listRoutes, SOCKET_EVENTS } from '../../../dev/routeTable.js';
import { createClient } from '../../support/client.js';
import { signUpOperator } from '../../support/people.js';
import { serverForFile } from '../../support/testServer.js';
import { AWKWARD_BODIES, awkwardChanges, EFFORT } from './awkwardValues.js';
import { arrangeSituation } from './situation.js';

const SERVER_FAULTS = ['internal_error', 'unavailable'];
const CONFLICT = 409;

const routes = await listRoutes();
const server = serverForFile();
let operator;
let situation;

const rearrange = async () => {
  await server.db.run('DELETE FROM refused_words');
  situation = await arrangeSituation(server, operator);
};
const forgetRates = () => server.db.run('DELETE FROM rate_limits');

beforeAll(async () => {
  operator = await signUpOperator(server);
});

beforeEach(() => (!situation || situation.isChanged ? rearrange() : undefined));

const fieldsOf = parts =>
  Object.entries(parts).flatMap(([part, whole]) =>
    Object.entries(whole?.properties ?? {}).map(([name, schema]) => ({
      part,
      name,
      schema,
    })),
  );

const compose = (fields, changes, url) => {
  const parts = { params: {}, querystring: {}, headers: {}, body: {} };
  for (const [{ part, name }, value] of [
    ...fields.map(field => [field, situation.plausible(field, url)]),
    ...changes,
  ]) {
    parts[part][name] = value;
  }
  return parts;
};

// A lone surrogate has no UTF-8, so it travels as the bytes that a careless client would send.
const inUrl = value =>
  encodeURIComponent(
    (typeof value === 'string'
      ? value
      : String(JSON.stringify(value))
    ).toWellFormed(),
  )
    .replaceAll('%EF%BF%BD', '%ED%A0%80')
    .slice(0, 4500);

const given = values =>
  Object.entries(values).filter(([, value]) => value !== undefined);

const send = async (
  route,
  { params, querystring, headers, body },
  [type, rawBody] = ['application/json', JSON.stringify(body)],
) => {
  const isRead = route.method === 'GET';
  if (!isRead || route.rateLimit) {
    await forgetRates();
  }
  const path = route.url.replace(/:(\w+)/g, (_, name) => inUrl(params[name]));
  const query = given(querystring).map(
    ([name, value]) => `${name}=${inUrl(value)}`,
  );
  const response = await fetch(`${server.url}${path}?${query.join('&')}`, {
    method: route.method,
    headers: {
      ...Object.fromEntries(
        given(headers).map(([name, value]) => [name, inUrl(value)]),
      ),
      authorization: `Bearer ${situation.callerOf(route).token}`,
      'content-type': type,
    },
    body: isRead ? undefined : rawBody,
  });
  situation.isChanged ||= response.ok && !isRead;
  return {
    status: response.status,
    isJson: response.headers.get('content-type')?.includes('json'),
    text: await response.text(),
  };
};

const isOrderly = ({ status, isJson, text }) =>
  status < 400 ||
  (status < 500 && (!isJson || Boolean(JSON.parse(text).error.code)));

const briefly = value => JSON.stringify(value).slice(0, 150);
const named = changes =>
  briefly(changes.map(([field, value]) => [field.name, value]));

test.each(routes)('$method $url takes awkward input calmly', async route => {
  const { params, querystring, headers, body } = route.schema;
  const fields = fieldsOf({ params, querystring, headers, body });
  const faults = [];
  let freshStarts = EFFORT;
  for (const changes of [[], ...awkwardChanges(fields)]) {
    const attempt = () => send(route, compose(fields, changes, route.url));
    let reply = await attempt();
    // An earlier case that succeeded would otherwise shield the code from this one.
    if (reply.status === CONFLICT && situation.isChanged && freshStarts-- > 0) {
      await rearrange();
      reply = await attempt();
    }
    if (!isOrderly(reply)) {
      faults.push(`${reply.status} for ${named(changes)}`);
    }
  }
  for (const awkwardBody of route.method === 'GET' ? [] : AWKWARD_BODIES) {
    const reply = await send(
      route,
      compose(fields, [], route.url),
      awkwardBody,
    );
    if (!isOrderly(reply)) {
      faults.push(`${reply.status} for ${briefly(awkwardBody)}`);
    }
  }
  expect(faults).toEqual([]);
});

test.each(Object.keys(SOCKET_EVENTS))(
  'the socket event %s takes awkward input calmly',
  async event => {
    const fields = fieldsOf({ body: SOCKET_EVENTS[event].schema });
    const payloads = awkwardChanges(fields).map(
      changes => compose(fields, changes).body,
    );
    const faults = [];
    for (const payload of [...payloads, null, 'x', 1, [], Buffer.from([0])]) {
      await forgetRates();
      const socket = await situation.member.connect();
      const { error } = await socket.emitWithAck(event, payload);
      socket.close();
      if (SERVER_FAULTS.includes(error?.code)) {
        faults.push(briefly(payload));
      }
    }
    expect(faults).toEqual([]);
  },
);

test.each([
  ['huge', `2["message",{"text":"${'a'.repeat(100_000)}"}]`],
  [
    'deeply nested',
    `2["message",{"text":${'['.repeat(30_000)}${']'.repeat(30_000)}}]`,
  ],
  ['malformed', '2{"'],
  ['reserved', '2["error"]'],
  ['nameless', '2[{"toString":1}]'],
])('a %s packet leaves the server serving', async (_kind, packet) => {
  const socket = await situation.member.connect();
  socket.io.engine.write(packet);
  await Promise.allSettled([socket.emitWithAck('leave_channel')]);
  socket.close();
  expect((await situation.member.connect()).connected).toBe(true);
});

test.each([[null], [1], ['\0'], [{ a: 1 }], [['x']]])(
  'the socket token %j is refused',
  async token => {
    await expect(createClient(server.url, token).connect()).rejects.toThrow(
      'unauthorized',
    );
  },
);

test('nothing that was accepted makes a job fail', async () => {
  await server.settle();
  expect(
    await server.db.all(
      'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
    ),
  ).toEqual([]);
});
