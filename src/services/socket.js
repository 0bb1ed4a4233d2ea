import { Refusal } from '@genchi/domain/errors';
import { SECOND } from '@genchi/domain/time';
import { onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { useSocketStore } from '../store/useSocketStore';
import { REQUEST_TIMEOUT } from './api';
import { device } from './device';
import { queryClient, refreshTopics } from './queryClient';

const BACKOFF = {
  reconnectionDelay: SECOND / 2,
  reconnectionDelayMax: 10 * SECOND,
};
const RETRY_AFTER_REFUSAL = 3 * SECOND;

const subscriptions = new Set();
let current = null;

/** Listens across reconnections and sessions. Returns the function that stops listening. */
export const onSocketEvent = (name, listener) => {
  const subscription = { name, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
};

/** Resolves with the server's acknowledgement or rejects with a Refusal. Nothing is ever queued. */
export const emitWithAck = async (name, payload) => {
  if (!current?.connected) {
    throw new Refusal(onlineManager.isOnline() ? 'no_reply' : 'offline');
  }
  const reply = await current
    .timeout(REQUEST_TIMEOUT)
    .emitWithAck(name, payload)
    .catch(() => ({ error: { code: 'no_reply' } }));
  if (reply.error) {
    throw new Refusal(reply.error.code, reply.error);
  }
  return reply;
};

const deliver = (name, payload) =>
  subscriptions.forEach(subscription => {
    if (subscription.name === name) {
      subscription.listener(payload);
    }
  });

/** Stays connected until the returned function is called. */
export const openSocket = token => {
  const socket = io(device.apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    ...BACKOFF,
  });
  let retry;

  const handleLoss = () => {
    // Socket.IO would send these after reconnecting.
    socket.sendBuffer = [];
    useSocketStore.setState({ status: 'reconnecting' });
    // It also gives up when the server turns it away, which may mean that the session has ended.
    if (!socket.active) {
      refreshTopics('me');
      retry = setTimeout(
        () => socket.connect(),
        RETRY_AFTER_REFUSAL * (1 + Math.random()),
      );
    }
  };

  socket.on('connect', () => {
    const wasLost = useSocketStore.getState().status === 'reconnecting';
    useSocketStore.setState({ status: 'connected' });
    // Changes made while there was no socket were never announced.
    queryClient.invalidateQueries({}, { cancelRefetch: wasLost });
  });
  socket.on('disconnect', handleLoss);
  socket.on('connect_error', handleLoss);
  socket.on('changed', ({ topics }) => refreshTopics(...topics));
  socket.onAny(deliver);
  current = socket;

  return () => {
    clearTimeout(retry);
    socket.off().offAny().disconnect();
    current = null;
    useSocketStore.setState({ status: 'connecting' });
  };
};
