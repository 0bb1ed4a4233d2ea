export default {
  title: 'ログイン',
  lead: '運営スタッフ専用です。確認コードをメールで送ります。',
  email: 'メールアドレス',
  sendCode: 'コードを送信',
  codeTitle: 'メールをご確認ください',
  codeLead: '{{email}} に確認コードを送りました。',
  code: '確認コード',
  signIn: 'ログイン',
  startOver: 'コードを再取得',
};
