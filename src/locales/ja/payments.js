export const payments = {
  card: {
    title: 'お支払いカード',
    none: 'カードは未登録です',
    inUse: '登録済み',
    spoken: '{{brand}}カード、下4桁 {{last4}}',
    add: 'カードを登録',
    replace: 'カードを変更',
    saved: 'カードを登録しました。',
    privacy:
      '登録だけで料金はかかりません。カード番号は決済代行会社に直接送信され、Genchiには保存されません。',
  },
  guide: {
    title: '参加費のしくみ',
    note: '月額料金はありません。カードを変更しても、仮押さえ中・お支払い済みの参加費は変更前のカードで精算されます。',
    steps: {
      hold: {
        title: '参加時に{{fee}}円を仮押さえ',
        detail: '税込です。不成立なら請求はありません。',
      },
      charge: {
        title: '{{min}}人そろったらお支払い',
        detail: '成立済みのグループでは、参加と同時にお支払いとなります。',
      },
      refund: {
        title: '早めの退出なら全額返金',
        detail: '集合の{{refundHours}}時間前より早い退出が対象です。',
      },
    },
  },
  history: {
    title: 'お支払い履歴',
    empty: {
      title: 'お支払いはまだありません',
      message: 'グループに参加すると\n参加費がここに表示されます。',
    },
    standings: {
      authorized: {
        label: '仮押さえ中',
        meaning: '成立するまで請求されません。',
      },
      captured: {
        label: 'お支払い済み',
        meaning: '{{date}}に決済しました。',
      },
      released: {
        label: '仮押さえ解除',
        meaning: '{{date}}に解除しました。請求はありません。',
      },
      refunded: {
        label: '返金済み',
        meaning:
          '{{date}}に返金しました。明細への反映時期はカード会社により異なります。',
      },
      failed: { label: '決済エラー', meaning: '請求はありません。' },
      refundFailed: {
        label: '返金を確認中',
        meaning: 'カードへの返金が完了しませんでした。運営が確認しています。',
      },
      capture: {
        label: '決済手続き中',
        meaning: 'グループが成立したため、決済を進めています。',
      },
      release: {
        label: '解除手続き中',
        meaning: '仮押さえを解除しています。請求はありません。',
      },
      refund: {
        label: '返金手続き中',
        meaning: 'お支払いに使ったカードに返金します。',
      },
    },
  },
};
