import { object } from 'yup';
import { textField } from './fields.js';
import { TEXT_LIMITS } from './limits.js';

export const PAYMENT_STATES = [
  'authorized',
  'captured',
  'released',
  'refunded',
  'failed',
];

/** What has been asked of the provider and not yet confirmed. */
export const PAYMENT_MOVES = ['capture', 'release', 'refund'];

const REASON_WORDS = {
  left_before_confirmation: {
    en: 'You left before the group was confirmed.',
    ja: 'グループの成立前に退出しました。',
  },
  left_in_time: {
    en: 'You left more than 48 hours before the meetup.',
    ja: '集合の48時間前より早く退出しました。',
  },
  left_after_change: {
    en: "You left after the event's day or venue changed.",
    ja: 'イベントの日程・会場の変更を受けて退出しました。',
  },
  left_late: {
    en: 'You left within 48 hours of the meetup, so there is no refund.',
    ja: '集合の48時間前を過ぎてからの退出のため、返金はありません。',
  },
  starter_cancelled: {
    en: 'The starter cancelled the group.',
    ja: '作成者がグループを中止しました。',
  },
  too_few_members: {
    en: "The group didn't reach three members in time.",
    ja: '期限までに3人集まりませんでした。',
  },
  event_cancelled: {
    en: 'The event was cancelled.',
    ja: 'イベントが中止になりました。',
  },
  removed: {
    en: 'You were removed from the group.',
    ja: 'グループへの参加が取り消されました。',
  },
  join_not_completed: {
    en: "Joining wasn't completed.",
    ja: '参加手続きが完了しませんでした。',
  },
  hold_lapsed: {
    en: 'The hold expired before it was charged.',
    ja: '請求の前に仮押さえの期限が切れました。',
  },
  card_declined: {
    en: 'Your card was declined.',
    ja: 'カードが承認されませんでした。',
  },
  operator_refund: {
    en: 'Genchi refunded this fee.',
    ja: '運営が返金しました。',
  },
};

/** Why a payment was released, refunded, kept or failed. */
export const PAYMENT_REASONS = Object.keys(REASON_WORDS);

export const paymentReasonText = (reason, language) =>
  REASON_WORDS[reason]?.[language] ?? '';

/** Why a payment is put before an operator. */
export const ATTENTION_KINDS = [
  'refund_failed',
  'refund_slow',
  'disputed',
  'stuck',
  'unexpected_charge',
];

export const paymentNoteInput = object({
  note: textField(TEXT_LIMITS.operatorNote),
});
