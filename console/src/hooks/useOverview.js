import { MINUTE } from '@genchi/domain/time';
import { useQuery } from '@tanstack/react-query';
import { fetchOverview } from '../services/overview.js';
import { queryClient } from '../services/queryClient.js';

const queryKey = ['overview'];

/** What is waiting for an operator, kept up to date. */
export const useOverview = () =>
  useQuery({
    queryKey,
    queryFn: fetchOverview,
    refetchInterval: MINUTE,
    refetchOnWindowFocus: true,
  });

export const refreshOverview = () =>
  queryClient.invalidateQueries({ queryKey });
