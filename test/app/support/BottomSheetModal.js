import { useImperativeHandle, useState } from 'react';
import { Portal } from 'react-native-paper';

export const BottomSheetModalProvider = Portal.Host;

/** The library's own mock shows its content even while closed, and inside the screen instead of over it. */
export const BottomSheetModal = ({ ref, onDismiss, children }) => {
  const [presented, setPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setPresented(true),
    dismiss: () => {
      setPresented(false);
      onDismiss();
    },
  }));
  return presented ? <Portal>{children}</Portal> : null;
};
