export const SAFETY_ERRORS = {
  refused_word: {
    status: 400,
    en: "This contains a word that can't be used on Genchi.",
    ja: 'Genchiでは使用できない言葉が含まれています。',
  },
};
