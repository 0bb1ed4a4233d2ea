export const groups = {
  status: {
    open: '募集中',
    confirmed: '成立',
    full: '満員',
    cancelled: '中止',
    completed: '終了',
  },
  part: { before: '開演前', after: '終演後', whole: '開演前〜終演後' },
  partHint: {
    before: '物販に並んだり、お茶をしたり。開演まで一緒に。',
    after: '余韻が冷めないうちに、感想を語り合いましょう。',
    whole: '開演前に集まって、終演後も一緒に楽しみます。',
  },
  meetsAt: '{{time}} 集合',
  startedBy: '{{name}}さんが作成',
  yourGroup: '参加中',
  seats: {
    label: '定員{{capacity}}人中{{members}}人',
    toConfirm: 'あと{{needed}}人で成立',
    left: '残り{{count}}枠',
  },
  join: '参加する',
  openChat: 'チャットを開く',
  detail: {
    title: 'グループ',
    spot: '集合場所',
    spotHidden: '参加すると表示されます',
    note: '作成者からひとこと',
    reportNote: 'このひとことを通報',
    members: 'メンバー',
    membersNote:
      'メンバーをタップすると、プロフィールの確認や通報・ブロックができます。',
    starter: '作成者',
    you: 'あなた',
    terms: '参加費とキャンセル',
    yourFee: 'お支払い状況',
    belowMinimum: 'メンバーが3人未満になりました。グループは成立したままです。',
    completed: 'このグループは終了しました。ご参加ありがとうございました。',
  },
  cancelled: {
    starter_cancelled: '作成者がグループを中止しました。参加費はかかりません。',
    too_few_members:
      '期限までに3人集まらなかったため、中止になりました。参加費はかかりません。',
    everyone_left: '全員が退出したため、中止になりました。',
    event_cancelled:
      'イベントが中止になりました。参加費は仮押さえの解除、または返金となります。',
  },
  unpaid: {
    message:
      '参加費を決済できませんでした。{{time}}までにお支払いがない場合、参加は取り消されます。',
    action: '参加費を支払う',
  },
  terms: {
    fee: '参加費',
    amount: '{{fee}}（税込）',
    charge: 'お支払いの時期',
    heldThenCharged:
      '参加時にカードの利用枠を仮押さえし、3人集まった時点で請求します。仮押さえの期限が切れていた場合は、登録済みのカードに請求します。',
    chargedAtOnce: 'グループの成立人数を満たすため、すぐに請求します。',
    deadline: '成立期限',
    deadlineRule:
      '期限までに3人集まらなければ中止となり、参加費はかかりません。',
    joinsClose: '募集の締め切り',
    refund: 'キャンセル・返金',
    refundBefore: '{{time}}より前の退出',
    refundRule: '全額を返金します。それ以降の退出は返金できません。',
    freeUntilConfirmed: '成立前の退出は無料です。',
    noRefund: '成立後は返金できません',
    noRefundRule: '返金の受付は{{time}}に終了しました。',
  },
  fee: {
    title: 'お申し込みの確認',
    changeCard: 'カードを変更',
    total: '合計（税込）',
    finalAtOnce:
      '集合まで{{refundHours}}時間を切っているため、退出しても参加費は返金されません。',
    finalOnceConfirmed:
      '集合まで{{refundHours}}時間を切っているため、成立後は退出しても参加費は返金されません。',
    noTicket:
      '参加費にイベントのチケットは含まれません。日時はすべて日本時間です。',
    agreeAndJoin: '同意して参加を確定',
    agreeAndStart: '同意してグループを作成',
    agreeAndPay: '同意して支払う',
    notAuthenticated:
      'カードの本人認証が完了しませんでした。請求はありません。',
    joined: '参加しました。チャットであいさつしましょう。',
    started: 'グループを作成しました。',
    paid: 'お支払いが完了しました。',
  },
  leave: {
    action: 'グループを退出',
    title: 'グループを退出しますか？',
    outcome: {
      release: '{{fee}}の仮押さえは解除されます。',
      refund: '参加費{{fee}}は全額返金されます。',
      no_refund: '返金期限を過ぎているため、参加費{{fee}}は返金されません。',
      nothing_paid: '請求はありません。',
    },
    chat: 'チャットは読めなくなります。',
    confirm: '退出する',
    stay: '退出しない',
    done: 'グループを退出しました。',
  },
  cancel: {
    action: 'グループを中止',
    title: 'グループを中止しますか？',
    message:
      'メンバー全員に通知され、{{fee}}の仮押さえはすべて解除されます。この操作は取り消せません。',
    confirm: '中止する',
    keep: '募集を続ける',
  },
  celebration: {
    title: 'グループ成立！',
    message: '仲間がそろいました。\nチャットで当日の相談をしましょう。',
    chat: 'あいさつする',
  },
  start: {
    title: 'グループを作る',
    part: '集まるタイミング',
    meetAt: '集合時間',
    showTimes: '開演 {{from}}／終演 {{until}}（日本時間）',
    noTimes: '集合まで2時間以上必要なため、このタイミングでは作成できません。',
    meetSpot: '集合場所',
    spotExample: '例：22番ゲート前の時計の下',
    spotHint: 'メンバーだけに表示されます。',
    capacity: '定員（あなたを含む）',
    people: '{{size}}人',
    note: 'ひとこと（任意）',
    noteExample: '例：初参戦です。はじめての方もお気軽に！',
    noteHint: '参加前の人にも表示されます。',
    review: '確認画面へ',
    similar: '条件の近いグループが募集中です',
    similarHint: 'こちらに参加すると、早く成立します。',
  },
  mine: {
    upcoming: '参加予定',
    past: '過去',
    chat: 'チャット：{{preview}}',
    find: 'イベントを探す',
    empty: {
      upcoming: {
        title: '参加予定はまだありません',
        message: '行く予定のイベントを探して、\nグループに参加してみましょう。',
      },
      past: {
        title: '過去のグループはありません',
        message: '終了・中止したグループがここに表示されます。',
      },
    },
  },
};
