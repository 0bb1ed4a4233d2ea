import { cursor, id, pageOf, shape } from '../../platform/schemas.js';
import { listAuditEntries } from './auditLog.js';
import { caseRoutes } from './caseRoutes.js';
import { memberRoutes } from './memberRoutes.js';
import { readOverview } from './overview.js';
import { auditEntry, forOperators, overview } from './schemas.js';
import { wordRoutes } from './wordRoutes.js';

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
