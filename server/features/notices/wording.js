import { formatInJapan } from '@genchi/domain/time';

/** A notice's `{ title, body }`. Details whose names end in "At" reach the wording as Japan time. */
export const wordNotice = ({ noticeKinds }, { kind, details }, language) => {
  const values = { ...details };
  for (const name in details) {
    if (name.endsWith('At') && details[name]) {
      values[name] = formatInJapan(
        new Date(details[name]),
        'dateTime',
        language,
      );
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
