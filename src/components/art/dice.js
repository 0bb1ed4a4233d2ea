const MODULUS = 2147483647;

/** Chance that repeats: the same text always gives the same rolls. */
export const createDice = text => {
  let state = [...text].reduce(
    (hash, character) => (hash * 131 + character.codePointAt(0)) % MODULUS,
    7,
  );
  const between = (low, high) => {
    state = (state * 48271 + 1) % MODULUS;
    return Math.floor(low + (state / MODULUS) * (high - low));
  };
  return { between, pick: choices => choices[between(0, choices.length)] };
};

export const times = (count, make) =>
  Array.from({ length: count }, (_, at) => make(at));
