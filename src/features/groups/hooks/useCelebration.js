import { isLive } from '@genchi/domain/groups';
import { useState } from 'react';

/** Whether the member has just been seen to gain a seat in a confirmed group, and a function to move on. */
export const useCelebration = group => {
  const isOn = group.isMember && isLive(group) && Boolean(group.confirmedAt);
  const [isKnown, setKnown] = useState(isOn);
  return [isOn && !isKnown, () => setKnown(true)];
};
