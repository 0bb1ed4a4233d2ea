import { queryClient } from '../services/queryClient.js';
import { showToast } from '../store/useToastStore.js';

/** Follows every write: says what was done, and refreshes whatever is on screen. */
export const reportDone = text => {
  if (text) {
    showToast(text);
  }
  return queryClient.invalidateQueries();
};
