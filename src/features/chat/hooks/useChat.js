import { SECOND } from '@genchi/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { joinChannel, leaveChannel, reportRead } from '../../../services/chat';
import { useSocketStatus } from '../../../store/useSocketStore';
import { channelsQuery, chatQuery, clearUnread } from '../chatCache';
import { mayHaveMissed, newestSeq } from '../chatLog';
import { settleAttempt } from '../store/useDraftStore';

// A server that dies between storing a message and sending it on leaves no gap to notice.
const RECHECK_INTERVAL = 45 * SECOND;

// These calls are made again on each connection, and the history request reports lost access.
const ignoreRefusal = () => {};

const isInForeground = () => focusManager.isFocused();

const useReadMark = (channelId, seq, isConnected) => {
  const isOnScreen = useIsFocused();
  const isSeen =
    useSyncExternalStore(focusManager.subscribe, isInForeground) &&
    isOnScreen &&
    seq > 0;
  const { data: unreadCount } = useQuery({
    ...channelsQuery,
    enabled: false,
    select: channels =>
      channels.find(channel => channel.id === channelId)?.unreadCount,
  });

  useEffect(() => {
    if (isSeen && unreadCount > 0) {
      clearUnread(channelId, seq);
    }
  }, [channelId, seq, isSeen, unreadCount]);

  useEffect(() => {
    if (isSeen && isConnected) {
      reportRead(channelId, seq).catch(ignoreRefusal);
    }
  }, [channelId, seq, isSeen, isConnected]);
};

/** The query for an open chat, kept live, complete and marked as read. */
export const useChat = channelId => {
  const isConnected = useSocketStatus() === 'connected';
  const query = useQuery({
    ...chatQuery(channelId),
    refetchInterval: RECHECK_INTERVAL,
  });
  const { data: log, refetch } = query;
  const messages = log?.messages;
  const seq = log ? newestSeq(log) : 0;
  const gapAfter = log && mayHaveMissed(log) ? log.syncedSeq : null;

  useEffect(() => {
    if (!isConnected) {
      return undefined;
    }
    joinChannel(channelId).catch(ignoreRefusal);
    return () => {
      leaveChannel(channelId).catch(ignoreRefusal);
    };
  }, [channelId, isConnected]);

  useEffect(() => {
    if (gapAfter !== null) {
      refetch({ cancelRefetch: false });
    }
  }, [gapAfter, seq, refetch]);

  useEffect(
    () => settleAttempt(channelId, messages ?? []),
    [channelId, messages],
  );

  useReadMark(channelId, seq, isConnected);
  return query;
};
