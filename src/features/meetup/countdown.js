import { DAY, HOUR, japanDay, MINUTE } from '@genchi/domain/time';

/** How long until a meeting, as a translation's `key` and values; null once it is an hour past. */
export const countdownTo = (meetAt, now) => {
  const left = Date.parse(meetAt) - now;
  if (left <= 0) {
    return left > -HOUR ? { key: 'now' } : null;
  }
  if (left >= DAY) {
    // People count sleeps, not spans of 24 hours.
    const days =
      (Date.parse(japanDay(meetAt)) - Date.parse(japanDay(now))) / DAY;
    return days === 1 ? { key: 'tomorrow' } : { key: 'days', days };
  }
  const minutes = Math.ceil(left / MINUTE);
  return minutes < 60
    ? { key: 'minutes', minutes }
    : { key: 'hours', hours: Math.floor(minutes / 60), minutes: minutes % 60 };
};
