import { HOUR, japanDay } from '@genchi/domain/time';
import { eveningIn, listEvent } from '../../support/events.js';
import { signIn, signUp, signUpOperator } from '../../support/people.js';
import { searchFor, titlesFound } from '../../support/search.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();
let fan;
let operator;

const SHOWS = [
  ['Night Sky Tour', 'Blue Comet'],
  ['月光', 'ヨルシカ'],
  ['感謝祭', '嵐', '東京ドーム'],
  ['弾き語り', 'ゆず', '福岡ドーム'],
  ['Right Here', 'SEVENTEEN'],
  ['100% Live', 'Café Tacvba'],
  ['1000 Nights', 'BOØWY'],
  ['snake_case', "B'z"],
  ['AC\\DC Night', '!!!'],
  ['Wow!', 'Mrs. GREEN APPLE'],
];

beforeAll(async () => {
  fan = await signUp(server, { card: null });
  operator = await signUpOperator(server);
  for (const [title, artist, venueName = 'Hall'] of SHOWS) {
    await listEvent(server, { title, artistNames: [artist], venueName });
  }
});

const setAliases = (name, aliases, id) =>
  operator.must.post('/operator/artists', { id, name, aliases });

test.each([
  ['blue comet', 'Night Sky Tour'],
  ['ＢＬＵＥ　ＣＯＭＥＴ', 'Night Sky Tour'],
  ['bluecomet', 'Night Sky Tour'],
  ['comet blue', 'Night Sky Tour'],
  ['Blue - Comet!', 'Night Sky Tour'],
  ['よるしか', '月光'],
  ['ﾖﾙｼｶ', '月光'],
  ['嵐', '感謝祭'],
  ['ゆず', '弾き語り'],
  ['ﾕｽﾞ', '弾き語り'],
  ['ドーム 福岡', '弾き語り'],
  ['ドーム、福岡', '弾き語り'],
  ['cafe', '100% Live'],
  ['boowy', '1000 Nights'],
  ['bz', 'snake_case'],
  ['mrs green', 'Wow!'],
  ['100%', '100% Live'],
  ['１００％', '100% Live'],
  ['%', '100% Live'],
  ['_', 'snake_case'],
  ['\\', 'AC\\DC Night'],
  ['!!!', 'AC\\DC Night'],
  ['！！！', 'AC\\DC Night'],
])('%s finds only %s', async (q, title) => {
  expect(await titlesFound(fan, { q })).toEqual([title]);
});

test.each(['zzzz', 'ゆす', 'b_ue', 'blue%tour', 'tourhall', 'hallblue', '★'])(
  '%s finds nothing',
  async q => {
    expect(await titlesFound(fan, { q })).toEqual([]);
  },
);

test('blank filters are no filters', async () => {
  const { items } = await fan.must.get('/events?q=+&area=&from=&to=&category=');
  expect(items.map(({ title }) => title)).toEqual(
    expect.arrayContaining(SHOWS.map(([title]) => title)),
  );
});

test("an event's own keywords find it", async () => {
  await listEvent(server, {
    title: '夏祭',
    artistNames: [],
    keywords: ['なつまつり'],
  });
  expect(await titlesFound(fan, { q: 'ナツマツリ' })).toEqual(['夏祭']);
});

test('aliases apply to events listed before and after, until taken away', async () => {
  expect(await titlesFound(fan, { q: 'セブチ' })).toEqual([]);
  const { id } = await setAliases('SEVENTEEN', ['セブチ', '세븐틴']);
  await listEvent(server, {
    title: 'Encore',
    artistNames: ['Seventeen'],
    startsAt: eveningIn(server, 6),
  });
  for (const q of ['セブチ', '세븐틴']) {
    expect(await titlesFound(fan, { q })).toEqual(['Right Here', 'Encore']);
  }

  await expect(setAliases('seventeen', [])).rejects.toThrow('artist_exists');
  await setAliases('SEVENTEEN', ['세븐틴'], id);
  expect(await titlesFound(fan, { q: 'セブチ' })).toEqual([]);
});

test('an event billed under an alias belongs to the artist', async () => {
  await listEvent(server, { title: 'Shocking', artistNames: ['ヒゲダン'] });
  await setAliases('Official髭男dism', ['ヒゲダン']);
  expect(await titlesFound(fan, { q: '髭男' })).toEqual(['Shocking']);
  expect(
    (await operator.must.get('/operator/artists?q=ひげ')).items,
  ).toMatchObject([
    { name: 'Official髭男dism', aliases: ['ヒゲダン'], eventCount: 1 },
  ]);
});

test('artists are suggested by name or alias, even before sign-up ends', async () => {
  await setAliases('Comet Tail Orchestra', ['コメテ']);
  const newcomer = await signIn(server);
  const suggested = async q =>
    (await newcomer.must.get(`/artists?q=${q}`)).items.map(({ name }) => name);
  expect(await suggested('ＣＯＭ')).toEqual([
    'Comet Tail Orchestra',
    'Blue Comet',
  ]);
  expect(await suggested('こめ')).toEqual(['Comet Tail Orchestra']);
  expect(await suggested('!')).toEqual(['!!!']);
  expect(await suggested('')).toEqual([]);
});

test('a day matches whatever overlaps it in Japan', async () => {
  const midnight = eveningIn(server, 30).getTime() - 18 * HOUR;
  for (const [title, from, to] of [
    ['Ends at midnight', -3, 0],
    ['All-nighter', -2, 5],
    ['Merchandise queue', 7, 10],
    ['Late show', 23.5, 26],
    ['Next day', 24, 27],
  ]) {
    await listEvent(server, {
      title,
      artistNames: [],
      startsAt: new Date(midnight + from * HOUR),
      endsAt: new Date(midnight + to * HOUR),
    });
  }
  const day = { from: japanDay(midnight), to: japanDay(midnight) };
  for (const query of [day, { ...day, q: 'harbour' }]) {
    expect(await titlesFound(fan, query)).toEqual([
      'All-nighter',
      'Merchandise queue',
      'Late show',
    ]);
  }
});

test.each([
  [{ from: '2027-02-30' }, 'invalid_date'],
  [{ from: '2027-08-09', to: '2027-08-08' }, 'dates_out_of_order'],
  [{ q: 'あ'.repeat(101) }, 'too_long'],
  [{ area: 'atlantis' }, 'invalid_request'],
  [{ cursor: 'nonsense' }, 'invalid_cursor'],
])('refuses a bad query (%#)', async (query, code) => {
  expect(await searchFor(fan, query)).toMatchObject({ status: 400, code });
});

test.each([{ q: 'blue\0' }, { from: '0000-01-01', to: '9999-12-31' }])(
  'survives %j',
  async query => {
    expect((await searchFor(fan, query)).status).toBeLessThan(500);
  },
);
