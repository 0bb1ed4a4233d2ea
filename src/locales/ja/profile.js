export const profile = {
  fields: {
    nickname: 'ニックネーム',
    nicknameHint: '公開されます。本名は不要です。',
    birthDate: '生年月日',
    homeArea: 'お住まいのエリア',
    homeAreaHint: 'おすすめの表示に使います。公開されません。',
  },
  avatar: {
    photo: '写真を選ぶ',
    presets: 'アイコン',
    preset: 'アイコン{{number}}',
    hint: 'アイコンか写真を選べます。顔写真は不要です。',
    refused:
      '写真へのアクセスが許可されていません。アイコンを使うか、端末の設定から許可してください。',
  },
  private: '公開されない情報',
  edit: {
    title: 'プロフィール編集',
    fixed: 'これらの項目は変更できません。',
    saved: 'プロフィールを保存しました。',
  },
  sections: {
    payments: 'お支払い',
    settings: '設定',
    safety: '安心・安全',
    about: 'Genchiについて',
    account: 'アカウント',
  },
  card: { title: 'カード', ending: '•••• {{last4}}', none: '未登録' },
  paymentHistory: 'お支払い履歴',
  blockedUsers: 'ブロックリスト',
  deleteAccount: 'アカウントを削除',
  signedInAs: '{{email}} でログイン中',
  signOut: {
    action: 'ログアウト',
    confirm: 'ログアウトする',
    title: 'ログアウトしますか？',
    message:
      '参加中のグループはそのまま残ります。この端末に保存されたチャットは消去されます。',
  },
  language: {
    title: '言語',
    device: '端末の設定に合わせる',
    names: { ja: '日本語', en: 'English' },
    note: 'お知らせやメールもこの言語で届きます。',
  },
  preferences: {
    title: '通知設定',
    inApp: 'アプリ内のお知らせ',
    byMail: 'メール',
    alwaysMailed:
      'グループの成立や中止など、お支払いや予定に関わるご連絡は必ずメールでもお送りします。',
    switches: {
      artistNotices: {
        title: '推しの新着イベント',
        text: '好きなアーティストのイベントが掲載されたとき',
      },
      reminderMail: {
        title: '前日のリマインド',
        text: '集合の前日にお知らせします',
      },
      discoveryMail: {
        title: '新着イベント・グループ',
        text: '推しの新着や、リクエストしたイベントの情報',
      },
    },
  },
};
