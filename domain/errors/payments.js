export const PAYMENT_ERRORS = {
  card_declined: {
    status: 402,
    en: 'Card declined — update your card.',
    ja: 'カードが承認されませんでした。カードを変更してください。',
  },
  card_required: {
    status: 402,
    en: 'Register a card to join.',
    ja: '参加するにはカードの登録が必要です。',
  },
  card_not_saved: {
    status: 400,
    en: "Your card wasn't saved. Please enter it again.",
    ja: 'カードを登録できませんでした。もう一度入力してください。',
  },
  card_provider_unavailable: {
    status: 503,
    en: "We couldn't reach the card service. Try again in a moment.",
    ja: '決済サービスに接続できませんでした。少し待ってからお試しください。',
  },
  invalid_signature: {
    status: 400,
    en: "The request's signature is missing, wrong or too old.",
    ja: 'リクエストの署名を確認できませんでした。',
  },
};
