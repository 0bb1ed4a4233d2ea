import { DAY } from '@genchi/domain/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { queryClient } from './queryClient';

/** Raise this when a cached reply changes shape: an older cache is then thrown away. */
const CACHE_VERSION = '1';

export const CACHE_LIMITS = {
  age: 30 * DAY,
  queriesPerTopic: 12,
  pagesPerQuery: 3,
  // At three bytes a character this stays under the 2 MB that Android reads from one row.
  characters: 600_000,
};

const WRITE_INTERVAL_MS = 250;

const isAccount = query => query.queryKey[0] === 'me';

const byImportance = (a, b) =>
  isAccount(b) - isAccount(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** A paged list keeps its first pages. `meta.keepLast` gives, by field, how many of an array's last entries to keep. */
const trimmedData = ({ state: { data }, meta }) => {
  if (data?.pages) {
    return {
      pages: data.pages.slice(0, CACHE_LIMITS.pagesPerQuery),
      pageParams: data.pageParams.slice(0, CACHE_LIMITS.pagesPerQuery),
    };
  }
  return Object.entries(meta?.keepLast ?? {}).reduce(
    (kept, [field, count]) =>
      kept && { ...kept, [field]: kept[field].slice(-count) },
    data,
  );
};

// The last good reply is kept even if a later fetch failed, and is always fetched again once restored.
const toStored = query => ({
  ...query,
  state: {
    ...query.state,
    data: trimmedData(query),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

const withinLimits = queries => {
  const keptByTopic = {};
  let room = CACHE_LIMITS.characters;
  return queries
    .map(toStored)
    .sort(byImportance)
    .filter(query => {
      const [topic] = query.queryKey;
      const kept = keptByTopic[topic] ?? 0;
      const size =
        kept < CACHE_LIMITS.queriesPerTopic
          ? JSON.stringify(query).length
          : Infinity;
      if (size > room) {
        return false;
      }
      keptByTopic[topic] = kept + 1;
      room -= size;
      return true;
    });
};

const isWorthStoring = ({ state, meta }) =>
  state.data !== undefined &&
  state.error?.code !== 'not_found' &&
  meta?.persist !== false &&
  Date.now() - state.dataUpdatedAt < CACHE_LIMITS.age;

/** Restores the server's last replies from storage and keeps them there. Returns `[stop, restored]`. */
export const keepCacheIn = storage =>
  persistQueryClient({
    queryClient,
    buster: CACHE_VERSION,
    maxAge: CACHE_LIMITS.age,
    dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
    persister: createAsyncStoragePersister({
      storage,
      key: 'cache',
      throttleTime: WRITE_INTERVAL_MS,
      serialize: ({ clientState, ...stamp }) =>
        JSON.stringify({
          ...stamp,
          clientState: {
            mutations: [],
            queries: withinLimits(clientState.queries),
          },
        }),
    }),
  });
