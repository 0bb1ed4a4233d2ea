export const ACCOUNT_ERRORS = {
  invalid_email: {
    status: 400,
    en: 'Enter an email address like name@example.com.',
    ja: 'メールアドレスを正しく入力してください。',
  },
  invalid_code: {
    status: 400,
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
    ja: '認証コードが違うか、期限切れです。確認するか、再送信してください。',
  },
  rules_not_agreed: {
    status: 400,
    en: 'Agree to the rules to continue.',
    ja: '続けるにはルールへの同意が必要です。',
  },
  invalid_image: {
    status: 400,
    en: 'Choose a JPEG, PNG or WebP photo.',
    ja: 'JPEG・PNG・WebP形式の写真を選んでください。',
  },
  unauthorized: {
    status: 401,
    en: 'Please sign in again.',
    ja: 'もう一度ログインしてください。',
  },
  underage: {
    status: 403,
    en: 'You must be 18 or older to use Genchi.',
    ja: '18歳未満の方はご利用いただけません。',
  },
  forbidden: {
    status: 403,
    en: "You don't have permission to do that.",
    ja: 'この操作を行う権限がありません。',
  },
  signup_required: {
    status: 403,
    en: 'Finish signing up first.',
    ja: '先に会員登録を完了してください。',
  },
  suspended: {
    status: 403,
    en: 'Your account is suspended.',
    ja: 'アカウントは利用停止中です。',
  },
  banned: {
    status: 403,
    en: 'This account can no longer use Genchi.',
    ja: 'このアカウントではGenchiをご利用いただけません。',
  },
  already_signed_up: {
    status: 409,
    en: "You've already signed up, and your birth date can't be changed.",
    ja: '会員登録は完了しています。生年月日は変更できません。',
  },
  image_too_large: {
    status: 413,
    en: 'That photo is too large. Choose a smaller one.',
    ja: '写真のサイズが大きすぎます。小さい写真を選んでください。',
  },
};
