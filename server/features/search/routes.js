import {
  area,
  arrayOf,
  boolean,
  category,
  choice,
  cursor,
  id,
  integer,
  pageOf,
  shape,
  text,
} from '../../platform/schemas.js';
import { listArtists, saveArtist, suggestArtists } from './artists.js';
import { listedEventSchema } from './eventViews.js';
import { searchEvents } from './searchEvents.js';

// A form sends a filter that is not set as an empty value.
const orBlank = schema => choice([...schema.enum, '']);

const artistFields = { id, name: text, aliases: arrayOf(text) };

export const routes = (app, services) => {
  app.get(
    '/events',
    {
      schema: {
        summary: 'Search events, soonest first',
        querystring: shape({
          q: text,
          area: orBlank(area),
          category: orBlank(category),
          from: text,
          to: text,
          openSeats: boolean,
          cursor,
        }),
        response: { 200: pageOf(listedEventSchema) },
      },
    },
    request => searchEvents(services, request.user.id, request.query),
  );

  app.get(
    '/artists',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Suggest artists by part of a name or alias',
        querystring: shape({ q: text }),
        response: { 200: pageOf(shape({ id, name: text })) },
      },
    },
    async request => ({
      items: await suggestArtists(services, request.query.q),
      nextCursor: null,
    }),
  );

  app.get(
    '/operator/artists',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Artists with their aliases, by name',
        querystring: shape({ q: text, cursor }),
        response: {
          200: pageOf(shape({ ...artistFields, eventCount: integer })),
        },
      },
    },
    request => listArtists(services, request.query),
  );

  app.post(
    '/operator/artists',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Set the aliases of the artist with this name',
        body: shape(artistFields, ['name', 'aliases']),
        response: { 200: shape(artistFields) },
      },
    },
    request => saveArtist(services, request.user.id, request.body),
  );
};
