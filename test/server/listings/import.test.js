import { IMPORT_LIMITS } from '@genchi/domain/eventImport';
import { LANGUAGES } from '@genchi/domain/languages';
import { formatInJapan } from '@genchi/domain/time';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import readExcelFile from 'read-excel-file/node';
import { signUpOperator } from '../../support/people.js';
import {
  asCsv,
  asPasted,
  asWorkbook,
  HEADER,
  importFile,
  tourRows,
} from '../../support/spreadsheets.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();
const XLSX = { name: 'tour.xlsx' };
const MEGABYTE = 1024 * 1024;

let operator;
beforeAll(async () => {
  operator = await signUpOperator(server);
});

const upload = (content, options) => importFile(operator, content, options);
const tour = (title, count = 2) => tourRows(server, title, count);
const countListed = async title =>
  (await server.db.one('SELECT count(*) FROM events WHERE title = $1', [title]))
    .count;

const workbookWith = async (rows, editXml) => {
  const path = 'xl/worksheets/sheet1.xml';
  const parts = unzipSync(await asWorkbook(rows));
  const sheet = strToU8(editXml(strFromU8(parts[path])));
  return zipSync({ ...parts, [path]: Uint8Array.from(sheet) });
};

test.each([
  ['tour.xlsx', asWorkbook],
  ['tour.csv', asCsv],
  ['pasted.tsv', asPasted],
])('300 dates in %s are previewed, then listed once', async (name, write) => {
  const file = await write(tour(name, 300));
  const preview = await upload(file, { name, dryRun: true });
  expect(preview.body.items).toHaveLength(300);
  expect(await countListed(name)).toBe(0);

  const { body } = await upload(file, { name });
  expect(body.errors).toEqual([]);
  expect(body.items[1]).toMatchObject({
    row: 3,
    artistNames: ['Blue Comet', '髙橋'],
    area: 'tokyo',
    keywords: ['ブルコメ'],
  });
  expect(new Set(body.items.map(event => event.startsAt.slice(11)))).toEqual(
    new Set(['04:00:00.000Z', '09:10:00.000Z']),
  );

  const again = await upload(file, { name });
  expect(again.body.items).toEqual([]);
  expect(again.body.skipped).toHaveLength(300);
  expect(await countListed(name)).toBe(300);
});

test('the same file sent four times at once is listed once', async () => {
  const file = asCsv(tour('At once', 40));
  const replies = await Promise.all([1, 2, 3, 4].map(() => upload(file)));
  expect(replies.map(({ body }) => body.items.length).sort()).toEqual([
    0, 0, 0, 40,
  ]);
  expect(await countListed('At once')).toBe(40);
});

test('a repeated, corrected or cancelled listing does not come back', async () => {
  const rows = tour('Typo');
  const file = asCsv([...rows, rows[1].with(0, 'ＴＹＰＯ')]);
  const { items } = (await upload(file)).body;
  expect(items).toHaveLength(2);
  await operator.must.patch(`/operator/events/${items[0].id}`, {
    title: 'Fixed',
  });
  await operator.must.post(`/operator/events/${items[1].id}/cancel`, {
    note: 'Illness',
  });
  expect((await upload(file)).body.items).toEqual([]);
});

test("one bad row stops them all, named in the operator's language", async () => {
  const [header, good, bad] = tour('All or nothing');
  const file = asCsv([
    ['Tour plan'],
    header,
    good,
    [],
    bad.with(4, 'Atlantis'),
  ]);
  const { status, body } = await upload(file, { language: 'ja' });
  expect(status).toBe(422);
  expect(body.errors).toEqual([
    {
      row: 5,
      column: 'area',
      header: 'area',
      value: 'Atlantis',
      code: 'unknown_area',
      message: expect.stringContaining('都道府県'),
    },
  ]);
  expect(await countListed('All or nothing')).toBe(0);
});

describe('encodings', () => {
  test.each([
    ['utf-8', 'shift_jis', 'not_shift_jis'],
    ['shift_jis', 'utf-8', 'not_utf8'],
  ])(
    '髙橋ツアーⅢ survives in %s, and is refused as %s',
    async (encoding, wrong, code) => {
      const file = iconv.encode(asCsv(tour('髙橋ツアーⅢ')), encoding);
      const { body } = await upload(file, { encoding, dryRun: true });
      expect(body.items[0].title).toBe('髙橋ツアーⅢ');
      expect((await upload(file, { encoding: wrong })).code).toBe(code);
    },
  );

  test('UTF-8 that is also valid Shift_JIS is refused, not garbled', async () => {
    const file = Buffer.from(
      `${HEADER}\nCafé,,concert,Hall,Tokyo,2031/8/8 18:00,21:00,`,
    );
    expect(
      new TextDecoder('shift_jis', { fatal: true }).decode(file),
    ).toContain('Cafﾃｩ');
    expect((await upload(file, { encoding: 'shift_jis' })).code).toBe(
      'not_shift_jis',
    );
  });
});

