import { MAX_COPIES } from '@genchi/domain/events';
import {
  area,
  arrayOf,
  boolean,
  category,
  choice,
  cursor,
  id,
  idParams,
  instant,
  pageOf,
  shape,
  text,
} from '../../platform/schemas.js';
import { searchListings } from '../search/searchEvents.js';
import { addListing, copyListing } from './addListings.js';
import { importRoutes } from './import/routes.js';
import { listingFields, listingSchema } from './schemas.js';

const config = { access: 'operator' };

export const routes = (app, services) => {
  importRoutes(app, services);

  app.get(
    '/operator/events',
    {
      config,
      schema: {
        summary: 'Search listings, cancelled ones included',
        querystring: shape({
          q: text,
          area,
          category,
          when: { ...choice(['upcoming', 'past']), default: 'upcoming' },
          cursor,
        }),
        response: { 200: pageOf(listingSchema) },
      },
    },
    ({ query }) => searchListings(services, query),
  );

  app.post(
    '/operator/events',
    {
      config,
      schema: {
        summary: 'List an event',
        body: shape({ ...listingFields, requestId: id, unlessListed: boolean }),
        response: { 200: listingSchema },
      },
    },
    ({ user, body }) => addListing(services, user.id, body),
  );

  app.post(
    '/operator/events/:id/copy',
    {
      config,
      schema: {
        summary: 'List the same event on other dates',
        params: idParams,
        body: shape(
          {
            dates: {
              ...arrayOf(
                shape({ startsAt: instant, venueName: text, area }, [
                  'startsAt',
                ]),
              ),
              maxItems: MAX_COPIES,
            },
          },
          ['dates'],
        ),
        response: {
          200: shape({
            items: arrayOf(listingSchema),
            skipped: arrayOf(listingSchema),
          }),
        },
      },
    },
    ({ user, params, body }) =>
      copyListing(services, user.id, params.id, body.dates),
  );
};
