import { inTransaction } from '../../platform/database.js';
import { shape } from '../../platform/schemas.js';
import { recordAudit } from '../patrol/audit.js';
import { createEvents } from './createEvents.js';
import { listingFields, listingSchema } from './schemas.js';

export const routes = (app, services) => {
  app.post(
    '/operator/events',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'List an event',
        body: shape(listingFields),
        response: { 200: listingSchema },
      },
    },
    ({ user, body }) =>
      inTransaction(services, async tx => {
        const [event] = await createEvents(tx, user.id, [body]);
        await recordAudit(tx, {
          operatorId: user.id,
          action: 'create_event',
          subjectType: 'event',
          subjectId: event.id,
          details: { title: event.title },
        });
        return event;
      }),
  );
};
