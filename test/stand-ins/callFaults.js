import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Wraps an object of async calls so that a test can delay, hold or lose them.
 * A `moment` is 'before' or 'after' the call has had its effect.
 */
export const withCallFaults = calls => {
  let traps = [];
  let latencyMs = 0;
  const counts = {};

  const pass = async (name, moment) => {
    if (latencyMs > 0) {
      await sleep(latencyMs / 2);
    }
    const trap = traps.find(
      each => each.name === name && each.moment === moment && each.times > 0,
    );
    if (trap) {
      trap.times -= 1;
      await trap.spring();
    }
  };

  const wrap =
    name =>
    async (...args) => {
      counts[name] = (counts[name] ?? 0) + 1;
      await pass(name, 'before');
      const result = await calls[name](...args);
      await pass(name, 'after');
      return result;
    };

  const controls = {
    failNext: (name, moment, times = 1) => {
      const spring = () => {
        throw new Error(`The card processor did not answer ${name}.`);
      };
      traps.push({ name, moment, times, spring });
    },
    /** Holds the next call there. Resolves, once it is held, with the function that lets it go on. */
    pauseNext: (name, moment) =>
      new Promise(held => {
        traps.push({ name, moment, times: 1, spring: () => new Promise(held) });
      }),
    clearFaults: () => {
      traps = [];
    },
    setLatency: ms => {
      latencyMs = ms;
    },
    countCalls: name => counts[name] ?? 0,
  };

  return {
    calls: Object.fromEntries(
      Object.keys(calls).map(name => [name, wrap(name)]),
    ),
    controls,
  };
};
