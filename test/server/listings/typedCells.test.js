import fc from 'fast-check';
import { readListings } from '../../../server/features/listings/import/readListings.js';
import { asCsv, HEADER } from '../../support/spreadsheets.js';

const ROW = [
  'Tour',
  'Luna',
  'concert',
  'Hall',
  'tokyo',
  '2027-08-08 18:00',
  '2027-08-08 21:00',
  '',
];
const LISTING = {
  title: 'Tour',
  artistNames: ['Luna'],
  category: 'concert',
  venueName: 'Hall',
  area: 'tokyo',
  startsAt: new Date('2027-08-08T18:00+09:00'),
  endsAt: new Date('2027-08-08T21:00+09:00'),
  keywords: [],
};
const ONE_AT_NIGHT = new Date('2027-08-09T01:00+09:00');

const read = text =>
  readListings({ filename: 'tour.csv', bytes: Buffer.from(text) }, 'utf-8');
const readWith = (column, cell) =>
  read(asCsv([HEADER, ROW.with(HEADER.indexOf(column), cell)]));

test.each([
  [
    'a BOM, a title and empty rows',
    `\uFEFFSummer\r\n\r\n${HEADER}\r\n,,,\r\n${ROW}\r\n\r\n`,
  ],
  ['ruled lines', `${HEADER}\n---,---\n${ROW}\n======`],
  ['semicolons', `${HEADER.join(';')}\n${ROW.join(';')}`],
  [
    'columns reversed, in capitals',
    `${HEADER.toReversed().join('\t').toUpperCase()}\n${ROW.toReversed().join('\t')}`,
  ],
  [
    'Japanese headers',
    `タイトル（必須）,アーティスト,カテゴリ,会場,エリア,開始日時,終了日時,キーワード\n${ROW}`,
  ],
  [
    'a column for the date',
    '公演日,開演,終演,公演名,出演,ジャンル,会場名,都道府県\n2027/8/8(日),18:00,21時,Tour,Luna,ライブ,Hall,東京都',
  ],
])('a file with %s reads as the clean one', async (_, text) => {
  expect(await read(text)).toMatchObject({ listings: [LISTING], errors: [] });
});

test.each([
  ...['東京', '東京都', 'Tokyo', 'ＴＯＫＹＯ', 'Tōkyō-to'].map(cell => [
    'area',
    cell,
  ]),
  ...['Concert', 'ライブ', 'ｺﾝｻｰﾄ'].map(cell => ['category', cell]),
  ...[
    '2027/8/8 18:00',
    '2027年8月8日(日) 18:00',
    '２０２７／８／８　１８：００',
    '令和9年8月8日（日・祝）午後6時',
    '2027-08-08T18:00:00+09:00',
    '2027-08-08T09:00:00.000Z',
    'Sunday, August 8, 2027 6:00 PM',
    '08.08.2027 18:00',
    '46607.75',
    '2027/8/8(日)開演18:00〜',
  ].map(cell => ['starts_at', cell]),
])('%s may be written %s', async (column, cell) => {
  expect(await readWith(column, cell)).toMatchObject({
    listings: [LISTING],
    errors: [],
  });
});

test.each([
  ['ends_at', '25:00', { endsAt: ONE_AT_NIGHT }],
  ['ends_at', '2027/8/8 25:00', { endsAt: ONE_AT_NIGHT }],
  ['artists', '#ババババンビ', { artistNames: ['#ババババンビ'] }],
  ['ends_at', '翌1:00頃 終演（予定）', { endsAt: ONE_AT_NIGHT }],
  ['area', '京都', { area: 'kyoto' }],
  ['artists', 'ゆず、嵐，AC/DC', { artistNames: ['ゆず', '嵐', 'AC/DC'] }],
  [
    'artists',
    'Wake Up, Girls!; Luna',
    { artistNames: ['Wake Up, Girls!', 'Luna'] },
  ],
])('%s written %s gives %j', async (column, cell, fields) => {
  expect((await readWith(column, cell)).listings).toMatchObject([fields]);
});

