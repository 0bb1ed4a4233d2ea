/** A clock that can be set, and runs on from there. */
export const createMovableClock = (offsetMs = 0) => ({
  now: () => new Date(Date.now() + offsetMs),
  set: instant => {
    offsetMs = new Date(instant).getTime() - Date.now();
    return offsetMs;
  },
});
