export const auth = {
  email: {
    title: 'ログイン・新規登録',
    lead: '{{digits}}桁の認証コードをお送りします。\nパスワードは不要です。',
    label: 'メールアドレス',
    hint: 'ほかのメンバーには公開されません。',
    send: '認証コードを送信',
  },
  code: {
    title: '認証コードを入力',
    lead: '{{email}} に送信しました。\n有効期限は{{lifetimeMinutes}}分です。',
    label: '認証コード',
    submit: '認証する',
    resend: 'コードを再送信',
    resendIn: '再送信まであと{{seconds}}秒',
    resent: '新しいコードを送信しました。',
    spam: '届かない場合は迷惑メールもご確認ください。',
  },
};
