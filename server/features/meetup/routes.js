import { ARRIVALS } from '@genchi/domain/chat';
import { GROUP_STATUSES } from '@genchi/domain/groups';
import { HOUR } from '@genchi/domain/time';
import {
  arrayOf,
  boolean,
  choice,
  id,
  idParams,
  instant,
  integer,
  nullable,
  person,
  shape,
  text,
} from '../../platform/schemas.js';
import { createCalendarLink, writeCalendar } from './calendar.js';
import { changeSpot, readMeetup, setArrival, setSpotMe } from './meetupCard.js';

const meetup = shape({
  groupId: id,
  eventTitle: text,
  venueName: text,
  meetAt: instant,
  meetSpot: text,
  status: choice(GROUP_STATUSES),
  isReadOnly: boolean,
  expiresAt: instant,
  members: arrayOf(
    shape({
      ...person.properties,
      isStarter: boolean,
      spotMe: text,
      arrival: nullable(choice(ARRIVALS)),
    }),
  ),
});

export const routes = (app, services) => {
  app.get(
    '/groups/:id/meetup',
    {
      schema: {
        summary: 'The meetup card: time, spot, and how to spot each member',
        params: idParams,
        response: { 200: meetup },
      },
    },
    ({ user, params }) => readMeetup(services, user.id, params.id),
  );

  const putPart = (part, change, { summary, body, perHour }) =>
    app.put(
      `/groups/:id/meetup/${part}`,
      {
        config: { rateLimit: { max: perHour, windowMs: HOUR } },
        schema: {
          summary,
          params: idParams,
          body: shape(body, Object.keys(body)),
          response: { 200: meetup },
        },
      },
      request =>
        change(services, request.user.id, request.params.id, request.body),
    );

  putPart('spot-me', setSpotMe, {
    summary: 'Say how to spot you',
    body: { spotMe: text },
    perHour: 30,
  });
  putPart('arrival', setArrival, {
    summary: 'Tell the group that you are here, or running late',
    body: { arrival: choice(ARRIVALS) },
    perHour: 20,
  });
  putPart('spot', changeSpot, {
    summary: 'Change the meeting spot, as the starter, and tell everyone',
    body: { meetSpot: text },
    perHour: 10,
  });

  app.post(
    '/groups/:id/calendar-link',
    {
      schema: {
        summary: "A link, good for ten minutes, to the meetup's calendar entry",
        params: idParams,
        response: { 200: shape({ path: text }) },
      },
    },
    ({ user, params }) => createCalendarLink(services, user.id, params.id),
  );

  app.get(
    '/calendar/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A meetup as an ICS file, for the holder of a signed link',
        params: idParams,
        querystring: shape(
          {
            user: id,
            expires: integer,
            signature: { type: 'string', pattern: '^[0-9a-f]{64}$' },
          },
          ['user', 'expires', 'signature'],
        ),
        response: { 200: text },
      },
    },
    async ({ params, query }, reply) => {
      const calendar = await writeCalendar(services, params.id, query);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'inline; filename="genchi.ics"')
        .send(calendar);
    },
  );
};
