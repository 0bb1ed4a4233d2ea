export const SAFETY_ERRORS = {
  refused_word: {
    status: 400,
    en: "This contains a word that can't be used on Genchi.",
    ja: 'Genchiでは使用できない言葉が含まれています。',
  },
  word_without_letters: {
    status: 400,
    en: 'Include a letter or digit. Symbols and spaces are ignored in matching.',
    ja: '文字か数字を含めてください。記号と空白は照合の対象外です。',
  },
  own_account: {
    status: 400,
    en: "You can't report or block yourself.",
    ja: '自分自身を通報・ブロックすることはできません。',
  },
  own_case: {
    status: 403,
    en: 'This is about your own account, so another operator must handle it.',
    ja: 'ご自身のアカウントに関する内容のため、ほかの運営スタッフが対応します。',
  },
  already_handled: {
    status: 409,
    en: 'This has already been handled. Check the latest history.',
    ja: 'すでに対応済みです。最新の履歴をご確認ください。',
  },
};
