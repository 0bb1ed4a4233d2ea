import { addJobs, PRIORITY } from '../../platform/jobs.js';
import { emitTo, userRoom } from '../../platform/live.js';
import { presentNotice } from './wording.js';

/**
 * Puts a notice in each member's inbox and open apps, and mails it if its kind says so:
 * a kind's `mail` is 'always', or the name of the preference that decides.
 * `details.groupId` or `details.eventId` is where tapping it leads. Details name no member,
 * since they would outlive a block or a deletion.
 */
export const notify = async (services, userIds, kind, details = {}) => {
  const { db, clock, noticeKinds } = services;
  const { mail } = noticeKinds[kind];
  const notices = await db.all(
    `WITH added AS (
       INSERT INTO notices (user_id, kind, details, created_at)
       SELECT id, $2, $3, $4 FROM users WHERE id = ANY ($1) AND status <> 'deleted'
       RETURNING *)
     SELECT added.*, language, reminder_mail, discovery_mail
     FROM added JOIN users ON users.id = added.user_id`,
    [userIds, kind, details, clock.now()],
  );
  for (const notice of notices) {
    emitTo(
      services,
      [userRoom(notice.userId)],
      'notice',
      presentNotice(services, notice, notice.language),
    );
  }
  const mailed = notices.filter(notice => mail === 'always' || notice[mail]);
  if (mailed.length > 0) {
    await addJobs(
      services,
      'mail_notice',
      mailed.map(notice => ({ noticeId: notice.id })),
      { priority: PRIORITY.soon },
    );
  }
};
