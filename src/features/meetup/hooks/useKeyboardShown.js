import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const subscribe = onChange => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(name =>
    Keyboard.addListener(name, onChange),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
};

const isShown = () => Keyboard.isVisible();

export const useKeyboardShown = () => useSyncExternalStore(subscribe, isShown);
