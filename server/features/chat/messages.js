import { wordSystemMessage } from '@genchi/domain/chat';
import { isoTime } from '../../platform/isoTime.js';
import { emitToAudiences, userRoom } from '../../platform/live.js';

/** What presentMessage() takes, named so that a row reads the same inside JSON. */
export const MESSAGE_COLUMNS = `
  messages.id, messages.seq, messages.user_id AS "userId", messages.text,
  ${isoTime('messages.sent_at')} AS "sentAt",
  CASE WHEN messages.kind = 'system' THEN json_build_object(
    'kind', messages.system_kind, 'userId', messages.user_id, 'values', messages.system_values)
  END AS system`;

export const presentMessage = (
  { id, seq, userId, text, sentAt, system, clientId },
  { channelId, nickname, language },
) => ({
  id,
  channelId,
  seq,
  kind: system ? 'system' : 'user',
  senderId: system ? null : userId,
  text: system ? wordSystemMessage(system, nickname, language) : (text ?? ''),
  sentAt,
  system: system ?? undefined,
  clientId: clientId ?? undefined,
  isRemoved: (!system && text === null) || undefined,
});

/** One room for each member of a channel, so that every message names its readers afresh. */
export const readerRoom = (channelId, userId) => `chat:${channelId}:${userId}`;

/** Sockets that have joined the channel get `message`; the readers' others get `channel_activity`. */
export const deliver = (services, message, readerIds) => {
  const joined = readerIds.map(id => readerRoom(message.channelId, id));
  emitToAudiences(services, message, [
    { event: 'message', rooms: joined },
    { event: 'channel_activity', rooms: readerIds.map(userRoom) },
  ]);
};
