import { formatInJapan } from '@genchi/domain/time';
import { LruMap } from 'toad-cache';

// Shows and meetups fall on few distinct times, and formatting them was a sixth of the inbox's work.
const wordedTimes = new LruMap(10_000);

const wordTime = (instant, language) => {
  const key = language + instant;
  let words = wordedTimes.get(key);
  if (!words) {
    words = formatInJapan(new Date(instant), 'dateTime', language);
    wordedTimes.set(key, words);
  }
  return words;
};

/** A notice's `{ title, body }`. Details whose names end in "At" reach the wording as Japan time. */
export const wordNotice = ({ noticeKinds }, { kind, details }, language) => {
  const values = { ...details };
  for (const name in details) {
    if (name.endsWith('At') && details[name]) {
      values[name] = wordTime(details[name], language);
    }
  }
  return noticeKinds[kind][language](values);
};

export const presentNotice = (services, notice, language) => {
  const { title, body } = wordNotice(services, notice, language);
  return {
    id: String(notice.id),
    kind: notice.kind,
    title,
    body,
    groupId: notice.details.groupId ?? null,
    eventId: notice.details.eventId ?? null,
    createdAt: notice.createdAt,
    readAt: notice.readAt,
  };
};
