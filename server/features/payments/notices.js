import { FEE_YEN } from '@genchi/domain/limits';
import { notify } from '../notices/notify.js';

export const notifyPayer = (tx, payment, kind, details) =>
  notify(tx, [payment.userId], kind, {
    groupId: payment.groupId,
    eventTitle: payment.eventTitle,
    ...details,
  });

export const noticeKinds = {
  payment_failed: {
    mail: 'always',
    ja: ({ eventTitle, dueAt }) => ({
      title: '参加費のお支払いができませんでした',
      body: `「${eventTitle}」の参加費${FEE_YEN}円を請求できませんでした。${dueAt}までに、グループの画面からもう一度お支払いください。期限を過ぎると参加が取り消されます。`,
    }),
    en: ({ eventTitle, dueAt }) => ({
      title: "Your meetup fee couldn't be charged",
      body: `Your card was declined for the ¥${FEE_YEN} fee for ${eventTitle}. To keep your seat, open the group and pay again by ${dueAt}.`,
    }),
  },
  hold_lapsed: {
    mail: 'always',
    ja: ({ eventTitle }) => ({
      title: 'カードの仮押さえが期限切れになりました',
      body: `「${eventTitle}」のグループへの参加はそのまま有効です。グループが成立した時点で、登録済みのカードに${FEE_YEN}円を請求します。`,
    }),
    en: ({ eventTitle }) => ({
      title: 'The hold on your card has expired',
      body: `You still have your seat for ${eventTitle}. Your saved card will be charged ¥${FEE_YEN} if the group is confirmed.`,
    }),
  },
  refund_failed: {
    mail: 'always',
    ja: ({ eventTitle }) => ({
      title: '返金が完了していません',
      body: `「${eventTitle}」の参加費${FEE_YEN}円をカードに返金できませんでした。運営が確認のうえ対応します。`,
    }),
    en: ({ eventTitle }) => ({
      title: "Your refund hasn't gone through",
      body: `Your card didn't accept the ¥${FEE_YEN} refund for ${eventTitle}. Our team has been told and will put it right.`,
    }),
  },
  fee_refunded: {
    mail: 'always',
    ja: ({ eventTitle }) => ({
      title: '参加費を返金します',
      body: `「${eventTitle}」の参加費${FEE_YEN}円を返金します。カードの明細に反映されるまで、数日かかることがあります。`,
    }),
    en: ({ eventTitle }) => ({
      title: "We're refunding your meetup fee",
      body: `Your ¥${FEE_YEN} fee for ${eventTitle} is being refunded. It can take a few days to show on your statement.`,
    }),
  },
};
