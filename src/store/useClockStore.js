import { SECOND } from '@genchi/domain/time';
import { create } from 'zustand';

// The Date header counts whole seconds and spends time in transit.
const TOLERANCE = 5 * SECOND;

/** How far the server's clock is ahead of this phone's. */
export const useClockStore = create(() => ({ offset: 0 }));

export const serverNow = () => Date.now() + useClockStore.getState().offset;

export const noteServerTime = dateHeader => {
  const serverTime = Date.parse(dateHeader);
  if (Math.abs(serverTime - serverNow()) > TOLERANCE) {
    useClockStore.setState({ offset: serverTime - Date.now() });
  }
};
