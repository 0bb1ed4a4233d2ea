import { usePreferencesStore } from '../store/usePreferencesStore';
import { device } from './device';

/** Asks for notification permission the first time that it is called on this phone. */
export const askForPushOnce = async () => {
  if (!device.push || usePreferencesStore.getState().askedForPush) {
    return;
  }
  usePreferencesStore.setState({ askedForPush: true });
  if (await device.push.requestPermission()) {
    await device.push.registerDevice();
  }
};
