import { errorMessage } from '@genchi/domain/errors';
import { isCancel } from 'axios';
import { create } from 'zustand';
import { i18n } from '../locales';

export const useToastStore = create(() => ({ toast: null }));

export const showToast = (text, icon = 'checkmark-circle') =>
  useToastStore.setState({ toast: { text, icon } });

export const hideToast = () => useToastStore.setState({ toast: null });

export const showError = error => {
  if (!isCancel(error)) {
    showToast(errorMessage(error, i18n.language), 'alert-circle');
  }
};
