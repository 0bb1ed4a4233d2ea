import {
  cursor,
  idParams,
  pageOf,
  pageQuery,
  shape,
  text,
} from '../../platform/schemas.js';
import { lookUpMembers } from './memberLookUp.js';
import { readHistory, readMember } from './members.js';
import { decision, forOperators, listedMember, member } from './schemas.js';

export const memberRoutes = (app, services) => {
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