describe('workbooks', () => {
  test('formulas give their saved values, and a time cell may pass 24:00', async () => {
    const [header, , evening] = tour('Placeholder');
    const oneAtNight = { value: 25 / 24, type: Number, format: '[h]:mm' };
    const file = await workbookWith(
      [header, evening.with(6, oneAtNight)],
      xml =>
        xml.replace(
          /<c r="A2".*?<\/c>/,
          '<c r="A2" t="str"><f>"Day "&amp;ROW()</f><v>Day 2</v></c>',
        ),
    );
    const [event] = (await upload(file, XLSX)).body.items;
    expect(event.title).toBe('Day 2');
    expect(formatInJapan(event.endsAt, 'time', 'en')).toBe('1:00');
  });

  test("a formula's error is a row error, unless its column is ignored", async () => {
    const [header, row] = tour('Broken link');
    const file = await workbookWith(
      [
        [...header, 'memo'],
        [...row, 'Sold out'],
      ],
      xml =>
        xml.replace(
          /<c r="([BI]2)".*?<\/c>/g,
          '<c r="$1" t="e"><f>#REF!A1</f><v>#REF!</v></c>',
        ),
    );
    expect((await upload(file, XLSX)).body.errors).toMatchObject([
      { row: 2, column: 'artists', value: '#REF!', code: 'formula_error' },
    ]);
  });

  test('a date cell with no time is refused, and a midnight show is not', async () => {
    const [header, row] = tour('Midnight');
    const until = end => row.with(5, new Date('2031-08-08')).with(6, end);
    const file = await asWorkbook([header, until('5:00'), until('21:00')]);
    expect(
      (await upload(file, { name: 'blob', dryRun: true })).body,
    ).toMatchObject({
      items: [{ startsAt: '2031-08-07T15:00:00.000Z' }],
      errors: [{ row: 3, column: 'starts_at', code: 'missing_time' }],
    });
  });

  test('every sheet is read, and a title that became a date is named', async () => {
    const [header, row] = tour('Two legs');
    const file = await asWorkbook(
      [['Notes']],
      [header, row],
      [header, row.with(0, row[5])],
    );
    expect((await upload(file, { ...XLSX, dryRun: true })).body).toMatchObject({
      items: [{ sheet: 'Leg 2' }],
      errors: [
        {
          sheet: 'Leg 3',
          row: 2,
          column: 'title',
          code: 'date_in_text_column',
        },
      ],
    });
  });

  test.each(LANGUAGES)(
    'the %s template takes its own examples',
    async language => {
      const reply = await fetch(`${server.url}/operator/events/template`, {
        headers: {
          authorization: `Bearer ${operator.token}`,
          'accept-language': language,
        },
      });
      const template = Buffer.from(await reply.arrayBuffer());
      expect((await upload(template, XLSX)).code).toBe('import_empty');

      const [listings, guide] = await readExcelFile(template);
      const examples = guide.data.slice(1).map(([, example]) => example);
      const filled = await asWorkbook([listings.data[0], examples], guide.data);
      expect((await upload(filled, XLSX)).body.items).toMatchObject([
        { area: 'tokyo', endsAt: '2027-08-08T12:00:00.000Z' },
      ]);
    },
  );
});

test.each([
  [
    'too many bytes',
    'a.csv',
    'import_too_large',
    () => Buffer.alloc(IMPORT_LIMITS.megabytes * MEGABYTE + 1, 'a'),
  ],
  [
    'too many rows',
    'a.csv',
    'import_too_many_rows',
    () => HEADER + '\na,,,,,,,'.repeat(IMPORT_LIMITS.rows + 1),
  ],
  [
    'a million empty rows',
    'a.csv',
    'import_too_many_rows',
    () => HEADER + '\n'.repeat(MEGABYTE),
  ],
  [
    'a huge unpacked size',
    'a.xlsx',
    'workbook_too_large',
    () =>
      zipSync({ 'xl/big.xml': new Uint8Array(32 * MEGABYTE) }, { level: 1 }),
  ],
  [
    'a stray cell in the far corner',
    'a.xlsx',
    'workbook_too_large',
    () =>
      workbookWith(tour('Stray'), xml =>
        xml.replace(
          '</sheetData>',
          '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
        ),
      ),
  ],
  [
    'half a workbook',
    'a.xlsx',
    'unreadable_workbook',
    async () => (await asWorkbook(tour('Half'))).subarray(0, 900),
  ],
  [
    'an old Excel format',
    'a.xls',
    'unreadable_workbook',
    () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
  ],
  ['an unclosed quote', 'a.csv', 'unclosed_quote', () => `${HEADER}\n"Tour,a`],
  ['nothing in it', 'a.csv', 'header_not_found', () => ''],
])('a file with %s is refused', async (_, name, code, content) => {
  expect((await upload(await content(), { name })).code).toBe(code);
});
