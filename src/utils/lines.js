/** Japanese wraps between any two characters, so short copy starts each sentence on a new line. */
export const sentencePerLine = text => text.replace(/。(?=[^\n」）])/g, '。\n');
