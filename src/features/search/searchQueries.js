import { pagedOptions } from '../../hooks/usePagedQuery';
import { fetchDiscovery, searchEvents } from '../../services/events';
import { queryClient } from '../../services/queryClient';

export const eventsQuery = search => ({
  queryKey: ['events', search],
  fetchPage: ({ cursor, signal }) =>
    searchEvents({ ...search, cursor }, signal),
});

export const discoveryQuery = {
  queryKey: ['events', 'discovery'],
  queryFn: ({ signal }) => fetchDiscovery(signal),
};

/** Asks for what Search opens with, before it is on screen. */
export const prefetchSearch = () => {
  queryClient.prefetchInfiniteQuery(pagedOptions(eventsQuery({ q: '' })));
  queryClient.prefetchQuery(discoveryQuery);
};
