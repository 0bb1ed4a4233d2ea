-- Up Migration

-- Text is folded by domain/fold.js before it gets here and compared byte for byte,
-- so the database's locale plays no part.

CREATE FUNCTION search_week(instant timestamptz) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(date_part('epoch', instant - timestamptz 'epoch') / (7 * 24 * 60 * 60));

CREATE FUNCTION search_token(week integer, piece text) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (week::bigint << 32) + hashtext(piece);

-- A token for every character, every pair of neighbours and every label.
-- The stated cost keeps the planner from working them out row by row.
-- With JIT on, as it is in autovacuum and a restore, each call would be compiled: 130 times the work.
CREATE FUNCTION search_tokens(week integer, folded text, labels text[]) RETURNS bigint[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000 SET jit = off
RETURN ARRAY(
  SELECT search_token(week, substr(line, at, size))
  FROM string_to_table(folded, E'\n') line, (VALUES (1), (2)) sizes (size),
    generate_series(1, length(line) - size + 1) at
  UNION ALL
  SELECT search_token(week, label) FROM unnest(labels) label
);

-- A row per event. Tokens live only in the index, which keeps rows narrow.
CREATE TABLE event_search (
  event_id uuid PRIMARY KEY REFERENCES events,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  is_cancelled boolean NOT NULL,
  area text NOT NULL,
  category text NOT NULL,
  folded text COLLATE "C" NOT NULL
);

CREATE INDEX event_search_tokens ON event_search
  USING gin (search_tokens(search_week(starts_at), folded, ARRAY[area, category]));
-- No plan depends on how common a token is, so ANALYZE need not work them all out.
ALTER INDEX event_search_tokens ALTER COLUMN 1 SET STATISTICS 0;
CREATE INDEX ON event_search (starts_at, event_id);

-- The weeks that have had an event, which are all that a search need walk.
CREATE TABLE search_weeks (week integer PRIMARY KEY);

-- Every `key` below is a name after nameKey().
CREATE TABLE artists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  key text COLLATE "C" NOT NULL UNIQUE,
  name text NOT NULL,
  aliases text[] NOT NULL DEFAULT '{}'
);

-- An artist's own name and each alias. Two artists may share a nickname.
CREATE TABLE artist_keys (
  key text COLLATE "C" NOT NULL,
  artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
  PRIMARY KEY (key, artist_id)
);

CREATE INDEX ON artist_keys (artist_id, key);
CREATE INDEX artist_keys_tokens ON artist_keys
  USING gin (search_tokens(0, key, '{}')) WITH (fastupdate = off);

-- Pairs of names for one artist, each name with itself included.
CREATE VIEW artist_synonyms AS
SELECT artist_id, one.key, other.key AS synonym
FROM artist_keys one JOIN artist_keys other USING (artist_id);

CREATE TABLE event_artists (
  event_id uuid NOT NULL REFERENCES event_search ON DELETE CASCADE,
  key text COLLATE "C" NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  PRIMARY KEY (event_id, key)
);

CREATE INDEX ON event_artists (key, starts_at);
