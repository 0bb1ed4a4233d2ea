import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `check` until it stops throwing, for what arrives by socket, mail or job. */
export const eventually = async (check, patienceMs = 15_000) => {
  const giveUpAt = Date.now() + patienceMs;
  while (Date.now() < giveUpAt) {
    try {
      return await check();
    } catch {
      await sleep(20);
    }
  }
  return check();
};
