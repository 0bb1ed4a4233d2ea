import { useSearchParams } from 'react-router';

/** Filters kept in the address, so that a search can be bookmarked. Empty ones are left out. */
export const useFilters = () => {
  const [params, setParams] = useSearchParams();
  const filters = Object.fromEntries(params);
  const changeFilters = changes =>
    setParams(
      Object.entries({ ...filters, ...changes }).filter(([, value]) => value),
      { replace: true },
    );
  return [filters, changeFilters];
};
