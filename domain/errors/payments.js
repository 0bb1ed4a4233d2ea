export const PAYMENT_ERRORS = {
  card_declined: {
    status: 402,
    en: 'Card declined — update your card.',
    ja: 'カードが承認されませんでした。カードを更新してください。',
  },
  card_required: {
    status: 402,
    en: 'Register a card to join.',
    ja: '参加するにはカードの登録が必要です。',
  },
};
