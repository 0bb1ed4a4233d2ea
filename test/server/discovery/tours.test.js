import { DAY } from '@genchi/domain/time';
import { tourKey } from '../../../server/features/discovery/tours.js';
import { eveningIn, listEvent } from '../../support/events.js';
import { signUp, signUpOperator } from '../../support/people.js';
import { newsFor } from '../../support/search.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

const fanOf = (...favouriteArtists) =>
  signUp(server, { card: null, favouriteArtists });

const listDate = async (artistNames, title, details) => {
  const event = await listEvent(server, {
    artistNames,
    title,
    startsAt: eveningIn(server, 40),
    ...details,
  });
  await server.drainJobs();
  return event;
};

const announcedTo = async fan =>
  (await newsFor(server, fan, 'artist_listed')).map(({ eventId }) => eventId);

test.each([
  ['TOUR 2027「灯」大阪公演', 'osaka'],
  ['TOUR 2027「灯」 横浜公演 DAY2', 'kanagawa'],
  ['ＴＯＵＲ ２０２７「灯」（追加公演）', 'tokyo'],
  ['Tour 2027「灯」 in Nagoya', 'aichi'],
  ['TOUR 2027「灯」 - Fukuoka 8/8 夜の部', 'fukuoka'],
  ['TOUR 2027「灯」 Harbour Arena 2日目', 'tokyo'],
])('%s is a date of the same tour', (title, area) => {
  expect(tourKey({ title, area, venueName: 'Harbour Arena' })).toBe(
    'tour2027灯',
  );
});

test('a tour listed one date at a time is announced once, and so is the next tour', async () => {
  const fan = await fanOf('ＬＡＮＴＥＲＮ');
  const opener = await listDate(['Lantern'], 'Glow Tour 東京公演');
  await listDate(['Lantern'], 'Glow Tour: one more night by the sea');
  await server.advanceClock(2 * DAY);
  await listDate(['Lantern'], 'Glow Tour 札幌公演', { area: 'hokkaido' });
  expect(await announcedTo(fan)).toEqual([opener.id]);

  const next = await listDate(['Lantern'], 'Winter Hall Tour');
  expect(await announcedTo(fan)).toEqual([opener.id, next.id]);
});

test('a festival with two favourites is announced once', async () => {
  const fan = await fanOf('!!!', 'Kite');
  const festival = await listDate(['Kite', '!!!', 'Moss'], 'Hill Festival');
  expect(await announcedTo(fan)).toEqual([festival.id]);
});

test('a favourite written as an alias counts', async () => {
  const operator = await signUpOperator(server);
  await operator.must.post('/operator/artists', {
    name: 'SEVENTEEN',
    aliases: ['セブチ'],
  });
  const fan = await fanOf('せぶち');
  const { id } = await listDate(['SEVENTEEN'], 'Right Here');
  expect(await newsFor(server, fan, 'artist_listed')).toMatchObject([
    { eventId: id, title: 'New from SEVENTEEN' },
  ]);
  expect((await fan.must.get('/discovery')).favourites).toMatchObject([{ id }]);
});

test("other artists' fans and those who turned it off hear nothing", async () => {
  const [other, quiet] = [await fanOf('Moss'), await fanOf('Ember')];
  await quiet.must.patch('/me', { preferences: { artistNotices: false } });
  await listDate(['Ember'], 'First Spark');
  expect(await announcedTo(other)).toEqual([]);
  expect(await announcedTo(quiet)).toEqual([]);
});
