import { createStoredStore } from './createStoredStore';

/** These belong to the phone, so they outlast a sign-out. A null language follows the device. */
export const usePreferencesStore = createStoredStore(
  { name: 'preferences', version: 1 },
  () => ({
    language: null,
    askedForPush: false,
  }),
);
