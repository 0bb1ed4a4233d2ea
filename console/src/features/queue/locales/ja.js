export default {
  lead: '通報されたメンバーごとに、要注意のアカウント、待ち時間の長い順で並んでいます。',
  start: '先頭から対応する',
  skip: 'スキップ',
  next: '次の通報へ',
  flagged: '要注意',
  waited: '{{age}}経過',
  column: {
    person: '対象のメンバー',
    status: '状態',
    reasons: '理由',
    reports: '件数',
    waiting: '待ち時間',
  },
  reportCount_other: '{{count}}件',
  reporterCount_other: '{{count}}人から',
  empty: {
    title: '未対応の通報はありません',
    body: '新しい通報が届くと、ここに表示されます。',
  },
  nothingOpen: 'このメンバーへの未対応の通報はありません',
  reason: {
    dating_sexual: '出会い・性的な目的',
    religious_mlm: '宗教・マルチ商法の勧誘',
    harassment: '嫌がらせ・迷惑行為',
    no_show: '無断欠席',
    other: 'その他',
  },
  subject: {
    message: 'メッセージ',
    profile: 'メンバー',
    note: 'グループのひとこと',
  },
  state: { actioned: '対応済み', dismissed: '違反なし' },
  reportedAt: '{{time}}に通報',
  record: {
    title: '通報の記録',
    lead: '証拠は対応の完了から1年間保存されます。',
  },
  returningCard: {
    title: 'カードの一致',
    body: '処分や通報を受けた次のアカウントと同じカードが登録されました。家族で共有している場合もあるため、履歴を確認してから判断してください。',
  },
  standing: {
    signedUp: '登録日',
    meetupsCompleted: '参加回数',
    currentGroups: '参加中',
    blockedBy: '被ブロック数',
    more: 'メンバー詳細',
  },
  evidence: {
    profile: '通報時のプロフィール',
    note: '通報時のひとこと',
    chat: '通報時のチャット',
    photo: 'プロフィール写真',
    nickname: 'ニックネーム',
    artists: '好きなアーティスト',
    reporter: '通報者',
    reported: '通報されたメッセージ',
    removedEarlier: '通報の前に削除されたメッセージ',
  },
  remove: {
    message: { label: '削除', question: 'このメッセージを削除しますか？' },
    note: {
      label: 'ひとことを削除',
      question: 'グループのひとことを削除しますか？',
    },
    avatar: {
      label: '写真を削除',
      question: 'プロフィール写真を削除しますか？',
    },
    consequence:
      '本人に通知され、元には戻せません。通報に保存された写しは残ります。',
    confirm: '削除する',
    done: '削除しました',
  },
  panel: {
    title: '対応',
    keys: '数字キーで選び、Ctrl+Enter（⌘+Enter）で実行できます。',
    message: '本人へのメッセージ',
    messageHint: {
      ja: '通報者がわかる内容は書かないでください。',
      en: '英語で利用しているメンバーです。通報者がわかる内容は書かないでください。',
    },
    note: 'メモ',
    noteHint: '運営スタッフにだけ表示されます。',
    act: '対応',
    submit: '{{verb}}する',
    submitAndNext: '{{verb}}して次へ',
  },
  action: {
    dismiss: {
      label: '違反なし',
      verb: '違反なしと',
      effect: '処分せずに完了します。通報者にだけ通知されます。',
      done: '違反なしとして完了しました',
    },
    warn: {
      label: '警告',
      verb: '警告',
      effect:
        '参加中のグループはそのままです。警告を確認するまで新しい参加はできません。',
      done: '警告しました',
    },
    suspend: {
      label: '利用停止',
      verb: '利用停止に',
      effect: '参加予定のグループから外して返金し、チャットも使えなくします。',
      done: '利用停止にしました',
    },
    ban: {
      label: '永久停止',
      verb: '永久停止に',
      effect: '参加予定のグループから外して返金し、ログインもできなくします。',
      done: '永久停止にしました',
    },
    lift: {
      label: '解除',
      verb: '解除',
      effect: '適用中の処分を解除します。外れたグループには戻りません。',
      done: '処分を解除しました',
    },
  },
  template: {
    dating_sexual:
      '出会いや性的な目的と受け取れる言動を確認しました。Genchiはイベントを一緒に楽しむためのサービスであり、このような行為は禁止しています。',
    religious_mlm:
      '宗教やビジネスへの勧誘にあたる言動を確認しました。Genchiでは、あらゆる勧誘行為を禁止しています。',
    harassment:
      'ほかのメンバーを傷つけたり不安にさせたりする言動を確認しました。Genchiでは、嫌がらせや迷惑行為を禁止しています。',
    no_show:
      '連絡のないまま集合に来なかったことを確認しました。参加できないときは、チャットで伝えるかグループから退出してください。',
    other: 'Genchiのルールに反する行為を確認しました。',
  },
  history: {
    title: '対応履歴',
    none: '過去の対応はありません。',
    inForce: '適用中',
    dismiss: '違反なし',
    warn: '警告',
    suspend: '利用停止',
    ban: '永久停止',
    lift: '処分を解除',
    remove_message: 'メッセージを削除',
    remove_note: 'ひとことを削除',
    remove_avatar: '写真を削除',
  },
};
