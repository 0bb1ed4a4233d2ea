import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { queryClient } from '../services/queryClient.js';

const SIGNED_OUT = { token: null, operator: null };

export const useSessionStore = create(
  persist(() => SIGNED_OUT, { name: 'genchi-console-session', version: 1 }),
);

export const forgetSession = () => {
  useSessionStore.setState(SIGNED_OUT);
  queryClient.clear();
};
