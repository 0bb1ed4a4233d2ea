export const chat = {
  title: 'グループチャット',
  openGroup: 'グループの詳細',
  openProfile: '{{name}}さんのプロフィール',
  connection: {
    connecting: '接続しています…',
    reconnecting: '再接続しています…',
  },
  today: '今日',
  yesterday: '昨日',
  said: '{{name}}：{{text}}',
  removed: '運営が削除したメッセージです',
  report: 'このメッセージを通報',
  reportHint: '長押しで通報できます',
  older: '以前のメッセージ',
  newest: '最新のメッセージへ',
  houseRules:
    '出会い目的・勧誘・チケット取引は禁止です。\nメッセージは長押しで通報できます。',
  message: 'メッセージ',
  placeholder: 'メッセージを入力',
  send: '送信',
  notSent: '未送信：{{reason}}',
  tooLong: '文字数が上限を超えています（{{length}}/{{max}}）',
  readOnly: 'このチャットは閲覧のみ可能です。{{date}}に削除されます。',
  gone: {
    title: 'このチャットは表示できません',
    message:
      '参加中のメンバーだけが読めます。\n終了から{{chatDays}}日後に削除されます。',
    action: 'マイグループへ',
  },
};
