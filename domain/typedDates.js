import { toPlainWidth } from './text.js';
import { HOUR, MINUTE, SECOND, startOfJapanDay } from './time.js';

const SEPARATED_DAY =
  /^(\d{4}) ?[-‐−–ー/.年 ] ?(\d{1,2}) ?[-‐−–ー/.月 ] ?(\d{1,2}) ?日?$/;
const COMPACT_DAY = /^(\d{4})(\d{2})(\d{2})$/;

const CLOCK =
  /^(\d{1,2})(?::([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?)?(?:([ap])\.?m\.?)?$/;
const HOURS_IN_DAY = 24;

/** A year-first day as people type it, as YYYY-MM-DD, or null if it is no such day. */
export const parseTypedDay = typed => {
  const text = toPlainWidth(typed);
  const parts = text.match(SEPARATED_DAY) ?? text.match(COMPACT_DAY);
  const day = parts
    ?.slice(1)
    .map(part => part.padStart(2, '0'))
    .join('-');
  return day && startOfJapanDay(day) ? day : null;
};

const inClockNotation = typed =>
  toPlainWidth(typed)
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/^(\d\d?)(\d\d)$/, '$1:$2')
    .replace('時半', '時30分')
    .replace(
      /時(?:(\d\d?)分?)?$/,
      (_, minutes = '') => `:${minutes.padStart(2, '0')}`,
    )
    .replace(/^翌日?(\d\d?)(?=:)/, (_, hours) => Number(hours) + HOURS_IN_DAY)
    .replace(/^午前(.+)/, '$1am')
    .replace(/^午後(.+)/, '$1pm');

/** Milliseconds since midnight for 18:00, 1800, 18時半, 6 pm and the like, or null. 25:00 is 1 a.m. next day. */
export const parseTypedClock = typed => {
  const [, hours, minutes, seconds = 0, half] =
    inClockNotation(typed).match(CLOCK) ?? [];
  if (half ? hours > 12 : !minutes || hours >= 2 * HOURS_IN_DAY) {
    return null;
  }
  const hourOfDay = half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours;
  return hourOfDay * HOUR + (minutes ?? 0) * MINUTE + seconds * SECOND;
};

/** The instant that is `clock` milliseconds into a day in Japan. */
export const instantOn = (day, clock) =>
  new Date(startOfJapanDay(day).getTime() + clock);

/** Milliseconds since midnight as a time that runs on past 24:00. */
export const formatClock = clock => {
  const minutes = String(Math.floor((clock % HOUR) / MINUTE));
  return `${Math.floor(clock / HOUR)}:${minutes.padStart(2, '0')}`;
};
