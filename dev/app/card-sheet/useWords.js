import { useTranslation } from 'react-i18next';

const WORDS = {
  en: {
    testMode: 'TEST MODE',
    close: 'Close',
    cardTitle: 'Card details',
    number: 'Card number',
    testCards: 'Or pick a test card',
    save: 'Save card',
    declined: 'Your card was declined. Try another test card.',
    unreachable: "Couldn't connect. Try again.",
    challengeTitle: '3-D Secure',
    challenge: 'Your card issuer asks you to confirm this payment to Genchi.',
    pass: 'Approve',
    fail: 'Fail authentication',
    cards: {
      works: 'Works',
      refusedWhenSaved: 'Refused when saved',
      declinesAtJoin: 'Saves, then declines',
      asksFor3DSecure: 'Asks for 3-D Secure',
      refundIsSlow: 'Refund takes an hour',
      refundFails: 'Refund fails after an hour',
    },
  },
  ja: {
    testMode: 'テスト環境',
    close: '閉じる',
    cardTitle: 'カード情報',
    number: 'カード番号',
    testCards: 'テストカードから選ぶ',
    save: 'カードを保存',
    declined: 'カードが拒否されました。別のテストカードをお試しください。',
    unreachable: '接続できませんでした。もう一度お試しください。',
    challengeTitle: '3Dセキュア',
    challenge: 'Genchiへのお支払いには、カード会社による本人認証が必要です。',
    pass: '認証する',
    fail: '認証に失敗する',
    cards: {
      works: '正常に使える',
      refusedWhenSaved: '登録時に拒否',
      declinesAtJoin: '支払い時に拒否',
      asksFor3DSecure: '3Dセキュアが必要',
      refundIsSlow: '返金に1時間かかる',
      refundFails: '1時間後に返金失敗',
    },
  },
};

export const useWords = () => WORDS[useTranslation().i18n.language];
