import { DAY, HOUR } from '@genchi/domain/time';
import { eveningIn } from '../../test/support/events.js';
import { signUpOperator } from '../../test/support/people.js';
import { drainJobs } from '../settle.js';
import { PAST_GROUP, seedGroup, UPCOMING_GROUPS } from './groups.js';
import { ARTIST_ALIASES, listingsFrom } from './listings.js';
import { OPERATOR_EMAIL, seedMembers } from './members.js';

const HISTORY = 6 * DAY;

const listPastShow = (server, operator) => {
  const startsAt = eveningIn(server, 3);
  return operator.must.post('/operator/events', {
    title: 'ヨアケマエ ワンマンライブ「前夜」',
    artistNames: ['ヨアケマエ'],
    category: 'concert',
    venueName: '渋谷 LANTERN',
    area: 'tokyo',
    startsAt,
    endsAt: new Date(startsAt.getTime() + 2 * HOUR),
  });
};

/** Fills a database with no events through the API, so that every row is one the rules could make. */
export const seedIfEmpty = async server => {
  const { clock, services } = server;
  if (await services.db.one('SELECT id FROM events LIMIT 1')) {
    return;
  }
  await server.moveClock(clock.now() - HISTORY);
  const operator = await signUpOperator(server, {
    email: OPERATOR_EMAIL,
    nickname: 'Genchi運営',
    language: 'ja',
  });
  const members = await seedMembers(server);
  await seedGroup(members, await listPastShow(server, operator), PAST_GROUP);
  await server.moveClock(Date.now());

  const events = [];
  for (const listing of listingsFrom(clock.now())) {
    events.push(await operator.must.post('/operator/events', listing));
  }
  for (const group of UPCOMING_GROUPS) {
    const [title, date] = group.at;
    await seedGroup(
      members,
      events.filter(event => event.title.startsWith(title))[date],
      group,
    );
  }
  for (const [name, aliases] of Object.entries(ARTIST_ALIASES)) {
    await operator.must.post('/operator/artists', { name, aliases });
  }
  await members.kana.must.post('/listing-requests', {
    title: 'ぱすてる前線 リリースイベント',
    area: 'osaka',
  });
  await drainJobs(services);
};
