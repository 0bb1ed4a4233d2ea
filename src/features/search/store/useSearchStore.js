import { nameKey } from '@genchi/domain/fold';
import { createStoredStore } from '../../../store/createStoredStore';

const MAX_RECENT_SEARCHES = 8;

/** `lastAnswered` is the latest search that had a reply, which a cold start shows from the cache. */
export const useSearchStore = createStoredStore(
  { name: 'search', version: 1 },
  () => ({
    lastAnswered: { q: '', filters: {} },
    recent: [],
  }),
);

export const keepLastAnswered = lastAnswered =>
  useSearchStore.setState({ lastAnswered });

export const rememberSearch = q => {
  if (q) {
    useSearchStore.setState(({ recent }) => ({
      recent: [q, ...recent.filter(old => nameKey(old) !== nameKey(q))].slice(
        0,
        MAX_RECENT_SEARCHES,
      ),
    }));
  }
};

export const forgetSearches = () => useSearchStore.setState({ recent: [] });
