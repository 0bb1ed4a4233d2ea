import { HOUR } from '@genchi/domain/time';
import { inTransaction } from '../../platform/database.js';
import { addJobs, PRIORITY } from '../../platform/jobs.js';
import { eventDetails, tellMembers } from './tellMembers.js';
import { tourKey } from './tours.js';

// An artist's dates that are listed in one sitting are one tour, whatever their titles.
const ONE_SITTING = 3 * HOUR;

/** Has fans told of any tour that these new listings begin. */
export const announceListings = (services, eventIds) =>
  addJobs(services, 'announce_tours', [{ eventIds }], {
    priority: PRIORITY.later,
  });

const readUpcomingDates = ({ db, clock }, eventIds) =>
  db.all(
    `SELECT id, title, venue_name, area, events.starts_at, ends_at, artist_id
     FROM events JOIN event_artists ON event_id = id JOIN artist_keys USING (key)
     WHERE id = ANY ($1) AND events.starts_at > $2 AND cancelled_at IS NULL`,
    [eventIds, clock.now()],
  );

/** Records the dates' tours, and gives the first date of each new one with the artists it is news for. */
const recordTours = ({ db, clock }, dates) =>
  db.all(
    `WITH dates AS (
       SELECT * FROM json_to_recordset($1)
         AS dates (id uuid, "artistId" uuid, tour text, "startsAt" timestamptz, "endsAt" timestamptz)
     ), recorded AS (
       INSERT INTO announced_tours AS known (artist_id, tour_key, listed_at, ends_at)
       SELECT "artistId", tour, $2, max("endsAt") FROM dates GROUP BY 1, 2
       ON CONFLICT (artist_id, tour_key) DO UPDATE SET ends_at = greatest(known.ends_at, excluded.ends_at)
     ), openers AS (
       SELECT DISTINCT ON ("artistId") "artistId", id FROM dates
       WHERE NOT EXISTS (
         SELECT FROM announced_tours WHERE artist_id = "artistId" AND (tour_key = tour OR listed_at > $3))
       ORDER BY "artistId", "startsAt", id)
     SELECT id AS event_id, array_agg("artistId") AS artist_ids FROM openers GROUP BY id`,
    [
      JSON.stringify(dates.map(date => ({ ...date, tour: tourKey(date) }))),
      clock.now(),
      new Date(clock.now() - ONE_SITTING),
    ],
  );

// Someone who follows several acts on one bill is counted under just one of them.
const readFans = ({ db }, artistIds) =>
  db.all(
    `SELECT name AS artist_name, array_agg(user_id) AS user_ids FROM (
       SELECT DISTINCT ON (users.id) users.id AS user_id, artists.name
       FROM artists JOIN artist_keys ON artist_id = artists.id
       JOIN users ON favourite_keys @> ARRAY[artist_keys.key COLLATE "default"]
       WHERE artists.id = ANY ($1) AND artist_notices AND status IN ('active', 'warned')
       ORDER BY users.id, artists.key) fans
     GROUP BY name`,
    [artistIds],
  );

export const announceTours = (services, { eventIds }) =>
  inTransaction(services, async tx => {
    await tx.db.run("SELECT pg_advisory_xact_lock(hashtext('genchi tours'))");
    const dates = await readUpcomingDates(tx, eventIds);
    const datesById = new Map(dates.map(date => [date.id, date]));
    for (const { eventId, artistIds } of await recordTours(tx, dates)) {
      for (const { artistName, userIds } of await readFans(tx, artistIds)) {
        await tellMembers(tx, userIds, 'artist_listed', {
          ...eventDetails(datesById.get(eventId)),
          artistName,
        });
      }
    }
  });

export const purgeFinishedTours = ({ db, clock }) =>
  db.run('DELETE FROM announced_tours WHERE ends_at < $1', [clock.now()]);
