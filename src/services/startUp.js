import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { applyLanguage } from '../locales';
import { restoreStores } from '../store/createStoredStore';
import { receiveLink } from '../store/useLinkStore';
import { usePreferencesStore } from '../store/usePreferencesStore';
import {
  forgetMember,
  onSignOut,
  useSessionStore,
} from '../store/useSessionStore';
import { attachDevice, device } from './device';
import { keepCacheIn } from './offlineCache';
import { queryClient } from './queryClient';

const followLanguage = () =>
  applyLanguage(usePreferencesStore.getState().language);

const watchNetwork = () => {
  // NetInfo would otherwise poll a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
};

const watchForeground = () => {
  const subscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    followLanguage();
    // iOS reports no change of network to an app in the background.
    NetInfo.refresh();
  });
  return () => subscription.remove();
};

// Unreadable storage must not keep the app from opening: it starts without that part.
const restore = async cacheRestored => {
  const [token, link] = await Promise.allSettled([
    device.tokenStore.read(),
    device.links.getInitialURL(),
    restoreStores(),
    cacheRestored,
  ]);
  // Finishes a sign-out that was cut short. A token that failed to read may be back at the next start.
  if (token.value === null) {
    await Promise.allSettled([forgetMember()]);
  }
  receiveLink(link.value);
  useSessionStore.setState({ restored: true, token: token.value ?? null });
};

/** Connects the app to the world it was handed and restores what it stored. Returns the function that undoes it. */
export const startUp = world => {
  attachDevice(world);
  followLanguage();
  const [stopCaching, cacheRestored] = keepCacheIn(device.storage);
  const stops = [
    stopCaching,
    watchNetwork(),
    watchForeground(),
    device.links.subscribe(receiveLink),
    usePreferencesStore.subscribe(followLanguage),
    onSignOut(() => queryClient.clear()),
  ];
  restore(cacheRestored);
  return () => {
    stops.forEach(stop => stop());
    useSessionStore.setState({ restored: false });
  };
};
