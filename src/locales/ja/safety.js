export const safety = {
  report: {
    title: {
      message: 'メッセージを通報',
      profile: 'メンバーを通報',
      note: 'ひとことを通報',
    },
    anonymous: '誰が通報したかは伝わりません',
    reason: '通報の理由',
    reasons: {
      dating_sexual: '出会い目的・性的な言動',
      religious_mlm: '宗教・マルチ商法の勧誘',
      harassment: '嫌がらせ・迷惑行為',
      no_show: '無断欠席',
      other: 'チケットの売買・その他',
    },
    details: '詳しい状況（任意）',
    alsoBlock: 'あわせてブロックする',
    send: '通報する',
  },
  outcome: {
    title: {
      reported: '通報を受け付けました',
      blocked: 'ブロックしました',
      both: '通報・ブロック完了',
    },
    review: '運営が内容を確認します。対応が終わり次第お知らせします。',
    hidden:
      'プロフィール・グループ・メッセージがお互いに表示されなくなります。相手には通知されません。',
    urgent:
      '身の危険を感じたときは、会場スタッフに声をかけるか110番してください。',
    shared: '同じグループに参加中です。\n退出しますか？',
  },
  card: {
    meetups: '参加{{count}}回',
    firstMeetup: 'はじめての参加',
    inCommon: '共通の推し',
    favourites: '好きなアーティスト',
    noFavourites: '好きなアーティストは未登録です',
    report: 'このメンバーを通報',
    block: 'このメンバーをブロック',
    discreet: '誰が通報・ブロックしたかは相手に伝わりません。',
    unavailable: 'プロフィールを表示できません',
  },
  block: {
    question: '{{name}}さんを\nブロックしますか？',
    action: 'ブロックする',
  },
  blocked: {
    lead: 'ブロック中はお互いが表示されず、相手のいるグループには参加できません。',
    none: 'ブロック中の相手はいません',
    how: 'ブロックは、相手のプロフィールから\nいつでも行えます。',
  },
  unblock: {
    action: '解除',
    label: '{{name}}さんのブロックを解除',
    question: '{{name}}さんの\nブロックを解除しますか？',
    effect:
      'グループやメッセージが再びお互いに表示されます。相手には通知されません。',
    confirm: '解除する',
  },
  sanction: { from: 'Genchi運営より・{{date}}' },
  warning: {
    title: '運営からの警告',
    seats: '参加中のグループはそのまま利用できます。',
    joining: '内容を確認すると、新しいグループにも参加できるようになります。',
    repeat: '繰り返された場合は、アカウントを利用停止にすることがあります。',
    acknowledge: '内容を確認しました',
  },
  suspension: {
    title: 'アカウント利用停止中',
    effect:
      'グループへの参加とチャットは利用できません。参加予定だったグループの参加費は返金されます。',
    appeal: 'お心当たりがない場合はこちら',
  },
  deletion: {
    title: 'アカウントを削除',
    groups: '退出となるグループ',
    noGroups: '参加予定のグループはありません。',
    data: 'データの取り扱い',
    erased: 'プロフィール・写真・メールアドレス・カード情報は削除されます。',
    messages: 'チャットの発言は「退会したユーザー」として残ります。',
    records:
      'お支払いの記録は匿名で保管します。通報や処分の記録がある場合は、それらも保管します。',
    action: 'アカウントを削除する',
    question: '本当に削除しますか？',
    final: '削除したアカウントは元に戻せません。',
    finalWithLoss:
      '削除したアカウントは元に戻せません。また、参加費{{amount}}は返金されません。',
    confirm: '完全に削除する',
    done: 'アカウントを削除しました。',
  },
};
