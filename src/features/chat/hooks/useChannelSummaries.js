import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { channelsQuery } from '../chatCache';
import { useMessageWording } from './useMessageWording';

/** `{ unreadCount, preview, sentAt }` by group id. */
export const useChannelSummaries = () => {
  const { data: channels } = useQuery(channelsQuery);
  const { previewText } = useMessageWording();
  return useMemo(
    () =>
      Object.fromEntries(
        (channels ?? [])
          .filter(channel => channel.lastMessage)
          .map(({ id, unreadCount, lastMessage }) => [
            id,
            {
              unreadCount,
              preview: previewText(lastMessage),
              sentAt: lastMessage.sentAt,
            },
          ]),
      ),
    [channels, previewText],
  );
};

const totalUnread = channels =>
  channels.reduce((total, channel) => total + channel.unreadCount, 0);

export const useUnreadTotal = () =>
  useQuery({ ...channelsQuery, select: totalUnread }).data ?? 0;
