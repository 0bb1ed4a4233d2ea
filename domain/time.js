// Japan's offset never changes, so the smallest published data set is exact.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

export const JAPAN_ZONE = 'Asia/Tokyo';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const EARLIEST_YEAR = 1900;
const DAY_FORMAT = 'YYYY-MM-DD';
const JAPANESE_WEEKDAYS = '日月火水木金土';

const FORMATS = {
  ja: {
    time: 'H:mm',
    weekday: 'ddd',
    month: 'YYYY年M月',
    shortDate: 'M/D',
    date: 'M月D日(ddd)',
    dateTime: 'M月D日(ddd) H:mm',
    fullDate: 'YYYY年M月D日',
    fullDateTime: 'YYYY年M月D日(ddd) H:mm',
  },
  en: {
    time: 'H:mm',
    weekday: 'ddd',
    month: 'MMMM YYYY',
    shortDate: 'D MMM',
    date: 'ddd D MMM',
    dateTime: 'ddd D MMM, H:mm',
    fullDate: 'D MMMM YYYY',
    fullDateTime: 'ddd D MMM YYYY, H:mm',
  },
};

/** An instant (Date, ISO string or milliseconds) as a moment on Japan's clock. */
export const inJapan = instant => moment.tz(instant, JAPAN_ZONE);

/** The day in Japan on which an instant falls, as YYYY-MM-DD. */
export const japanDay = instant => inJapan(instant).format(DAY_FORMAT);

/** When a YYYY-MM-DD day begins in Japan, or null if there has been no such day since 1900. */
export const startOfJapanDay = day => {
  const start = moment.tz(day, DAY_FORMAT, true, JAPAN_ZONE);
  return start.year() >= EARLIEST_YEAR ? start.toDate() : null;
};

export const formatInJapan = (instant, style, language) => {
  const local = inJapan(instant);
  const format = FORMATS[language][style];
  return local.format(
    language === 'ja'
      ? format.replace('ddd', JAPANESE_WEEKDAYS[local.day()])
      : format,
  );
};
