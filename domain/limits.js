export const FEE_YEN = 500;
export const MINIMUM_AGE = 18;
export const MAX_FAVOURITE_ARTISTS = 10;

export const GROUP_SIZE = { min: 3, max: 6 };

/** Lengths in characters as a person sees them. */
export const TEXT_LIMITS = {
  nickname: { min: 2, max: 20 },
  artistName: { min: 1, max: 60 },
  eventTitle: { min: 1, max: 120 },
  venueName: { min: 1, max: 80 },
  keyword: { min: 1, max: 60 },
  searchQuery: { min: 0, max: 100 },
  meetSpot: { min: 1, max: 100 },
  groupNote: { min: 0, max: 300, multiline: true },
  spotMe: { min: 0, max: 60 },
  message: { min: 1, max: 1000, multiline: true },
  reportDetails: { min: 0, max: 1000, multiline: true },
  operatorNote: { min: 1, max: 1000, multiline: true },
};

/** Fits the longest emoji, and stops endlessly stacked combining marks. */
export const MAX_BYTES_PER_CHARACTER = 36;

export const SIGN_IN_CODE = {
  digits: 6,
  lifetimeMinutes: 10,
  tries: 5,
  resendSeconds: 30,
};

export const AVATAR = {
  maxBytes: 10 * 1024 * 1024,
  maxPixels: 50_000_000,
  storedSize: 384,
  presets: 8,
};
