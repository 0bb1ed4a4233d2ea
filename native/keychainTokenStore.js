import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'jp.genchi.app.session';

export const keychainTokenStore = {
  read: async () => {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  write: async token => {
    await setGenericPassword('session', token, {
      service,
      // Keeps the session out of backups and off the member's next phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  clear: async () => {
    await resetGenericPassword({ service });
  },
};
