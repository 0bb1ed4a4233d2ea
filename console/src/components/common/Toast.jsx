import { SECOND } from '@genchi/domain/time';
import { useEffect } from 'react';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';
import { hideToast, useToastStore } from '../../store/useToastStore.js';

const SHOWN_FOR = 6 * SECOND;

export const Toast = () => {
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    const timer = toast && setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  const Icon = toast?.tone === 'error' ? IoAlertCircle : IoCheckmarkCircle;
  return (
    <div role="status" className="toast-region">
      {toast && (
        <p className={`toast ${toast.tone}`}>
          <Icon aria-hidden />
          {toast.text}
        </p>
      )}
    </div>
  );
};
