export const DISCOVERY_ERRORS = {
  dates_out_of_order: {
    status: 400,
    en: "The last day can't be before the first.",
    ja: '終了日は開始日以降の日付を選んでください。',
  },
  too_many_requests_open: {
    status: 409,
    en: "You have {{max}} requests waiting. We'll get to those first.",
    ja: '確認待ちのリクエストが{{max}}件あります。結果のお知らせをお待ちください。',
  },
  request_closed: {
    status: 409,
    en: 'This request has already been handled.',
    ja: 'このリクエストはすでに対応済みです。',
  },
  artist_exists: {
    status: 409,
    en: 'This artist already has aliases. Edit them from the list.',
    ja: 'このアーティストは登録済みです。一覧から編集してください。',
  },
};
