/** The clock interface. Every rule asks it for the time, and never PostgreSQL. */
export const systemClock = { now: () => new Date() };
