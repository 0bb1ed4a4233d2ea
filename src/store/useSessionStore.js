import { create } from 'zustand';
import { device } from '../services/device';

const resets = new Set();

export const useSessionStore = create(() => ({ restored: false, token: null }));

/** Registers what must be forgotten when the member signs out. */
export const onSignOut = reset => {
  resets.add(reset);
  return () => resets.delete(reset);
};

export const beginSession = async token => {
  await device.tokenStore.write(token);
  useSessionStore.setState({ token });
};

/** Forgets the session, and all that was kept for it, on this phone. */
export const endSession = async () => {
  useSessionStore.setState({ token: null });
  resets.forEach(reset => reset());
  await device.tokenStore.clear();
};
