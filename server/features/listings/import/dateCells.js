import { Refusal } from '@genchi/domain/errors';
import { toPlainWidth } from '@genchi/domain/text';
import {
  instantOn,
  parseTypedClock,
  parseTypedDay,
} from '@genchi/domain/typedDates';
import { DateCell } from './workbook.js';

const LONGEST_CELL = 64;
const YEAR_BEFORE_REIWA = 2018;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAYS = [
  ...'日月火水木金土',
  ...'sun mon tue wed thu fri sat'.split(' '),
];

// As tour schedules write times: 18:00開演, 18:00〜, 21:00頃(予定).
const SCHEDULE_WORDS = /[開終]演|\(?予定\)?|頃|ごろ|[~〜]$/g;
const CLOCK_START = /翌|午[前後]|\d{1,2} ?(?:[:時]|[ap]\.?m\b)/;
const ZONE = /(?:z|(?:utc|gmt)? ?([+-](?:0\d|1[0-4])):?([0-5]\d)|utc|gmt)$/;
const CLOCK_RANGE = /^\d\d?:\d\d ?-/;
const WEEKDAY =
  /\( ?([日月火水木金土])[^)]*\)|([日月火水木金土])曜日?|\(?\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?\)?/;
const YEAR_NOT_FIRST = /^\d{1,2}[-/.年月 ]+\d{1,2}(?:[-/.月 ]+\d{1,4})?日?$/;
const YEAR_LAST = /\b(\d\d?)[-/.](\d\d?)[-/.](\d{4})\b/;
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;
// 0.30 is half past midnight to a person and 7:12 to a spreadsheet.
const FRACTION_OF_DAY = /^[01][.,]\d+$/;

const withWesternYear = text =>
  text.replace(
    /^(?:令和|r) ?(\d{1,2})/,
    (_, year) => YEAR_BEFORE_REIWA + Number(year),
  );

// A month in words leaves no doubt about the order: 8 Aug 2027, August 8th 2027.
const withMonthNumber = text => {
  const month = MONTHS.findIndex(name => text.includes(name)) + 1;
  const numbers = text.match(/\d+/g) ?? [];
  const [year, day] = numbers.sort((a, b) => b.length - a.length);
  return month && numbers.length === 2 ? `${year}/${month}/${day}` : text;
};

const orderShownBy = cell => {
  const [, first, second] =
    toPlainWidth(cell.slice(0, LONGEST_CELL)).match(YEAR_LAST) ?? [];
  if (first > MONTHS.length) {
    return 'dayFirst';
  }
  return second > MONTHS.length ? 'monthFirst' : undefined;
};

/** How a file means 8/9/2027, if dates such as 8/14/2027 among its `cells` show it and all agree. */
export const findDayOrder = cells => {
  const [order, other] = new Set(cells.map(orderShownBy).filter(Boolean));
  return other ? undefined : order;
};

const withYearFirst = (text, dayOrder) =>
  text.replace(YEAR_LAST, (date, first, second, year) => {
    const order = orderShownBy(date) ?? dayOrder;
    if (order === 'dayFirst') {
      return `${year}/${second}/${first}`;
    }
    return order || Number(first) === Number(second)
      ? `${year}/${first}/${second}`
      : date;
  });

const withSerialAsDate = text =>
  text.replace(SERIAL_DATE, (serial, fraction) => {
    const written = String(
      DateCell.fromSerial(Number(serial.replace(',', '.'))),
    );
    return fraction ? written : written.split(' ')[0];
  });

const readDay = (written, dayOrder) => {
  const bare = written.replace(WEEKDAY, '').replace('(祝)', '').trim();
  const text = withYearFirst(withMonthNumber(withWesternYear(bare)), dayOrder);
  const day = parseTypedDay(text);
  if (!day) {
    throw new Refusal(
      YEAR_NOT_FIRST.test(text) ? 'ambiguous_date' : 'invalid_date',
    );
  }
  const weekday = written.match(WEEKDAY)?.slice(1).find(Boolean);
  if (weekday && WEEKDAYS.indexOf(weekday) % 7 !== new Date(day).getUTCDay()) {
    throw new Refusal('wrong_weekday');
  }
  return day;
};

const splitCell = cell => {
  if (cell.length > LONGEST_CELL) {
    throw new Refusal('invalid_date');
  }
  const plain = toPlainWidth(cell).toLowerCase();
  if (FRACTION_OF_DAY.test(plain)) {
    throw new Refusal('date_as_number');
  }
  const text = withSerialAsDate(plain)
    .replace(SCHEDULE_WORDS, ' ')
    .replace(/[\s,]+/g, ' ')
    .trim();
  const clockAt = text.match(CLOCK_START)?.index ?? text.length;
  return {
    dayText: text.slice(0, clockAt).replace(/(?<=\d)t$| at $/, ''),
    clockText: text.slice(clockAt).replace(/\(?jst\)?$/, ''),
  };
};

/** The day written in a cell, or undefined if it holds none. "8/8 25:00" is written on 8/8. */
export const readDayCell = (cell, dayOrder) => {
  const { dayText } = splitCell(cell);
  return dayText ? readDay(dayText, dayOrder) : undefined;
};

/** The instant in a cell, in Japan unless it names an offset. A time alone falls on `impliedDay`. */
export const readInstantCell = (cell, impliedDay, dayOrder) => {
  const day = readDayCell(cell, dayOrder) ?? impliedDay;
  const { clockText } = splitCell(cell);
  const clock = parseTypedClock(clockText.replace(ZONE, ''));
  if (clock === null || CLOCK_RANGE.test(clockText)) {
    throw new Refusal(clockText ? 'invalid_time' : 'missing_time');
  }
  if (!day) {
    throw new Refusal('missing_day');
  }
  const [zone, hours = '+00', minutes = '00'] = clockText.match(ZONE) ?? [];
  return zone
    ? new Date(Date.parse(`${day}T00:00${hours}:${minutes}`) + clock)
    : instantOn(day, clock);
};
