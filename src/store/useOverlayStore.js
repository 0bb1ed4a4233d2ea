import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { useDialogStore } from './useDialogStore';

/** The ids of what lies over the screens, lowest first. */
const useOverlayStore = create(() => ({ open: [] }));

/** Counts the caller as the top overlay from when it opens. Gives its id. */
export const useOverlay = isOpen => {
  const id = useId();
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    useOverlayStore.setState(({ open }) => ({ open: [...open, id] }));
    return () =>
      useOverlayStore.setState(({ open }) => ({
        open: open.filter(other => other !== id),
      }));
  }, [id, isOpen]);
  return id;
};

/** Whether this overlay or, with no id, the screens are on top. The dialog lies over all of them. */
export const useIsOnTop = overlayId => {
  const isAsking = useDialogStore(({ question }) => question !== null);
  const isTopmost = useOverlayStore(({ open }) => open.at(-1) === overlayId);
  return isTopmost && !isAsking;
};
