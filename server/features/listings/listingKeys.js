import { hash } from 'node:crypto';
import { foldText } from '@genchi/domain/fold';

/** Equal for two spellings of one show; different for its matinée and its evening. */
const listingKey = ({ title, venueName, area, startsAt }) =>
  hash(
    'sha256',
    JSON.stringify([
      foldText(title) || title,
      foldText(venueName) || venueName,
      area,
      startsAt,
    ]),
    'base64url',
  );

export const rememberKeys = ({ db }, events) =>
  db.run(
    `INSERT INTO listing_keys (key, event_id) SELECT * FROM unnest($1::text[], $2::uuid[])
     ON CONFLICT DO NOTHING`,
    [events.map(listingKey), events.map(event => event.id)],
  );

/** Held until commit by whoever checks for repeats before adding. */
export const lockListings = ({ db }) =>
  db.run("SELECT pg_advisory_xact_lock(hashtext('genchi listings'))");

/** New listings as `items`; as `skipped`, those listed before (with their `id`) or given twice. */
export const separateListed = async ({ db }, listings) => {
  const keys = listings.map(listingKey);
  const known = await db.all(
    'SELECT key, event_id FROM listing_keys WHERE key = ANY ($1)',
    [keys],
  );
  const idByKey = new Map(known.map(({ key, eventId }) => [key, eventId]));
  const items = [];
  const skipped = [];
  keys.forEach((key, at) => {
    if (idByKey.has(key)) {
      skipped.push({ ...listings[at], id: idByKey.get(key) });
    } else {
      items.push(listings[at]);
      idByKey.set(key, undefined);
    }
  });
  return { items, skipped };
};

/** Whether members can find this very show now. A cancelled or moved one may be listed again by hand. */
export const isListedNow = async ({ db }, listing) => {
  const key = listingKey(listing);
  const events = await db.all(
    `SELECT title, venue_name, area, starts_at FROM listing_keys JOIN events ON id = event_id
     WHERE key = $1 AND cancelled_at IS NULL`,
    [key],
  );
  return events.some(event => listingKey(event) === key);
};
