export const DISCOVERY_ERRORS = {};
