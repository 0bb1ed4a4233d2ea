import { HOUR } from '@genchi/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNow } from '../../../hooks/useNow';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { useRestored } from '../../../store/createStoredStore';
import { channelsQuery, receiveMessage } from '../chatCache';
import { forgetAllBut, forgetExpired, saveAhead } from '../offlineCopies';
import { useDraftStore } from '../store/useDraftStore';

/** Keeps every chat on this phone current, whichever screen is open. Called once, by the navigator. */
export const useChatSync = () => {
  const { data: channels, dataUpdatedAt } = useQuery(channelsQuery);
  const areDraftsRestored = useRestored(useDraftStore);
  const now = useNow(HOUR);

  useSocketEvent('message', receiveMessage);
  useSocketEvent('channel_activity', receiveMessage);

  useEffect(() => forgetExpired(now), [now]);

  useEffect(() => {
    if (channels && areDraftsRestored) {
      forgetAllBut(channels);
      saveAhead(channels);
    }
  }, [channels, dataUpdatedAt, areDraftsRestored]);
};
