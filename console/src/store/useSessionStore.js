import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { queryClient } from '../services/queryClient.js';
import { useLastFiltersStore } from './useLastFiltersStore.js';

const SIGNED_OUT = { token: null, operator: null };

export const useSessionStore = create(
  persist(() => SIGNED_OUT, { name: 'genchi-console-session', version: 1 }),
);

export const forgetSession = () => {
  useSessionStore.setState(SIGNED_OUT);
  useLastFiltersStore.setState({}, true);
  queryClient.clear();
};
