import { toPlainWidth } from './text.js';
import { startOfJapanDay } from './time.js';

const SEPARATED_DAY =
  /^(\d{4}) ?[-‐−ー/.年 ] ?(\d{1,2}) ?[-‐−ー/.月 ] ?(\d{1,2}) ?日?$/;
const COMPACT_DAY = /^(\d{4})(\d{2})(\d{2})$/;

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
