import { Refusal } from '@genchi/domain/errors';
import { inTransaction } from '../../platform/database.js';
import { announceChange } from '../../platform/live.js';
import { removeMessage } from '../chat/moderation.js';
import { clearGroupNote } from '../groups/removal.js';
import { notify } from '../notices/notify.js';
import { removeAvatar } from '../profile/avatars.js';
import { lockAccounts } from '../safety/accountLocks.js';
import { recordDecision } from './decisions.js';
import { refuseOwnCase } from './oversight.js';
import { findReport } from './reportViews.js';

// `remove` gives whether there was anything left to remove.
const takeDown = (services, decision, remove) =>
  inTransaction(services, async tx => {
    const { operatorId, userId, action } = decision;
    refuseOwnCase(operatorId, userId);
    await lockAccounts(tx, [userId]);
    if (!(await remove(tx))) {
      throw new Refusal('already_handled');
    }
    await recordDecision(tx, decision);
    await notify(tx, [userId], 'content_removed', { action });
  });

const takeDownReported = async (
  services,
  { operatorId, reportId, action },
  remove,
) => {
  const { targetUserId: userId } = await findReport(services, reportId);
  return takeDown(
    services,
    { operatorId, userId, action, reportIds: [reportId] },
    async tx => remove(tx, await findReport(tx, reportId)),
  );
};

/** Only a message of the reported person, and only one that the report shows. */
export const takeDownMessage = (services, { messageId, ...request }) =>
  takeDownReported(
    services,
    { ...request, action: 'remove_message' },
    (tx, report) =>
      report.liveMessageIds.includes(messageId) && removeMessage(tx, messageId),
  );

export const takeDownNote = (services, request) =>
  takeDownReported(
    services,
    { ...request, action: 'remove_note' },
    async (tx, report) => {
      if (report.isNoteLive) {
        await clearGroupNote(tx, report.groupId);
      }
      return report.isNoteLive;
    },
  );

export const takeDownAvatar = (services, { operatorId, userId }) =>
  takeDown(services, { operatorId, userId, action: 'remove_avatar' }, tx => {
    announceChange(tx, [userId], ['me']);
    return removeAvatar(tx, userId);
  });
