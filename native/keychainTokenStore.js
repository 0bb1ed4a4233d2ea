import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'jp.genchi.app.session';

// An iPhone's keychain outlives the app and its storage does not, so a token counts only beside this mark.
const MARK = 'signedIn';

export const createKeychainTokenStore = storage => ({
  read: async () => {
    const entry =
      (await storage.getItem(MARK)) && (await getGenericPassword({ service }));
    return entry ? entry.password : null;
  },
  write: async token => {
    await setGenericPassword('session', token, {
      service,
      // Keeps the session out of backups and off the member's next phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await storage.setItem(MARK, 'true');
  },
  clear: async () => {
    await Promise.all([
      storage.removeItem(MARK),
      resetGenericPassword({ service }),
    ]);
  },
});
