export const GENERAL_ERRORS = {
  invalid_request: {
    status: 400,
    en: "That couldn't be read. Check what you entered and try again.",
    ja: '入力内容を確認して、もう一度お試しください。',
  },
  required: { status: 400, en: 'This is required.', ja: '入力してください。' },
  too_short: {
    status: 400,
    en: 'Use at least {{min}} characters.',
    ja: '{{min}}文字以上で入力してください。',
  },
  too_long: {
    status: 400,
    en: 'Use {{max}} characters or fewer.',
    ja: '{{max}}文字以内で入力してください。',
  },
  too_many: {
    status: 400,
    en: 'You can add up to {{max}}.',
    ja: '追加できるのは{{max}}件までです。',
  },
  invalid_choice: {
    status: 400,
    en: 'Choose one from the list.',
    ja: '一覧から選択してください。',
  },
  invalid_date: {
    status: 400,
    en: 'Enter a real date: year, month, then day.',
    ja: '正しい日付を年・月・日の順で入力してください。',
  },
  invalid_cursor: {
    status: 400,
    en: 'This list has changed. Refresh it to go on.',
    ja: '一覧を更新してください。',
  },
  not_found: {
    status: 404,
    en: "We couldn't find that. It may no longer be available.",
    ja: '見つかりませんでした。すでに終了した可能性があります。',
  },
  too_large: {
    status: 413,
    en: 'That is too large to send.',
    ja: 'サイズが大きすぎるため送信できません。',
  },
  rate_limited: {
    status: 429,
    en: 'Too many tries. Wait a little and try again.',
    ja: '操作が続いています。少し待ってからお試しください。',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    ja: 'エラーが発生しました。もう一度お試しください。',
  },
  unavailable: {
    status: 503,
    en: 'Genchi is busy right now. Try again in a moment.',
    ja: 'ただいま混み合っています。少し待ってからお試しください。',
  },
  // Clients raise these themselves, so they have no status.
  offline: { en: "You're offline.", ja: 'オフラインです。' },
  no_reply: {
    en: "We couldn't reach Genchi. Check your signal and try again.",
    ja: '通信できませんでした。電波の良い場所でお試しください。',
  },
};
