import { api } from './api';
import { emitWithAck } from './socket';

export const fetchChannels = signal => api.get('/me/channels', { signal });

/** `range` is `{ after }`, `{ before }`, or empty for the latest. */
export const fetchMessages = (channelId, range, signal) =>
  api.get(`/channels/${channelId}/messages`, { params: range, signal });

export const joinChannel = channelId =>
  emitWithAck('join_channel', { channelId });

export const leaveChannel = channelId =>
  emitWithAck('leave_channel', { channelId });

export const postMessage = async (channelId, { text, clientId }) =>
  (await emitWithAck('message', { channelId, text, clientId })).message;

export const reportRead = (channelId, seq) =>
  emitWithAck('read_channel', { channelId, seq });

/** Turns lost access into null data, which replaces the saved copy where an error would leave it. */
export const nullIfGone = error => {
  if (error.code !== 'not_found') {
    throw error;
  }
  return null;
};
