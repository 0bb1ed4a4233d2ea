import { meetupQuery } from '../../services/meetup';
import { queryClient } from '../../services/queryClient';
import { channelsQuery, chatQuery } from './chatCache';
import { keepDraftsOf } from './store/useDraftStore';

const MEETUPS_SAVED_AHEAD = 5;

const isCopy = ({ queryKey }) => ['chat', 'meetup'].includes(queryKey[0]);

/** Works with no network, since a chat must go on time from a phone that never reconnects. */
export const forgetExpired = now => {
  const hasExpired = copy => Date.parse(copy?.expiresAt) <= now;
  queryClient.setQueriesData({ predicate: isCopy }, copy =>
    hasExpired(copy) ? null : undefined,
  );
  queryClient.setQueryData(channelsQuery.queryKey, channels =>
    channels?.some(hasExpired)
      ? channels.filter(channel => !hasExpired(channel))
      : undefined,
  );
};

/** An open screen is left alone: it finds out by its own request. */
export const forgetAllBut = channels => {
  const ids = channels.map(channel => channel.id);
  queryClient.removeQueries({
    type: 'inactive',
    predicate: query => isCopy(query) && !ids.includes(query.queryKey[1]),
  });
  keepDraftsOf(ids);
};

/** Fetches the next meetups' cards and chats while there is signal, and corrects any copy that has gone wrong. */
export const saveAhead = channels => {
  const upcoming = channels
    .filter(channel => !channel.isReadOnly)
    .slice(0, MEETUPS_SAVED_AHEAD);
  for (const channel of channels) {
    const query = chatQuery(channel.id);
    const log = queryClient.getQueryData(query.queryKey);
    const isUpcoming = upcoming.includes(channel);
    const isWanted = log
      ? log.revision !== channel.revision || log.syncedSeq < channel.lastSeq
      : isUpcoming;
    if (isWanted) {
      queryClient.prefetchQuery(query);
    }
    if (isUpcoming) {
      queryClient.prefetchQuery({
        ...meetupQuery(channel.id),
        staleTime: Infinity,
      });
    }
  }
};
