import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `active`. */
export const useBackButton = (active, onBack) => {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [active]);
};
