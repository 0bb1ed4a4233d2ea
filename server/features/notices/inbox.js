import { DAY } from '@genchi/domain/time';
import { isoTime } from '../../platform/isoTime.js';
import { announceChange } from '../../platform/live.js';
import { PAGES_AT_ONCE, sharedSelect } from '../../platform/lookUps.js';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';
import { presentNotice } from './wording.js';

const NOTICE_RETENTION = 90 * DAY;

const INBOX = sharedSelect(
  ['uuid', 'bigint'],
  `SELECT id, kind, details, ${isoTime('created_at')} AS created_at, ${isoTime('read_at')} AS read_at,
     (SELECT count(*) FROM notices WHERE user_id = $1 AND read_at IS NULL) AS unread_count
   FROM notices WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT ${PAGE_SIZE + 1}`,
  PAGES_AT_ONCE,
);

export const listNotices = async (services, user, cursor) => {
  const [before] = readCursor(cursor, ['bigint']);
  const rows = await services.db.lookUp(INBOX, [
    user.id,
    before ?? Number.MAX_SAFE_INTEGER,
  ]);
  const { items, nextCursor } = toPage(rows, notice => [notice.id]);
  return {
    items: items.map(notice => presentNotice(services, notice, user.language)),
    nextCursor,
    unreadCount: rows[0]?.unreadCount ?? 0,
  };
};

/** Stops at the newest notice that the member saw, so that one arriving meanwhile stays unread. */
export const markNoticesRead = async (services, userId, upToId) => {
  await services.db.run(
    'UPDATE notices SET read_at = $3 WHERE user_id = $1 AND id <= $2 AND read_at IS NULL',
    [userId, upToId, services.clock.now()],
  );
  announceChange(services, [userId], ['notices']);
};

export const purgeNotices = ({ db, clock }) =>
  db.run('DELETE FROM notices WHERE created_at < $1', [
    new Date(clock.now() - NOTICE_RETENTION),
  ]);
