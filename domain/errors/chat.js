export const CHAT_ERRORS = {
  chat_read_only: {
    status: 409,
    en: 'This group has ended, so its chat is read-only.',
    ja: 'このグループは終了したため、チャットは閲覧のみ可能です。',
  },
  spot_starter_only: {
    status: 403,
    en: 'Only the starter can change the meeting spot.',
    ja: '集合場所を変更できるのは作成者だけです。',
  },
  arrival_too_early: {
    status: 409,
    en: 'You can send this from {{hours}} hours before the meeting time.',
    ja: '集合時間の{{hours}}時間前から送信できます。',
  },
};
