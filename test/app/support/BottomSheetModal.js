import { useImperativeHandle, useState } from 'react';

/** The library's own mock shows its content even while closed. */
export const BottomSheetModal = ({ ref, onDismiss, children }) => {
  const [presented, setPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setPresented(true),
    dismiss: () => {
      setPresented(false);
      onDismiss();
    },
  }));
  return presented ? children : null;
};
