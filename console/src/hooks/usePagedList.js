import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

const allItems = ({ pages }) => pages.flatMap(page => page.items);

/** A query over `{ items, nextCursor }` pages, whose `data` is every item so far. */
export const usePagedList = (queryKey, fetchPage) =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: allItems,
  });
