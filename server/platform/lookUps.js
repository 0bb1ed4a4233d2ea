import DataLoader from 'dataloader';

const SHARING = {
  cache: false,
  maxBatchSize: 100,
  batchScheduleFn: dispatch => setImmediate(dispatch),
};

/**
 * `lookUp(text, values)` gives one row or undefined, and the calls made in one turn of the event loop
 * share a query. Each parameter reaches it as an array, and each row names its ordinality as `place`.
 * Nothing is remembered, so an answer is never older than its question.
 */
export const createLookUps = ({ all }) => {
  const loaders = new Map();
  let unanswered = 0;

  const loadAll = async (text, asked) => {
    const columns = asked[0].map((_, at) => asked.map(values => values[at]));
    const found = asked.map(() => undefined);
    for (const row of await all(text, columns)) {
      found[row.place - 1] = row;
    }
    return found;
  };

  return {
    lookUp: async (text, values) => {
      if (!loaders.has(text)) {
        loaders.set(
          text,
          new DataLoader(asked => loadAll(text, asked), SHARING),
        );
      }
      unanswered += 1;
      try {
        return await loaders.get(text).load(values);
      } finally {
        unanswered -= 1;
      }
    },
    countUnanswered: () => unanswered,
  };
};
