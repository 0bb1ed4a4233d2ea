import { HOUR } from '@genchi/domain/time';
import {
  arrayOf,
  boolean,
  eventSummary,
  idParams,
  noContent,
  nullable,
  shape,
  text,
} from '../../platform/schemas.js';
import { groupSchema } from '../groups/schemas.js';
import { listedEventSchema } from '../search/eventViews.js';
import { createEventDetailReader } from './eventDetail.js';
import { requestRoutes } from './requestRoutes.js';
import { readSections } from './sections.js';
import { shareRoutes } from './share/routes.js';
import { unwatchEvent, watchEvent } from './watches.js';

export const routes = (app, services) => {
  const readEventDetail = createEventDetailReader(services);

  requestRoutes(app, services);
  shareRoutes(app, services);

  app.get(
    '/discovery',
    {
      schema: {
        summary:
          "Favourite artists' events, groups that need one more, and what is soon in the home area",
        response: {
          200: shape({
            favourites: arrayOf(listedEventSchema),
            needOneMore: arrayOf(groupSchema),
            nearby: arrayOf(listedEventSchema),
          }),
        },
      },
    },
    request => readSections(services, request.user),
  );

  app.get(
    '/events/:id',
    {
      schema: {
        summary: 'An event with the first page of its groups',
        params: idParams,
        response: {
          200: shape({
            ...eventSummary.properties,
            groups: arrayOf(groupSchema),
            groupsCursor: nullable(text),
            isWatching: boolean,
          }),
        },
      },
    },
    async ({ user, params }, reply) => {
      const body = await readEventDetail(user.id, params.id, detail =>
        reply.serialize(detail),
      );
      return reply.type('application/json; charset=utf-8').send(body);
    },
  );

  app.put(
    '/events/:id/watch',
    {
      config: { rateLimit: { max: 120, windowMs: HOUR } },
      schema: {
        summary: 'Be told when the next group starts for an event',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await watchEvent(services, request.user.id, request.params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/events/:id/watch',
    {
      schema: {
        summary: 'Stop watching an event',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await unwatchEvent(services, request.user.id, request.params.id);
      return reply.code(204).send();
    },
  );
};
