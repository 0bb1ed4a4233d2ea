export const signUp = {
  progress: '会員登録の進み具合',
  basics: {
    title: 'はじめまして',
    birthDateExample: '例：19980412',
    birthDateHint: '{{age}}歳以上の確認に使います。公開されません。',
    birthDateRead: '{{date}}生まれ（公開されません）',
    agree: 'ルール・規約・ポリシーに同意する',
  },
  tastes: { title: 'プロフィールを作成' },
  card: {
    title: 'お支払いカード',
    lead: 'グループ参加（1回{{fee}}円）に必要です。\n登録はあとからでもできます。',
    later: 'あとで登録する',
  },
  review: {
    title: '登録内容の確認',
    lead: 'メンバーにはこのように表示されます。',
    birthDateIsFinal: '生年月日は登録後に変更できません。',
    finish: '登録を完了する',
  },
  quit: {
    title: '会員登録をやめますか？',
    message: 'ログアウトして、入力した内容をこの端末から消去します。',
    confirm: '登録をやめる',
    cancel: '登録を続ける',
  },
};
