import { Refusal } from '@genchi/domain/errors';
import { recordAudit } from '../../platform/audit.js';

export const refuseOwnCase = (operatorId, userId) => {
  if (operatorId === userId) {
    throw new Refusal('own_case');
  }
};

/** Logs that an operator is shown part of a member's record, and refuses them their own. */
export const recordReading = async (services, { userId, ...entry }) => {
  refuseOwnCase(entry.operatorId, userId);
  await recordAudit(services, {
    ...entry,
    subjectType: 'user',
    subjectId: userId,
  });
};
