export const GROUP_ERRORS = {};
