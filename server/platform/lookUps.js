import DataLoader from 'dataloader';

// PostgreSQL reads a query's callers one after another, so pages are spread over several connections.
export const PAGES_AT_ONCE = 8;
const ROWS_AT_ONCE = 100;

/**
 * Declares a SELECT for `db.lookUp()`, given the SQL type of each of its parameters.
 * It is run once for each caller, inside one query that takes all of their values as arrays.
 */
export const sharedSelect = (types, select, atOnce = ROWS_AT_ONCE) => {
  const arrays = types.map((type, at) => `$${at + 1}::${type}[]`);
  const names = types.map((_, at) => `value${at + 1}`);
  // The offset keeps the planner from merging the two, which would lose each caller's order.
  const text = `
    SELECT place, found.* FROM unnest(${arrays}) WITH ORDINALITY AS asked (${names}, place),
    LATERAL (${select.replace(/\$(\d+)/g, 'asked.value$1')} OFFSET 0) found`;
  return { text, atOnce };
};

/**
 * `lookUp(select, values)` gives a sharedSelect's rows, and the calls made in one turn of the event loop
 * share a round trip. Nothing is remembered, so an answer is never older than its question.
 */
export const createLookUps = ({ all }) => {
  const loaders = new Map();
  let unanswered = 0;

  const loadAll = async (text, asked) => {
    const columns = asked[0].map((_, at) => asked.map(values => values[at]));
    const found = asked.map(() => []);
    for (const row of await all(text, columns)) {
      found[row.place - 1].push(row);
    }
    return found;
  };

  const createLoader = ({ text, atOnce }) =>
    new DataLoader(asked => loadAll(text, asked), {
      cache: false,
      maxBatchSize: atOnce,
      batchScheduleFn: dispatch => setImmediate(dispatch),
    });

  return {
    lookUp: async (select, values) => {
      if (!loaders.has(select)) {
        loaders.set(select, createLoader(select));
      }
      unanswered += 1;
      try {
        return await loaders.get(select).load(values);
      } finally {
        unanswered -= 1;
      }
    },
    countUnanswered: () => unanswered,
  };
};
