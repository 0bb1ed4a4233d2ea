import { nameKey } from '@genchi/domain/fold';
import { searchableText } from '@genchi/domain/search';
import { inTransaction } from '../../platform/database.js';

// Listings share this lock and a change of aliases takes it alone, so neither misses the other.
export const ALIASES_LOCK = "hashtext('genchi artist aliases')";

const readEvents = ({ db }, eventIds) =>
  db.all(
    'SELECT id, title, artist_names, venue_name, keywords FROM events WHERE id = ANY ($1)',
    [eventIds],
  );

const billingsOf = events =>
  events
    .flatMap(({ id, artistNames }) =>
      artistNames.map(name => ({ id, name, key: nameKey(name) })),
    )
    .filter(({ key }) => key !== '');

const addUnknownArtists = ({ db }, billings) =>
  db.run(
    `WITH added AS (
       INSERT INTO artists (key, name)
       SELECT DISTINCT ON (key) key, name FROM json_to_recordset($1) AS billed (key text, name text)
       WHERE NOT EXISTS (SELECT FROM artist_keys WHERE artist_keys.key = billed.key)
       ORDER BY key ON CONFLICT DO NOTHING RETURNING key, id)
     INSERT INTO artist_keys (key, artist_id) SELECT key, id FROM added`,
    [JSON.stringify(billings)],
  );

const readOtherNames = async ({ db }, events) => {
  const rows = await db.all(
    `SELECT artist_keys.key, array_agg(other) AS names
     FROM artist_keys JOIN artists ON artists.id = artist_id, unnest(name || aliases) other
     WHERE artist_keys.key = ANY ($1) AND aliases <> '{}' GROUP BY artist_keys.key`,
    [billingsOf(events).map(({ key }) => key)],
  );
  const byKey = new Map(rows.map(({ key, names }) => [key, names]));
  return name => byKey.get(nameKey(name)) ?? [];
};

const writeSearchRows = async (tx, events) => {
  const otherNamesOf = await readOtherNames(tx, events);
  const rows = events.map(event => ({
    id: event.id,
    folded: searchableText([
      event.title,
      event.venueName,
      ...event.keywords,
      ...event.artistNames,
      ...event.artistNames.flatMap(otherNamesOf),
    ]),
  }));
  await tx.db.run(
    `INSERT INTO event_search (event_id, starts_at, ends_at, is_cancelled, area, category, folded)
     SELECT id, starts_at, ends_at, cancelled_at IS NOT NULL, area, category, given.folded
     FROM json_to_recordset($1) AS given (id uuid, folded text) JOIN events USING (id)
     ORDER BY starts_at
     ON CONFLICT (event_id) DO UPDATE SET folded = excluded.folded`,
    [JSON.stringify(rows)],
  );
  // GIN gathers new entries in an unsorted list, which a search would read once for every week.
  await tx.db.run("SELECT gin_clean_pending_list('event_search_tokens')");
};

/** Brings search up to date with events that were added, edited or cancelled. */
export const indexEvents = (services, eventIds) =>
  inTransaction(services, async tx => {
    await tx.db.run(`SELECT pg_advisory_xact_lock_shared(${ALIASES_LOCK})`);
    await tx.db.run('DELETE FROM event_search WHERE event_id = ANY ($1)', [
      eventIds,
    ]);
    const events = await readEvents(tx, eventIds);
    const billings = billingsOf(events);
    await addUnknownArtists(tx, billings);
    await writeSearchRows(tx, events);
    await tx.db.run(
      `INSERT INTO search_weeks SELECT DISTINCT search_week(starts_at) FROM events WHERE id = ANY ($1)
       ORDER BY 1 ON CONFLICT DO NOTHING`,
      [eventIds],
    );
    await tx.db.run(
      `INSERT INTO event_artists (event_id, key, starts_at)
       SELECT DISTINCT id, billed.key, starts_at
       FROM json_to_recordset($1) AS billed (id uuid, key text) JOIN events USING (id)`,
      [JSON.stringify(billings)],
    );
  });

/** Rewrites the text of every event billed under one of these names. The caller holds ALIASES_LOCK. */
export const reindexArtistNames = async (tx, keys) => {
  const { eventIds } = await tx.db.one(
    'SELECT ARRAY(SELECT event_id FROM event_artists WHERE key = ANY ($1)) AS event_ids',
    [keys],
  );
  await writeSearchRows(tx, await readEvents(tx, eventIds));
};
