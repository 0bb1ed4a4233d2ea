import { recordAudit } from '../../platform/audit.js';

export const auditListing = (tx, event, { operatorId, action, ...details }) =>
  recordAudit(tx, {
    operatorId,
    action,
    subjectType: 'event',
    subjectId: event.id,
    details: { title: event.title, ...details },
  });
