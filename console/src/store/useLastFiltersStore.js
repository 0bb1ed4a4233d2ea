import { create } from 'zustand';

/** By a list's path, the query string that it last had. */
export const useLastFiltersStore = create(() => ({}));
