import { createHash } from 'node:crypto';
import { Refusal } from '@genchi/domain/errors';
import { parseInput } from '@genchi/domain/fields';
import { nameKey } from '@genchi/domain/fold';
import { listingRequestInput, MAX_OPEN_REQUESTS } from '@genchi/domain/search';
import { DAY } from '@genchi/domain/time';
import { recordAudit } from '../../platform/audit.js';
import { inTransaction } from '../../platform/database.js';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';
import { eventDetails, tellMembers } from './tellMembers.js';

const CLOSED_REQUEST_RETENTION = 90 * DAY;

const wishKey = ({ title, details, area, day }) =>
  createHash('sha256')
    .update([nameKey(title), nameKey(details), area, day].join('\n'))
    .digest('base64url');

/** Asking again for the same thing gives the first request. */
export const requestListing = (services, userId, input) => {
  const wish = parseInput(listingRequestInput, input);
  return inTransaction(services, async ({ db, clock }) => {
    const request = await db.one(
      `INSERT INTO listing_requests AS request (user_id, title, details, area, day, wish_key, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (wish_key, user_id) WHERE state = 'open' DO UPDATE SET title = request.title
       RETURNING *, (SELECT count(*) FROM listing_requests
                     WHERE user_id = $1 AND state = 'open' AND wish_key <> $6) AS others_open`,
      [
        userId,
        wish.title,
        wish.details,
        wish.area,
        wish.day,
        wishKey(wish),
        clock.now(),
      ],
    );
    if (request.othersOpen >= MAX_OPEN_REQUESTS) {
      throw new Refusal('too_many_requests_open', {
        values: { max: MAX_OPEN_REQUESTS },
      });
    }
    return request;
  });
};

/** Longest waiting first. Requests for the same thing appear once. */
export const listOpenRequests = async ({ db }, cursor) => {
  const [createdAt, id] = readCursor(cursor, ['instant', 'id']);
  const rows = await db.all(
    `SELECT id, title, details, area, day, created_at,
       (SELECT count(*) FROM listing_requests same
        WHERE same.wish_key = request.wish_key AND same.state = 'open') AS waiting_count
     FROM listing_requests request
     WHERE state = 'open' AND (created_at, id) > (coalesce($1, timestamptz '-infinity'), $2)
       AND NOT EXISTS (
         SELECT FROM listing_requests earlier
         WHERE earlier.wish_key = request.wish_key AND earlier.state = 'open'
           AND (earlier.created_at, earlier.id) < (request.created_at, request.id))
     ORDER BY created_at, id LIMIT ${PAGE_SIZE + 1}`,
    [createdAt, id],
  );
  return toPage(rows, request => [request.createdAt, request.id]);
};

const readRequest = async ({ db }, requestId) => {
  const request = await db.one(
    'SELECT title FROM listing_requests WHERE id = $1',
    [requestId],
  );
  if (!request) {
    throw new Refusal('not_found');
  }
  return request;
};

/** Closes a request along with all that ask for the same thing, and gives who asked. */
const closeRequests = async (tx, requestId, state, eventId) => {
  const { title } = await readRequest(tx, requestId);
  const closed = await tx.db.all(
    `UPDATE listing_requests SET state = $2, event_id = $3, closed_at = $4
     WHERE state = 'open'
       AND wish_key = (SELECT wish_key FROM listing_requests WHERE id = $1 AND state = 'open')
     RETURNING user_id`,
    [requestId, state, eventId, tx.clock.now()],
  );
  if (closed.length === 0) {
    throw new Refusal('request_closed');
  }
  return { title, userIds: closed.map(({ userId }) => userId) };
};

export const fulfilListingRequest = async (tx, requestId, event) => {
  const { userIds } = await closeRequests(tx, requestId, 'listed', event.id);
  await tellMembers(tx, userIds, 'request_listed', eventDetails(event));
};

export const declineRequest = (services, operatorId, requestId) =>
  inTransaction(services, async tx => {
    const { title, userIds } = await closeRequests(tx, requestId, 'declined');
    await tellMembers(tx, userIds, 'request_declined', { title });
    await recordAudit(tx, {
      operatorId,
      action: 'decline_request',
      subjectType: 'request',
      subjectId: requestId,
      details: { title },
    });
  });

export const purgeClosedRequests = ({ db, clock }) =>
  db.run('DELETE FROM listing_requests WHERE closed_at < $1', [
    new Date(clock.now() - CLOSED_REQUEST_RETENTION),
  ]);
