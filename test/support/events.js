import { DAY, HOUR, japanDay, startOfJapanDay } from '@genchi/domain/time';
import { signUpOperator } from './people.js';

const operators = new WeakMap();

// Signs in again once a moved clock has outrun the session.
const asOperator = async (server, path, body) => {
  if (!operators.has(server)) {
    operators.set(server, signUpOperator(server));
  }
  const operator = await operators.get(server);
  if ((await operator.get('/me')).status === 401) {
    operators.delete(server);
    return asOperator(server, path, body);
  }
  return operator.must.post(path, body);
};

/** 18:00 in Japan, some days after the server's clock. */
export const eveningIn = (server, days) =>
  new Date(
    startOfJapanDay(
      japanDay(server.clock.now().getTime() + days * DAY),
    ).getTime() +
      18 * HOUR,
  );

/** A three-hour show, near enough that no hold lapses before it. */
export const listEvent = (
  server,
  { startsAt = eveningIn(server, 5), ...overrides } = {},
) =>
  asOperator(server, '/operator/events', {
    title: 'Blue Comet Arena Tour',
    artistNames: ['Blue Comet'],
    category: 'concert',
    venueName: 'Harbour Arena',
    area: 'tokyo',
    startsAt: new Date(startsAt),
    endsAt: new Date(new Date(startsAt).getTime() + 3 * HOUR),
    ...overrides,
  });
