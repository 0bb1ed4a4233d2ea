import { id, shape, text } from '../../platform/schemas.js';
import { findChannel, markRead } from './channels.js';
import { readerRoom } from './messages.js';
import { seq } from './routes.js';
import { sendMessage } from './send.js';

const channel = shape({ channelId: id }, ['channelId']);
const clientId = { type: 'string', pattern: '^[ -~]{1,128}$' };

export const socketEvents = {
  join_channel: {
    summary: "Start receiving a channel's messages",
    schema: channel,
    handle: async (services, socket, { channelId }) => {
      const { userId } = socket.data;
      await findChannel(services, userId, channelId);
      await socket.join(readerRoom(channelId, userId));
    },
  },
  leave_channel: {
    summary: "Stop receiving a channel's messages",
    schema: channel,
    handle: (_services, socket, { channelId }) =>
      socket.leave(readerRoom(channelId, socket.data.userId)),
  },
  message: {
    summary: 'Store and deliver a message, once for each clientId',
    schema: shape({ channelId: id, text, clientId }, ['channelId', 'text']),
    handle: async (services, socket, input) => ({
      message: await sendMessage(services, socket.data.userId, input),
    }),
  },
  read_channel: {
    summary: "Mark a channel's messages read, up to a seq",
    schema: shape({ channelId: id, seq }, ['channelId', 'seq']),
    handle: (services, socket, mark) =>
      markRead(services, socket.data.userId, mark),
  },
};
