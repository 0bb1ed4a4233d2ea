import { QueryClient } from '@tanstack/react-query';
import { showError } from '../store/useToastStore';

const PASSING_FAULTS = ['no_reply', 'unavailable'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // What has been seen stays readable offline; offlineCache bounds what outlives the process.
      gcTime: Infinity,
      retry: (failures, error) =>
        failures < 1 && PASSING_FAULTS.includes(error.code),
    },
    // By default a write made offline would wait and run later. It must fail at once instead.
    mutations: { networkMode: 'always', gcTime: 0, onError: showError },
  },
});

/** Fetches again whatever is held under these topics. A topic is the first element of a query key. */
export const refreshTopics = async (...topics) => {
  // A block changes who is visible everywhere.
  const predicate = ({ queryKey }) =>
    topics.includes('blocks') || topics.includes(queryKey[0]);
  // Invalidating restarts a refetch but lets a first fetch run on, and its reply may predate the change.
  await queryClient.cancelQueries({
    type: 'active',
    predicate: query => query.state.data === undefined && predicate(query),
  });
  await queryClient.invalidateQueries({ predicate });
};
