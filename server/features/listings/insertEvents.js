import { randomUUID } from 'node:crypto';
import { announceListings } from '../discovery/announcements.js';
import { indexEvents } from '../search/indexing.js';
import { rememberKeys } from './listingKeys.js';

/** Stores listings that have already passed `eventInput`, and gives them back in order. */
export const insertEvents = async (tx, operatorId, listings) => {
  const createdAt = tx.clock.now();
  const events = listings.map(listing => ({
    ...listing,
    id: randomUUID(),
    cancelledAt: null,
    createdBy: operatorId,
    createdAt,
  }));
  await tx.db.run(
    `INSERT INTO events (id, title, artist_names, keywords, category, venue_name, area,
       starts_at, ends_at, created_by, created_at)
     SELECT *, $2::uuid, $3::timestamptz FROM json_to_recordset($1) AS listing (
       id uuid, title text, "artistNames" text[], keywords text[], category text,
       "venueName" text, area text, "startsAt" timestamptz, "endsAt" timestamptz)`,
    [JSON.stringify(events), operatorId, createdAt],
  );
  await rememberKeys(tx, events);
  const eventIds = events.map(event => event.id);
  await indexEvents(tx, eventIds);
  await announceListings(tx, eventIds);
  return events;
};
