import { useInfiniteQuery } from '@tanstack/react-query';

const withItems = data => ({
  ...data,
  items: data.pages.flatMap(page => page.items),
});

export const pagedOptions = ({ fetchPage, ...options }) => ({
  queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
  select: withItems,
  ...options,
});

/** A query over one of the API's paged lists. `data.items` holds every page loaded so far. */
export const usePagedQuery = options => useInfiniteQuery(pagedOptions(options));
