export default {
  lead: 'スタッフの確認が必要な決済を、古い順に表示します。',
  empty: {
    title: '確認が必要な決済はありません',
    body: '個別に返金するときは「メンバー」から探してください。',
  },
  column: {
    member: 'メンバー',
    event: 'イベント',
    amount: '金額',
    state: '状態',
    actions: '操作',
  },
  state: {
    authorized: '仮押さえ中',
    captured: '支払い済み',
    released: '仮押さえ解除',
    refunded: '返金済み',
    failed: '失敗',
  },
  inFlight: {
    capture: '請求処理中',
    release: '解除処理中',
    refund: '返金処理中',
  },
  reason: {
    left_before_confirmation: '成立前に退出',
    left_in_time: '返金期限内に退出',
    left_after_change: '日程・会場の変更後に退出',
    left_late: '返金期限後に退出',
    starter_cancelled: '作成者がグループを中止',
    too_few_members: '人数不足で不成立',
    event_cancelled: 'イベント中止',
    removed: '参加取り消し',
    join_not_completed: '参加手続きが未完了',
    hold_lapsed: '仮押さえの期限切れ',
    card_declined: 'カードが未承認',
    operator_refund: '運営による返金',
  },
  attention: {
    refund_failed: {
      name: '返金失敗',
      advice: '再度返金するか、別の方法で返金してください。',
    },
    refund_slow: {
      name: '返金遅延',
      advice: '決済代行会社で状況を確認してください。',
    },
    disputed: {
      name: '異議申し立て',
      advice: '決済代行会社の管理画面で対応してください。',
    },
    stuck: {
      name: '処理停滞',
      advice: '再試行中です。決済代行会社で確認してください。',
    },
    unexpected_charge: {
      name: '想定外の請求',
      advice: '対応する参加がありません。確認して返金してください。',
    },
  },
  action: {
    refund: {
      verb: '返金する',
      question: '{{amount}}を返金しますか？',
      effect:
        'メンバーに通知されます。グループへの参加はそのままです。この操作は取り消せません。',
      done: '返金を手続きしました',
    },
    resolve: {
      verb: '対応済みにする',
      question: '対応済みにしますか？',
      effect: '一覧から外れます。お金は動きません。',
      done: '対応済みにしました',
    },
  },
};
