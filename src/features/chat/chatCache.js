import { accountQuery } from '../../services/account';
import { fetchChannels, fetchMessages, nullIfGone } from '../../services/chat';
import { meetupQuery } from '../../services/meetup';
import { queryClient } from '../../services/queryClient';
import {
  startLog,
  summaryWith,
  withLatest,
  withMessage,
  withOlder,
} from './chatLog';

const SAVED_MESSAGES = 100;

export const channelsQuery = {
  queryKey: ['channels'],
  queryFn: async ({ signal }) => (await fetchChannels(signal)).items,
};

const catchUp = async ({ queryKey, signal }) => {
  const [, channelId] = queryKey;
  const held = queryClient.getQueryData(queryKey);
  if (held) {
    const missed = await fetchMessages(
      channelId,
      { after: held.syncedSeq },
      signal,
    );
    if (missed.revision === held.revision && !missed.nextCursor) {
      return withLatest(queryClient.getQueryData(queryKey) ?? held, missed);
    }
  }
  return startLog(await fetchMessages(channelId, {}, signal));
};

/** Its data is a log, or null once access has ended. */
export const chatQuery = channelId => ({
  queryKey: ['chat', channelId],
  queryFn: context => catchUp(context).catch(nullIfGone),
  meta: { keepLast: { messages: SAVED_MESSAGES } },
});

// A reply already on its way predates the change and would undo it, so the change is made again after it.
const amend = async ({ queryKey }, change) => {
  const apply = () =>
    queryClient.setQueryData(queryKey, held =>
      held ? change(held) : undefined,
    );
  apply();
  if (queryClient.isFetching({ queryKey })) {
    await queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
    apply();
  }
};

export const receiveMessage = message => {
  const { channelId } = message;
  const myId = queryClient.getQueryData(accountQuery.queryKey)?.id;
  amend(chatQuery(channelId), log => withMessage(log, message));
  amend(channelsQuery, channels =>
    channels.map(channel => summaryWith(channel, message, myId)),
  );
  if (message.system) {
    const { queryKey } = meetupQuery(channelId);
    queryClient.invalidateQueries({ queryKey });
  }
};

export const clearUnread = (channelId, seq) =>
  amend(channelsQuery, channels =>
    channels.map(channel =>
      channel.id === channelId && channel.lastMessage?.seq <= seq
        ? { ...channel, unreadCount: 0 }
        : channel,
    ),
  );

export const loadOlder = async channelId => {
  const { queryKey } = chatQuery(channelId);
  const before = queryClient.getQueryData(queryKey).messages[0].seq;
  const page = await fetchMessages(channelId, { before });
  // The log may have been started afresh meanwhile, and the page would then leave a hole.
  queryClient.setQueryData(queryKey, log =>
    log?.messages[0]?.seq === before ? withOlder(log, page) : undefined,
  );
};
