export const GROUP_ERRORS = {
  invalid_capacity: {
    status: 400,
    en: 'A group takes {{min}} to {{max}} people.',
    ja: '定員は{{min}}〜{{max}}人で選んでください。',
  },
  meet_time_before: {
    status: 400,
    en: 'Choose a time in the 12 hours before the event starts.',
    ja: '集合時間は、開演の12時間前から開演までの間で選んでください。',
  },
  meet_time_after: {
    status: 400,
    en: "Choose a time between the event's start and 3 hours after its end.",
    ja: '集合時間は、開演から終演の3時間後までの間で選んでください。',
  },
  meet_time_too_soon: {
    status: 400,
    en: 'Choose a time at least 2 hours from now, so that others can join.',
    ja: '集合時間は、今から2時間後以降で選んでください。',
  },
  event_started: {
    status: 409,
    en: 'This event has already started.',
    ja: 'このイベントはすでに始まっています。',
  },
  event_cancelled: {
    status: 409,
    en: 'This event has been cancelled.',
    ja: 'このイベントは中止になりました。',
  },
  event_changed: {
    status: 409,
    en: "The event's time or venue has just changed, and you haven't been charged. Check the new details and try again.",
    ja: 'イベントの日時または会場が変更されました。請求はありません。新しい内容を確認して、もう一度お試しください。',
  },
  group_full: {
    status: 409,
    en: 'This group is full.',
    ja: 'このグループは満員です。',
  },
  group_closed: {
    status: 409,
    en: 'This group has ended or been cancelled.',
    ja: 'このグループは終了、または中止されています。',
  },
  joins_closed: {
    status: 409,
    en: 'This group is no longer taking members.',
    ja: 'このグループの募集は締め切られました。',
  },
  blocked: {
    status: 403,
    en: "You can't join a group with someone you have blocked.",
    ja: 'ブロック中の相手がいるグループには参加できません。',
  },
  warning_unread: {
    status: 403,
    en: 'Read and acknowledge your warning first.',
    ja: '先に運営からの警告を確認してください。',
  },
  already_in_group: {
    status: 409,
    en: "You're already in a group for this event.",
    ja: 'このイベントのグループにはすでに参加しています。',
  },
  join_in_progress: {
    status: 409,
    en: "You're already joining another group for this event. Try again in a few minutes.",
    ja: 'このイベントの別のグループで参加手続き中です。数分後にもう一度お試しください。',
  },
  reservation_expired: {
    status: 409,
    en: "The payment wasn't finished in time, and you haven't been charged. Please try again.",
    ja: 'お支払い手続きが時間内に完了しませんでした。請求はありません。もう一度お試しください。',
  },
  payment_unconfirmed: {
    status: 503,
    en: "We couldn't confirm the payment yet. Try again: you won't be charged twice.",
    ja: 'お支払いの結果を確認できませんでした。もう一度お試しください。二重に請求されることはありません。',
  },
  not_in_group: {
    status: 403,
    en: "You aren't in this group.",
    ja: 'このグループには参加していません。',
  },
  not_starter: {
    status: 403,
    en: "Only the group's starter can do that.",
    ja: 'この操作ができるのはグループの作成者だけです。',
  },
  group_confirmed: {
    status: 409,
    en: "A confirmed group can't be cancelled. You can still leave it.",
    ja: '成立したグループは中止できません。退出することはできます。',
  },
  refund_ended: {
    status: 409,
    en: 'Your fee can no longer be refunded. Check again before you leave.',
    ja: '参加費は返金の対象外になりました。内容を確認してから退出してください。',
  },
  nothing_to_pay: {
    status: 409,
    en: 'There is nothing to pay for this group.',
    ja: 'このグループに未払いの参加費はありません。',
  },
  not_refundable: {
    status: 409,
    en: 'Only a charged payment that is not disputed or already being refunded can be refunded.',
    ja: '返金できるのは、請求済みで、異議申し立て中・返金処理中ではない支払いだけです。',
  },
};
