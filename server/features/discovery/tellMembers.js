import { inTransaction } from '../../platform/database.js';
import { addJobs, PRIORITY } from '../../platform/jobs.js';
import { notify } from '../notices/notify.js';

const MEMBERS_PER_JOB = 200;

export const eventDetails = ({ id, title, venueName, startsAt }) => ({
  eventId: id,
  eventTitle: title,
  venueName,
  startsAt,
});

/** A dome act has tens of thousands of fans, so their notices go out in small jobs. */
export const tellMembers = (services, userIds, kind, details) =>
  addJobs(
    services,
    'deliver_news',
    Array.from(
      { length: Math.ceil(userIds.length / MEMBERS_PER_JOB) },
      (_, at) => ({
        userIds: userIds.slice(
          at * MEMBERS_PER_JOB,
          (at + 1) * MEMBERS_PER_JOB,
        ),
        kind,
        details,
      }),
    ),
    { priority: PRIORITY.later },
  );

export const deliverNews = (services, { userIds, kind, details }) =>
  inTransaction(services, tx => notify(tx, userIds, kind, details));
