import {
  cursor,
  id,
  idParams,
  noContent,
  pageOf,
  pageQuery,
  serial,
  shape,
  text,
} from '../../platform/schemas.js';
import { listAuditEntries } from './auditLog.js';
import { caseRoutes } from './caseRoutes.js';
import { lookUpMembers } from './memberLookUp.js';
import { readHistory, readMember } from './members.js';
import { readOverview } from './overview.js';
import {
  auditEntry,
  decision,
  forOperators,
  listedMember,
  member,
  overview,
  refusedWord,
} from './schemas.js';
import {
  addRefusedWord,
  listRefusedWords,
  removeRefusedWord,
} from './wordList.js';

const memberRoutes = (app, services) => {
  app.get(
    '/operator/users',
    forOperators({
      summary: 'Find members by id, or by the start of a nickname or address',
      querystring: shape({ q: { ...text, maxLength: 254 }, cursor }),
      response: { 200: pageOf(listedMember) },
    }),
    ({ user, query }) =>
      lookUpMembers(services, { operatorId: user.id, ...query }),
  );

  app.get(
    '/operator/users/:id',
    forOperators({
      summary: 'A member and their standing',
      params: idParams,
      response: { 200: member },
    }),
    ({ user, params }) => readMember(services, user.id, params.id),
  );

  app.get(
    '/operator/users/:id/history',
    forOperators({
      summary: 'What operators have done about a member, newest first',
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(decision) },
    }),
    ({ user, params, query }) =>
      readHistory(services, {
        operatorId: user.id,
        userId: params.id,
        ...query,
      }),
  );
};

const wordRoutes = (app, services) => {
  app.get(
    '/operator/refused-words',
    forOperators({
      summary: 'Words refused in public text, newest first',
      querystring: pageQuery,
      response: { 200: pageOf(refusedWord) },
    }),
    ({ query }) => listRefusedWords(services, query.cursor),
  );

  app.post(
    '/operator/refused-words',
    forOperators({
      summary: 'Refuse a word in nicknames, artist tags and group notes',
      body: shape({ word: text }),
      response: { 200: refusedWord },
    }),
    ({ user, body }) => addRefusedWord(services, user.id, body),
  );

  app.delete(
    '/operator/refused-words/:id',
    forOperators({
      summary: 'Allow a word again',
      params: shape({ id: serial }, ['id']),
      response: { 204: noContent },
    }),
    async ({ user, params }, reply) => {
      await removeRefusedWord(services, user.id, params.id);
      return reply.code(204).send();
    },
  );
};

export const routes = (app, services) => {
  app.get(
    '/operator/overview',
    forOperators({
      summary: 'What needs attention, and groups per day in Japan',
      response: { 200: overview },
    }),
    ({ user }) => readOverview(services, user.id),
  );

  app.get(
    '/operator/audit',
    forOperators({
      summary: 'What operators have read and done, newest first',
      querystring: shape({ operatorId: id, subjectId: id, cursor }),
      response: { 200: pageOf(auditEntry) },
    }),
    ({ user, query }) => listAuditEntries(services, user.id, query),
  );

  caseRoutes(app, services);
  memberRoutes(app, services);
  wordRoutes(app, services);
};
