import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirmDiscard } from '../store/useDialogStore';

/** Asks before the screen closes on unsaved input. Call the returned function after saving, before leaving. */
export const useDiscardGuard = hasUnsavedInput => {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    saved.current = true;
  }, []);
};
