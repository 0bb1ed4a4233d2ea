export const LANGUAGES = ['ja', 'en'];
export const DEFAULT_LANGUAGE = 'ja';
