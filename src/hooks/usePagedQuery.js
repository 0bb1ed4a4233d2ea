import { useInfiniteQuery } from '@tanstack/react-query';

const withItems = data => ({
  ...data,
  items: data.pages.flatMap(page => page.items),
});

/** A query over one of the API's paged lists. `data.items` holds every page loaded so far. */
export const usePagedQuery = ({ fetchPage, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: withItems,
    ...options,
  });
