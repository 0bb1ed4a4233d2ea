import { useEffect } from 'react';
import { useLocation, useSearchParams } from 'react-router';
import { useLastFiltersStore } from '../store/useLastFiltersStore.js';

/** Filters kept in the address, so that a search can be bookmarked. Empty ones are left out. */
export const useFilters = () => {
  const [params, setParams] = useSearchParams();
  const { pathname, search } = useLocation();
  useEffect(() => {
    useLastFiltersStore.setState({ [pathname]: search });
  }, [pathname, search]);

  const filters = Object.fromEntries(params);
  const changeFilters = changes =>
    setParams(
      Object.entries({ ...filters, ...changes }).filter(([, value]) => value),
      { replace: true },
    );
  return [filters, changeFilters];
};
