import { useEffect, useEffectEvent } from 'react';
import { onSocketEvent } from '../services/socket';

export const useSocketEvent = (name, listener) => {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => onSocketEvent(name, payload => handleEvent(payload)), [name]);
};
