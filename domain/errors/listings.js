export const LISTING_ERRORS = {
  ends_before_start: {
    status: 400,
    en: 'The end must be after the start. For 1 a.m. the next day, write 25:00.',
    ja: '終了は開始より後にしてください。翌日の午前1時は「25:00」と入力できます。',
  },
  event_too_long: {
    status: 400,
    en: 'A listing lasts {{hours}} hours at most. List each day separately.',
    ja: '1件のイベントは{{hours}}時間までです。日ごとに分けて登録してください。',
  },
};
