import { SECOND } from '@genchi/domain/time';
import { useEffect, useState } from 'react';
import { useClockStore } from '../store/useClockStore';

/** The server's time in milliseconds, renewed at the given interval. */
export const useNow = (intervalMs = 15 * SECOND) => {
  const offset = useClockStore(clock => clock.offset);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return deviceTime + offset;
};
