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
  integer,
  pageOf,
  retryHeaders,
  shape,
  text,
} from '../../platform/schemas.js';
import { countEventImpact } from '../groups/eventChanges.js';
import { searchListings } from '../search/searchEvents.js';
import { addListing, copyListing } from './addListings.js';
import { cancelListing, editListing } from './changeListing.js';
import { findListing } from './findListing.js';
import { importRoutes } from './import/routes.js';
import { addListingOnce } from './retries.js';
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
        headers: retryHeaders,
        body: shape({ ...listingFields, requestId: id, unlessListed: boolean }),
        response: { 200: listingSchema },
      },
    },
    ({ user, body, headers: { 'idempotency-key': clientKey } }) =>
      clientKey
        ? addListingOnce(services, user.id, body, clientKey)
        : addListing(services, user.id, body),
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

  app.get(
    '/operator/events/:id',
    {
      config,
      schema: {
        summary:
          'A listing, and the groups and payments that changing it would touch',
        params: idParams,
        response: {
          200: shape({
            ...listingSchema.properties,
            impact: shape({
              groups: integer,
              members: integer,
              heldPayments: integer,
              capturedPayments: integer,
            }),
          }),
        },
      },
    },
    async ({ params }) => {
      const [listing, impact] = await Promise.all([
        findListing(services, params.id),
        countEventImpact(services, params.id),
      ]);
      return { ...listing, impact };
    },
  );

  app.patch(
    '/operator/events/:id',
    {
      config,
      schema: {
        summary: 'Edit a listing; its groups move with it',
        params: idParams,
        body: shape(listingFields),
        response: { 200: listingSchema },
      },
    },
    ({ user, params, body }) => editListing(services, user.id, params.id, body),
  );

  app.post(
    '/operator/events/:id/cancel',
    {
      config,
      schema: {
        summary: 'Cancel an event and its groups, and return every fee',
        params: idParams,
        body: shape({ note: text }),
        response: { 200: listingSchema },
      },
    },
    ({ user, params, body }) =>
      cancelListing(services, user.id, params.id, body),
  );
};
