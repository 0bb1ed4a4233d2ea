import { useEffect } from 'react';
import { openSocket } from '../services/socket';
import { useSessionStore } from '../store/useSessionStore';
import { useMe } from './useMe';
import { useOnline } from './useOnline';

/** Holds the socket open whenever it could connect, so that a returning signal waits for no backoff. */
export const useLiveConnection = () => {
  const token = useSessionStore(session => session.token);
  const online = useOnline();
  const canConnect = useMe().status !== 'suspended' && online;
  useEffect(
    () => (canConnect ? openSocket(token) : undefined),
    [canConnect, token],
  );
};
