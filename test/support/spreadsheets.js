import { DAY, japanDay } from '@genchi/domain/time';
import writeExcelFile from 'write-excel-file/node';

export const HEADER = [
  'title',
  'artists',
  'category',
  'venue',
  'area',
  'starts_at',
  'ends_at',
  'keywords',
];

/** A header, then a matinée and an evening show each day. Times are wall-clock Dates, as in a spreadsheet. */
export const tourRows = (server, title, count) => [
  HEADER,
  ...Array.from({ length: count }, (_, at) => {
    const day = japanDay(
      server.clock.now().getTime() + (2 + Math.floor(at / 2)) * DAY,
    );
    const times = at % 2 ? ['18:10', '20:40'] : ['13:00', '15:30'];
    return [
      title,
      'Blue Comet, 髙橋',
      'concert',
      'Harbour Arena',
      '東京',
      ...times.map(time => new Date(`${day}T${time}Z`)),
      'ブルコメ',
    ];
  }),
];

const asTyped = cell =>
  cell instanceof Date ? cell.toJSON().slice(0, 16).replace('T', ' ') : cell;

export const asCsv = rows =>
  rows
    .map(row =>
      row.map(cell => `"${asTyped(cell).replaceAll('"', '""')}"`).join(),
    )
    .join('\r\n');

export const asPasted = rows =>
  rows.map(row => row.map(asTyped).join('\t')).join('\n');

const asCell = value =>
  value instanceof Date
    ? { value, type: Date, format: 'yyyy/m/d h:mm' }
    : value;

export const asWorkbook = (...sheets) =>
  writeExcelFile(
    sheets.map((rows, at) => ({
      sheet: `Leg ${at + 1}`,
      data: rows.map(row => row.map(asCell)),
    })),
  ).toBuffer();

export const importFile = (
  operator,
  content,
  { name = 'tour.csv', language = 'en', ...query } = {},
) => {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return operator.post(
    `/operator/events/import?${new URLSearchParams(query)}`,
    form,
    { 'accept-language': language },
  );
};
