import { LEAVE_OUTCOMES, PARTS } from '@genchi/domain/groups';
import {
  choice,
  cursor,
  idParams,
  nullable,
  pageOf,
  shape,
} from '../../platform/schemas.js';
import { listEventGroups } from './eventGroups.js';
import { listMyGroups, readGroup, readGroupJustLeft } from './groupViews.js';
import { joinRoutes } from './joinRoutes.js';
import { cancelOwnGroup, leaveGroup } from './leaving.js';
import { groupSchema } from './schemas.js';

export const routes = (app, services) => {
  joinRoutes(app, services);

  app.get(
    '/groups/:id',
    {
      schema: {
        summary: 'A group and its members',
        params: idParams,
        response: { 200: groupSchema },
      },
    },
    ({ user, params }) => readGroup(services, user.id, params.id),
  );

  app.get(
    '/events/:id/groups',
    {
      schema: {
        summary: "An event's groups: your own, then the closest to confirming",
        params: idParams,
        querystring: shape({ part: choice(PARTS), cursor }),
        response: { 200: pageOf(groupSchema) },
      },
    },
    ({ user, params, query }) =>
      listEventGroups(services, {
        ...query,
        viewerId: user.id,
        eventId: params.id,
      }),
  );

  app.get(
    '/me/groups',
    {
      schema: {
        summary: 'Your upcoming or past groups, the nearest first',
        querystring: shape({
          when: { ...choice(['upcoming', 'past']), default: 'upcoming' },
          cursor,
        }),
        response: { 200: pageOf(groupSchema) },
      },
    },
    ({ user, query }) => listMyGroups(services, user.id, query),
  );

  app.post(
    '/groups/:id/leave',
    {
      schema: {
        summary: 'Leave a group',
        params: idParams,
        body: nullable(shape({ expectedOutcome: choice(LEAVE_OUTCOMES) })),
        response: { 200: groupSchema },
      },
    },
    async ({ user, params, body }, reply) => {
      const hadSeat = await leaveGroup(services, {
        userId: user.id,
        groupId: params.id,
        arrivedAt: new Date(
          services.clock.now() - Math.floor(reply.elapsedTime),
        ),
        expectedOutcome: body?.expectedOutcome,
      });
      // Leaving a group that holds a blocked member hides it from then on.
      const read = hadSeat ? readGroupJustLeft : readGroup;
      return read(services, user.id, params.id);
    },
  );

  app.post(
    '/groups/:id/cancel',
    {
      schema: {
        summary: 'Cancel an open group that you started',
        params: idParams,
        response: { 200: groupSchema },
      },
    },
    async ({ user, params }) => {
      await cancelOwnGroup(services, { userId: user.id, groupId: params.id });
      return readGroup(services, user.id, params.id);
    },
  );
};
