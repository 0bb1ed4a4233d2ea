import { japanDay } from '@genchi/domain/time';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { serverNow } from '../../../store/useClockStore';
import { eventsQuery } from '../searchQueries';
import { keepLastAnswered, useSearchStore } from '../store/useSearchStore';
import { useTypedQuery } from './useTypedQuery';

const withoutPastDays = ({ from, to, ...filters }) =>
  to >= japanDay(serverNow()) ? { ...filters, from, to } : filters;

/** The search as it was left. Each one has its own query, so a late reply replaces no other's. */
export const useEventSearch = () => {
  const { lastAnswered } = useSearchStore.getState();
  const keyword = useTypedQuery(lastAnswered.q);
  const [filters, setFilters] = useState(() =>
    withoutPastDays(lastAnswered.filters),
  );
  const { q } = keyword;

  const results = usePagedQuery({
    ...eventsQuery({ q, ...filters }),
    placeholderData: keepPreviousData,
  });
  useRefetchOnFocus(results);

  const isAnswered = Boolean(results.data) && !results.isPlaceholderData;
  useEffect(() => {
    if (isAnswered) {
      keepLastAnswered({ q, filters });
    }
  }, [isAnswered, q, filters]);

  return { keyword, filters, setFilters, results };
};
