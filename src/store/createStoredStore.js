import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { device } from '../services/device';

const keyOf = name => `state.${name}`;

// Listed here because a feature's store may not have been loaded when the member signs out.
const KEPT_AT_SIGN_OUT = ['preferences', 'signUp'].map(keyOf);

const belongsToMember = key => !KEPT_AT_SIGN_OUT.includes(key);

const stores = [];

const jsonStorage = createJSONStorage(() => ({
  getItem: key => device.storage.getItem(key),
  setItem: (key, value) => device.storage.setItem(key, value),
  removeItem: key => device.storage.removeItem(key),
}));

// A damaged entry reads as none, so the store starts afresh.
const storage = {
  ...jsonStorage,
  getItem: key => jsonStorage.getItem(key).catch(() => null),
};

/**
 * A zustand store kept on the phone, for what the server cannot give back: drafts and preferences.
 * Takes the options of zustand's `persist`. Raise `version` and add `migrate` when the shape changes.
 */
export const createStoredStore = (options, initialState) => {
  const store = create(
    persist(initialState, {
      ...options,
      name: keyOf(options.name),
      storage,
      merge: (stored, state) => ({
        ...state,
        ...store.getInitialState(),
        ...stored,
      }),
      // Metro loads a module on first use, which may come before or after start-up.
      skipHydration: !device.storage,
    }),
  );
  stores.push(store);
  return store;
};

export const restoreStores = () =>
  Promise.all(stores.map(store => store.persist.rehydrate()));

/** Erases all that is stored for the member, whichever module wrote it. */
export const eraseStoredData = async () => {
  stores
    .filter(store => belongsToMember(store.persist.getOptions().name))
    .forEach(store => store.setState(store.getInitialState()));
  const keys = await device.storage.getAllKeys();
  await device.storage.removeMany(keys.filter(belongsToMember));
};

/** Whether a stored store has been read back yet. */
export const useRestored = store =>
  useSyncExternalStore(
    store.persist.onFinishHydration,
    store.persist.hasHydrated,
  );
