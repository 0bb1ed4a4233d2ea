import { HOUR } from '@genchi/domain/time';
import {
  area,
  id,
  idParams,
  instant,
  integer,
  noContent,
  nullable,
  pageOf,
  pageQuery,
  shape,
  text,
} from '../../platform/schemas.js';
import {
  declineRequest,
  listOpenRequests,
  requestListing,
} from './requests.js';

const wishFields = { title: text, details: text, area, day: text };

const requestFields = {
  ...wishFields,
  id,
  area: nullable(text),
  day: nullable(text),
  createdAt: instant,
};

export const requestRoutes = (app, services) => {
  app.post(
    '/listing-requests',
    {
      config: { rateLimit: { max: 20, windowMs: HOUR } },
      schema: {
        summary: 'Ask for an event to be listed',
        body: shape(wishFields, ['title']),
        response: { 200: shape(requestFields) },
      },
    },
    request => requestListing(services, request.user.id, request.body),
  );

  app.get(
    '/operator/listing-requests',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Open listing requests, longest waiting first',
        querystring: pageQuery,
        response: {
          200: pageOf(shape({ ...requestFields, waitingCount: integer })),
        },
      },
    },
    request => listOpenRequests(services, request.query.cursor),
  );

  app.post(
    '/operator/listing-requests/:id/decline',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Decline a listing request and tell those who asked',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await declineRequest(services, request.user.id, request.params.id);
      return reply.code(204).send();
    },
  );
};
