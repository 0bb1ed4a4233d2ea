const CALLS = ['getItem', 'setItem', 'removeItem', 'getAllKeys', 'removeMany'];

/**
 * Runs an AsyncStorage instance's calls one after another. On a phone each is a task of its own,
 * so an old draft could otherwise land on a newer one, or after sign-out has erased it.
 */
export const inOrder = storage => {
  let last = Promise.resolve();
  const queued =
    name =>
    (...args) => {
      const outcome = last.then(() => storage[name](...args));
      last = outcome.catch(() => {});
      return outcome;
    };
  return Object.fromEntries(CALLS.map(name => [name, queued(name)]));
};
