export const patrol = {};
