import { nameKey } from '@genchi/domain/fold';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { suggestArtists } from '../../../services/events';

/** Names of artists that fit what was typed, other than those `taken`. */
export const useArtistSuggestions = (q, taken) => {
  const { data } = useQuery({
    queryKey: ['artists', q],
    queryFn: ({ signal }) => (q ? suggestArtists(q, signal) : { items: [] }),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    gcTime: 0,
    meta: { persist: false },
  });
  const takenKeys = taken.map(nameKey);
  return (data?.items ?? [])
    .map(({ name }) => name)
    .filter(name => !takenKeys.includes(nameKey(name)));
};
