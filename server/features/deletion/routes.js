import { noContent, shape } from '../../platform/schemas.js';
import { listFutureSeats } from '../groups/removal.js';
import { seats } from '../safety/schemas.js';
import { deleteAccount } from './deleteAccount.js';

export const routes = (app, services) => {
  app.get(
    '/me/deletion',
    {
      config: { access: 'account' },
      schema: {
        summary: 'What deleting the account would do to each coming meetup fee',
        response: { 200: shape({ seats }) },
      },
    },
    async ({ user }) => ({ seats: await listFutureSeats(services, user.id) }),
  );

  app.delete(
    '/me',
    {
      config: { access: 'session' },
      schema: { summary: 'Delete the account', response: { 204: noContent } },
    },
    async ({ user }, reply) => {
      await deleteAccount(services, user.id);
      return reply.code(204).send();
    },
  );
};
