import { MINUTE } from '@genchi/domain/time';
import {
  id,
  idParams,
  instant,
  integer,
  noContent,
  nullable,
  retryHeaders,
  shape,
  text,
} from '../../platform/schemas.js';
import { readGroup } from './groupViews.js';
import {
  completeReservation,
  giveUpReservation,
  requestSeat,
} from './joining.js';
import { challengeSchema, groupSchema } from './schemas.js';

const config = { rateLimit: { max: 60, windowMs: 5 * MINUTE } };

const seatRoute = (summary, schema) => ({
  config,
  schema: {
    summary,
    headers: retryHeaders,
    response: { 200: groupSchema, 202: challengeSchema },
    ...schema,
  },
});

const newGroup = shape(
  {
    eventId: id,
    part: text,
    meetAt: instant,
    meetSpot: text,
    capacity: integer,
    note: nullable(text),
  },
  ['eventId'],
);

export const joinRoutes = (app, services) => {
  const answer = (request, reply, { groupId, challenge }) => {
    if (challenge) {
      reply.code(202);
      return { ...challenge, publishableKey: services.payments.publishableKey };
    }
    return readGroup(services, request.user.id, groupId);
  };

  const asking = (purpose, targetOf) => async (request, reply) => {
    const result = await requestSeat(services, {
      purpose,
      userId: request.user.id,
      key: request.headers['idempotency-key'],
      ...targetOf(request),
    });
    return answer(request, reply, result);
  };
  const thisGroup = ({ params }) => ({ groupId: params.id });

  app.post(
    '/groups',
    seatRoute('Start a group, holding the fee', { body: newGroup }),
    asking('start', ({ body }) => ({ eventId: body.eventId, input: body })),
  );

  app.post(
    '/groups/:id/join',
    seatRoute('Join a group, holding the fee', { params: idParams }),
    asking('join', thisGroup),
  );

  app.post(
    '/groups/:id/pay',
    seatRoute('Pay again after a failed charge', { params: idParams }),
    asking('pay', thisGroup),
  );

  app.post(
    '/reservations/:id/complete',
    seatRoute('Go on after a 3-D Secure challenge', { params: idParams }),
    async (request, reply) => {
      const { user, params } = request;
      const result = await completeReservation(services, user.id, params.id);
      return answer(request, reply, result);
    },
  );

  app.delete(
    '/reservations/:id',
    {
      config,
      schema: {
        summary: 'Give up a 3-D Secure challenge, freeing the place',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await giveUpReservation(services, request.user.id, request.params.id);
      return reply.code(204).send();
    },
  );
};
