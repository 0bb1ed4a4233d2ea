import { Refusal } from '@genchi/domain/errors';
import { parseInput } from '@genchi/domain/fields';
import { nameKey } from '@genchi/domain/fold';
import { artistInput } from '@genchi/domain/search';
import { recordAudit } from '../../platform/audit.js';
import { inTransaction } from '../../platform/database.js';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';
import { ALIASES_LOCK, reindexArtistNames } from './indexing.js';
import { containing, piecesOf, termsOf, tokensOf } from './matching.js';

const MAX_SUGGESTIONS = 6;

const MATCHING_KEYS = `artist_keys
  WHERE search_tokens(0, key, '{}') @> ${tokensOf('0', piecesOf('$1'))} AND key LIKE ALL ($2)`;

const BILLINGS = `artist_keys billed JOIN event_artists USING (key)
  WHERE billed.artist_id = artists.id`;

// A misspelt name is left behind when its listing is corrected.
const IS_IN_USE = `(aliases <> '{}' OR (SELECT true FROM ${BILLINGS} LIMIT 1))`;

/** Artists by any of their names: those that begin with what was typed first, then the shortest. */
export const suggestArtists = async ({ db }, q) => {
  const terms = termsOf(q);
  if (terms.length === 0) {
    return [];
  }
  return db.all(
    `SELECT id, name FROM (
       SELECT artist_id, bool_or(starts_with(key, ($1::text[])[1])) AS leads, min(length(key)) AS size
       FROM ${MATCHING_KEYS} GROUP BY artist_id ORDER BY leads DESC, size, artist_id) found
     JOIN artists ON id = artist_id WHERE ${IS_IN_USE}
     ORDER BY leads DESC, size, artist_id LIMIT ${MAX_SUGGESTIONS}`,
    [terms, terms.map(containing)],
  );
};

const artistPage = (condition, cursor) => `
  SELECT id, name, aliases, (SELECT count(DISTINCT event_id) FROM ${BILLINGS}) AS event_count
  FROM artists
  WHERE key > coalesce((SELECT key FROM artists WHERE id = ${cursor}), '') AND ${condition} AND ${IS_IN_USE}
  ORDER BY key LIMIT ${PAGE_SIZE + 1}`;

export const listArtists = async ({ db }, { q, cursor }) => {
  const terms = termsOf(q);
  const [after] = readCursor(cursor, ['id']);
  const rows = await (terms.length === 0
    ? db.all(artistPage('true', '$1'), [after])
    : db.all(
        artistPage(`id IN (SELECT artist_id FROM ${MATCHING_KEYS})`, '$3'),
        [terms, terms.map(containing), after],
      ));
  return toPage(rows, artist => [artist.id]);
};

// A name that listings have used by itself, and that turns out to be an alias, is no artist of its own.
const absorbNamesakes = ({ db }, artistId, keys) =>
  db.run(
    "DELETE FROM artists WHERE key = ANY ($2) AND id <> $1 AND aliases = '{}'",
    [artistId, keys],
  );

/** Gives the artist's keys from before the change. */
const replaceKeys = async ({ db }, artistId, keys) => {
  const former = await db.all(
    'DELETE FROM artist_keys WHERE artist_id = $1 RETURNING key',
    [artistId],
  );
  await db.run(
    'INSERT INTO artist_keys (artist_id, key) SELECT DISTINCT $1::uuid, unnest($2::text[])',
    [artistId, keys],
  );
  return former.map(({ key }) => key);
};

/**
 * Sets the aliases of the artist with this name, who need not have been listed yet.
 * Replacing earlier aliases takes the artist's `id`, so that adding an artist twice loses none.
 */
export const saveArtist = (services, operatorId, input) => {
  const { name, aliases } = parseInput(artistInput, input);
  const keys = [name, ...aliases].map(nameKey);
  return inTransaction(services, async tx => {
    await tx.db.run(`SELECT pg_advisory_xact_lock(${ALIASES_LOCK})`);
    const artist = await tx.db.one(
      `INSERT INTO artists (key, name, aliases) VALUES ($1, $2, $3)
       ON CONFLICT (key) DO UPDATE SET name = $2, aliases = $3
       WHERE artists.id = $4 OR artists.aliases = '{}' RETURNING id, name, aliases`,
      [nameKey(name), name, aliases, input.id],
    );
    if (!artist) {
      throw new Refusal('artist_exists', { field: 'name' });
    }
    await absorbNamesakes(tx, artist.id, keys);
    const formerKeys = await replaceKeys(tx, artist.id, keys);
    await reindexArtistNames(tx, [...keys, ...formerKeys]);
    await recordAudit(tx, {
      operatorId,
      action: 'edit_aliases',
      subjectType: 'artist',
      subjectId: artist.id,
      details: { name, aliases },
    });
    return artist;
  });
};
