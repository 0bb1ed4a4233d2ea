import {
  id,
  instant,
  integer,
  noContent,
  nullable,
  pageOf,
  pageQuery,
  serial,
  shape,
  text,
} from '../../platform/schemas.js';
import { listNotices, markNoticesRead } from './inbox.js';

const notice = shape({
  id: serial,
  kind: text,
  title: text,
  body: text,
  groupId: nullable(id),
  eventId: nullable(id),
  createdAt: instant,
  readAt: nullable(instant),
});

export const routes = (app, services) => {
  app.get(
    '/me/notices',
    {
      config: { access: 'account' },
      schema: {
        summary: "The inbox, newest first, in the member's language",
        querystring: pageQuery,
        response: { 200: pageOf(notice, { unreadCount: integer }) },
      },
    },
    request => listNotices(services, request.user, request.query.cursor),
  );

  app.post(
    '/me/notices/read',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Mark notices read, up to and including one',
        body: shape({ upToId: serial }, ['upToId']),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await markNoticesRead(services, request.user.id, request.body.upToId);
      return reply.code(204).send();
    },
  );
};
