import { listRoutes, SOCKET_EVENTS } from '../../../dev/routeTable.js';
import { serverForFile } from '../../support/testServer.js';
import { IN, ROLES, ROUTE_RULES, SOCKET_RULES } from './rules.js';
import { addressIn, buildWorld, inputIn } from './world.js';

const DENIALS = [
  'unauthorized',
  'signup_required',
  'suspended',
  'forbidden',
  'not_found',
  'blocked',
  'not_in_group',
  'not_starter',
];

// These change who people are to the group, so each gets a world of its own.
const CHANGES_ROLES = [
  'POST /auth/sign-out',
  'DELETE /me',
  'POST /groups/:id/join',
  'POST /groups/:id/leave',
];

// To whoever has just taken a seat, or holds a member's signed link.
const GIVES_THE_SPOT = ['POST /groups/:id/join', 'GET /calendar/:id'];

const server = serverForFile();
const routes = (await listRoutes()).map(route => [
  `${route.method} ${route.url}`,
  route,
]);
let sharedWorld;
beforeAll(async () => {
  sharedWorld = await buildWorld(server);
});

const secretsFrom = async (
  role,
  { cast, everyone, group, message, starter },
) => {
  const viewer = cast[role];
  const paymentIds = await server.db.all(
    `SELECT unnest(ARRAY[id::text, provider_intent_id, customer_id, card_id]) AS id
     FROM payments WHERE user_id IS DISTINCT FROM $1`,
    [viewer.id],
  );
  return [
    ...everyone
      .filter(person => person !== viewer)
      .flatMap(({ email, user }) => [email, user?.birthDate]),
    ...paymentIds.map(({ id }) => id),
    ...(role === 'member' ? [] : [group.meetSpot, message.text]),
    ...(['blocked', 'signedOut'].includes(role) ? [starter.nickname] : []),
  ].filter(Boolean);
};

/** Has each role make one attempt. Gives how each was met, and any secret that a reply gave away. */
const walk = async (world, attempt) => {
  const met = {};
  const leaks = [];
  for (const role of ROLES) {
    const reply = await attempt(world.cast[role]);
    const code = reply.error?.code;
    expect(code).not.toBe('internal_error');
    met[role] = DENIALS.includes(code) ? code : IN;
    const secrets = await secretsFrom(role, world);
    leaks.push(
      ...secrets
        .filter(secret => JSON.stringify(reply).includes(secret))
        .map(secret => ({ role, secret })),
    );
  }
  return { met, leaks };
};

test('every route and socket event has a stated rule, and no rule is left over', () => {
  expect([...ROUTE_RULES.keys()].sort()).toEqual(
    routes.map(([name]) => name).sort(),
  );
  expect([...SOCKET_RULES.keys()].sort()).toEqual(
    Object.keys(SOCKET_EVENTS).sort(),
  );
});

test.each(Object.entries(SOCKET_EVENTS))(
  'socket event %s',
  async (name, { schema }) => {
    const attempt = person =>
      person.connect().then(
        socket =>
          socket
            .emitWithAck(name, inputIn(sharedWorld, schema))
            .finally(() => socket.close()),
        refusal => ({ error: refusal.data }),
      );
    expect(await walk(sharedWorld, attempt)).toEqual({
      met: SOCKET_RULES.get(name),
      leaks: [],
    });
  },
);

test.each(routes)('%s', async (name, { method, url, schema }) => {
  const world = CHANGES_ROLES.includes(name)
    ? await buildWorld(server)
    : sharedWorld;
  const { met, leaks } = await walk(world, async person => {
    const send = person[method.toLowerCase()];
    return (await send(addressIn(world, url), inputIn(world, schema.body)))
      .body;
  });

  const isMeant = ({ role, secret }) =>
    (url.startsWith('/operator/') && role === 'operator') ||
    (GIVES_THE_SPOT.includes(name) && secret === world.group.meetSpot);
  expect(met).toEqual(ROUTE_RULES.get(name));
  expect(leaks.filter(leak => !isMeant(leak))).toEqual([]);
});

test('the walk notices a secret when a reply holds one', async () => {
  const { starter } = sharedWorld;
  const { leaks } = await walk(
    sharedWorld,
    async person => (await person.get(`/operator/users/${starter.id}`)).body,
  );
  expect(leaks).toEqual([{ role: 'operator', secret: starter.email }]);
});