test.each([
  ['starts_at', '8/9/2027 18:00', 'ambiguous_date'],
  ['starts_at', '08.09.2027 18:00', 'ambiguous_date'],
  ['starts_at', '27/8/9 18:00', 'ambiguous_date'],
  ['starts_at', '8月9日 18:00', 'ambiguous_date'],
  ['starts_at', '2027/2/30 18:00', 'invalid_date'],
  ['starts_at', '2026年8月8日(日) 18:00', 'wrong_weekday'],
  ['starts_at', '46607', 'missing_time'],
  ['starts_at', '13/14/2027 18:00', 'invalid_date'],
  ['ends_at', '0.30', 'date_as_number'],
  ['artists', '#REF!', 'formula_error'],
  ['keywords', '#N/A', 'formula_error'],
  ['starts_at', '2027/8/8', 'missing_time'],
  ['starts_at', '18:00', 'missing_day'],
  ['starts_at', '2027/8/8 18:60', 'invalid_time'],
  ['starts_at', '2027/8/8 10:00-12:00', 'invalid_time'],
  ['starts_at', '2027/8/8 開場17:00 開演18:00', 'invalid_date'],
  ['starts_at', '2027/8/8 18:00〜21:00', 'invalid_time'],
  ['ends_at', '1:00', 'ends_before_start'],
  ['ends_at', '2027/8/10 21:00', 'event_too_long'],
  ['ends_at', '', 'required'],
  ['title', '　', 'required'],
  ['artists', 'a'.repeat(61), 'too_long'],
  ['area', '', 'required'],
  ['category', 'sport', 'unknown_category'],
])('%s written %s is refused as %s', async (column, cell, code) => {
  expect(await readWith(column, cell)).toMatchObject({
    listings: [],
    errors: [{ row: 2, column, code }],
  });
});

test.each([
  ['missing_column', `${HEADER.slice(1)}\n${ROW.slice(1)}`],
  ['repeated_column', `${HEADER},会場\n${ROW},Dome`],
  ['lone_cell', `${HEADER}\n${ROW}\n※雨天決行`],
  ['extra_cells', `${HEADER}\n${ROW}one,two`],
])('the shape of a table can give %s', async (code, text) => {
  expect((await read(text)).errors).toMatchObject([{ code }]);
});

describe('a date with its year last', () => {
  const readDays = days =>
    read(
      asCsv([
        HEADER,
        ...days.map(day => ROW.with(5, `${day} 18:00`).with(6, '21:00')),
      ]),
    );

  test.each([
    ['3/9/2027', '14/8/2027'],
    ['9/3/2027', '8/14/2027'],
  ])('%s is 3 September in a file that has %s', async (...days) => {
    expect((await readDays(days)).listings).toMatchObject([
      { startsAt: new Date('2027-09-03T18:00+09:00') },
      { startsAt: new Date('2027-08-14T18:00+09:00') },
    ]);
  });

  test('is ambiguous in a file that has both orders', async () => {
    const { errors } = await readDays(['3/9/2027', '14/8/2027', '8/15/2027']);
    expect(errors).toMatchObject([{ row: 2, code: 'ambiguous_date' }]);
  });
});

test("a bad day is blamed once, under the file's own header", async () => {
  const { errors } = await read(
    '日程,開演,終演,公演名,出演,ジャンル,会場名,都道府県\n8/8,18:00,21時,Tour,Luna,ライブ,Hall,東京都',
  );
  expect(errors).toMatchObject([{ column: 'date', header: '日程' }]);
});

test('a row that happens to use header words is still a listing', async () => {
  const row = ROW.with(0, 'Event').with(1, 'Artist').with(3, 'Venue');
  expect((await read(asCsv([HEADER, row]))).listings).toMatchObject([
    { title: 'Event' },
  ]);
});

test("a row's errors run left to right, and a bad start is not blamed on its end too", async () => {
  const { errors } = await read(
    `${HEADER}\n,,live,Hall,横浜,8/9/2027 18:00,21:00,`,
  );
  expect(errors.map(({ column }) => column)).toEqual([
    'title',
    'area',
    'starts_at',
  ]);
});

test('any text in any cell gives either a listing or a worded error', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...HEADER),
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.stringMatching(/^\d{4}\/\d\/\d \d\d?:[0-6]\d(z|\+\d\d:00)?$/),
      ),
      async (column, cell) => {
        const { listings, errors } = await readWith(column, cell);
        expect(listings).toHaveLength(errors.length > 0 ? 0 : 1);
        expect(errors.filter(error => !error.code || !error.column)).toEqual(
          [],
        );
      },
    ),
    { seed: 4, numRuns: 400 },
  ));
