import { SYSTEM_MESSAGE_KINDS } from '@genchi/domain/chat';
import {
  arrayOf,
  boolean,
  choice,
  cursor,
  id,
  idParams,
  instant,
  integer,
  nullable,
  pageOf,
  person,
  shape,
  text,
} from '../../platform/schemas.js';
import { listChannels } from './channels.js';
import { MAX_SEQ, readHistory } from './history.js';

export const seq = { ...integer, minimum: 0, maximum: MAX_SEQ };

const message = shape({
  id,
  channelId: id,
  seq,
  kind: choice(['user', 'system']),
  senderId: nullable(id),
  text,
  sentAt: instant,
  system: shape({
    kind: choice(SYSTEM_MESSAGE_KINDS),
    userId: nullable(id),
    values: { type: 'object', additionalProperties: true },
  }),
  clientId: text,
  isRemoved: boolean,
  person: nullable(person),
});

const channelState = {
  lastSeq: seq,
  revision: text,
  isReadOnly: boolean,
  expiresAt: instant,
};

export const routes = (app, services) => {
  app.get(
    '/me/channels',
    {
      schema: {
        summary:
          "Each of the member's chats, with its unread count and last message",
        response: {
          200: pageOf(
            shape({
              id,
              ...channelState,
              meetAt: instant,
              unreadCount: integer,
              lastMessage: nullable(message),
            }),
          ),
        },
      },
    },
    request => listChannels(services, request.user),
  );

  app.get(
    '/channels/:id/messages',
    {
      schema: {
        summary: 'Chat history, newest first; or oldest first from after a seq',
        params: idParams,
        querystring: shape({ cursor, after: seq, before: seq }),
        response: {
          200: pageOf(message, { ...channelState, people: arrayOf(person) }),
        },
      },
    },
    ({ user, params, query }) => readHistory(services, user, params.id, query),
  );
};
