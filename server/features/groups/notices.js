import { FEE_YEN } from '@genchi/domain/limits';
import { paymentReasonText } from '@genchi/domain/payments';
import { notify } from '../notices/notify.js';

export const notifySeats = (tx, group, seats, kind, details) =>
  notify(
    tx,
    seats.map(seat => seat.userId),
    kind,
    {
      groupId: group.id,
      eventTitle: group.event.title,
      meetAt: group.meetAt,
      ...details,
    },
  );

export const noticeKinds = {
  group_confirmed: {
    mail: 'always',
    ja: ({ eventTitle, meetAt }) => ({
      title: 'グループが成立しました',
      body: `「${eventTitle}」のグループへの参加が確定しました。集合は${meetAt}です。参加費${FEE_YEN}円（税込）を登録済みのカードに請求します。`,
    }),
    en: ({ eventTitle, meetAt }) => ({
      title: 'Your group is confirmed',
      body: `Your group for ${eventTitle} meets on ${meetAt}. The ¥${FEE_YEN} meetup fee (tax included) is being charged to your card.`,
    }),
  },
  group_cancelled: {
    mail: 'always',
    ja: ({ eventTitle, meetAt, reason, wasConfirmed }) => ({
      title: 'グループが中止になりました',
      body: [
        paymentReasonText(reason, 'ja'),
        `「${eventTitle}」（${meetAt}集合）の集まりはありません。`,
        wasConfirmed
          ? `お支払い済みの参加費${FEE_YEN}円は返金します。`
          : `${FEE_YEN}円の仮押さえは解除され、請求はありません。`,
      ].join(''),
    }),
    en: ({ eventTitle, meetAt, reason, wasConfirmed }) => ({
      title: 'Your group was cancelled',
      body: [
        paymentReasonText(reason, 'en'),
        `Your group for ${eventTitle} won't meet on ${meetAt}.`,
        wasConfirmed
          ? `If you paid the ¥${FEE_YEN} fee, it is being refunded.`
          : `The ¥${FEE_YEN} hold is being released, and you won't be charged.`,
      ].join(' '),
    }),
  },
  below_minimum: {
    mail: 'always',
    ja: ({ eventTitle, meetAt, memberCount }) => ({
      title: 'グループが3人未満になりました',
      body: `メンバーが退出し、「${eventTitle}」のグループは${memberCount}人になりました。グループは成立したままで、集合は${meetAt}です。`,
    }),
    en: ({ eventTitle, meetAt, memberCount }) => ({
      title: 'Your group has fewer than three members',
      body: `Someone left, so your group for ${eventTitle} is down to ${memberCount}. It stays confirmed for ${meetAt}.`,
    }),
  },
  event_changed: {
    mail: 'always',
    ja: ({ eventTitle, startsAt, venueName, meetAt, plansChanged }) => ({
      title: 'イベントの予定が変更されました',
      body:
        `「${eventTitle}」は${startsAt}開演、会場は${venueName}です。集合は${meetAt}になります。` +
        (plansChanged
          ? '都合が合わない場合は、集合時間までに退出すれば参加費はかかりません。'
          : ''),
    }),
    en: ({ eventTitle, startsAt, venueName, meetAt, plansChanged }) => ({
      title: 'Your event has changed',
      body:
        `${eventTitle} starts on ${startsAt} at ${venueName}. Your group meets on ${meetAt}.` +
        (plansChanged
          ? " If that doesn't suit you, leave before the meetup and you get your fee back."
          : ''),
    }),
  },
  seat_lost: {
    mail: 'always',
    ja: ({ eventTitle }) => ({
      title: 'グループへの参加が取り消されました',
      body: `期限までに参加費のお支払いを確認できなかったため、「${eventTitle}」のグループへの参加を取り消しました。請求はありません。`,
    }),
    en: ({ eventTitle }) => ({
      title: 'You were removed from your group',
      body: `The meetup fee for ${eventTitle} wasn't paid in time, so your seat was given up. You haven't been charged.`,
    }),
  },
};
