import { useMutation } from '@tanstack/react-query';
import { showToast } from '../store/useToastStore.js';
import { reportDone } from '../utils/reportDone.js';
import { useFormat } from './useFormat.js';

/** A write behind a plain button. Its outcome shows as a toast. */
export const useAction = (write, doneText) => {
  const format = useFormat();
  return useMutation({
    mutationFn: input => write(input),
    onSuccess: () => reportDone(doneText),
    onError: error => showToast(format.error(error), 'error'),
  });
};
