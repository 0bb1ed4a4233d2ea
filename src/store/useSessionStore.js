import { create } from 'zustand';
import { device } from '../services/device';
import { eraseStoredData } from './createStoredStore';

const resets = new Set();

export const useSessionStore = create(() => ({ restored: false, token: null }));

/** Registers state in memory that must go when the member signs out. Stored stores need not. */
export const onSignOut = reset => {
  resets.add(reset);
  return () => resets.delete(reset);
};

export const forgetMember = () => {
  resets.forEach(reset => reset());
  return eraseStoredData();
};

export const beginSession = async token => {
  await device.tokenStore.write(token);
  useSessionStore.setState({ token });
};

/** Forgets the session, and all that was kept for it, on this phone. */
export const endSession = async () => {
  useSessionStore.setState({ token: null });
  await Promise.all([device.tokenStore.clear(), forgetMember()]);
};
