import { ACCOUNT_ACTIONS } from '@genchi/domain/safety';
import {
  arrayOf,
  boolean,
  id,
  idParams,
  noContent,
  pageOf,
  pageQuery,
  shape,
  text,
} from '../../platform/schemas.js';
import { reportFields } from '../safety/schemas.js';
import { decide } from './decisions.js';
import { listCases, listOpenReports } from './queue.js';
import { takeDownAvatar, takeDownMessage, takeDownNote } from './removals.js';
import { readOpenReports, readReport } from './reportViews.js';
import {
  forOperators,
  member,
  queuedCase,
  reportWithEvidence,
} from './schemas.js';

const ACTION_SUMMARIES = {
  dismiss: "Close a member's open reports with no sanction",
  warn: 'Warn a member, who reads the note',
  suspend: 'Suspend a member and refund their coming meetups',
  ban: 'Ban a member and refund their coming meetups',
  lift: 'Lift the sanction in force',
};

const reading = (app, services) => {
  app.get(
    '/operator/cases',
    forOperators({
      summary: 'Reported people: flagged first, then the longest waiting',
      querystring: pageQuery,
      response: { 200: pageOf(queuedCase) },
    }),
    ({ user, query }) => listCases(services, user.id, query.cursor),
  );

  app.get(
    '/operator/reports',
    forOperators({
      summary: 'Open reports, flagged accounts first',
      querystring: pageQuery,
      response: { 200: pageOf(shape({ ...reportFields, flagged: boolean })) },
    }),
    ({ user, query }) => listOpenReports(services, user.id, query.cursor),
  );

  app.get(
    '/operator/reports/:id',
    forOperators({
      summary: 'A report, open or closed, with its evidence',
      params: idParams,
      response: { 200: reportWithEvidence },
    }),
    ({ user, params }) => readReport(services, user.id, params.id),
  );

  app.get(
    '/operator/users/:id/reports',
    forOperators({
      summary: 'Open reports about a member, oldest first, with their evidence',
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(reportWithEvidence) },
    }),
    ({ user, params, query }) =>
      readOpenReports(services, {
        operatorId: user.id,
        userId: params.id,
        ...query,
      }),
  );
};

const deciding = (app, services) => {
  for (const action of ACCOUNT_ACTIONS) {
    app.post(
      `/operator/users/:id/${action}`,
      forOperators({
        summary: ACTION_SUMMARIES[action],
        params: idParams,
        body: shape({ note: text, reportIds: arrayOf(id) }),
        response: { 200: member },
      }),
      ({ user, params, body }) =>
        decide(services, {
          ...body,
          action,
          operatorId: user.id,
          userId: params.id,
        }),
    );
  }
};

const removing = (app, services) => {
  const removal = (url, summary, params, takeDown) =>
    app.delete(
      url,
      forOperators({ summary, params, response: { 204: noContent } }),
      async (request, reply) => {
        await takeDown(request.user.id, request.params);
        return reply.code(204).send();
      },
    );

  removal(
    '/operator/reports/:id/messages/:messageId',
    "Remove one of the reported person's messages from the chat",
    shape({ id, messageId: id }, ['id', 'messageId']),
    (operatorId, { id: reportId, messageId }) =>
      takeDownMessage(services, { operatorId, reportId, messageId }),
  );
  removal(
    '/operator/reports/:id/note',
    "Remove the reported person's note from their group",
    idParams,
    (operatorId, { id: reportId }) =>
      takeDownNote(services, { operatorId, reportId }),
  );
  removal(
    '/operator/users/:id/avatar',
    "Remove a member's photo",
    idParams,
    (operatorId, { id: userId }) =>
      takeDownAvatar(services, { operatorId, userId }),
  );
};

export const caseRoutes = (app, services) => {
  reading(app, services);
  deciding(app, services);
  removing(app, services);
};
