import { formatInJapan } from '@genchi/domain/time';

/** A notice's `{ title, body }`. Details whose names end in "At" reach the wording as Japan time. */
export const wordNotice = ({ noticeKinds }, { kind, details }, language) =>
  noticeKinds[kind][language](
    Object.fromEntries(
      Object.entries(details).map(([name, value]) => [
        name,
        name.endsWith('At') && value
          ? formatInJapan(value, 'dateTime', language)
          : value,
      ]),
    ),
  );

export const presentNotice = (services, notice, language) => ({
  id: String(notice.id),
  kind: notice.kind,
  ...wordNotice(services, notice, language),
  groupId: notice.details.groupId ?? null,
  eventId: notice.details.eventId ?? null,
  createdAt: notice.createdAt,
  readAt: notice.readAt,
});
