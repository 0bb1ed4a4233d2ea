export const LISTING_ERRORS = {};
