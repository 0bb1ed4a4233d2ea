const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
const IGNORED = /[\s\p{P}\p{S}\p{C}\p{Default_Ignorable_Code_Point}]/gu;

/** The form in which names are compared: width, case, kana, accents, spacing and punctuation are gone. */
export const foldText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .replace(IGNORED, '')
    .normalize('NFC')
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    );
