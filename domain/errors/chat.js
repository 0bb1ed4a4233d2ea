export const CHAT_ERRORS = {
  chat_read_only: {
    status: 409,
    en: 'This group has ended, so its chat is read-only.',
    ja: 'このグループは終了したため、チャットは閲覧のみ可能です。',
  },
  arrival_too_early: {
    status: 409,
    en: 'You can send this from {{hours}} hours before the meeting time.',
    ja: '集合時間の{{hours}}時間前から送信できます。',
  },
};
