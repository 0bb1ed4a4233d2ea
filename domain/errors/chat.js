export const CHAT_ERRORS = {};
