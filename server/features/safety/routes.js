import { DAY, HOUR } from '@genchi/domain/time';
import {
  arrayOf,
  boolean,
  id,
  idParams,
  instant,
  integer,
  noContent,
  pageOf,
  pageQuery,
  person,
  serial,
  retryHeaders,
  shape,
  text,
} from '../../platform/schemas.js';
import { block, listBlocks, listSharedSeats, unblock } from './blocks.js';
import { readMemberCard } from './memberCard.js';
import { fileReport } from './reports.js';
import { acknowledgeWarning, readSanction } from './sanctions.js';
import { reportFields, sanction, seats } from './schemas.js';

const aboutOthers = (app, services) => {
  app.get(
    '/users/:id',
    {
      schema: {
        summary: "A member's profile card",
        params: idParams,
        response: {
          200: shape({
            ...person.properties,
            favouriteArtists: arrayOf(text),
            artistsInCommon: arrayOf(text),
            meetupsCompleted: integer,
          }),
        },
      },
    },
    ({ user, params }) => readMemberCard(services, user, params.id),
  );

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'The people this member has blocked, newest first',
        querystring: pageQuery,
        response: {
          200: pageOf(shape({ ...person.properties, blockedAt: instant })),
        },
      },
    },
    ({ user, query }) => listBlocks(services, user.id, query.cursor),
  );

  app.post(
    '/blocks',
    {
      config: { rateLimit: { max: 200, windowMs: DAY } },
      schema: {
        summary: 'Block someone, and learn which coming meetups they share',
        body: shape({ blockedId: id }, ['blockedId']),
        response: { 200: shape({ sharedSeats: seats }) },
      },
    },
    async ({ user, body: { blockedId } }) => {
      await block(services, user.id, blockedId);
      return {
        sharedSeats: await listSharedSeats(services, user.id, blockedId),
      };
    },
  );

  app.delete(
    '/blocks/:id',
    {
      schema: {
        summary: 'Unblock the member with this id',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ user, params }, reply) => {
      await unblock(services, user.id, params.id);
      return reply.code(204).send();
    },
  );

  const { targetUserId, groupId, messageId, subject } = reportFields;
  app.post(
    '/reports',
    {
      config: { rateLimit: { max: 20, windowMs: HOUR } },
      schema: {
        summary: "Report a message, a profile or a group's note",
        headers: retryHeaders,
        body: shape(
          {
            targetUserId,
            groupId,
            messageId,
            subject,
            reason: text,
            details: text,
            alsoBlock: boolean,
          },
          ['targetUserId'],
        ),
        response: { 200: shape({ ...reportFields, sharedSeats: seats }) },
      },
    },
    ({ user, body, headers }) =>
      fileReport(services, {
        ...body,
        reporterId: user.id,
        clientKey: headers['idempotency-key'],
      }),
  );
};

const aboutOwnAccount = (app, services) => {
  const config = { access: 'account' };

  app.get(
    '/me/sanction',
    {
      config,
      schema: {
        summary: 'The warning or suspension in force, and why',
        response: { 200: shape({ sanction }) },
      },
    },
    async ({ user }) => ({ sanction: await readSanction(services, user.id) }),
  );

  app.post(
    '/me/sanction/acknowledge',
    {
      schema: {
        summary: 'Acknowledge a warning, which makes the account active again',
        querystring: shape({ id: serial }),
        response: { 200: shape({ sanction }) },
      },
    },
    async ({ user, query }) => ({
      sanction: await acknowledgeWarning(services, user.id, query.id),
    }),
  );
};

export const routes = (app, services) => {
  aboutOthers(app, services);
  aboutOwnAccount(app, services);
};
